import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { GlassSurface } from '../../components/GlassSurface';
import { Touchable } from '../../components/Touchable';
import { formatClipLength } from '../../i18n/formatDuration';
import { getDisplayState } from '../../recording/getDisplayState';
import { useRecorderSession } from '../../recording/useRecorderSession';
import { useRuntime } from '../../RuntimeContext';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens';

import { BufferTimer } from './BufferTimer';
import { StatusIcon } from './StatusIcon';

/** Shows a running or interrupted recording on the other tabs. */
export function RecordingBar() {
  const { t } = useTranslation('record');
  const { commands } = useRuntime();
  const session = useRecorderSession();
  if (session.state === 'idle') return null;
  const displayState = getDisplayState(session);

  return (
    <GlassSurface style={styles.bar}>
      <Touchable onPress={() => router.navigate('/')} style={styles.status}>
        <StatusIcon displayState={displayState} />
        <AppText variant="pill" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.label}>
          {t(`status.${displayState === 'saving' ? 'recording' : displayState}`)}
        </AppText>
        <BufferTimer variant="pill" />
      </Touchable>
      <Button
        isCompact
        haptic="medium"
        label={t('buttons.saveFromBar', { length: formatClipLength(session.selectedClipSec) })}
        disabled={!session.hasBuffer}
        onPress={() => void commands.requestSave('screen')}
        style={styles.saveButton}
      />
    </GlassSurface>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: 460,
    marginTop: 10,
    padding: 5,
    borderRadius: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  status: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
  saveButton: { paddingHorizontal: 14 },
});
