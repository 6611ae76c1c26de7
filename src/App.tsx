import { ExpoRoot } from 'expo-router';

import { AppProviders } from './AppProviders';
import { RuntimeGate } from './screens/shell/RuntimeGate';
import type { Services } from './services';

const ROUTES = require.context('../app', true, /\.tsx?$/);

export function App({ services }: { services: Services }) {
  return (
    <RuntimeGate services={services}>
      {(runtime) => (
        <AppProviders runtime={runtime}>
          <ExpoRoot context={ROUTES} />
        </AppProviders>
      )}
    </RuntimeGate>
  );
}
