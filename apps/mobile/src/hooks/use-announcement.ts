import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader say each new text. On phones, a role alone announces nothing. */
export function useAnnouncement(text: string | undefined) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
