import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTierLimits } from '../../billing/useTierLimits';
import { Button } from '../../components/Button';
import { ICONS } from '../../components/icons';
import {
  getEdgeLimits,
  linkPlayheadToHandles,
  type HandlePair,
  type RangeEdge,
} from '../../components/timeline/HandlePair';
import { PreviewVideo } from '../../components/timeline/PreviewVideo';
import { Timeline } from '../../components/timeline/Timeline';
import { useCloseScreen } from '../../components/useCloseScreen';
import { usePremiumGate } from '../../components/usePremiumGate';
import type { PreviewContent } from '../../editing/preview/PreviewPlayer';
import { usePreviewPlayer } from '../../editing/preview/usePreviewPlayer';
import { createIdentityTimeMap } from '../../editing/TimeMap';
import { getRangeLengthMs } from '../../editing/timeRanges';
import type { BufferRangeSelector } from '../../recording/BufferRangeSelector';
import { useRuntime } from '../../RuntimeContext';
import { SCREEN_PADDING } from '../../theme/tokens';

import { formatClockTime } from './formatClockTime';
import { RewindControls } from './RewindControls';
import { getFinalRange, moveEdge } from './selectionRules';
import { SelectionSummary } from './SelectionSummary';

/** The timeline opens this many times as long as the selection, so the handles are well apart. */
const INITIAL_VISIBLE_FACTOR = 4;

export function BufferSelection({ selector }: { selector: BufferRangeSelector }) {
  const { t } = useTranslation(['rewind', 'common']);
  const { commands, recording } = useRuntime();
  const { durationMs, minimumLengthMs } = selector;
  const [initialLengthMs] = useState(recording.sessionStore.getState().selectedClipSec * 1000);
  const [range, setRange] = useState(getFinalRange(durationMs, initialLengthMs));
  const [isSaving, setIsSaving] = useState(false);
  const { maximumClipSec } = useTierLimits();
  const { runWhenUnlocked } = usePremiumGate('longClips');
  const closeRewind = useCloseScreen();
  const isOverLimit = getRangeLengthMs(range) > maximumClipSec * 1000;

  const { content, markersMs, videoSpans } = useMemo(() => readTimelineData(selector), [selector]);
  const preview = usePreviewPlayer(content, range.startMs);

  function setEdge(edge: RangeEdge, timeMs: number): void {
    setRange((currentRange) => moveEdge(currentRange, edge, timeMs, selector));
  }

  // The shell shows the toast for every result of a save.
  async function saveSelection(): Promise<void> {
    setIsSaving(true);
    const { status } = await commands.requestRangeSave(selector, range);
    setIsSaving(false);
    if (status === 'queued') closeRewind();
  }

  function requestSave(): void {
    preview.pausePreview();
    if (isOverLimit) runWhenUnlocked(() => void saveSelection());
    else void saveSelection();
  }

  const hasVideo = selector.mode === 'video';
  const formatTime = (timeMs: number) => formatClockTime(selector.getWallClockTime(timeMs));
  const handles: HandlePair = {
    kind: 'trim',
    range,
    limits: getEdgeLimits(range, { startMs: 0, endMs: durationMs }, minimumLengthMs),
    labels: { startMs: t('startMs'), endMs: t('endMs') },
    onDrag: setEdge,
    onCommit: setEdge,
  };

  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <SelectionSummary
          range={range}
          exceededLimitSec={isOverLimit ? maximumClipSec : null}
          hasVideo={hasVideo}
          formatTime={formatTime}
        />
        {hasVideo && <PreviewVideo preview={preview} spans={videoSpans} />}
        <Timeline
          preview={preview}
          peaks={selector.peaks}
          durationMs={durationMs}
          keptRanges={[range]}
          handles={hasVideo ? linkPlayheadToHandles(handles, preview) : handles}
          overlays={{ markersMs }}
          rulerOriginMs={durationMs}
          initialVisibleRange={getFinalRange(durationMs, initialLengthMs * INITIAL_VISIBLE_FACTOR)}
          describeTime={formatTime}
        />
      </ScrollView>
      <RewindControls
        preview={preview}
        markersMs={markersMs}
        formatTime={formatTime}
        onSetEdge={setEdge}
      />
      <View style={styles.footer}>
        <Button
          label={t('save')}
          aria-label={isOverLimit ? t('common:premiumLabel', { label: t('save') }) : t('save')}
          icon={isOverLimit ? ICONS.lock : ICONS.save}
          haptic="medium"
          isBusy={isSaving}
          onPress={requestSave}
        />
      </View>
    </>
  );
}

function readTimelineData(selector: BufferRangeSelector) {
  const content: PreviewContent = {
    timeMap: createIdentityTimeMap(selector.durationMs),
    createPlan: (outputRange) => selector.createPreviewPlan(outputRange),
  };
  const markersMs = selector.markers.map((marker) => marker.offsetMs);
  return { content, markersMs, videoSpans: selector.listVideoSpans() };
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  footer: { paddingHorizontal: SCREEN_PADDING, paddingTop: 8, paddingBottom: 12 },
});
