import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** On phones the alert role alone makes no screen reader speak. */
export function useReadAloud(text: string | false | null | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
