import { ExpoRoot } from 'expo-router';

import { AppProviders } from './AppProviders';
import { RuntimeGate } from './screens/shell/RuntimeGate';
import type { Services } from './services';

// One element, because ExpoRoot remounts every route when it renders again.
const ROUTER = <ExpoRoot context={require.context('../app', true, /\.tsx?$/)} />;

export function App({ services }: { services: Services }) {
  return (
    <RuntimeGate services={services}>
      {(runtime) => <AppProviders runtime={runtime}>{ROUTER}</AppProviders>}
    </RuntimeGate>
  );
}
