import { io } from 'socket.io-client';
import { matchesPayload } from '@/adapters/notificationPayload';
import type {
  BackgroundTaskHandlers,
  NotificationPayload,
  NotificationsAdapter,
} from '@/adapters/types';
import { createChannel } from '@/dev/phone/channel';
import { phoneStore } from '@/dev/phone/phoneStore';
import type { RelayedPush } from '@/dev/stack/pushRelay';

const taps = createChannel<NotificationPayload>();

function removeNotifications(payloadId?: string, payloadType?: string) {
  phoneStore.setState(({ notifications }) => ({
    notifications: notifications.filter(
      ({ payload }) => !matchesPayload(payload, payloadId, payloadType),
    ),
  }));
}

/** Replaces an earlier notification about the same id, as Android's tag does. */
function presentNotification(title: string, body: string, payload: NotificationPayload) {
  if (phoneStore.getState().notificationPermission !== 'granted') return;
  removeNotifications(payload.id);
  phoneStore.setState(({ notifications }) => ({
    notifications: [{ title, body, payload, presentedAtMs: Date.now() }, ...notifications],
  }));
}

export const browserNotifications: NotificationsAdapter = {
  async getAccess() {
    const permission = phoneStore.getState().notificationPermission;
    return { permission, canAskAgain: permission !== 'denied' };
  },
  async requestPermission() {
    if (phoneStore.getState().notificationPermission === 'undetermined') {
      phoneStore.setState({ notificationPermission: 'granted' });
    }
  },
  getPushToken: async () => ({ platform: 'android', token: phoneStore.getState().pushToken }),
  subscribeToPushToken: (listener) =>
    phoneStore.subscribe(
      ({ pushToken }) => pushToken,
      (token) => listener({ platform: 'android', token }),
    ),
  showNotification: async ({ title, body, payload }) => presentNotification(title, body, payload),
  listPresentedNotifications: async () => phoneStore.getState().notifications,
  dismissNotifications: async (payloadId, payloadType) =>
    removeNotifications(payloadId, payloadType),
  subscribeToTaps: taps.subscribe,
};

export function tapNotification(payload: NotificationPayload): void {
  removeNotifications(payload.id);
  phoneStore.setState({ isLocked: false });
  taps.emit(payload);
}

export function definePushTask({ handlePush }: BackgroundTaskHandlers, pushRelayUrl: string): void {
  const auth = { token: phoneStore.getState().pushToken };
  io(pushRelayUrl, { transports: ['websocket'], auth }).on(
    'push',
    ({ title, message = '', body }: RelayedPush) => {
      if (title) presentNotification(title, message, body);
      void handlePush(body);
    },
  );
}
