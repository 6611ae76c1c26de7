import { Platform, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { MOTION_DURATION_MS, SCREEN_PADDING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useColors';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ICONS } from '../icons';
import { Touchable } from '../Touchable';

import type { ToastContent } from './showToast';

const TONE_ICONS = {
  success: { symbol: ICONS.checkCircle, color: 'successColor' },
  error: { symbol: ICONS.error, color: 'destructiveColor' },
  info: { symbol: ICONS.info, color: 'tintColor' },
} as const;

const TOAST_CONFIG: ToastConfig = {
  card: ({ props, isVisible }) => <ToastCard {...(props as ToastContent)} isVisible={isVisible} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : MOTION_DURATION_MS;
  const toast = (
    <Toast
      type="card"
      config={TOAST_CONFIG}
      swipeable={false}
      topOffset={insets.top + 6}
      animationConfig={{ type: 'timing', duration }}
    />
  );
  if (Platform.OS !== 'ios') return toast;
  // A system sheet covers the root view, so the toast goes into the window itself.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  );
}

function ToastCard({
  tone,
  title,
  message,
  action,
  isVisible,
}: ToastContent & { isVisible: boolean }) {
  const styles = useStyles();
  // The library renders the card without content before the first toast.
  if (!title) return null;
  return (
    <View aria-hidden={!isVisible} style={styles.frame}>
      {/* A toast covers header buttons, so any tap or swipe dismisses it. */}
      <View
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderRelease={() => Toast.hide()}
        style={styles.card}
      >
        <Icon {...TONE_ICONS[tone]} size={28} />
        <View style={styles.texts}>
          <AppText variant="callout" style={styles.title}>
            {title}
          </AppText>
          {message && (
            <AppText variant="secondary" color="secondaryLabelColor">
              {message}
            </AppText>
          )}
        </View>
        {action && (
          <Touchable
            disabled={!isVisible}
            // The library's pan responder would take over a touch that moves by 2 points.
            cancelable={false}
            onPress={() => {
              Toast.hide();
              action.onPress();
            }}
            style={styles.action}
          >
            <AppText variant="headline" color="tintLabelColor" maxFontSizeMultiplier={1.3}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { width: '100%', maxWidth: 460, paddingHorizontal: SCREEN_PADDING },
  card: {
    minHeight: 64,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.dividerColor,
    backgroundColor: colors.raisedSurface,
    boxShadow: '0 6px 28px rgba(0, 0, 0, 0.2)',
  },
  texts: { flex: 1, gap: 1 },
  title: { fontWeight: '600' },
  action: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 4,
    justifyContent: 'center',
  },
}));
