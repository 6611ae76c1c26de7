import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Slider } from '../../../components/Slider';
import { SwitchRow } from '../../../components/SwitchRow';
import { TIME_STEP_MS } from '../../../components/timeline/HandlePair';
import {
  MAXIMUM_FADE_MS,
  MAXIMUM_SPEED,
  MAXIMUM_VOLUME,
  MINIMUM_SPEED,
} from '../../../editing/EditRecipe';
import type { EditSession } from '../../../editing/useEditSession';
import { COMPACT_TEXT_SCALE } from '../../../theme/tokens';
import { createStylesHook } from '../../../theme/useColors';

import { PanelHint } from './PanelHint';

type Props = { session: EditSession };

const PERCENT_STEP = 5;

export function FadePanel({ session }: Props) {
  const { t } = useTranslation('editor');
  const { recipe, timeMap, previewChanges, commitChanges } = session;
  return (
    <View>
      {(['fadeInMs', 'fadeOutMs'] as const).map((field) => (
        <SliderRow
          key={field}
          label={t(`fade.${field}`)}
          value={recipe[field]}
          valueText={t('seconds', { seconds: recipe[field] / 1000, minimumFractionDigits: 1 })}
          minimum={0}
          maximum={MAXIMUM_FADE_MS}
          step={TIME_STEP_MS}
          defaultValue={0}
          onDrag={(fadeMs) => previewChanges({ [field]: fadeMs })}
          onCommit={(fadeMs) => commitChanges({ [field]: fadeMs })}
        />
      ))}
      {recipe.fadeInMs + recipe.fadeOutMs > timeMap.outputDurationMs && (
        <PanelHint text={t('fade.shortened')} />
      )}
    </View>
  );
}

export function VolumePanel({ session }: Props) {
  return <FactorPanel session={session} field="volume" minimum={0} maximum={MAXIMUM_VOLUME} />;
}

export function SpeedPanel({ session }: Props) {
  return (
    <FactorPanel session={session} field="speed" minimum={MINIMUM_SPEED} maximum={MAXIMUM_SPEED} />
  );
}

export function SwitchPanel({ session, field }: Props & { field: 'cleanup' | 'extractAudio' }) {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  return (
    <>
      <View style={styles.card}>
        <SwitchRow
          label={t(`${field}.label`)}
          isOn={session.recipe[field]}
          onChange={(isOn) => session.commitChanges({ [field]: isOn })}
        />
      </View>
      <PanelHint text={t(`${field}.hint`)} />
    </>
  );
}

type FactorProps = Props & { field: 'volume' | 'speed'; minimum: number; maximum: number };

/** The slider works in percent, so that its steps are exact. */
function FactorPanel({ session, field, minimum, maximum }: FactorProps) {
  const { t } = useTranslation('editor');
  const factor = session.recipe[field];
  const percent = Math.round(factor * 100);
  return (
    <>
      <SliderRow
        label={t(`tools.${field}`)}
        value={percent}
        valueText={t(`${field}.value`, { factor, percent })}
        minimum={minimum * 100}
        maximum={maximum * 100}
        step={PERCENT_STEP}
        defaultValue={100}
        onDrag={(value) => session.previewChanges({ [field]: value / 100 })}
        onCommit={(value) => session.commitChanges({ [field]: value / 100 })}
      />
      <PanelHint text={t(`${field}.hint`)} />
    </>
  );
}

function SliderRow(sliderProps: ComponentProps<typeof Slider>) {
  const styles = useStyles();
  const textProps = {
    'aria-hidden': true,
    variant: 'secondary',
    maxFontSizeMultiplier: COMPACT_TEXT_SCALE,
  } as const;
  return (
    <View style={styles.sliderRow}>
      <AppText {...textProps} color="secondaryLabelColor" style={styles.sliderLabel}>
        {sliderProps.label}
      </AppText>
      <Slider {...sliderProps} />
      <AppText {...textProps} style={styles.sliderValue}>
        {sliderProps.valueText}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { borderRadius: 14, paddingVertical: 2, backgroundColor: colors.timelineSurface },
  sliderRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  sliderLabel: { minWidth: 62 },
  sliderValue: { minWidth: 46, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
