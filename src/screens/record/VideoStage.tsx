import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ICONS } from '../../components/icons';
import { usePermissionStatus } from '../../permissions/usePermissionStatus';
import { getDisplayState } from '../../recording/getDisplayState';
import { useRecorderSession } from '../../recording/useRecorderSession';
import { useRuntime } from '../../RuntimeContext';
import { COMPACT_TEXT_SCALE, CONTENT_COLUMN, SCREEN_PADDING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useColors';

import { BufferTimer } from './BufferTimer';
import { CaptureStatus } from './CaptureStatus';
import { StageMessage } from './StageMessage';
import { useStageMessage } from './useStageMessage';

export function VideoStage() {
  const { t } = useTranslation('record');
  const styles = useStyles();
  const { commands } = useRuntime();
  const isReady = getDisplayState(useRecorderSession()) === 'ready';
  const stageMessage = useStageMessage();
  const hasPicture = usePermissionStatus('camera') === 'granted';
  // The introduction would cover the shot that the user is framing.
  const showsMessage = stageMessage && (stageMessage.needsSettings || !isReady || !hasPicture);

  return (
    <View style={styles.stage}>
      <View style={styles.hint}>
        <Icon symbol={ICONS.info} size={16} color="primaryLabelColor" />
        <AppText
          variant="secondary"
          maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
          style={styles.hintText}
        >
          {t('keepOpen')}
        </AppText>
      </View>
      {showsMessage && (
        <View style={styles.messageCard}>
          <StageMessage {...stageMessage} />
        </View>
      )}
      <View style={styles.footer}>
        <View style={styles.readout}>
          <CaptureStatus />
          <BufferTimer variant="timer" />
        </View>
        <IconButton
          label={t('buttons.switchCamera')}
          icon={{ ios: 'arrow.triangle.2.circlepath.camera', android: 'cameraswitch' }}
          color="primaryLabelColor"
          disabled={!hasPicture}
          onPress={commands.switchCameraFacing}
          style={styles.switchButton}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  stage: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 10,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  hint: {
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    backgroundColor: colors.scrimFill,
  },
  hintText: { flexShrink: 1 },
  messageCard: { paddingVertical: 4, borderRadius: 20, backgroundColor: colors.timelineSurface },
  footer: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  readout: { paddingBottom: 2 },
  switchButton: { marginBottom: 6, borderRadius: 22, backgroundColor: colors.controlFill },
}));
