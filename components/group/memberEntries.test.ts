import type { Member } from '@/api/generated';
import {
  buildGroup,
  buildLastLocation,
  buildLocationCheck,
  buildMember,
  buildSosAlert,
  buildTime,
  LEO,
  MAYA,
  SAM,
} from '@/test/builders';
import '@/test/frozenClock';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';

import { listMemberEntries, type EntryContext } from './memberEntries';
import { listMemberPins } from './memberPins';

const NOW = buildTime();
const THREE_HOURS_AGO = buildTime(-3 * HOUR_MS);
const CONTEXT: EntryContext = {
  nowMs: Date.now(),
  isOnline: true,
  ownUserId: SAM.userId,
  activeAlerts: [],
  hasQueuedCheckIn: false,
};

test.each<[string, Partial<Member>]>([
  ['Joined 7 days ago', {}],
  ['Checked in just now · no location', { lastCheckInAt: NOW }],
  [
    'Home · just now',
    { lastCheckInAt: NOW, lastCheckInPlaceLabel: 'Home', lastLocation: buildLastLocation() },
  ],
  [
    'Checked in just now · no location\nPin from 3 h ago',
    { lastCheckInAt: NOW, lastLocation: buildLastLocation({ at: THREE_HOURS_AGO }) },
  ],
  [
    'Shared after timeout · just now\nChecked in 3 h ago',
    {
      lastCheckInAt: THREE_HOURS_AGO,
      lastLocation: buildLastLocation({ source: 'location_check' }),
    },
  ],
  [
    'Shared in an SOS · just now\nChecked in 3 h ago',
    { lastCheckInAt: THREE_HOURS_AGO, lastLocation: buildLastLocation({ source: 'sos' }) },
  ],
  [
    'Sharing location live\nChecked in 3 h ago',
    {
      safetyStatus: 'sos',
      lastCheckInAt: THREE_HOURS_AGO,
      lastLocation: buildLastLocation({ source: 'sos' }),
    },
  ],
  [
    'No update for 4 min\nChecked in 3 h ago',
    {
      safetyStatus: 'sos',
      lastCheckInAt: THREE_HOURS_AGO,
      lastLocation: buildLastLocation({ source: 'sos', at: buildTime(-4 * MINUTE_MS) }),
    },
  ],
])('summarizes a member as %j', (expectedSummary, overrides) => {
  const [entry] = listMemberEntries(buildGroup({ members: [buildMember(overrides)] }), CONTEXT);

  expect(entry?.summary).toBe(expectedSummary);
});

test('lists an SOS, then a pending check, then the newest check-in, then the user', () => {
  const members = [
    buildMember({ ...SAM, lastCheckInAt: NOW }),
    buildMember({ userId: 'ana', displayName: 'Ana', lastCheckInAt: THREE_HOURS_AGO }),
    buildMember({ userId: 'priya', displayName: 'Priya', lastCheckInAt: NOW }),
    buildMember(MAYA),
    buildMember({ ...LEO, safetyStatus: 'sos' }),
  ];
  const group = buildGroup({
    members,
    locationChecks: [buildLocationCheck({ targetId: MAYA.userId })],
  });

  expect(listMemberEntries(group, CONTEXT).map(({ name }) => name)).toEqual([
    'Leo',
    'Maya',
    'Priya',
    'Ana',
    'You',
  ]);
});

test('a queued check-in does not hide the user’s own SOS', () => {
  const group = buildGroup({ members: [buildMember({ ...SAM, safetyStatus: 'sos' })] });

  expect(listMemberEntries(group, { ...CONTEXT, hasQueuedCheckIn: true })).toMatchObject([
    { status: 'sos' },
  ]);
});

test.each([
  ['a check-in', buildLastLocation()],
  ['an earlier SOS', buildLastLocation({ source: 'sos', at: THREE_HOURS_AGO })],
])('a pin from %s is not drawn as the live pin of a new SOS', (_, lastLocation) => {
  const member = buildMember({ safetyStatus: 'sos', lastLocation });

  expect(listMemberPins([member], [buildSosAlert()])).toMatchObject([{ isSos: false }]);
});
