import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Clip, TranscriptSegment } from '../../../clips/Clip';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { ICONS, type IconSymbol } from '../../../components/icons';
import { Pill } from '../../../components/Pill';
import { COMPACT_TEXT_SCALE, SCREEN_PADDING } from '../../../theme/tokens';
import { getLanguageName } from '../../../transcription/languages';

import { useTranscriptActions } from './useTranscriptActions';

const COPY_ICON: IconSymbol = { ios: 'doc.on.doc', android: 'content_copy' };
const REPEAT_ICON: IconSymbol = { ios: 'arrow.clockwise', android: 'refresh' };
const ICON_SIZE = 19;

type Props = {
  clip: Clip;
  segments: TranscriptSegment[];
  /** Set while the list does not follow playback. */
  onFollowPlayback?: () => void;
};

export function TranscriptToolbar({ clip, segments, onFollowPlayback }: Props) {
  const { t } = useTranslation('transcript');
  const { copyTranscript, shareTranscript, transcribeAgain } = useTranscriptActions(clip, segments);
  return (
    <View style={styles.toolbar}>
      <View style={styles.status}>
        {onFollowPlayback ? (
          <Pill label={t('followPlayback')} isTinted onPress={onFollowPlayback} />
        ) : (
          <AppText
            variant="sectionTitle"
            color="secondaryLabelColor"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
            style={styles.language}
          >
            {getLanguageName(segments[0].language)}
          </AppText>
        )}
      </View>
      <IconButton
        label={t('transcribeAgain')}
        icon={REPEAT_ICON}
        size={ICON_SIZE}
        onPress={transcribeAgain}
      />
      <IconButton
        label={t('actions.copy')}
        icon={COPY_ICON}
        size={ICON_SIZE}
        onPress={copyTranscript}
      />
      <IconButton
        label={t('actions.share')}
        icon={ICONS.share}
        size={ICON_SIZE}
        onPress={shareTranscript}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    paddingLeft: SCREEN_PADDING,
    paddingRight: 12,
    flexDirection: 'row',
    alignItems: 'center',
  },
  status: { flex: 1, alignItems: 'flex-start' },
  language: { maxWidth: '100%', paddingLeft: 12 },
});
