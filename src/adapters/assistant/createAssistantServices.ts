import { fetch } from 'expo/fetch';
import Constants from 'expo-constants';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { AssistantServices } from '../../assistant/AssistantServices';
import { createCloudAssistant, parseAssistantEndpoint } from '../../assistant/createCloudAssistant';
import { createDeviceAssistant } from '../../assistant/createDeviceAssistant';

import { languageModel } from './languageModel';

function isOnline({ isInternetReachable, isConnected }: NetworkState): boolean {
  return isInternetReachable ?? isConnected ?? false;
}

export function createAssistantServices(): AssistantServices {
  const endpoint = parseAssistantEndpoint(Constants.expoConfig?.extra?.assistantEndpoint);
  return {
    deviceAssistant: createDeviceAssistant(languageModel),
    cloudAssistant: endpoint === null ? null : createCloudAssistant(endpoint, fetch),
    networkMonitor: {
      isOnline: async () => isOnline(await getNetworkStateAsync()),
      addChangeListener: (listener) => {
        const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
        return () => subscription.remove();
      },
    },
  };
}
