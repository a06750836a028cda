import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Reads a new message aloud on iOS, which has no live regions. */
export function useAnnouncement(message: string | false | undefined) {
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
