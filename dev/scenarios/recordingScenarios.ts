import { i18next } from '../../src/i18n/i18n';
import { convertMsToFrames } from '../../src/media/frameConversion';
import { SEGMENT_MS } from '../../src/recording/buffer/frames';
import { RollingBuffer } from '../../src/recording/buffer/RollingBuffer';
import { SegmentStore } from '../../src/recording/buffer/SegmentStore';
import type { Runtime } from '../../src/startRuntime';
import { createDatabase } from '../../src/storage/Database';
import { migrateDatabase } from '../../src/storage/migrateDatabase';
import type { DevServices } from '../createDevServices';
import { BROWSER_SAMPLE_RATE } from '../fakes/recording/createBrowserMicrophone';
import { generateSpeechSignal } from '../fakes/recording/generateSpeechSignal';

import type { Scenario } from './Scenario';

const BUFFERED_MS = 252_000;
const MARKER_TIMES_MS = [68_000, 171_000, 249_000];

/** Markers and a start time, as if the recording had begun `durationMs` ago. */
function createHistory(durationMs: number) {
  return {
    markers: MARKER_TIMES_MS.filter((timeMs) => timeMs < durationMs).map((timeMs) => ({
      frame: convertMsToFrames(timeMs, BROWSER_SAMPLE_RATE),
      label: i18next.t('recording:marker'),
    })),
    captureStarts: [{ frame: 0, epochMs: Date.now() - durationMs }],
  };
}

/** Starts a recording, with a one-minute clip length, that already holds `durationMs`. */
export async function startSampleRecording(
  { commands, recording }: Runtime,
  { microphone }: DevServices,
  durationMs = BUFFERED_MS,
): Promise<void> {
  microphone.usesGeneratedSignal = true;
  commands.selectClipLength(60);
  await commands.startCapture('screen');
  microphone.emitSeconds(0.1);
  await recording.recorder.buffer?.updateMetadata(createHistory(durationMs));
  for (let remainingMs = durationMs - 100; remainingMs > 0; remainingMs -= SEGMENT_MS) {
    // The camera starts its next segment between two tasks.
    await new Promise((resolve) => setTimeout(resolve));
    microphone.emitSeconds(Math.min(remainingMs, SEGMENT_MS) / 1000);
  }
}

/** Writes what a process that was killed while recording leaves behind. */
async function writeAbandonedBuffer(services: DevServices): Promise<void> {
  const { fileStore } = services;
  const connection = await services.openSqlConnection();
  await migrateDatabase(connection);
  const buffer = new RollingBuffer(
    { database: createDatabase(connection), fileStore, segments: new SegmentStore(fileStore) },
    {
      bufferId: services.createId(),
      mode: 'audio',
      sampleRate: BROWSER_SAMPLE_RATE,
      isStopped: false,
      ...createHistory(BUFFERED_MS),
    },
  );
  const frameCount = convertMsToFrames(BUFFERED_MS, BROWSER_SAMPLE_RATE);
  buffer.appendSamples(generateSpeechSignal(0, frameCount, BROWSER_SAMPLE_RATE));
  await buffer.updateMetadata();
}

export const RECORDING_SCENARIOS: Record<string, Scenario> = {
  recording: { isPremium: true, hasSampleClips: true, prepareRuntime: startSampleRecording },
  interrupted: {
    isPremium: true,
    prepareRuntime: async (runtime, services) => {
      await startSampleRecording(runtime, services);
      services.microphone.emitInterruption('call');
    },
  },
  stopped: {
    prepareRuntime: async (runtime, services) => {
      await startSampleRecording(runtime, services);
      await runtime.commands.stopCapture();
    },
  },
  recovered: { prepareServices: writeAbandonedBuffer },
  'failed-save': {
    prepareRuntime: async (runtime, services) => {
      await startSampleRecording(runtime, services);
      services.mediaEngine.failNextCall('encodeAudio');
      services.mediaEngine.failNextCall('encodeAudio');
      await runtime.commands.saveClip('screen');
    },
  },
  saving: {
    prepareRuntime: async (runtime, services) => {
      await startSampleRecording(runtime, services);
      services.mediaEngine.pauseStage('encodeAudio');
      await runtime.commands.requestSave('screen');
    },
  },
  'microphone-denied': {
    prepareServices: ({ permissionService }) => {
      permissionService.statuses.microphone = 'denied';
    },
  },
  'full-buffer': {
    prepareRuntime: (runtime, services) => startSampleRecording(runtime, services, 920_000),
  },
  'notifications-denied': {
    prepareServices: ({ permissionService }) => {
      permissionService.statuses.notifications = 'denied';
    },
    prepareRuntime: startSampleRecording,
  },
  'low-storage': {
    prepareRuntime: async (runtime, services) => {
      services.fileStore.setFreeBytes(160e6);
      await startSampleRecording(runtime, services);
    },
  },
  video: {
    isPremium: true,
    prepareServices: ({ flagStore }) => flagStore.setFlag('videoConsentShown'),
    prepareRuntime: async (runtime, services) => {
      await runtime.commands.switchMode('video');
      await startSampleRecording(runtime, services);
    },
  },
  'camera-denied': {
    isPremium: true,
    prepareServices: ({ permissionService }) => {
      permissionService.statuses.camera = 'denied';
    },
    prepareRuntime: ({ settings }) => settings.updateSettings({ defaultMode: 'video' }),
  },
};
