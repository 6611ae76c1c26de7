import { ExpoRoot } from 'expo-router';
import { useColorScheme } from 'react-native';

import { AppProviders } from './AppProviders';
import { RuntimeGate } from './screens/shell/RuntimeGate';
import type { Services } from './services';
import { ColorSchemeContext } from './theme/useColors';

// One element, because ExpoRoot remounts every route when it renders again.
const ROUTER = <ExpoRoot context={require.context('../app', true, /\.tsx?$/)} />;

export function App({ services }: { services: Services }) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ColorSchemeContext value={colorScheme}>
      <RuntimeGate services={services}>
        {(runtime) => <AppProviders runtime={runtime}>{ROUTER}</AppProviders>}
      </RuntimeGate>
    </ColorSchemeContext>
  );
}
