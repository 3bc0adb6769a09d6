import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a screen reader speak `message` when it appears or changes; iOS has no live regions.
 * A screen that is covered by another announces nothing.
 */
export function useAnnouncement(message: string | null | undefined): void {
  const screenNavigation = use(NavigationContext);
  useEffect(() => {
    const isCovered = screenNavigation?.isFocused() === false;
    if (message && !isCovered) AccessibilityInfo.announceForAccessibility(message);
  }, [message, screenNavigation]);
}
