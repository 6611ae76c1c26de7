import type { Clip } from '../clips/Clip';
import type { ClipLibrary } from '../clips/startClipLibrary';

/** Returns the clips of `clipIds` in order, without those whose row or file is missing. */
export async function readAvailableClips(
  clips: ClipLibrary,
  clipIds: readonly string[],
): Promise<Clip[]> {
  const storedClips = await Promise.all(clipIds.map(clips.getClip));
  return storedClips.filter((clip): clip is Clip => clip !== null && !clips.isFileMissing(clip));
}
