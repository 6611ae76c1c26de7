import type { Settings } from '../settings/Settings';

/** `offline` is the cloud assistant without a connection. */
export type AssistantMode = 'hidden' | 'device' | 'cloud' | 'offline';

export type AssistantCapabilities = {
  hasDeviceModel: boolean;
  hasCloudEndpoint: boolean;
  isOnline: boolean;
};

export function getAssistantMode(
  settings: Pick<Settings, 'assistantEnabled' | 'cloudFallback'>,
  capabilities: AssistantCapabilities,
): AssistantMode {
  if (!settings.assistantEnabled) return 'hidden';
  if (capabilities.hasDeviceModel) return 'device';
  if (!settings.cloudFallback || !capabilities.hasCloudEndpoint) return 'hidden';
  return capabilities.isOnline ? 'cloud' : 'offline';
}
