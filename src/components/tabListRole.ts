import { Platform, type AccessibilityProps } from 'react-native';

/** iOS has no `tab` role. VoiceOver announces the children of a `tabbar` as tabs instead. */
export const TAB_LIST_ROLE: AccessibilityProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };
