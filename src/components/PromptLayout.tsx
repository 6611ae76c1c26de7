import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { FocusedHeading } from './FocusedHeading';

type Props = {
  illustration: ReactNode;
  title: string;
  subtitle?: string;
  footer: ReactNode;
  children?: ReactNode;
};

/** A centered, scrolling introduction above a fixed footer of buttons. */
export function PromptLayout({ illustration, title, subtitle, footer, children }: Props) {
  return (
    <View style={styles.column}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          {illustration}
          <FocusedHeading key={title} variant="largeTitle" style={styles.title}>
            {title}
          </FocusedHeading>
          {subtitle && (
            <AppText color="secondaryLabelColor" isCentered>
              {subtitle}
            </AppText>
          )}
        </View>
        {children}
      </ScrollView>
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: 460, alignSelf: 'center' },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 20, paddingBottom: 16 },
  heading: { marginBottom: 20, paddingHorizontal: 4, alignItems: 'center', gap: 6 },
  title: { marginTop: 10, fontSize: 31 },
  footer: { paddingHorizontal: 24, paddingTop: 8, paddingBottom: 8, gap: 8 },
});
