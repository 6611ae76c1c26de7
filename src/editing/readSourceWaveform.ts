import type { ClipLibrary } from '../clips/startClipLibrary';
import { PEAK_INTERVAL_MS } from '../media/peaks';

import type { SourceClips } from './EditRecipe';
import { getClipRanges } from './TimeMap';

export type SourceWaveform = { peaks: Uint8Array; markersMs: number[] };

/** Returns the stored peaks and the marker times of `sourceClips`, in source time. */
export async function readSourceWaveform(
  clips: ClipLibrary,
  sourceClips: SourceClips,
): Promise<SourceWaveform> {
  const clipRanges = getClipRanges(sourceClips);
  const peaks = new Uint8Array(
    Math.ceil(clipRanges[clipRanges.length - 1].endMs / PEAK_INTERVAL_MS),
  );
  const markersMs: number[] = [];
  for (const [index, { id }] of sourceClips.entries()) {
    const { startMs } = clipRanges[index];
    const startIndex = Math.round(startMs / PEAK_INTERVAL_MS);
    peaks.set((await clips.getPeaks(id)).subarray(0, peaks.length - startIndex), startIndex);
    markersMs.push(...(await clips.listMarkers(id)).map((marker) => startMs + marker.offsetMs));
  }
  return { peaks, markersMs };
}
