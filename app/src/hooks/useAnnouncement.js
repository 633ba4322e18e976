import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Reads a text aloud when it changes. Only iOS needs this: elsewhere `aria-live` does it. */
export function useAnnouncement(text, { atFirst = true } = {}) {
  const spoken = useRef(atFirst ? null : text);
  useEffect(() => {
    if (text && text !== spoken.current && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
    spoken.current = text;
  }, [text]);
}
