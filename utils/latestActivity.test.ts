import type { Member } from '@/api/generated';
import { buildGroup, buildLastLocation, buildMember, buildTime, MAYA, SAM } from '@/test/builders';
import '@/test/frozenClock';

import { getLatestActivity } from './latestActivity';
import { HOUR_MS } from './time';

const at = buildTime(-HOUR_MS);
const getLatest = (fields: Partial<Member>) =>
  getLatestActivity(buildGroup({ members: [buildMember(SAM), buildMember(fields)] }));

test('is the check-in that set a pin', () => {
  expect(getLatest({ lastCheckInAt: at, lastLocation: buildLastLocation({ at }) })).toMatchObject({
    type: 'checkIn',
    member: MAYA,
  });
});

test('does not call a later timeout share a check-in', () => {
  expect(getLatest({ lastCheckInAt: at, lastLocation: buildLastLocation() })?.type).toBe(
    'locationShare',
  );
});

test('is the newest join if nobody has checked in', () => {
  expect(getLatest({ joinedAt: at })).toMatchObject({ type: 'join', member: MAYA, at });
});
