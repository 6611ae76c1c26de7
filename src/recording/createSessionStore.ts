import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import { getTierLimits } from '../billing/getTierLimits';
import type { EntitlementRepository } from '../billing/loadEntitlement';
import type { SettingsRepository } from '../settings/loadSettings';

import type { Recorder } from './Recorder';
import type { RecorderSession } from './RecorderSession';
import type { SaveQueue } from './saving/SaveQueue';
import type { StorageMonitor } from './StorageMonitor';
import type { VideoCapture } from './video/VideoCapture';

type Sources = {
  recorder: Recorder;
  saveQueue: SaveQueue;
  videoCapture: VideoCapture;
  storageMonitor: StorageMonitor;
  settings: SettingsRepository;
  entitlement: EntitlementRepository;
  clipLength: { store: StoreApi<{ lengthSec: number }> };
};

/** Derives the session from the stores of `sources`. */
export function createSessionStore(sources: Sources): StoreApi<RecorderSession> {
  const store = createStore(() => readSession(sources));
  for (const source of Object.values(sources)) {
    source.store.subscribe(() => {
      const session = readSession(sources);
      if (!shallow(session, store.getState())) store.setState(session);
    });
  }
  return store;
}

function readSession(sources: Sources): RecorderSession {
  const { captureState, ...recorderState } = sources.recorder.store.getState();
  const queueState = sources.saveQueue.store.getState();
  const { maximumClipSec } = getTierLimits(sources.entitlement.store.getState());
  const isSaving = captureState === 'recording' && queueState.pendingSaveCount > 0;
  return {
    ...recorderState,
    ...queueState,
    ...sources.videoCapture.store.getState(),
    ...sources.storageMonitor.store.getState(),
    state: isSaving ? 'saving' : captureState,
    hasBuffer: recorderState.bufferStartedAt !== null,
    selectedClipSec: Math.min(sources.clipLength.store.getState().lengthSec, maximumClipSec),
    defaultClipSec: Math.min(sources.settings.store.getState().defaultClipSec, maximumClipSec),
  };
}
