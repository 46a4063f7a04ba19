import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Sends `message` to the screen reader when it changes. On phones, the alert and status roles do not. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
