import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { runLogged } from '@/utils/errors';

import { CONTENT_BY_CHANNEL, createNotificationChannels } from './notificationChannels';
import { matchesPayload, parseNotificationPayload } from './notificationPayload';
import type { NotificationPayload, NotificationsAdapter, PushToken } from './types';

function getPayload(notification: Notifications.Notification): NotificationPayload | null {
  return parseNotificationPayload(notification.request.content.data);
}

function convertToPushToken({ data }: Notifications.DevicePushToken): PushToken {
  return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token: String(data) };
}

/** Decides how a notification is presented while the app is on screen. */
async function getForegroundBehavior(
  notification: Notifications.Notification,
): Promise<Notifications.NotificationBehavior> {
  // Android passes data-only pushes to this handler too.
  const hasText = Boolean(notification.request.content.title);
  return {
    // For the other types the app shows its own prompt or banner, which a system banner would cover.
    shouldShowBanner: hasText && getPayload(notification)?.type === 'sos:test',
    shouldShowList: hasText,
    shouldPlaySound: hasText,
    shouldSetBadge: false,
  };
}

async function listNotifications() {
  const notifications = await Notifications.getPresentedNotificationsAsync();
  return notifications.flatMap((notification) => {
    const payload = getPayload(notification);
    if (payload === null) return [];
    // expo-notifications reports `date` in seconds on iOS and in milliseconds on Android.
    const presentedAtMs = Platform.OS === 'ios' ? notification.date * 1000 : notification.date;
    return [{ identifier: notification.request.identifier, payload, presentedAtMs }];
  });
}

function subscribeToTaps(listener: (payload: NotificationPayload) => void) {
  let lastTapKey: string | null = null;

  function reportTap({ notification }: Notifications.NotificationResponse) {
    Notifications.clearLastNotificationResponse();
    // The launching tap can arrive both as the last response and as an event. A repeated SOS push
    // reuses its identifier, so the key includes the date.
    const tapKey = `${notification.request.identifier}@${notification.date}`;
    if (tapKey === lastTapKey) return;
    lastTapKey = tapKey;

    const payload = getPayload(notification);
    if (payload !== null) listener(payload);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse !== null) reportTap(launchResponse);
  return () => subscription.remove();
}

export function createNotificationsAdapter(): NotificationsAdapter {
  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });
  const channelCreation = runLogged('Creating the channels', createNotificationChannels());

  return {
    async getAccess() {
      const { status, canAskAgain } = await Notifications.getPermissionsAsync();
      return { permission: status, canAskAgain };
    },
    async requestPermission() {
      // Android 13 shows its permission dialog only once a channel exists.
      await channelCreation;
      await Notifications.requestPermissionsAsync();
    },
    getPushToken: async () => convertToPushToken(await Notifications.getDevicePushTokenAsync()),
    subscribeToPushToken(listener) {
      const subscription = Notifications.addPushTokenListener((token) =>
        listener(convertToPushToken(token)),
      );
      return () => subscription.remove();
    },
    async showNotification({ title, body, channel, payload }) {
      await channelCreation;
      await Notifications.scheduleNotificationAsync({
        // A repeat of the same payload replaces the earlier notification.
        identifier: `${payload.type}/${payload.id}`,
        content: { title, body, data: payload, ...CONTENT_BY_CHANNEL[channel] },
        trigger: { channelId: channel },
      });
    },
    async listPresentedNotifications() {
      const notifications = await listNotifications();
      return notifications.map(({ payload, presentedAtMs }) => ({ payload, presentedAtMs }));
    },
    async dismissNotifications(payloadId, payloadType) {
      const notifications = await listNotifications();
      await Promise.all(
        notifications
          .filter(({ payload }) => matchesPayload(payload, payloadId, payloadType))
          .map(({ identifier }) => Notifications.dismissNotificationAsync(identifier)),
      );
    },
    subscribeToTaps,
  };
}
