import { findGroup, useGroupsStore } from '@/store/groupsStore';
import {
  buildCheckIn,
  buildGroup,
  buildLastLocation,
  buildLocationCheck,
  buildMember,
  buildNudge,
  buildTime,
  GROUP_ID,
  LEO,
  MAYA,
  SAM,
} from '@/test/builders';
import { buildSuccess, createHeldResponse } from '@/test/fakeHttpServer';
import { runAndFlush, startApp, type TestApp } from '@/test/startApp';
import { DAY_MS, MINUTE_MS } from '@/utils/time';

const PIN_LAT = -34.123456;

let app: TestApp;
beforeEach(async () => {
  app = await startApp();
});

const findMaya = () => findGroup(GROUP_ID)?.members.find(({ userId }) => userId === MAYA.userId);
const buildGroupWithMaya = (fields: Parameters<typeof buildMember>[0]) =>
  buildGroup({ members: [buildMember(SAM), buildMember({ ...MAYA, ...fields })] });

describe('events', () => {
  test('a pin moves forward in time, and is stored', async () => {
    await app.emitEvent('lastLocation', buildLastLocation({ lat: PIN_LAT }));
    await app.setOnline(false);

    await app.restart();

    expect(findMaya()?.lastLocation?.lat).toBe(PIN_LAT);
  });

  test('a pin never moves back in time', async () => {
    await app.emitEvent('lastLocation', buildLastLocation({ lat: 1 }));

    await app.emitEvent('lastLocation', buildLastLocation({ lat: 2, at: buildTime(-MINUTE_MS) }));

    expect(findMaya()?.lastLocation?.lat).toBe(1);
  });

  test('a check-in without location updates the time and leaves the pin', async () => {
    const pin = buildLastLocation({ at: buildTime(-MINUTE_MS) });
    await app.emitEvent('lastLocation', pin);

    await app.emitEvent('checkin', buildCheckIn({ placeLabel: 'Work' }));

    expect(findMaya()).toMatchObject({
      lastCheckInAt: buildTime(),
      lastCheckInPlaceLabel: 'Work',
      lastLocation: pin,
    });
  });

  test('a timeout share is not a check-in', async () => {
    await app.emitEvent('checkin', buildCheckIn({ kind: 'timeout_share' }));

    expect(findMaya()?.lastCheckInAt).toBeNull();
  });

  test('a repeated pending event does not reopen an answered check', async () => {
    await app.emitEvent(
      'locationCheck',
      buildLocationCheck({ state: 'answered', outcome: 'no_location' }),
    );

    await app.emitEvent('locationCheck', buildLocationCheck());

    expect(findGroup(GROUP_ID)?.locationChecks).toMatchObject([{ state: 'answered' }]);
  });

  test('a timed-out check is recorded on its target', async () => {
    const check = buildLocationCheck({
      requesterId: SAM.userId,
      targetId: MAYA.userId,
      expiresAt: buildTime(),
    });

    await app.emitEvent('locationCheck', { ...check, state: 'timed_out', outcome: 'waiting' });

    expect(findMaya()?.lastCheckTimedOutAt).toBe(check.expiresAt);
  });

  test('only the newest nudge of a pair is kept', async () => {
    await app.emitEvent('nudge', buildNudge({ id: 'old', createdAt: buildTime(-20 * MINUTE_MS) }));

    await app.emitEvent('nudge', buildNudge({ id: 'new' }));

    expect(findGroup(GROUP_ID)?.nudges).toMatchObject([{ id: 'new' }]);
  });

  test('`sos:start` updates the sender’s status', async () => {
    app.server.data.groups = [buildGroupWithMaya({ safetyStatus: 'sos' })];

    await app.emitEvent('sos:start', { sosId: 'sos-1' });

    expect(findMaya()?.safetyStatus).toBe('sos');
  });

  test('`group` adds a group that the user joined on another phone', async () => {
    app.server.data.groups.push(buildGroup({ id: 'group-family' }));

    await app.emitEvent('group', { groupId: 'group-family' });

    expect(findGroup('group-family')).toBeDefined();
  });

  test('`group` removes a group that the user left, also from storage', async () => {
    app.server.data.groups = [];

    await app.emitEvent('group', { groupId: GROUP_ID });

    expect(findGroup(GROUP_ID)).toBeUndefined();
    expect(app.adapters.storage.dumpContents()).not.toContain('Flat 4');
  });
});

describe('an event during a refetch', () => {
  async function refetchAroundPinEvent(snapshot: ReturnType<typeof buildGroup>) {
    const heldRead = createHeldResponse();
    app.server.respondOnce('GET /groups', heldRead.responder);
    await runAndFlush(() => void app.services.groups.refresh());
    await app.emitEvent('lastLocation', buildLastLocation({ lat: 1 }));
    await runAndFlush(() => heldRead.release(buildSuccess({ groups: [snapshot] })));
  }

  test('wins over an older record in the response', async () => {
    await refetchAroundPinEvent(
      buildGroupWithMaya({ lastLocation: buildLastLocation({ lat: 2, at: buildTime(-1) }) }),
    );

    expect(findMaya()?.lastLocation?.lat).toBe(1);
  });

  test('loses to a newer record in the response', async () => {
    await refetchAroundPinEvent(
      buildGroupWithMaya({ lastLocation: buildLastLocation({ lat: 2, at: buildTime(1) }) }),
    );

    expect(findMaya()?.lastLocation?.lat).toBe(2);
  });

  test('does not bring back a member who left', async () => {
    await refetchAroundPinEvent(buildGroup({ members: [buildMember(SAM)] }));

    expect(findMaya()).toBeUndefined();
  });
});

test('the pin of a member who left and rejoined while the phone was offline is gone for good', async () => {
  await app.emitEvent('lastLocation', buildLastLocation({ lat: PIN_LAT }));
  await app.setOnline(false);
  app.server.data.groups = [buildGroup({ members: [buildMember(SAM)] })];
  await app.setOnline(true);
  app.server.data.groups = [buildGroup()];

  await app.emitEvent('group', { groupId: GROUP_ID, joinedUserId: MAYA.userId });

  expect(findMaya()?.lastLocation).toBeNull();
  expect(app.adapters.storage.dumpContents()).not.toContain(String(PIN_LAT));
});

test('a stored group that cannot be rewritten is deleted, so that a removed pin does not stay', async () => {
  await app.emitEvent('lastLocation', buildLastLocation({ lat: PIN_LAT }));
  jest.spyOn(app.adapters.storage, 'setItem').mockRejectedValue(new Error('Disk is full'));

  await app.emitEvent('group', { groupId: GROUP_ID });

  expect(app.adapters.storage.dumpContents()).not.toContain(String(PIN_LAT));
});

test('a refetch that changes nothing keeps the group’s identity', async () => {
  const groupBefore = findGroup(GROUP_ID);

  await app.services.groups.refresh();

  expect(findGroup(GROUP_ID)).toBe(groupBefore);
});

test('cached groups are restored in order of joining', async () => {
  const buildJoinedGroup = (id: string, ageMs: number) =>
    buildGroup({
      id,
      members: [buildMember(LEO), buildMember({ ...SAM, joinedAt: buildTime(-ageMs) })],
    });
  app.server.data.groups = [buildJoinedGroup('z', 2 * DAY_MS), buildJoinedGroup('a', DAY_MS)];
  await app.services.groups.refresh();
  await app.setOnline(false);

  await app.restart();

  expect(useGroupsStore.getState().groups.map(({ id }) => id)).toEqual(['z', 'a']);
});

describe('in 100 groups of 200 members', () => {
  const ANDROID_STORAGE_BYTES = 6 * 1024 * 1024;

  beforeEach(async () => {
    const members = Array.from({ length: 200 }, (_, index) =>
      buildMember({ userId: `user-${index}`, lastLocation: buildLastLocation() }),
    );
    const largeGroups = Array.from({ length: 100 }, (_, index) =>
      buildGroup({ id: `group-${index}`, members }),
    );
    app.server.data.groups = [...largeGroups, buildGroup()];
    await runAndFlush(app.services.groups.refresh);
  });

  test('the cache leaves three quarters of Android’s storage to an offline SOS', () => {
    const storedByteCount = Buffer.byteLength(app.adapters.storage.dumpContents());

    expect(storedByteCount).toBeLessThan(ANDROID_STORAGE_BYTES / 4);
  });

  test('a small group is still there on a cold start with no network', async () => {
    await app.setOnline(false);

    await app.restart();

    expect(findGroup(GROUP_ID)).toBeDefined();
  });
});

test('a first load that fails is not shown as an empty list', async () => {
  await runAndFlush(() => app.services.session.signOut());
  app.server.respond('GET /groups', 'networkError');

  await app.signIn();

  expect(useGroupsStore.getState().loadStatus).toBe('failed');
});
