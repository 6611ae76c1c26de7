import { useStore } from 'zustand';

import { useRuntime } from '../RuntimeContext';
import { useSettings } from '../settings/useSettings';

import {
  getAssistantMode,
  type AssistantCapabilities,
  type AssistantMode,
} from './getAssistantMode';
import type { ClipAssistantState } from './startAssistant';

export function useAssistantCapabilities(): AssistantCapabilities {
  return useStore(useRuntime().assistant.capabilityStore);
}

export function useAssistantMode(): AssistantMode {
  return getAssistantMode(useSettings(), useAssistantCapabilities());
}

export function useClipAssistantState(clipId: string): ClipAssistantState {
  return useStore(useRuntime().assistant.store, (state) => state[clipId]) ?? {};
}
