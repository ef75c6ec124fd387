import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces `text` to VoiceOver when it changes. Pair it with a live region, which TalkBack reads. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
  }, [text]);
}
