import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ICONS } from '../../components/icons';
import { ProgressBar } from '../../components/ProgressBar';
import { useCloseScreen } from '../../components/useCloseScreen';
import { useBufferedSec } from '../../recording/useLiveBuffer';
import { useRecorderSession } from '../../recording/useRecorderSession';
import { MINIMUM_CLIP_SEC } from '../../settings/clipLength';

/** Explains why there is nothing to select: no buffer, or one below the minimum clip length. */
export function ShortBufferState() {
  const { t } = useTranslation('rewind');
  const { state } = useRecorderSession();
  const bufferedSec = useBufferedSec();
  const closeRewind = useCloseScreen();
  const seconds = MINIMUM_CLIP_SEC;

  if (state === 'recording' || state === 'saving') {
    const title = t('tooShort.title');
    return (
      <EmptyState icon={ICONS.rewind} title={title} message={t('tooShort.message', { seconds })}>
        <View style={styles.progress}>
          <ProgressBar label={title} fraction={bufferedSec / seconds} />
        </View>
      </EmptyState>
    );
  }

  const texts =
    bufferedSec > 0
      ? { title: t('tooShort.stoppedTitle'), message: t('tooShort.stoppedMessage', { seconds }) }
      : { title: t('noBuffer.title'), message: t('noBuffer.message') };
  return (
    <EmptyState icon={ICONS.rewind} {...texts}>
      <Button label={t('backToRecord')} onPress={closeRewind} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ progress: { width: 200 } });
