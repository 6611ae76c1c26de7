import { useSettings } from '../settings/useSettings';

export function useIsAssistantVisible(): boolean {
  return useSettings().assistantEnabled;
}
