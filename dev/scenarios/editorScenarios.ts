import { SAMPLE_CLIP_IDS } from '../samples/sampleClipData';

import { startSampleRecording } from './recordingScenarios';
import type { Scenario } from './Scenario';

const EDITOR: Scenario = { isPremium: true, hasSampleClips: true };

/** Open `/editor/sample-bridge` with the `editor` scenarios, and `/rewind` with the others. */
export const EDITOR_SCENARIOS: Record<string, Scenario> = {
  editor: EDITOR,
  'editor-slow-export': {
    ...EDITOR,
    prepareRuntime: (_runtime, { mediaEngine }) => void mediaEngine.pauseStage('encodeAudio'),
  },
  'editor-failed-export': {
    ...EDITOR,
    prepareRuntime: (_runtime, { mediaEngine }) => mediaEngine.failNextCall('processAudio'),
  },
  'editor-missing-file': {
    ...EDITOR,
    prepareRuntime: async ({ clips }, { fileStore }) => {
      const clip = await clips.getClip(SAMPLE_CLIP_IDS.bridge);
      if (clip) fileStore.deletePath(clip.filePath);
    },
  },
  // Longer than the free tier's longest clip.
  'rewind-free': {
    prepareRuntime: (runtime, services) => startSampleRecording(runtime, services, 330_000),
  },
  'rewind-short': {
    prepareRuntime: (runtime, services) => startSampleRecording(runtime, services, 2000),
  },
};
