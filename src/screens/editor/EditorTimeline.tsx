import { useMemo } from 'react';

import { linkPlayheadToHandles, type HandlePair } from '../../components/timeline/HandlePair';
import { PreviewVideo } from '../../components/timeline/PreviewVideo';
import { Timeline } from '../../components/timeline/Timeline';
import { getOutputType } from '../../editing/createRenderPlan';
import type { PreviewPlayer } from '../../editing/preview/PreviewPlayer';
import { getClipRanges } from '../../editing/TimeMap';
import { getTotalLengthMs } from '../../editing/timeRanges';
import type { EditSession } from '../../editing/useEditSession';

import { getFullVolumeRange, getInsetRange } from './createEditorHandles';
import { describeTime } from './describeTime';

type Props = {
  session: EditSession;
  preview: PreviewPlayer;
  handles: HandlePair | null;
  cutIndex: number;
};

/** The source clips in a row, with the edit drawn over them, below the picture of a video. */
export function EditorTimeline({ session, preview, handles, cutIndex }: Props) {
  const { recipe, sourceClips, timeMap, waveform } = session;
  const hasVideo = getOutputType(recipe, sourceClips) === 'video';
  const videoSpans = useMemo(
    () =>
      getClipRanges(sourceClips).map((range, index) => ({
        ...range,
        path: sourceClips[index].filePath,
      })),
    [sourceClips],
  );

  return (
    <>
      {hasVideo && <PreviewVideo preview={preview} spans={videoSpans} speed={recipe.speed} />}
      <Timeline
        preview={preview}
        peaks={waveform.peaks}
        durationMs={getTotalLengthMs(timeMap.clipRanges)}
        keptRanges={timeMap.keptRanges}
        volume={recipe.volume}
        handles={handles && hasVideo ? linkPlayheadToHandles(handles, preview) : handles}
        overlays={{
          markersMs: waveform.markersMs,
          cuts: recipe.cuts.filter((_cut, index) => handles?.kind !== 'cut' || index !== cutIndex),
          fades: {
            audibleRange: getInsetRange(timeMap, 0, 0),
            fullVolumeRange: getFullVolumeRange(recipe, timeMap),
          },
          joinsMs: timeMap.clipRanges.slice(1).map((range) => range.startMs),
        }}
        describeTime={describeTime}
      />
    </>
  );
}
