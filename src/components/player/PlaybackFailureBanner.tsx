import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PlaybackSource } from '../../playback/PlaybackState';
import { usePlaybackStatus } from '../../playback/usePlayback';
import { useRuntime } from '../../RuntimeContext';
import { Banner } from '../Banner';

type Props = { source: PlaybackSource; style?: StyleProp<ViewStyle> };

/** Visible only after `source` failed to play. */
export function PlaybackFailureBanner({ source, style }: Props) {
  const { t } = useTranslation(['clipDetail', 'common']);
  const { playback } = useRuntime();
  if (usePlaybackStatus(source.id) !== 'failed') return null;
  const retryAction = { label: t('common:retry'), onPress: () => playback.playSource(source) };
  return <Banner tone="error" message={t('player.failed')} actions={[retryAction]} style={style} />;
}
