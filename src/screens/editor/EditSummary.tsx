import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import type { IconSymbol } from '../../components/icons';
import type { EditSession } from '../../editing/useEditSession';
import { formatDuration, formatSpokenDuration } from '../../i18n/formatDuration';
import { COMPACT_TEXT_SCALE, SCREEN_PADDING } from '../../theme/tokens';

const UNDO_ICON: IconSymbol = { ios: 'arrow.uturn.backward', android: 'undo' };
const REDO_ICON: IconSymbol = { ios: 'arrow.uturn.forward', android: 'redo' };

/** Undo, redo, and the lengths of the original and the copy. */
export function EditSummary({ session }: { session: EditSession }) {
  const { t } = useTranslation('editor');
  const { canUndo, canRedo, undoChange, redoChange } = session;
  const originalMs = session.sourceClips[0].durationMs;
  const copyMs = session.timeMap.outputDurationMs;
  return (
    <View style={styles.row}>
      <IconButton label={t('undo')} icon={UNDO_ICON} disabled={!canUndo} onPress={undoChange} />
      <IconButton label={t('redo')} icon={REDO_ICON} disabled={!canRedo} onPress={redoChange} />
      <View
        accessible
        role="status"
        aria-label={t('lengthsLabel', {
          original: formatSpokenDuration(originalMs),
          copy: formatSpokenDuration(copyMs),
        })}
        style={styles.lengths}
      >
        <AppText
          variant="secondary"
          color="secondaryLabelColor"
          maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
          style={styles.text}
        >
          {t('originalLength', { length: formatDuration(originalMs) })}
          <AppText variant="secondary" style={styles.copyLength}>
            {formatDuration(copyMs)}
          </AppText>
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingLeft: 10,
    paddingRight: SCREEN_PADDING,
    flexDirection: 'row',
    alignItems: 'center',
  },
  lengths: { flex: 1 },
  text: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  copyLength: { fontWeight: '600' },
});
