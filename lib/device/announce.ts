import { AccessibilityInfo } from 'react-native';

/** Queued, or on iOS "Beer logged" would cut off the new signal that came with it. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
