import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ICONS, type IconSymbol } from '../../components/icons';
import {
  COMPACT_TEXT_SCALE,
  SCREEN_PADDING,
  TEXT_STYLES,
  TOUCH_TARGET_SIZE,
} from '../../theme/tokens';
import { createStylesHook, useColors } from '../../theme/useColors';

const CLEAR_ICON: IconSymbol = { ios: 'xmark.circle.fill', android: 'cancel' };

type Props = { query: string; onChange: (query: string) => void };

export function SearchField({ query, onChange }: Props) {
  const { t } = useTranslation('library');
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon symbol={ICONS.search} size={19} color="secondaryLabelColor" />
      <TextInput
        role="searchbox"
        aria-label={t('search.label')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.secondaryLabelColor}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
        value={query}
        onChangeText={onChange}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          label={t('search.clear')}
          icon={CLEAR_ICON}
          size={19}
          color="secondaryLabelColor"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    marginHorizontal: SCREEN_PADDING,
    paddingLeft: 13,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.controlFill,
  },
  input: {
    ...TEXT_STYLES.body,
    fontSize: 16,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 7,
    paddingVertical: 0,
    color: colors.primaryLabelColor,
  },
}));
