import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Announces `message` on mount and whenever it changes, unless it is falsy. On a phone, Text
 * ignores aria-live and the alert role announces nothing.
 */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
