import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Reads a text aloud when it changes. In a browser, `aria-live` does that. */
export function useAnnouncement(text, { atFirst = true } = {}) {
  const spoken = useRef(atFirst ? null : text);
  useEffect(() => {
    if (text && text !== spoken.current && Platform.OS !== 'web') AccessibilityInfo.announceForAccessibility(text);
    spoken.current = text;
  }, [text]);
}
