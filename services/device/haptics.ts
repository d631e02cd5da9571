import { AndroidHaptics, impactAsync, ImpactFeedbackStyle, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

export function playTapHaptic(): void {
  // On Android, impactAsync drives the vibrator directly and ignores the system's touch feedback setting.
  const feedback =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
      : impactAsync(ImpactFeedbackStyle.Light);
  // A phone without a haptic engine rejects; the tap itself is unaffected.
  feedback.catch(() => undefined);
}
