import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read each new `message`. It complements `aria-live`, which only Android supports. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message === undefined || Platform.OS !== 'ios') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
