import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import type { IconSymbol } from '../../../components/icons';
import { Pill } from '../../../components/Pill';
import { formatDuration, formatSpokenDuration } from '../../../i18n/formatDuration';
import type { TimeRange } from '../../../media/RenderPlan';
import { moveLoopPoint } from '../../../playback/moveLoopPoint';
import type { PlaybackSource } from '../../../playback/PlaybackState';
import { useSourceState } from '../../../playback/usePlayback';
import { useRuntime } from '../../../RuntimeContext';
import { createStylesHook } from '../../../theme/useColors';

const LOOP_ICON: IconSymbol = { ios: 'repeat', android: 'repeat' };

type Props = { source: PlaybackSource };

export function LoopButton({ source }: Props) {
  const { t } = useTranslation('clipDetail');
  const { playback } = useRuntime();
  const styles = useStyles();
  const isLooping = useSourceState(source.id, (state) => state.isLooping);
  return (
    <IconButton
      role="switch"
      aria-checked={isLooping}
      label={t('loop.toggle')}
      icon={LOOP_ICON}
      color={isLooping ? 'tintColor' : 'secondaryLabelColor'}
      onPress={() => playback.setOptions(source, { isLooping: !isLooping, range: null })}
      style={isLooping && styles.activeButton}
    />
  );
}

/** Sets the ends of the loop to the playhead. Visible only while looping. */
export function LoopRangeControls({ source }: Props) {
  const { t } = useTranslation('clipDetail');
  const { playback } = useRuntime();
  const styles = useStyles();
  const isLooping = useSourceState(source.id, (state) => state.isLooping);
  const range = useSourceState(source.id, (state) => state.range);
  if (!isLooping) return null;

  const bounds = range ?? { startMs: 0, endMs: source.durationMs };

  function renderPointButton(point: keyof TimeRange, isSet: boolean) {
    function movePointToPlayhead(): void {
      const { positionMs } = playback.store.getState();
      const movedRange = moveLoopPoint(range, point, positionMs, source.durationMs);
      playback.setOptions(source, { range: movedRange });
    }
    const time = formatDuration(bounds[point]);
    return (
      <Pill
        label={isSet ? t(`loop.${point}.value`, { time }) : t(`loop.${point}.action`)}
        aria-label={t(`loop.${point}.label`, { time: formatSpokenDuration(bounds[point]) })}
        isTinted={isSet}
        onPress={movePointToPlayhead}
        style={styles.pill}
      />
    );
  }

  return (
    <View style={styles.row}>
      {renderPointButton('startMs', bounds.startMs > 0)}
      {renderPointButton('endMs', bounds.endMs < source.durationMs)}
      <Pill
        label={t('loop.wholeClip')}
        isTinted={range === null}
        onPress={() => playback.setOptions(source, { range: null })}
        style={styles.pill}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  activeButton: { borderRadius: 22, backgroundColor: colors.tintFill },
  row: { marginVertical: 4, flexDirection: 'row', gap: 8 },
  pill: { flex: 1, paddingHorizontal: 4 },
}));
