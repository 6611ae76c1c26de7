import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useIsCapturedThroughSpeaker } from '../../playback/usePlayback';
import { Banner } from '../Banner';
import type { IconSymbol } from '../icons';

const SPEAKER_ICON: IconSymbol = { ios: 'speaker.wave.2.fill', android: 'volume_up' };

type Props = { style?: StyleProp<ViewStyle> };

/** Visible only while playback comes out of the speaker during a capture. */
export function SpeakerHint({ style }: Props) {
  const { t } = useTranslation('clipDetail');
  if (!useIsCapturedThroughSpeaker()) return null;
  return (
    <Banner tone="warning" icon={SPEAKER_ICON} message={t('player.speakerHint')} style={style} />
  );
}
