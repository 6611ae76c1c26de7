import { createStore } from 'zustand';

import type { AssistantSource } from '../clips/Clip';
import { AbortedError } from '../utils/abortSignal';
import type { AppLifecycle } from '../utils/AppLifecycle';
import { createEmitter } from '../utils/createEmitter';

import { AssistantError, type AssistantErrorCode, type AssistantTask } from './Assistant';
import { createTaskRunner, type TaskDependencies, type TaskProgress } from './createTaskRunner';
import { monitorCapabilities } from './monitorCapabilities';

type Dependencies = TaskDependencies & { services: { appLifecycle: AppLifecycle } };

export type AssistantJob = TaskProgress & { task: AssistantTask };

export type SuggestedTitle = { title: string; source: AssistantSource };

/** What the assistant knows about a clip beyond the database. */
export type ClipAssistantState = {
  job?: AssistantJob;
  suggestedTitle?: SuggestedTitle;
  /** Set when the last search for action items found none. */
  emptyActionItemsSource?: AssistantSource;
};

export type AssistantFailure = { task: AssistantTask; code: AssistantErrorCode };

export function startAssistant(dependencies: Dependencies) {
  const { services, clips, transcription, settings } = dependencies;
  const capabilities = monitorCapabilities(services, settings);
  const executeTask = createTaskRunner(dependencies, capabilities);
  const store = createStore<Record<string, ClipAssistantState | undefined>>(() => ({}));
  const failureEmitter = createEmitter<AssistantFailure>();
  const controllers = new Map<string, AbortController>();

  function updateState(clipId: string, changes: ClipAssistantState): void {
    store.setState((state) => ({ [clipId]: { ...state[clipId], ...changes } }));
  }

  /** Does nothing while the clip has a job. A failure goes to the failure listeners. */
  async function runTask(clipId: string, task: AssistantTask): Promise<void> {
    if (controllers.has(clipId)) return;
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (progress: TaskProgress) =>
      updateState(clipId, { job: { ...progress, task } });
    controllers.set(clipId, controller);
    onProgress({ phase: 'generating', fraction: 0 });
    try {
      const result = await executeTask(clipId, task, { signal, onProgress });
      if (result.task === 'title') updateState(clipId, { suggestedTitle: result });
      if (result.task === 'actionItems') {
        const emptyActionItemsSource = result.itemCount === 0 ? result.source : undefined;
        updateState(clipId, { emptyActionItemsSource });
      }
    } catch (error) {
      if (signal.aborted || error instanceof AbortedError) return;
      const code = error instanceof AssistantError ? error.code : 'generation';
      failureEmitter.emitEvent({ task, code });
    } finally {
      controllers.delete(clipId);
      updateState(clipId, { job: undefined });
    }
  }

  /** Also cancels the transcription that the job waits for. */
  function cancelTask(clipId: string): void {
    controllers.get(clipId)?.abort();
    if (store.getState()[clipId]?.job?.phase === 'transcribing') transcription.cancelJob(clipId);
  }

  function dismissTitle(clipId: string): void {
    updateState(clipId, { suggestedTitle: undefined });
  }

  async function acceptTitle(clipId: string): Promise<void> {
    const title = store.getState()[clipId]?.suggestedTitle?.title;
    if (title === undefined) return;
    await clips.updateClip(clipId, { title });
    dismissTitle(clipId);
  }

  clips.addClipDeletedListener(cancelTask);

  return {
    store,
    capabilityStore: capabilities.store,
    runTask,
    cancelTask,
    acceptTitle,
    dismissTitle,
    addFailureListener: failureEmitter.addListener,
  };
}
