import { createStore, type StoreApi } from 'zustand';

import type { SettingsRepository } from '../settings/loadSettings';
import type { AppLifecycle } from '../utils/AppLifecycle';

import type { AssistantServices } from './AssistantServices';
import type { AssistantCapabilities } from './getAssistantMode';

export type CapabilityMonitor = {
  store: StoreApi<AssistantCapabilities>;
  refreshCapabilities: () => Promise<void>;
};

export function monitorCapabilities(
  services: AssistantServices & { appLifecycle: AppLifecycle },
  settings: SettingsRepository,
): CapabilityMonitor {
  const { deviceAssistant, cloudAssistant, networkMonitor, appLifecycle } = services;
  const store = createStore<AssistantCapabilities>(() => ({
    hasDeviceModel: false,
    hasCloudEndpoint: cloudAssistant !== null,
    isOnline: false,
  }));

  async function refreshCapabilities(): Promise<void> {
    // Android's ML Kit sends usage metrics to Google whenever it is called.
    if (!settings.store.getState().assistantEnabled) return;
    const [availability, isOnline] = await Promise.all([
      // ML Kit rejects on a device without AICore.
      deviceAssistant.getAvailability().catch(() => 'unavailable'),
      networkMonitor.isOnline().catch(() => false),
    ]);
    store.setState({ hasDeviceModel: availability !== 'unavailable', isOnline });
  }

  // Not awaited: a slow system service must not delay the launch.
  void refreshCapabilities();
  networkMonitor.addChangeListener((isOnline) => store.setState({ isOnline }));
  // The user can turn the system's model on or off while the app is in the background.
  appLifecycle.addStateListener((state) => {
    if (state === 'active') void refreshCapabilities();
  });

  settings.store.subscribe(({ assistantEnabled }, previous) => {
    if (assistantEnabled !== previous.assistantEnabled) void refreshCapabilities();
  });

  return { store, refreshCapabilities };
}
