import {
  AndroidAudioUsage,
  AndroidImportance,
  AndroidNotificationVisibility,
  type NotificationChannelInput,
  type NotificationContentInput,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationChannel } from './types';

/** The expo-notifications plugin in app.json copies this file into both native projects. */
const SOS_SOUND_FILE_NAME = 'sos_alarm.wav';

/** Android fixes a channel's importance and sound at creation, so a change needs a new channel id. */
const ANDROID_CHANNELS: Record<NotificationChannel, NotificationChannelInput> = {
  sos: {
    name: 'SOS alerts',
    description: 'Someone in one of your groups needs help.',
    importance: AndroidImportance.MAX,
    sound: SOS_SOUND_FILE_NAME,
    audioAttributes: { usage: AndroidAudioUsage.ALARM },
    enableVibrate: true,
    vibrationPattern: [0, 800, 300, 800, 300, 800, 300, 800],
    bypassDnd: true,
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
  },
  checks: {
    name: 'Location checks and nudges',
    description: 'Someone wants to know that you’re OK, or your check has an answer.',
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
  },
  updates: {
    name: 'Updates',
    description: 'New members, ended alerts and new sign-ins.',
    importance: AndroidImportance.DEFAULT,
  },
};

/** iOS has no channels, so each notification carries its own sound and urgency. */
export const CONTENT_BY_CHANNEL: Record<NotificationChannel, NotificationContentInput> = {
  sos: { sound: SOS_SOUND_FILE_NAME, interruptionLevel: 'timeSensitive' },
  checks: { sound: true, interruptionLevel: 'timeSensitive' },
  updates: { sound: true, interruptionLevel: 'active' },
};

export async function createNotificationChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Promise.all(
    Object.entries(ANDROID_CHANNELS).map(([channelId, channel]) =>
      setNotificationChannelAsync(channelId, channel),
    ),
  );
}
