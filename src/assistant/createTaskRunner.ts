import type { StoreApi } from 'zustand';

import { getTierLimits } from '../billing/getTierLimits';
import type { Entitlement } from '../billing/loadEntitlement';
import type { AssistantSource } from '../clips/Clip';
import type { ClipLibrary } from '../clips/startClipLibrary';
import type { SettingsRepository } from '../settings/loadSettings';
import { formatPlainText } from '../transcription/formatTranscript';
import type { Transcription } from '../transcription/startTranscription';
import { AbortedError, rejectOnAbort, throwIfAborted } from '../utils/abortSignal';

import {
  AssistantError,
  type Assistant,
  type AssistantProgress,
  type AssistantTask,
  type Transcript,
} from './Assistant';
import type { AssistantServices } from './AssistantServices';
import { getAssistantMode } from './getAssistantMode';
import { mergeActionItems } from './mergeActionItems';
import type { CapabilityMonitor } from './monitorCapabilities';

export type TaskDependencies = {
  services: AssistantServices;
  clips: ClipLibrary;
  transcription: Transcription;
  settings: SettingsRepository;
  entitlement: { store: StoreApi<Entitlement> };
};

export type TaskProgress = AssistantProgress | { phase: 'transcribing' };

type TaskOptions = { signal: AbortSignal; onProgress: (progress: TaskProgress) => void };

export type TaskResult = { source: AssistantSource } & (
  | { task: 'title'; title: string }
  | { task: 'summary' }
  | { task: 'actionItems'; itemCount: number }
);

function throwStorageError(cause: unknown): never {
  throw new AssistantError('storage', 'The result could not be stored', { cause });
}

/** Returns a function that runs one task on a clip, and stores its summary or action items. */
export function createTaskRunner(dependencies: TaskDependencies, capabilities: CapabilityMonitor) {
  const { services, clips, transcription, settings, entitlement } = dependencies;

  async function selectAssistant(): Promise<{ assistant: Assistant; source: AssistantSource }> {
    if (getTierLimits(entitlement.store.getState()).lockedFeatures.includes('assistant')) {
      throw new AssistantError('locked', 'The assistant requires premium');
    }
    await capabilities.refreshCapabilities();
    const mode = getAssistantMode(settings.store.getState(), capabilities.store.getState());
    if (mode === 'device') return { assistant: services.deviceAssistant, source: mode };
    if (mode === 'cloud' && services.cloudAssistant) {
      return { assistant: services.cloudAssistant, source: mode };
    }
    const code = mode === 'offline' ? mode : 'unavailable';
    throw new AssistantError(code, `No assistant: mode=${mode}`);
  }

  async function ensureTranscript(clipId: string, options: TaskOptions): Promise<Transcript> {
    if ((await clips.getClip(clipId))?.transcriptStatus !== 'done') {
      throwIfAborted(options.signal);
      options.onProgress({ phase: 'transcribing' });
      const status = await rejectOnAbort(transcription.transcribeClip(clipId), options.signal);
      if (status === 'cancelled') throw new AbortedError();
      if (status !== 'done') throw new AssistantError('noTranscript', `Transcription: ${status}`);
    }
    const segments = await clips.listTranscriptSegments(clipId);
    if (segments.length === 0) throw new AssistantError('noSpeech', 'The transcript is empty');
    return { text: formatPlainText(segments), language: segments[0].language };
  }

  return async function runTask(
    clipId: string,
    task: AssistantTask,
    options: TaskOptions,
  ): Promise<TaskResult> {
    // The first selection fails before a long transcription; the second sees a withdrawn opt-in.
    await selectAssistant();
    const transcript = await ensureTranscript(clipId, options);
    const { assistant, source } = await selectAssistant();
    throwIfAborted(options.signal);
    options.onProgress({ phase: 'generating', fraction: 0 });

    switch (task) {
      case 'title':
        return { task, source, title: await assistant.suggestTitle(transcript, options) };
      case 'summary': {
        const summary = await assistant.summarizeTranscript(transcript, options);
        await clips.updateClip(clipId, { summary, summarySource: source }).catch(throwStorageError);
        return { task, source };
      }
      case 'actionItems': {
        const texts = await assistant.listActionItems(transcript, options);
        const generatedItems = texts.map((text) => ({ text, done: false, source }));
        const items = mergeActionItems(await clips.listActionItems(clipId), generatedItems);
        await clips.replaceActionItems(clipId, items).catch(throwStorageError);
        return { task, source, itemCount: items.length };
      }
    }
  };
}
