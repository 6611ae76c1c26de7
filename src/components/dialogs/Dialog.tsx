import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStylesHook } from '../../theme/useColors';
import { AppText } from '../AppText';
import { Button, type ButtonVariant } from '../Button';
import { FocusedHeading } from '../FocusedHeading';

export type DialogButton = {
  label: string;
  variant?: ButtonVariant;
  disabled?: boolean;
  onPress: () => void;
};

type Props = { title: string; message?: string; buttons?: DialogButton[]; children?: ReactNode };

/** A card whose content scrolls above its buttons. Two buttons share a row; more are stacked. */
export function Dialog({ title, message, buttons = [], children }: Props) {
  const styles = useStyles();
  const isStacked = buttons.length > 2;
  return (
    <View role="dialog" aria-label={title} style={styles.card}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.texts}>
          <FocusedHeading variant="headline">{title}</FocusedHeading>
          {message && (
            <AppText variant="callout" color="secondaryLabelColor" isCentered>
              {message}
            </AppText>
          )}
        </View>
        {children}
      </ScrollView>
      {buttons.length > 0 && (
        <View style={[styles.buttons, !isStacked && styles.buttonRow]}>
          {buttons.map((button) => (
            <Button
              key={button.label}
              isCompact
              {...button}
              style={!isStacked && styles.rowButton}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    width: '100%',
    maxWidth: 340,
    flexShrink: 1,
    borderRadius: 20,
    overflow: 'hidden',
    backgroundColor: colors.listCellSurface,
  },
  content: { padding: 20, paddingBottom: 16, gap: 16 },
  texts: { gap: 6 },
  buttons: { paddingHorizontal: 20, paddingBottom: 20, gap: 10 },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap-reverse' },
  rowButton: { flexGrow: 1, minWidth: '45%' },
}));
