import { Platform } from 'react-native';

import {
  buildNotification,
  notificationsState,
  resetFakeNotifications,
  tapNotification,
} from '@/test/expo/fakeNotifications';

import { createNotificationsAdapter } from './notifications';
import type { LocalNotification, NotificationsAdapter } from './types';

jest.mock('expo-notifications', () => jest.requireActual('@/test/expo/fakeNotifications'));

const SOS_NOTIFICATION: LocalNotification = {
  title: 'SOS',
  body: 'Ana needs help',
  channel: 'sos',
  payload: { type: 'sos:start', id: 'sos-1' },
};

let notifications: NotificationsAdapter;

function buildPush(type: string, title: string | null = 'Porchlight') {
  return buildNotification({ identifier: 'push', content: { title, data: { type, id: 'id-1' } } });
}

beforeEach(() => {
  jest.useFakeTimers({ now: 1_800_000_000_000 });
  resetFakeNotifications();
  notifications = createNotificationsAdapter();
});

afterEach(() => jest.useRealTimers());

test('creates the channels that the server names, on Android only', () => {
  const expectedChannelIds = Platform.OS === 'android' ? ['sos', 'checks', 'updates'] : [];

  expect([...notificationsState.channelsById.keys()]).toEqual(expectedChannelIds);
});

test('obtains permission on the first request', async () => {
  notificationsState.permission = 'undetermined';

  await notifications.requestPermission();

  expect(await notifications.getAccess()).toMatchObject({ permission: 'granted' });
});

test('returns the native push token with its platform', async () => {
  expect(await notifications.getPushToken()).toEqual({
    platform: Platform.OS,
    token: 'device-token',
  });
});

test('shows an SOS as time-sensitive, with its own sound and channel', async () => {
  await notifications.showNotification(SOS_NOTIFICATION);

  const [notification] = notificationsState.presentedByIdentifier.values();
  expect(notification?.request).toMatchObject({
    content: { sound: 'sos_alarm.wav', interruptionLevel: 'timeSensitive' },
    trigger: { channelId: 'sos' },
  });
});

test('still shows an SOS if creating the channels fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(notificationsState.channelsById, 'set').mockImplementation(() => {
    throw new Error('The channel cannot be created');
  });

  await createNotificationsAdapter().showNotification(SOS_NOTIFICATION);

  expect(notificationsState.presentedByIdentifier.size).toBe(1);
});

test('lists a repeated notification once, with its time in milliseconds', async () => {
  await notifications.showNotification(SOS_NOTIFICATION);
  await notifications.showNotification(SOS_NOTIFICATION);

  expect(await notifications.listPresentedNotifications()).toEqual([
    { payload: SOS_NOTIFICATION.payload, presentedAtMs: Date.now() },
  ]);
});

test('dismisses only the notifications with the given payload id', async () => {
  const otherPayload = { type: 'nudge', id: 'nudge-1' };
  await notifications.showNotification(SOS_NOTIFICATION);
  await notifications.showNotification({ ...SOS_NOTIFICATION, payload: otherPayload });

  await notifications.dismissNotifications('sos-1');

  expect(await notifications.listPresentedNotifications()).toMatchObject([
    { payload: otherPayload },
  ]);
});

test('dismisses only the given type of the notifications that share an id', async () => {
  const endedPayload = { type: 'sos:cancel', id: 'sos-1' };
  await notifications.showNotification(SOS_NOTIFICATION);
  await notifications.showNotification({ ...SOS_NOTIFICATION, payload: endedPayload });

  await notifications.dismissNotifications('sos-1', 'sos:start');

  expect(await notifications.listPresentedNotifications()).toMatchObject([
    { payload: endedPayload },
  ]);
});

test('reports the launching tap once, although the module delivers it twice', () => {
  const listener = jest.fn();
  tapNotification(buildPush('nudge'));

  notifications.subscribeToTaps(listener);
  tapNotification(buildPush('nudge'));

  expect(listener.mock.calls).toEqual([[{ type: 'nudge', id: 'id-1' }]]);
});

test('does not report a handled tap to a later subscriber', () => {
  const listener = jest.fn();
  tapNotification(buildPush('nudge'));
  notifications.subscribeToTaps(jest.fn())();

  notifications.subscribeToTaps(listener);

  expect(listener).not.toHaveBeenCalled();
});

test('reports a tap on a repeated push that reuses its identifier', () => {
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  tapNotification(buildPush('sos:start'));
  jest.advanceTimersByTime(60_000);

  tapNotification(buildPush('sos:start'));

  expect(listener).toHaveBeenCalledTimes(2);
});

test('ignores a tap on a notification without a payload', () => {
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);

  tapNotification(buildNotification({ identifier: 'service', content: { data: {} } }));

  expect(listener).not.toHaveBeenCalled();
});

test('plays the sound of an SOS that arrives while the app is on screen', async () => {
  const behavior = await notificationsState.handler?.handleNotification(buildPush('sos:start'));

  expect(behavior).toMatchObject({ shouldPlaySound: true, shouldShowList: true });
});

test('presents nothing for a data-only push', async () => {
  const push = buildPush('locationCheck:expired', null);

  expect(await notificationsState.handler?.handleNotification(push)).toEqual({
    shouldShowBanner: false,
    shouldShowList: false,
    shouldPlaySound: false,
    shouldSetBadge: false,
  });
});
