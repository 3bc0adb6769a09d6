// Opens the storage of a phone that ran the first release. Never edit the fixture: when a format
// changes, the app has to migrate it.
import type { CheckInRequest } from '@/api/generated';
import { selectActiveAlerts, useAlertsStore } from '@/store/alertsStore';
import { useChecksStore } from '@/store/checksStore';
import { useConnectionStore } from '@/store/connectionStore';
import { useGroupsStore } from '@/store/groupsStore';
import { useNudgesStore } from '@/store/nudgesStore';
import { usePushStore } from '@/store/pushStore';
import { useQueueStore } from '@/store/queueStore';
import { useSessionStore } from '@/store/sessionStore';
import { useSosStore } from '@/store/sosStore';
import fixture from '@/test/fixtures/storageVersion1.json';
import { startSosApp, type SosTestApp } from '@/test/startSosApp';

let app: SosTestApp;

function replaceItems(items: Map<string, string>, valuesByKey: Record<string, unknown>) {
  items.clear();
  for (const [key, value] of Object.entries(valuesByKey)) items.set(key, JSON.stringify(value));
}

beforeEach(async () => {
  app = await startSosApp({ isSignedIn: false });
  await app.setOnline(false);
  await app.restart(() => {
    jest.setSystemTime(Date.parse(fixture.storedAt));
    replaceItems(app.adapters.storage.items, fixture.storage);
    replaceItems(app.adapters.secureStorage.items, fixture.secureStorage);
  });
});

test('restores the session, its token and the pending invite', () => {
  expect(useSessionStore.getState()).toMatchObject({
    status: 'signedIn',
    user: { id: 'user-sam' },
    token: 'stored-token',
    hasCompletedOnboarding: true,
    pendingInviteCode: 'K7M2QX',
  });
});

test('restores the clock offset, the cache time and the server’s settings', () => {
  expect(useConnectionStore.getState()).toMatchObject({
    serverClockOffsetMs: 250,
    cacheUpdatedAtMs: 1799668740000,
    config: { isPushEnabled: true, streetTiles: { maxZoom: 15 } },
  });
});

test('restores a group with its pin, check and nudge', () => {
  expect(useGroupsStore.getState().groups).toMatchObject([
    {
      name: 'Flat 4',
      members: [{ lastLocation: null }, { lastLocation: { lat: -34.9 } }],
      locationChecks: [{ id: 'check-1' }],
      nudges: [{ id: 'nudge-1' }],
    },
  ]);
});

test('restores a received alert', () => {
  expect(selectActiveAlerts(useAlertsStore.getState())).toMatchObject([{ id: 'sos-maya' }]);
});

test('restores the running SOS', () => {
  expect(useSosStore.getState()).toMatchObject({
    localSos: { holdId: 'hold-2' },
    pointCursor: { nextIndex: 2 },
  });
});

test('restores the opt-in, the check records and the share notice', () => {
  expect(useChecksStore.getState()).toMatchObject({
    isLockedPhoneShareEnabled: true,
    recordsByCheckId: {
      'check-0': { isTimeoutHandled: true },
      'check-closed': { isAnswered: true, isShareNoticeDismissed: true, isDismissed: true },
    },
    shareNotices: [{ checkId: 'check-0', phase: 'confirmed' }],
  });
});

test('restores the dismissed nudges', () => {
  expect(useNudgesStore.getState().dismissedNudgeIds).toEqual(['nudge-1']);
});

test('restores the push registration', () => {
  expect(usePushStore.getState().isRegistered).toBe(true);
});

test('restores a queued write of every kind', () => {
  expect(useQueueStore.getState().entries.map(({ type }) => type)).toEqual([
    'checkIn',
    'nudge',
    'checkRequest',
    'sosReceipt',
    'sosCancel',
    'sosStart',
    'sosPoints',
  ]);
});

test('sends the queued points with their fields in the right order', async () => {
  await app.setOnline(true);

  expect(app.listUploadedPoints()[0]).toMatchObject({
    sequenceNumber: 0,
    lat: -34.91,
    lng: -56.17,
    accuracyM: 12,
    batteryPercent: 80,
    at: '2027-01-11T11:59:40.000Z',
  });
});

test('sends the queued check-in with its location and time', async () => {
  await app.setOnline(true);

  expect(app.server.listRequests<CheckInRequest>('POST /checkins')).toMatchObject([
    { body: { lat: -34.92, placeLabel: 'Home', capturedAt: '2027-01-11T11:59:10.000Z' } },
  ]);
});
