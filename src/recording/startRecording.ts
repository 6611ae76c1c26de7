import { createStore } from 'zustand';

import { getTierLimits } from '../billing/getTierLimits';
import type { EntitlementRepository } from '../billing/loadEntitlement';
import type { ClipLibrary } from '../clips/startClipLibrary';
import type { MediaEngine } from '../media/MediaEngine';
import type { SettingsRepository } from '../settings/loadSettings';
import type { Database } from '../storage/Database';
import type { FileStore } from '../storage/FileStore';
import type { AppLifecycle } from '../utils/AppLifecycle';

import type { AudioSession } from './AudioSession';
import { restoreBuffer } from './buffer/restoreBuffer';
import { SegmentStore } from './buffer/SegmentStore';
import { BufferRangeSelector } from './BufferRangeSelector';
import type { Camera } from './CameraServices';
import { createSessionStore } from './createSessionStore';
import type { Microphone } from './Microphone';
import { Recorder } from './Recorder';
import type { RecordingMode } from './RecorderSession';
import { ClipRenderer } from './saving/ClipRenderer';
import { listSaveJobs } from './saving/saveJobRepository';
import { SaveQueue } from './saving/SaveQueue';
import { StorageMonitor } from './StorageMonitor';
import { VideoCapture } from './video/VideoCapture';

/** A write to one of these follows the creation or the deletion of a clip's file. */
const FILE_TABLES = ['clips', 'pending_file_deletions'];

type Dependencies = {
  services: {
    fileStore: FileStore;
    createId: () => string;
    appLifecycle: AppLifecycle;
    mediaEngine: MediaEngine;
    microphone: Microphone;
    audioSession: AudioSession;
    camera: Camera;
  };
  database: Database;
  settings: SettingsRepository;
  entitlement: EntitlementRepository;
  clips: Pick<ClipLibrary, 'addClipFromFile' | 'restoreOrphanedFiles'>;
  playback: { setCaptureActive: (isActive: boolean) => void };
};

export type Recording = Awaited<ReturnType<typeof startRecording>>;

/** Restores the buffer and the save jobs of the previous launch. Never starts the microphone. */
export async function startRecording(dependencies: Dependencies) {
  const { services, database, settings, entitlement, clips, playback } = dependencies;
  const { fileStore, audioSession, appLifecycle } = services;

  const storage = { database, fileStore, segments: new SegmentStore(fileStore) };
  const videoCapture = new VideoCapture(services.camera, storage);
  const renderer = new ClipRenderer(storage, services.mediaEngine, clips);
  const storedJobs = await listSaveJobs(database);
  const saveQueue = new SaveQueue({ storage, renderer, videoCapture, audioSession }, storedJobs);
  const restoredBuffer = await restoreBuffer(storage);
  // Only now do the jobs and the buffer both retain their ranges.
  storage.segments.deleteUnretainedFiles();
  // The file of a save that was killed before its commit belongs to its job, and is no orphan.
  void clips.restoreOrphanedFiles(storedJobs.map((job) => job.clipId));

  const storageMonitor = new StorageMonitor(fileStore);
  appLifecycle.addStateListener(() => storageMonitor.checkFreeSpace());
  database.addChangeListener((changedTables) => {
    if (changedTables.some((table) => FILE_TABLES.includes(table))) storageMonitor.checkFreeSpace();
  });

  const recorder = new Recorder(
    { ...services, storage, videoCapture, storageMonitor, playback },
    restoredBuffer,
  );
  const clipLength = {
    store: createStore(() => ({ lengthSec: settings.store.getState().defaultClipSec })),
  };

  /** A buffer keeps its mode, also after a refund. */
  function applyMode(mode: RecordingMode): void {
    if (recorder.buffer || recorder.isCapturing()) return;
    const { lockedFeatures } = getTierLimits(entitlement.store.getState());
    recorder.setMode(lockedFeatures.includes('video') ? 'audio' : mode);
  }

  applyMode(settings.store.getState().defaultMode);
  entitlement.store.subscribe(() => applyMode(recorder.store.getState().mode));
  settings.store.subscribe(({ defaultMode, defaultClipSec }, previous) => {
    if (defaultMode !== previous.defaultMode) applyMode(defaultMode);
    if (defaultClipSec !== previous.defaultClipSec) {
      clipLength.store.setState({ lengthSec: defaultClipSec });
    }
  });

  const parts = { recorder, saveQueue, videoCapture, storageMonitor, clipLength };
  return {
    ...parts,
    sessionStore: createSessionStore({ ...parts, settings, entitlement }),
    liveStore: recorder.liveStore,
    applyMode,
    /** Returns null without a buffer. The caller must call `closeSelector`. */
    openRangeSelector: () =>
      recorder.buffer?.endFrame ? new BufferRangeSelector(storage.segments, recorder.buffer) : null,
  };
}
