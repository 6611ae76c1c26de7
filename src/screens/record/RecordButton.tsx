import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '../../components/Touchable';
import { useDoubleTapGuard } from '../../components/useDoubleTapGuard';
import { createStylesHook } from '../../theme/useColors';

type Props = { action: 'start' | 'stop' | 'resume'; size: number; onPress: () => void };

export function RecordButton({ action, size, onPress }: Props) {
  const { t } = useTranslation('record');
  const styles = useStyles();
  const innerSize = action === 'stop' ? size / 3 : size - 16;
  // A double tap on Stop would otherwise start a recording, which replaces the buffer.
  const handlePress = useDoubleTapGuard(onPress);
  return (
    <Touchable
      aria-label={t(`buttons.${action}`)}
      haptic="medium"
      onPress={handlePress}
      style={[styles.button, { width: size, height: size }]}
    >
      <View
        style={[
          action === 'stop' ? styles.stopSquare : styles.ring,
          { width: innerSize, height: innerSize },
        ]}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    borderRadius: 40,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.recordingColor,
    boxShadow: '0 4px 10px rgba(0, 0, 0, 0.18)',
  },
  ring: { borderRadius: 40, borderWidth: 4, borderColor: colors.inverseLabelColor },
  stopSquare: { borderRadius: 6, backgroundColor: colors.inverseLabelColor },
}));
