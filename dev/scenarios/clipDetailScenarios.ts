import type { Runtime } from '../../src/startRuntime';
import { SAMPLE_CLIP_IDS } from '../samples/sampleClipData';

import type { Scenario } from './Scenario';

const EDITED_CLIP_ID = 'sample-edited';

async function getBridgeClip({ clips }: Runtime) {
  const clip = await clips.getClip(SAMPLE_CLIP_IDS.bridge);
  if (!clip) throw new Error(`No sample clip: clipId=${SAMPLE_CLIP_IDS.bridge}`);
  return clip;
}

async function addEditedClip(runtime: Runtime): Promise<void> {
  const original = await getBridgeClip(runtime);
  const filePath = original.filePath.replace(original.id, EDITED_CLIP_ID);
  await runtime.services.fileStore.copyFile(original.filePath, filePath);
  await runtime.clips.insertClip({
    ...original,
    id: EDITED_CLIP_ID,
    filePath,
    title:
      'Bridge, second try, cleaned up for the band before Thursday’s rehearsal at the old mill',
    origin: 'edited',
    sourceClipId: original.id,
    favorite: false,
    notes: '',
    peaks: await runtime.clips.getPeaks(original.id),
  });
}

export const CLIP_DETAIL_SCENARIOS: Record<string, Scenario> = {
  'edited-clip': { hasSampleClips: true, isPremium: true, prepareRuntime: addEditedClip },
  'missing-file': {
    hasSampleClips: true,
    prepareRuntime: async (runtime, { fileStore }) =>
      fileStore.deletePath((await getBridgeClip(runtime)).filePath),
  },
  'damaged-file': {
    hasSampleClips: true,
    prepareRuntime: async (runtime, { fileStore }) =>
      fileStore.writeBytes((await getBridgeClip(runtime)).filePath, new Uint8Array(1000)),
  },
};
