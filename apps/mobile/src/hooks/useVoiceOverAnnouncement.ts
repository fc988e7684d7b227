import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver say `text` whenever it changes. iOS ignores `aria-live`, which does this on Android. */
export function useVoiceOverAnnouncement(text: string, { announcesOnMount = false } = {}): void {
  const previousText = useRef(announcesOnMount ? '' : text);
  useEffect(() => {
    if (Platform.OS === 'ios' && text !== previousText.current) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
    previousText.current = text;
  }, [text]);
}
