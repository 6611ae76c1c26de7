import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, SCREEN_PADDING } from '../theme/tokens';
import { useColors } from '../theme/useColors';

import { AppText } from './AppText';
import { TabBarBackdrop } from './TabBarBackdrop';

type Props = {
  title: string;
  leadingAction?: ReactNode;
  actions?: ReactNode;
  isGrouped?: boolean;
  children: ReactNode;
};

/** A large title with floating buttons. Scrolling children pad by `TabBarInsetContext`. */
export function TabScreen({ title, leadingAction, actions, isGrouped = false, children }: Props) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const backgroundColor = isGrouped ? colors.groupedSurface : colors.screenSurface;
  return (
    <View style={[styles.screen, { backgroundColor, paddingTop: insets.top }]}>
      <View style={styles.column}>
        <View style={styles.header}>
          {leadingAction}
          <AppText
            role="heading"
            variant={leadingAction ? 'title' : 'largeTitle'}
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </AppText>
          {actions}
        </View>
        {children}
      </View>
      <TabBarBackdrop color={backgroundColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { ...CONTENT_COLUMN, flex: 1 },
  header: {
    minHeight: 64,
    paddingHorizontal: SCREEN_PADDING,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    zIndex: 1,
  },
  title: { flex: 1 },
});
