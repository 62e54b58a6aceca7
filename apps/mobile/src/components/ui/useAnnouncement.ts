import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Reads out `words` when they appear or change. Use it beside a live region, which iOS does not have. */
export function useAnnouncement(words: string | false | undefined): void {
  useEffect(() => {
    if (words && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(words);
  }, [words]);
}
