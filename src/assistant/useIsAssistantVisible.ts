import { useAssistantMode } from './useAssistant';

/** True without premium too: the tab then shows its locked state. */
export function useIsAssistantVisible(): boolean {
  return useAssistantMode() !== 'hidden';
}
