import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useColors } from '../theme/useColors';

import { IconButton } from './IconButton';
import { ICONS } from './icons';
import { Touchable } from './Touchable';

const SKIP_MS = 10_000;

type Props = {
  isPlaying: boolean;
  /** Playback was requested and its audio is being prepared. A press cancels it. */
  isLoading?: boolean;
  disabled?: boolean;
  onTogglePlayback: () => void;
  onSkip: (offsetMs: number) => void;
};

export function TransportControls(props: Props) {
  const { isPlaying, isLoading = false, disabled, onTogglePlayback, onSkip } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const sharedProps = { color: 'primaryLabelColor', disabled } as const;
  return (
    <View style={styles.row}>
      <IconButton
        {...sharedProps}
        label={t('skipBackward')}
        icon={ICONS.skipBackward}
        size={30}
        onPress={() => onSkip(-SKIP_MS)}
      />
      {isLoading ? (
        <Touchable aria-label={t('pause')} aria-busy onPress={onTogglePlayback} style={styles.play}>
          <ActivityIndicator aria-hidden color={colors.primaryLabelColor} />
        </Touchable>
      ) : (
        <IconButton
          {...sharedProps}
          label={t(isPlaying ? 'pause' : 'play')}
          icon={isPlaying ? ICONS.pause : ICONS.play}
          size={38}
          onPress={onTogglePlayback}
          style={styles.play}
        />
      )}
      <IconButton
        {...sharedProps}
        label={t('skipForward')}
        icon={ICONS.skipForward}
        size={30}
        onPress={() => onSkip(SKIP_MS)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 14 },
  play: { width: 56, height: 52, justifyContent: 'center' },
});
