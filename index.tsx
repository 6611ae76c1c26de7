import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createNativeServices } from './src/adapters/createNativeServices';
import { App } from './src/App';
import { getRuntime } from './src/getRuntime';

void preventAutoHideAsync();

const services = createNativeServices();
// Recovery and the hands-free listeners start here, also when the system shows no screen.
void getRuntime(services);

registerRootComponent(() => <App services={services} />);
