import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { Vibration } from 'react-native';

import { runDetached } from '@/utils/errors';

import type { HapticEffect, HapticsAdapter } from './types';

/** Alternating pause and vibration durations. iOS fixes each vibration at about 400 ms. */
const ALARM_PATTERN_MS = [0, 600, 250, 600, 250, 600];

const PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
  heavy: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  alarm: async () => Vibration.vibrate(ALARM_PATTERN_MS),
};

export function createHapticsAdapter(): HapticsAdapter {
  return { playEffect: (effect) => runDetached('Playing a haptic effect', PLAYERS[effect]()) };
}
