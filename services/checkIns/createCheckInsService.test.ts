import type { CheckInRequest } from '@/api/generated';
import { useCheckInStore } from '@/store/checkInStore';
import { findGroup } from '@/store/groupsStore';
import { useQueueStore } from '@/store/queueStore';
import { takeToasts } from '@/store/toastStore';
import { buildFix, buildGroup, buildTime, GROUP_ID } from '@/test/builders';
import { buildFailure, createHeldResponse } from '@/test/fakeHttpServer';
import { holdFix } from '@/test/holdFix';
import { advanceTime, runAndFlush, startApp, type TestApp } from '@/test/startApp';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/utils/time';

import type { CheckInInput } from './createCheckInsService';

let app: TestApp;
beforeEach(async () => {
  app = await startApp();
});

const startCheckIn = (input: Partial<CheckInInput> = {}) =>
  app.services.checkIns.checkIn({ groupIds: [GROUP_ID], isWithLocation: true, ...input });
const checkIn = (input?: Partial<CheckInInput>) => runAndFlush(() => startCheckIn(input));
const listBodies = () =>
  app.server.listRequests<CheckInRequest>('POST /checkins').map(({ body }) => body);
const listPhases = () => useCheckInStore.getState().locationShares.map(({ phase }) => phase);
const getOwnMember = () => findGroup(GROUP_ID)?.members[0];

describe('with location', () => {
  test('sends the fix and the label without waiting for any timer', async () => {
    await checkIn({ placeLabel: '  Home ' });

    expect(listBodies()).toMatchObject([
      { groupIds: [GROUP_ID], lat: -34.9, lng: -56.16, accuracyM: 12, placeLabel: 'Home' },
    ]);
  });

  test('shows the own pin from the response when the socket is down', async () => {
    app.socket.drop();

    await checkIn();

    expect(getOwnMember()).toMatchObject({
      lastCheckInAt: buildTime(),
      lastLocation: { lat: -34.9 },
    });
  });

  test.each([
    ['a zero longitude', { lat: 51.48, lng: 0 }],
    ['a zero latitude', { lat: 0, lng: 32.5 }],
    ['an approximate fix', { accuracyM: 2000 }],
  ])('accepts %s', async (_, fields) => {
    app.adapters.location.getCurrentFix.mockResolvedValue(buildFix(fields));

    await checkIn();

    expect(listBodies()).toMatchObject([fields]);
  });

  test('takes a new fix in place of one that is 10 hours old', async () => {
    app.adapters.location.getCurrentFix.mockResolvedValueOnce(
      buildFix({ lat: 1, capturedAtMs: Date.now() - 10 * HOUR_MS }),
    );

    await checkIn();

    expect(listBodies()).toMatchObject([{ lat: -34.9 }]);
  });

  test.each([
    ['31 s old', () => buildFix({ capturedAtMs: Date.now() - 31 * SECOND_MS })],
    ['at exactly (0, 0)', () => buildFix({ lat: 0, lng: 0 })],
  ])('sends nothing if every fix is %s', async (_, createFix) => {
    app.adapters.location.getCurrentFix.mockResolvedValue(createFix());

    await expect(startCheckIn()).rejects.toMatchObject({ reason: 'unavailable' });

    expect(useQueueStore.getState().entries).toEqual([]);
  });

  test('accepts a fix in satellite time on a phone whose clock is 10 minutes fast', async () => {
    app.server.clockOffsetMs = -10 * MINUTE_MS;
    await app.services.groups.refresh();
    app.adapters.location.getCurrentFix.mockResolvedValue(
      buildFix({ capturedAtMs: Date.now() - 10 * MINUTE_MS }),
    );

    await checkIn();

    expect(listBodies()).toHaveLength(1);
  });

  test('fails after 15 s without a fix', async () => {
    holdFix(app);
    const onFailure = jest.fn();
    startCheckIn().catch(onFailure);

    await advanceTime(15 * SECOND_MS - 1);
    expect(onFailure).not.toHaveBeenCalled();
    await advanceTime(1);

    expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ reason: 'unavailable' }));
  });

  test('names a denied permission as the cause, and reads no location', async () => {
    app.adapters.location.access.permission = 'denied';

    await expect(startCheckIn()).rejects.toMatchObject({ reason: 'permissionDenied' });

    expect(app.adapters.location.getCurrentFix).not.toHaveBeenCalled();
  });

  test('names disabled location services as the cause', async () => {
    app.adapters.location.access.areServicesEnabled = false;
    app.adapters.location.getCurrentFix.mockRejectedValue(new Error('Provider is unavailable'));

    await expect(startCheckIn()).rejects.toMatchObject({ reason: 'servicesDisabled' });
  });

  test('asks for permission on first use', async () => {
    app.adapters.location.access.permission = 'undetermined';
    await app.services.permissions.refresh();

    await checkIn();

    expect(listBodies()).toMatchObject([{ lat: -34.9 }]);
  });

  test('sends nothing if it is abandoned before the fix arrives', async () => {
    const releaseFix = holdFix(app);
    const controller = new AbortController();
    void startCheckIn({ signal: controller.signal });

    controller.abort();
    await releaseFix();

    expect(listBodies()).toEqual([]);
    expect(listPhases()).toEqual([]);
  });

  test('sends nothing if the user signs out before the fix arrives', async () => {
    const releaseFix = holdFix(app);
    void startCheckIn();

    await app.services.session.signOut();
    await releaseFix();

    expect(useQueueStore.getState().entries).toEqual([]);
  });
});

describe('without location', () => {
  test('reads and sends no coordinates', async () => {
    await checkIn({ isWithLocation: false });

    expect(app.adapters.location.getCurrentFix).not.toHaveBeenCalled();
    expect(Object.keys(listBodies()[0] ?? {})).toEqual([
      'id',
      'groupIds',
      'capturedAt',
      'lastServerTime',
      'sentAt',
    ]);
  });

  test('confirms only once the server has it', async () => {
    await app.setOnline(false);
    await checkIn({ isWithLocation: false });
    expect(takeToasts()).toEqual([]);

    await app.setOnline(true);

    expect(takeToasts()).toEqual([{ tone: 'success', message: 'Checked in without location' }]);
  });
});

describe('the sharing banner', () => {
  test('shows from the tap until 5 s after delivery', async () => {
    const releaseFix = holdFix(app);
    await app.setOnline(false);

    void startCheckIn();
    expect(listPhases()).toEqual(['locating']);
    await releaseFix();
    await advanceTime(MINUTE_MS);
    expect(listPhases()).toEqual(['sending']);
    await app.setOnline(true);
    await advanceTime(5 * SECOND_MS - 1);
    expect(listPhases()).toEqual(['delivered']);
    await advanceTime(1);
    expect(listPhases()).toEqual([]);
  });

  test('returns after a restart while the check-in is still queued', async () => {
    await app.setOnline(false);
    await checkIn();

    await app.restart();

    expect(listPhases()).toEqual(['sending']);
  });

  test('does not show for a check-in without location', async () => {
    app.server.respond('POST /checkins', createHeldResponse().responder);

    await checkIn({ isWithLocation: false });

    expect(listPhases()).toEqual([]);
  });

  test('ends when no fix can be taken', async () => {
    app.adapters.location.getCurrentFix.mockRejectedValue(new Error('No fix'));

    await expect(startCheckIn()).rejects.toThrow();

    expect(listPhases()).toEqual([]);
  });

  test('ends with a message when the server refuses the check-in', async () => {
    app.server.respond('POST /checkins', buildFailure(404, 'not_found'));

    await checkIn();

    expect(listPhases()).toEqual([]);
    expect(takeToasts()).toEqual([
      { tone: 'error', message: 'Your check-in wasn’t sent. You’re no longer in that group.' },
    ]);
  });
});

describe('a queued check-in', () => {
  test('keeps its capture time and the last server time, and gets a new `sentAt`', async () => {
    const capturedAt = buildTime();
    await app.setOnline(false);
    await checkIn();
    await advanceTime(20 * MINUTE_MS);

    await app.setOnline(true);

    expect(listBodies()).toMatchObject([
      { capturedAt, lastServerTime: capturedAt, sentAt: buildTime() },
    ]);
  });

  test('does not go to a group joined after the tap', async () => {
    await app.setOnline(false);
    await checkIn();
    app.server.data.groups.push(buildGroup({ id: 'group-new' }));

    await app.setOnline(true);

    expect(listBodies()).toMatchObject([{ groupIds: [GROUP_ID] }]);
  });

  test('repeats its id after a lost response', async () => {
    app.server.respondOnce('POST /checkins', 'timeout');
    await checkIn();

    await advanceTime(11 * SECOND_MS);

    const [first, second] = listBodies();
    expect(second?.id).toBe(first?.id);
    expect(listPhases()).toEqual(['delivered']);
  });
});

test('refuses a place label of 41 characters before reading the location', async () => {
  await expect(startCheckIn({ placeLabel: 'a'.repeat(41) })).rejects.toThrow('40 characters');

  expect(app.adapters.location.getCurrentFix).not.toHaveBeenCalled();
});

test('refuses a check-in to no group', async () => {
  await expect(startCheckIn({ groupIds: [] })).rejects.toThrow('Choose at least one group.');
});
