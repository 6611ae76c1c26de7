import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { COMPACT_TEXT_SCALE } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useColors';

import { BufferOverview } from './BufferOverview';
import { BufferTimer } from './BufferTimer';
import { CaptureStatus } from './CaptureStatus';
import { LiveWaveform } from './LiveWaveform';
import { StageMessage } from './StageMessage';
import { useStageMessage } from './useStageMessage';

export function AudioStage({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation('record');
  const styles = useStyles();
  const stageMessage = useStageMessage();
  // The tab stays mounted behind other screens, where ten renders a second would waste power.
  const isFocused = useIsFocused();

  return (
    <>
      <View style={[styles.readout, isCompact && styles.compactReadout]}>
        <CaptureStatus />
        <BufferTimer variant={isCompact ? 'timer' : 'largeTimer'} />
        {!isCompact && (
          <AppText
            variant="secondary"
            color="secondaryLabelColor"
            maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
          >
            {t('capacity')}
          </AppText>
        )}
      </View>
      <View style={styles.band}>
        {stageMessage ? <StageMessage {...stageMessage} /> : isFocused && <LiveWaveform />}
      </View>
      <BufferOverview isCompact={isCompact} />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  readout: { paddingTop: 24, paddingBottom: 14, alignItems: 'center' },
  compactReadout: { paddingTop: 8, paddingBottom: 6 },
  band: {
    flexGrow: 1,
    minHeight: 72,
    justifyContent: 'center',
    backgroundColor: colors.timelineSurface,
  },
}));
