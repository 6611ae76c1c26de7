import { createFakeAudio, createFakeVideo } from '../../dev/fakes/media/fakeMediaFiles';
import type { Clip, ClipType, NewClip } from '../../src/clips/Clip';
import { PEAK_INTERVAL_MS } from '../../src/media/peaks';
import { getClipPath } from '../../src/storage/paths';

import type { TestRuntime } from './startTestRuntime';

export type TestClipOptions = Partial<NewClip> & {
  /** Tags to assign. Each is created unless it exists. */
  tagNames?: string[];
  /** The content of the media file. The default is a tone of `durationMs`. */
  bytes?: Uint8Array;
};

/** Adds a clip with its file. The default is a 60-second audio clip. */
export async function addTestClip(
  { clips, services }: TestRuntime,
  { tagNames = [], bytes, ...overrides }: TestClipOptions = {},
): Promise<Clip> {
  const { id = services.createId(), type = 'audio', durationMs = 60_000 } = overrides;
  const filePath = getClipPath(id, type === 'audio' ? 'm4a' : 'mp4');
  const content = bytes ?? createMediaFile(type, durationMs);
  services.fileStore.writeBytes(filePath, content);

  const tagIds: string[] = [];
  for (const name of tagNames) {
    const existingTag = (await clips.listTags()).find((tag) => tag.name === name);
    tagIds.push((existingTag ?? (await clips.createTag(name))).id);
  }

  return clips.insertClip({
    id,
    title: 'Test clip',
    type,
    filePath,
    durationMs,
    origin: 'buffer',
    sizeBytes: content.length,
    tagIds,
    peaks: new Uint8Array(Math.ceil(durationMs / PEAK_INTERVAL_MS)).fill(128),
    ...overrides,
  });
}

function createMediaFile(type: ClipType, durationMs: number): Uint8Array {
  return type === 'audio' ? createFakeAudio({ durationMs }) : createFakeVideo({ durationMs });
}
