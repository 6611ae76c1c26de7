import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { useDialogs } from '../../../components/dialogs/useDialogs';
import { IconButton } from '../../../components/IconButton';
import { ICONS, type IconSymbol } from '../../../components/icons';
import { TIME_INPUT_PROPS } from '../../../components/timeInputProps';
import {
  RANGE_EDGES,
  snapTime,
  TIME_STEP_MS,
  type HandlePair,
  type RangeEdge,
} from '../../../components/timeline/HandlePair';
import { Touchable } from '../../../components/Touchable';
import { parseTimeText } from '../../../editing/parseTimeText';
import { formatTimer } from '../../../i18n/formatDuration';
import { COMPACT_TEXT_SCALE } from '../../../theme/tokens';
import { createStylesHook } from '../../../theme/useColors';
import { describeTime } from '../describeTime';

type Props = { handles: HandlePair; isInvalid: boolean };

const MINUS_ICON: IconSymbol = { ios: 'minus', android: 'remove' };
const REPEAT_INTERVAL_MS = 80;
/** After this many repeats, a held button steps by whole seconds. */
const FINE_REPEAT_COUNT = 10;

/** Exact times for both handles: step, hold to repeat, or tap the time to type it. */
export function RangeSteppers(props: Props) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {RANGE_EDGES.map((edge) => (
        <TimeStepper key={edge} {...props} edge={edge} />
      ))}
    </View>
  );
}

function TimeStepper({ handles, edge, isInvalid }: Props & { edge: RangeEdge }) {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const dialogs = useDialogs();
  const label = handles.labels[edge];
  const timeMs = handles.range[edge];
  const limits = handles.limits[edge];
  const [heldDirection, setHeldDirection] = useState(0);

  const repeatStep = useEffectEvent((offsetMs: number) =>
    handles.onDrag(edge, snapTime(timeMs + offsetMs, limits)),
  );
  useEffect(() => {
    if (heldDirection === 0) return;
    let repeatCount = 0;
    const interval = setInterval(
      () => repeatStep(heldDirection * (repeatCount++ < FINE_REPEAT_COUNT ? TIME_STEP_MS : 1000)),
      REPEAT_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [heldDirection]);

  function validateText(text: string): string | null {
    const typedMs = parseTimeText(text);
    if (typedMs === null) return t('stepper.invalidFormat');
    if (typedMs >= limits.startMs && typedMs <= limits.endMs) return null;
    const [minimum, maximum] = [formatTimer(limits.startMs, 1), formatTimer(limits.endMs, 1)];
    return t('stepper.outOfRange', { minimum, maximum });
  }

  async function promptTime(): Promise<void> {
    const text = await dialogs.promptText({
      title: label,
      label: t('stepper.field'),
      initialText: formatTimer(timeMs, 1),
      confirmLabel: t('stepper.confirm'),
      inputProps: TIME_INPUT_PROPS,
      validateText,
    });
    const typedMs = text === null ? null : parseTimeText(text);
    if (typedMs !== null) handles.onCommit(edge, typedMs);
  }

  function renderStepButton(direction: 1 | -1) {
    return (
      <IconButton
        label={t(direction < 0 ? 'stepper.earlier' : 'stepper.later', { label })}
        icon={direction < 0 ? MINUS_ICON : ICONS.add}
        size={18}
        haptic="selection"
        style={styles.stepButton}
        onPress={() => handles.onCommit(edge, snapTime(timeMs + direction * TIME_STEP_MS, limits))}
        onLongPress={() => setHeldDirection(direction)}
        onPressOut={() => {
          if (heldDirection !== 0) handles.onCommit(edge, timeMs);
          setHeldDirection(0);
        }}
      />
    );
  }

  return (
    <View style={[styles.stepper, isInvalid && styles.invalidStepper]}>
      {renderStepButton(-1)}
      <Touchable
        aria-label={t('stepper.value', { label, time: describeTime(timeMs) })}
        accessibilityHint={t('stepper.hint')}
        onPress={() => void promptTime()}
        style={styles.value}
      >
        <AppText
          variant="caption"
          color="secondaryLabelColor"
          maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
        >
          {t(`stepper.${edge}`)}
        </AppText>
        <AppText variant="rowTitle" maxFontSizeMultiplier={COMPACT_TEXT_SCALE} style={styles.time}>
          {formatTimer(timeMs, 1)}
        </AppText>
      </Touchable>
      {renderStepButton(1)}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // The steppers wrap when large text or an hour digit does not fit.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  stepper: {
    flexGrow: 1,
    minHeight: 52,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: 'transparent',
    flexDirection: 'row',
    backgroundColor: colors.timelineSurface,
  },
  invalidStepper: { borderColor: colors.destructiveColor },
  stepButton: { zIndex: 1 },
  // The overlap with the buttons' padding lets both steppers share a row on a 320-point screen.
  value: { flexGrow: 1, marginHorizontal: -8, alignItems: 'center', justifyContent: 'center' },
  time: { fontVariant: ['tabular-nums'] },
}));
