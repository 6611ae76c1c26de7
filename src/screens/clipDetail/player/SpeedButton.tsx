import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDialogs } from '../../../components/dialogs/useDialogs';
import { Pill } from '../../../components/Pill';
import type { PlaybackSource } from '../../../playback/PlaybackState';
import { useSourceState } from '../../../playback/usePlayback';
import { useRuntime } from '../../../RuntimeContext';

const RATES = [0.5, 0.75, 0.9, 1, 1.25, 1.5, 1.75, 2];

type Props = { source: PlaybackSource };

export function SpeedButton({ source }: Props) {
  const { t } = useTranslation('clipDetail');
  const { playback } = useRuntime();
  const dialogs = useDialogs();
  const currentRate = useSourceState(source.id, (state) => state.rate);

  async function chooseRate(): Promise<void> {
    const selectedRate = await dialogs.chooseAction({
      title: t('speed.title'),
      actions: RATES.map((rate) => ({
        value: rate,
        label: t('speed.value', { rate }),
        isSelected: rate === currentRate,
      })),
    });
    if (selectedRate !== null) playback.setOptions(source, { rate: selectedRate });
  }

  return (
    <Pill
      label={t('speed.value', { rate: currentRate })}
      aria-label={t('speed.label', { rate: currentRate })}
      isTinted={currentRate !== 1}
      onPress={() => void chooseRate()}
      style={styles.pill}
    />
  );
}

const styles = StyleSheet.create({ pill: { minWidth: 52, paddingHorizontal: 6 } });
