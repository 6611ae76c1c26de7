import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconSymbol } from './icons';

type Props = {
  title: string;
  message?: string;
  icon?: IconSymbol;
  illustration?: ReactNode;
  /** Buttons. */
  children?: ReactNode;
};

/** Fills its parent with a centered empty, error or locked state. */
export function EmptyState({ title, message, icon, illustration, children }: Props) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {illustration}
      {icon && <Icon symbol={icon} size={40} color="secondaryLabelColor" />}
      <AppText role="heading" aria-level={2} variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      {message && (
        <AppText variant="callout" color="secondaryLabelColor" isCentered style={styles.message}>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: 24, alignItems: 'center', justifyContent: 'center', gap: 8 },
  title: { marginTop: 4, fontSize: 21 },
  message: { maxWidth: 320 },
  actions: {
    marginTop: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 12,
  },
});
