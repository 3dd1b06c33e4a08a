import { AccessibilityInfo, Platform, type Role, type View } from 'react-native';

// What screen readers need on a phone. The web twin has what a keyboard needs.

export type Focusable = { current: Pick<View, 'focus'> | null };

/** VoiceOver has no tab trait: it reads the buttons of a tab bar as tabs. */
export const TAB_ROLES: { bar: object; tab: Role } =
  Platform.OS === 'ios'
    ? { bar: { accessibilityRole: 'tabbar' }, tab: 'button' }
    : { bar: { role: 'tablist' }, tab: 'tab' };

export const OUT_OF_REACH = {};

/** Props for what lies under a dialog. Not `display: 'none'`, which destroys its views on iOS. */
export const COVERED = { 'aria-hidden': true };

export function spaceBarPress(_press: () => void): object {
  return {};
}

export function moveFocusInto(_layer: View | null, heading: Focusable): void {
  returnFocusTo(heading);
}

export function returnFocusTo({ current }: Focusable): void {
  if (current) AccessibilityInfo.sendAccessibilityEvent(current as View, 'focus');
}
