import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { COMPACT_TEXT_SCALE } from '../theme/tokens';
import { createStylesHook } from '../theme/useColors';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ICONS } from './icons';
import { TAB_LIST_ROLE } from './tabListRole';
import { Touchable } from './Touchable';

type Props<Value> = {
  label: string;
  segments: { value: Value; label: string; isLocked?: boolean }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

export function SegmentedControl<Value extends string>({
  label,
  segments,
  selectedValue,
  onSelect,
  style,
}: Props<Value>) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View {...TAB_LIST_ROLE} aria-label={label} style={[styles.track, style]}>
      {segments.map((segment) => (
        <Touchable
          key={segment.value}
          role="tab"
          aria-selected={segment.value === selectedValue}
          aria-label={
            segment.isLocked ? t('premiumLabel', { label: segment.label }) : segment.label
          }
          haptic="selection"
          hitSlop={{ top: 6, bottom: 6 }}
          onPress={() => onSelect(segment.value)}
          style={[styles.segment, segment.value === selectedValue && styles.selectedSegment]}
        >
          <AppText
            variant="pill"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
            style={styles.label}
          >
            {segment.label}
          </AppText>
          {segment.isLocked && <Icon symbol={ICONS.lock} size={13} color="secondaryLabelColor" />}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: 22,
    backgroundColor: colors.controlFill,
  },
  segment: {
    flex: 1,
    minHeight: 32,
    paddingHorizontal: 4,
    borderRadius: 19,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
  },
  selectedSegment: {
    backgroundColor: colors.selectedSegmentFill,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.14)',
  },
  label: { flexShrink: 1 },
}));
