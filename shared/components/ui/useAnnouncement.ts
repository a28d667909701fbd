import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A browser reads out an alert as it appears. VoiceOver and TalkBack have to be told. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
