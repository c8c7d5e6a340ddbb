import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say the words when they appear. On a phone, an alert's role alone is silent. */
export function useAnnouncement(words: string | undefined) {
  useEffect(() => {
    if (words) {
      AccessibilityInfo.announceForAccessibility(words);
    }
  }, [words]);
}
