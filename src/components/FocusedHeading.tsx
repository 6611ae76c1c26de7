import { useEffect, useRef, type ComponentProps } from 'react';
import { AccessibilityInfo, Platform, type Text } from 'react-native';

import { MOTION_DURATION_MS } from '../theme/tokens';

import { AppText } from './AppText';

const sendAccessibilityEvent = Platform.select({
  native: AccessibilityInfo.sendAccessibilityEvent,
});

/** Takes the screen reader's focus on mount: the system does not notice a dialog that is a view. */
export function FocusedHeading(props: ComponentProps<typeof AppText>) {
  const headingRef = useRef<Text>(null);
  useEffect(() => {
    // A view that is still transparent cannot take the focus.
    const timer = setTimeout(() => {
      if (headingRef.current) sendAccessibilityEvent?.(headingRef.current, 'focus');
    }, MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return <AppText ref={headingRef} role="heading" isCentered {...props} />;
}
