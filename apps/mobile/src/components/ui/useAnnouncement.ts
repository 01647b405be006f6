import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak `message` whenever it appears or changes. A screen that is mounted
 * under the current one stays silent.
 */
export function useAnnouncement(message: string | undefined): void {
  const navigation = useContext(NavigationContext);
  const announceMessage = useEffectEvent((text: string) => {
    if (navigation?.isFocused() ?? true) {
      // Without `queue`, VoiceOver drops all but the last of several messages.
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
  });

  useEffect(() => {
    if (message) {
      announceMessage(message);
    }
  }, [message]);
}
