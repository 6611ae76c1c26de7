import { TextInput, View, type TextInputProps } from 'react-native';

import { TEXT_STYLES, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { createStylesHook, useColors } from '../theme/useColors';

import { AppText } from './AppText';
import { useIosAnnouncement } from './useIosAnnouncement';

type Props = TextInputProps & { label: string; errorMessage?: string | null };

export function TextField({ label, errorMessage, style, ...inputProps }: Props) {
  const colors = useColors();
  const styles = useStyles();
  useIosAnnouncement(errorMessage);
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="caption" color="secondaryLabelColor">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondaryLabelColor}
        {...inputProps}
        style={[styles.input, Boolean(errorMessage) && styles.invalidInput, style]}
      />
      {errorMessage && (
        <AppText role="alert" aria-live="polite" variant="secondary" color="destructiveLabelColor">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: 6 },
  input: {
    ...TEXT_STYLES.body,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: 'transparent',
    color: colors.primaryLabelColor,
    backgroundColor: colors.controlFill,
  },
  invalidInput: { borderColor: colors.destructiveColor },
}));
