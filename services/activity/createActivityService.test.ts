// What is kept for offline use must not outlive an erasure, even when no reload succeeds.
import type { Member } from '@/api/generated';
import { useActivityFeedStore, useLocationShareFeedStore } from '@/store/activityStore';
import { useMemberHistoryStore } from '@/store/memberHistoryStore';
import {
  buildActivityEntry,
  buildCheckIn,
  buildGroup,
  buildLastLocation,
  buildLocationShare,
  buildMember,
  buildTime,
  GROUP_ID,
  LEO,
  MAYA,
  SAM,
} from '@/test/builders';
import { buildSuccess, createHeldResponse } from '@/test/fakeHttpServer';
import { runAndFlush, startApp, type TestApp } from '@/test/startApp';

const HISTORY_ROUTE = 'GET /groups/:id/members/:userId/checkins';

let app: TestApp;
let maya: Member;
let others: Member[];

const buildHistory = () => buildSuccess({ checkIns: [buildCheckIn({ lat: -34.9, lng: -56.16 })] });
const buildActivity = () =>
  buildSuccess({
    entries: [
      buildActivityEntry({ id: 'by-maya' }),
      buildActivityEntry({ id: 'to-maya', type: 'nudge', actor: LEO, counterpart: MAYA }),
      buildActivityEntry({ id: 'by-leo', actor: LEO }),
    ],
    nextCursor: null,
  });

const listEntryIds = () => useActivityFeedStore.getState().items.map(({ id }) => id);
const listHistories = () => useMemberHistoryStore.getState().histories;

function loadAll() {
  const { everything, myLocation, refreshMemberHistory } = app.services.activity;
  return Promise.all([
    everything.refresh(),
    myLocation.refresh(),
    refreshMemberHistory(GROUP_ID, MAYA.userId),
  ]);
}

/** Replaces Maya on the server. Null removes her from the group. */
function storeMaya(changes: Partial<Member> | null) {
  const members = changes ? [...others, { ...maya, ...changes }] : others;
  app.server.data.groups = [buildGroup({ members })];
}

function publishMaya(changes: Partial<Member> | null) {
  storeMaya(changes);
  return app.emitEvent('group', { groupId: GROUP_ID });
}

beforeEach(async () => {
  maya = buildMember({ lastLocation: buildLastLocation({ at: buildTime(-1_000) }) });
  others = [buildMember(SAM), buildMember(LEO)];
  app = await startApp({ groups: [buildGroup({ members: [...others, maya] })] });
  const shares = [buildLocationShare({ cause: 'timeout_share', requesterName: 'Maya' })];
  app.server.respond('GET /me/location-shares', buildSuccess({ shares, nextCursor: null }));
  app.server.respond('GET /activity', buildActivity);
  app.server.respond(HISTORY_ROUTE, buildHistory);
  await runAndFlush(loadAll);
});

describe.each<[string, () => Partial<Member> | null]>([
  ['leaves or deletes their account', () => null],
  ['leaves and rejoins', () => ({ joinedAt: buildTime() })],
  ['removes their pins', () => ({ lastLocation: null })],
])('a member who %s', (_, buildChanges) => {
  test('is removed from the activity', async () => {
    await publishMaya(buildChanges());

    expect(listEntryIds()).toEqual(['by-leo']);
  });

  test('loses their history', async () => {
    await publishMaya(buildChanges());

    expect(listHistories()).toEqual([]);
  });

  test('is not brought back by responses from before that', async () => {
    const [activity, history] = [createHeldResponse(), createHeldResponse()];
    app.server.respond('GET /activity', activity.responder);
    app.server.respond(HISTORY_ROUTE, history.responder);
    await runAndFlush(() => void loadAll());
    await publishMaya(buildChanges());

    await runAndFlush(() => activity.release(buildActivity()));
    await runAndFlush(() => history.release(buildHistory()));

    expect(listEntryIds()).toEqual(['by-leo']);
    expect(listHistories()).toEqual([]);
  });
});

test('a share outlives its requester, without their name', async () => {
  await publishMaya(null);

  const { items } = useLocationShareFeedStore.getState();
  expect(items.map(({ requesterName }) => requesterName)).toEqual([undefined]);
});

test('a new name erases nothing', async () => {
  await publishMaya({ displayName: 'Maya R' });

  expect(listEntryIds()).toHaveLength(3);
  expect(listHistories()).toHaveLength(1);
});

test('a history stays when an event moves the pin', async () => {
  await app.emitEvent('lastLocation', buildLastLocation());

  expect(listHistories()).toHaveLength(1);
});

test('a history goes when the pin changed unseen, since a removal may have preceded that', async () => {
  await app.setOnline(false);
  storeMaya({ lastLocation: buildLastLocation() });

  await app.setOnline(true);

  expect(listHistories()).toEqual([]);
});

test('nothing stays for the next account', async () => {
  await runAndFlush(() => app.services.session.signOut());

  expect([listEntryIds(), useLocationShareFeedStore.getState().items, listHistories()]).toEqual([
    [],
    [],
    [],
  ]);
});
