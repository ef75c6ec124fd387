import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

/** On Android, `impactAsync` needs the VIBRATE permission; `performAndroidHapticsAsync` does not. */
export function playLightHaptic(): Promise<void> {
  return Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
    : impactAsync(ImpactFeedbackStyle.Light);
}
