import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { getDisplayState } from '../../recording/getDisplayState';
import { useRecorderSession } from '../../recording/useRecorderSession';
import { COMPACT_TEXT_SCALE } from '../../theme/tokens';

import { StatusIcon } from './StatusIcon';

const LABEL_COLORS = {
  ready: 'secondaryLabelColor',
  starting: 'secondaryLabelColor',
  recording: 'destructiveLabelColor',
  saving: 'destructiveLabelColor',
  interrupted: 'warningLabelColor',
  stopped: 'secondaryLabelColor',
} as const;

export function CaptureStatus() {
  const { t } = useTranslation('record');
  const displayState = getDisplayState(useRecorderSession());
  return (
    <View aria-live="polite" style={styles.row}>
      <StatusIcon displayState={displayState} />
      <AppText
        color={LABEL_COLORS[displayState]}
        maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
        style={styles.label}
      >
        {t(`status.${displayState}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  label: { fontSize: 15, fontWeight: '600' },
});
