import type { Runtime } from '../../src/startRuntime';
import { getClipPath, getTemporaryPath } from '../../src/storage/paths';
import { createFakeAudio } from '../fakes/media/fakeMediaFiles';
import { SAMPLE_CLIP_IDS } from '../samples/sampleClipData';

import type { Scenario } from './Scenario';

const LARGE_LIBRARY_CLIP_COUNT = 120;
const HOUR_MS = 3_600_000;
const EDGE_CASE_TAG_NAMES = [
  'Songs for the second album',
  'Keep',
  'Москва',
  'Live',
  'Demo',
  'Bass',
  'Drums',
  'Vocals',
  'Lyrics',
  'Slow',
  'Encore',
  'Café',
];
const EDGE_CASE_MARKER_COUNT = 12;

async function addNumberedClips({ clips, services }: Runtime): Promise<void> {
  const bytes = createFakeAudio({ durationMs: 1000 });
  const path = getTemporaryPath('take.m4a');
  for (let number = 1; number <= LARGE_LIBRARY_CLIP_COUNT; number++) {
    services.fileStore.writeBytes(path, bytes);
    await clips.addClipFromFile(path, {
      id: services.createId(),
      title: `Take ${number}`,
      type: 'audio',
      origin: 'buffer',
      durationMs: 1000,
      createdAt: new Date(
        Date.now() - (LARGE_LIBRARY_CLIP_COUNT - number) * 5 * HOUR_MS,
      ).toISOString(),
    });
  }
}

async function addEdgeCases({ clips, services }: Runtime): Promise<void> {
  await clips.updateClip(SAMPLE_CLIP_IDS.bridge, {
    title:
      'Bridge, second try, with the slower tempo and the new bass line from Tuesday’s rehearsal',
  });
  for (const name of EDGE_CASE_TAG_NAMES) {
    const tag = await clips.createTag(name);
    await clips.assignTag([SAMPLE_CLIP_IDS.bridge], tag.id);
  }
  for (let number = 1; number <= EDGE_CASE_MARKER_COUNT; number++) {
    const label = `Pass ${number}, from the top of the bridge with the slower count-in`;
    await clips.addMarker(SAMPLE_CLIP_IDS.bridge, { offsetMs: number * 5000, label });
  }
  services.fileStore.deletePath(getClipPath(SAMPLE_CLIP_IDS.tourPlanning, 'm4a'));
}

export const LIBRARY_SCENARIOS: Record<string, Scenario> = {
  'large-library': { prepareRuntime: addNumberedClips },
  /** A long title, many tags and markers, and a missing file. */
  'library-edge-cases': { hasSampleClips: true, prepareRuntime: addEdgeCases },
};
