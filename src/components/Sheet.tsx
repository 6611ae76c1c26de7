import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMPACT_TEXT_SCALE, CONTENT_COLUMN, SCREEN_PADDING } from '../theme/tokens';
import { createStylesHook } from '../theme/useColors';

import { AppText } from './AppText';

type Props = {
  title?: string;
  leadingAction?: ReactNode;
  trailingActions?: ReactNode;
  /** Called by a downward swipe on the header. */
  onClose: () => void;
  children: ReactNode;
};

/** The content of a sheet route: grabber, header and a column above the home indicator. */
export function Sheet({ title, leadingAction, trailingActions, onClose, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const swipeDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(onClose);
  // iOS presents the route in a system sheet, which already starts below the status bar.
  const paddingTop = Platform.OS === 'ios' ? 0 : insets.top + 8;

  return (
    <View style={[styles.backdrop, { paddingTop }]}>
      <View style={[styles.surface, { paddingBottom: insets.bottom }]}>
        <GestureDetector gesture={swipeDown}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.grabber} />
            <View style={styles.headerRow}>
              <View style={styles.actions}>{leadingAction}</View>
              {title && (
                <AppText
                  role="heading"
                  variant="headline"
                  numberOfLines={1}
                  maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
                  style={styles.title}
                >
                  {title}
                </AppText>
              )}
              <View style={[styles.actions, styles.trailingActions]}>{trailingActions}</View>
            </View>
          </View>
        </GestureDetector>
        <View style={styles.content}>{children}</View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: {
    ...StyleSheet.absoluteFill,
    backgroundColor: Platform.OS === 'ios' ? colors.modalSurface : colors.scrimFill,
  },
  surface: {
    flex: 1,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: colors.modalSurface,
  },
  header: { ...CONTENT_COLUMN, paddingHorizontal: SCREEN_PADDING, paddingBottom: 8, zIndex: 1 },
  grabber: {
    width: 36,
    height: 5,
    marginTop: 6,
    marginBottom: 4,
    borderRadius: 3,
    alignSelf: 'center',
    backgroundColor: colors.unplayedBarColor,
  },
  headerRow: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: 8 },
  actions: { flexGrow: 1, minWidth: 44, flexDirection: 'row', alignItems: 'center', gap: 10 },
  trailingActions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
  content: { ...CONTENT_COLUMN, flex: 1 },
}));
