import '@expo/metro-runtime';
// Expo Router reads the address when it is imported, so this import comes before it.
import './preview/requestedScenarioName';

import { registerRootComponent } from 'expo';

import { Preview } from './preview/Preview';

registerRootComponent(Preview);
