import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DOUBLE_TAP_INTERVAL_MS, MOTION_BEZIER, MOTION_DURATION_MS } from '../../theme/tokens';
import { SurfaceContext, useColors } from '../../theme/useColors';
import { useKeyboardHeight } from '../useKeyboardHeight';

type Props = {
  isCovered?: boolean;
  /** Without it, a tap outside the dialog does nothing. */
  onDismiss?: () => void;
  children: ReactNode;
};

const FADE_TIMING = { duration: MOTION_DURATION_MS, easing: Easing.bezier(...MOTION_BEZIER) };

/** The scrim behind one dialog. It centers the dialog above the keyboard. */
export function DialogOverlay({ isCovered = false, onDismiss, children }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  // An `entering` animation would hide the dialog at first, when its field takes the focus.
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, FADE_TIMING)), [opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessibilityViewIsModal={!isCovered}
      onAccessibilityEscape={onDismiss}
      style={[
        styles.overlay,
        fadeStyle,
        isCovered && styles.coveredOverlay,
        {
          backgroundColor: colors.scrimFill,
          paddingTop: insets.top + 12,
          paddingBottom: Math.max(insets.bottom, keyboardHeight) + 12,
        },
      ]}
    >
      {onDismiss && (
        <Pressable
          role="button"
          aria-label={t('dismissDialog')}
          // With the keyboard open, a tap outside must not discard the typed text.
          onPress={keyboardHeight > 0 ? Keyboard.dismiss : onDismiss}
          style={StyleSheet.absoluteFill}
        />
      )}
      <SurfaceContext value="sheet">{children}</SurfaceContext>
      <DoubleTapBlocker />
    </Animated.View>
  );
}

/** Receives the second tap of the double tap that opened the dialog, so that it chooses nothing. */
function DoubleTapBlocker() {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    paddingHorizontal: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
  coveredOverlay: { display: 'none' },
});
