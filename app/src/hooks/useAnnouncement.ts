import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Without `queue`, VoiceOver drops what it is saying, so only the last of several errors would be heard. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Announces each new `message` once, and only from the focused screen. */
export function useAnnouncement(
  message: string | undefined,
  { isSilentOnMount = false }: { isSilentOnMount?: boolean } = {},
): void {
  const navigation = useNavigation();
  const previousMessageRef = useRef(isSilentOnMount ? message : undefined);

  useEffect(() => {
    if (message === previousMessageRef.current) return;
    previousMessageRef.current = message;
    if (message !== undefined && navigation.isFocused()) announceMessage(message);
  }, [message, navigation]);
}
