import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { PreviewPlayer } from '../../editing/preview/PreviewPlayer';
import { SCREEN_PADDING } from '../../theme/tokens';
import { Banner } from '../Banner';
import { SpeakerHint } from '../player/SpeakerHint';
import { ProgressBar } from '../ProgressBar';

/** The rendering progress, a failure and the speaker hint, each only while it applies. */
export function PreviewNotice({ preview }: { preview: PreviewPlayer }) {
  const { t } = useTranslation(['editor', 'common']);
  const status = useStore(preview.store, (state) => state.status);
  const renderProgress = useStore(preview.store, (state) => state.renderProgress);
  return (
    <View style={styles.notice}>
      <View style={styles.progress}>
        {status === 'rendering' && (
          <ProgressBar label={t('preview.rendering')} fraction={renderProgress} />
        )}
      </View>
      {status === 'failed' && (
        <Banner
          tone="error"
          message={t('preview.failed')}
          actions={[{ label: t('common:retry'), onPress: preview.playPreview }]}
        />
      )}
      <SpeakerHint />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SCREEN_PADDING },
  // Reserved, so that the start of a rendering does not move the controls.
  progress: { width: 160, height: 8, alignSelf: 'center' },
});
