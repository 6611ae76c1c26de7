import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TAG_COLORS, type TagColor } from '../../clips/Clip';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useColors';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

import { TagDot } from './TagDot';

type Props = { selectedColor: TagColor; onSelect: (color: TagColor) => void };

export function TagColorPicker({ selectedColor, onSelect }: Props) {
  const { t } = useTranslation('library');
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="caption" color="secondaryLabelColor">
        {t('tags.color')}
      </AppText>
      <View role="radiogroup" aria-label={t('tags.color')} style={styles.grid}>
        {TAG_COLORS.map((color) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={t(`tags.colors.${color}`)}
            aria-checked={color === selectedColor}
            haptic="selection"
            onPress={() => onSelect(color)}
            style={styles.cell}
          >
            <View style={[styles.ring, color === selectedColor && styles.selectedRing]}>
              <TagDot color={color} size={30} />
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: 6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '25%', height: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 3, borderRadius: 20, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.secondaryLabelColor },
}));
