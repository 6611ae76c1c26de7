import { PEAK_INTERVAL_MS } from '../../src/media/peaks';
import type { Runtime } from '../../src/startRuntime';
import { getTemporaryPath } from '../../src/storage/paths';
import { encodeWav } from '../fakes/media/wav';
import transcripts from '../samples/speech/transcripts.json';

import type { Scenario } from './Scenario';

const LONG_CLIP_MS = 2 * 60 * 60 * 1000;
const LONG_CLIP_SEGMENT_MS = 4_000;
/** The lowest rate that Chromium plays. */
const LONG_CLIP_SAMPLE_RATE = 3_000;

/** Two hours of silence with 1,800 segments. */
async function addLongClip({ clips, services }: Runtime): Promise<void> {
  const path = getTemporaryPath('long.m4a');
  const samples = new Int16Array((LONG_CLIP_MS / 1000) * LONG_CLIP_SAMPLE_RATE);
  const audio = { sampleRate: LONG_CLIP_SAMPLE_RATE, channelCount: 1, samples };
  services.fileStore.writeBytes(path, encodeWav(audio));
  const script = transcripts.tourPlanning;
  await clips.addClipFromFile(path, {
    id: 'long-transcript',
    title: 'Two-hour band meeting',
    type: 'audio',
    origin: 'imported',
    durationMs: LONG_CLIP_MS,
    peaks: new Uint8Array(LONG_CLIP_MS / PEAK_INTERVAL_MS),
    transcriptSegments: Array.from({ length: LONG_CLIP_MS / LONG_CLIP_SEGMENT_MS }, (_, index) => ({
      ...script[index % script.length],
      startMs: index * LONG_CLIP_SEGMENT_MS,
      endMs: (index + 1) * LONG_CLIP_SEGMENT_MS,
    })),
  });
}

const NO_MODEL: Scenario = {
  hasSampleClips: true,
  isPremium: true,
  prepareServices: ({ deviceAssistant }) => {
    deviceAssistant.availability = 'unavailable';
  },
};

export const SPEECH_SCENARIOS: Record<string, Scenario> = {
  'long-transcript': { prepareRuntime: addLongClip },
  'language-download': {
    hasSampleClips: true,
    prepareRuntime: ({ settings }) => settings.updateSettings({ language: 'en-GB' }),
  },
  'language-unsupported': {
    hasSampleClips: true,
    prepareRuntime: ({ settings }) => settings.updateSettings({ language: 'fi-FI' }),
  },
  'transcription-failure': {
    hasSampleClips: true,
    prepareServices: ({ transcriber }) => {
      transcriber.failureReason = 'recognition';
    },
  },
  'speech-denied': {
    hasSampleClips: true,
    prepareServices: ({ permissionService }) => {
      permissionService.statuses.speech = 'denied';
    },
  },
  'assistant-unavailable': NO_MODEL,
  'assistant-cloud': {
    ...NO_MODEL,
    prepareRuntime: ({ settings }) => settings.updateSettings({ cloudFallback: true }),
  },
  'assistant-offline': {
    ...NO_MODEL,
    prepareRuntime: async ({ settings }, { networkMonitor }) => {
      await settings.updateSettings({ cloudFallback: true });
      networkMonitor.setOnline(false);
    },
  },
};
