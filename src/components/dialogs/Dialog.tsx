import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStylesHook } from '../../theme/useColors';
import { AppText } from '../AppText';
import { Button, type ButtonVariant } from '../Button';

export type DialogButton = {
  label: string;
  variant?: ButtonVariant;
  disabled?: boolean;
  onPress: () => void;
};

type Props = { title: string; message?: string; buttons?: DialogButton[]; children?: ReactNode };

/** The card of a dialog. Up to two buttons share a row when they fit; more are stacked. */
export function Dialog({ title, message, buttons = [], children }: Props) {
  const styles = useStyles();
  const isStacked = buttons.length > 2;
  return (
    <View role="dialog" aria-label={title} style={styles.card}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.texts}>
          <AppText role="heading" variant="headline" isCentered>
            {title}
          </AppText>
          {message && (
            <AppText variant="callout" color="secondaryLabelColor" isCentered>
              {message}
            </AppText>
          )}
        </View>
        {children}
        {buttons.length > 0 && (
          <View style={isStacked ? styles.buttonColumn : styles.buttonRow}>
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
      </ScrollView>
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
    backgroundColor: colors.raisedSurface,
  },
  content: { padding: 20, gap: 16 },
  texts: { gap: 6 },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 10 },
  buttonColumn: { gap: 10 },
  rowButton: { flexGrow: 1, minWidth: '45%' },
}));
