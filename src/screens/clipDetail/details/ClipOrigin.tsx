import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Clip } from '../../../clips/Clip';
import { useClip } from '../../../clips/clipQueries';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ICONS } from '../../../components/icons';
import { Touchable } from '../../../components/Touchable';
import { useRuntime } from '../../../RuntimeContext';
import { TOUCH_TARGET_SIZE } from '../../../theme/tokens';

type Props = { clip: Clip };

/** Says where an imported or edited clip came from. */
export function ClipOrigin({ clip }: Props) {
  const { t } = useTranslation('clipDetail');
  const { playback } = useRuntime();
  const { data: original, isSuccess } = useClip(clip.sourceClipId);

  if (original) {
    const openOriginal = () => {
      playback.pausePlayback();
      router.navigate(`/clip/${original.id}`);
    };
    return (
      <Touchable role="link" haptic="light" onPress={openOriginal} style={styles.row}>
        <Icon symbol={ICONS.edit} size={18} />
        <AppText variant="secondary" color="tintLabelColor" numberOfLines={2} style={styles.label}>
          {t('origin.edited', { title: original.title })}
        </AppText>
        <Icon symbol={ICONS.chevronRight} size={16} color="secondaryLabelColor" />
      </Touchable>
    );
  }

  const isOriginalDeleted = clip.sourceClipId !== null && isSuccess;
  if (!isOriginalDeleted && clip.origin !== 'imported') return null;
  return (
    <View style={styles.row}>
      <Icon
        symbol={isOriginalDeleted ? ICONS.edit : ICONS.save}
        size={18}
        color="secondaryLabelColor"
      />
      <AppText variant="secondary" color="secondaryLabelColor" style={styles.label}>
        {t(isOriginalDeleted ? 'origin.originalDeleted' : 'origin.imported')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  label: { flex: 1 },
});
