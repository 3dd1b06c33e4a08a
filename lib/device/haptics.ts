import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// Android's other haptics calls need the VIBRATE permission, and the app asks for none.
function play(android: AndroidHaptics, ios: () => Promise<void>): void {
  const playing = Platform.select({ android: () => performAndroidHapticsAsync(android), ios })?.();
  // Older Android versions reject effects that they lack, which is no reason to fail a tap.
  playing?.catch(() => undefined);
}

export const haptics = {
  tap: (): void => play(AndroidHaptics.Virtual_Key, () => impactAsync(ImpactFeedbackStyle.Light)),
  saved: (): void =>
    play(AndroidHaptics.Confirm, () => notificationAsync(NotificationFeedbackType.Success)),
  failed: (): void =>
    play(AndroidHaptics.Reject, () => notificationAsync(NotificationFeedbackType.Error)),
};
