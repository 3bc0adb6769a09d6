import type { LocationCheck, Member } from '@/api/generated';
import {
  buildGroup,
  buildLocationCheck,
  buildMember,
  buildTime,
  LEO,
  MAYA,
  SAM,
} from '@/test/builders';
import '@/test/frozenClock';

import { getGroupStatus, getMemberStatus } from './memberStatus';
import { HOUR_MS, MINUTE_MS } from './time';

function getStatus(fields: Partial<Member>, check?: Partial<LocationCheck>, isOnline = true) {
  const member = buildMember(fields);
  const locationChecks = check ? [buildLocationCheck({ targetId: member.userId, ...check })] : [];
  return getMemberStatus(buildGroup({ locationChecks }), member, { nowMs: Date.now(), isOnline });
}

describe('getMemberStatus', () => {
  test.each([
    ['never checked in', 'noCheckIn', {}],
    ['checked in 11 h ago', 'ok', { lastCheckInAt: buildTime(-11 * HOUR_MS) }],
    ['checked in 13 h ago', 'okStale', { lastCheckInAt: buildTime(-13 * HOUR_MS) }],
    [
      'missed a check',
      'noAnswer',
      { lastCheckInAt: buildTime(-HOUR_MS), lastCheckTimedOutAt: buildTime() },
    ],
    [
      'checked in after a missed check',
      'ok',
      { lastCheckInAt: buildTime(), lastCheckTimedOutAt: buildTime(-HOUR_MS) },
    ],
  ])('a member who %s is %s', (_, expected, fields) => {
    expect(getStatus(fields)).toBe(expected);
  });

  test('an SOS outranks a pending check', () => {
    expect(getStatus({ safetyStatus: 'sos' }, {})).toBe('sos');
  });

  test('a pending check outranks an earlier missed one', () => {
    expect(getStatus({ lastCheckTimedOutAt: buildTime(-HOUR_MS) }, {})).toBe('pendingCheck');
  });

  test('a check past its expiry is no answer before the event arrives', () => {
    expect(getStatus({}, { expiresAt: buildTime(-MINUTE_MS) })).toBe('noAnswer');
  });

  test('a check that expired while the viewer was offline has an unknown result', () => {
    expect(getStatus({}, { expiresAt: buildTime(-MINUTE_MS) }, false)).toBe('resultUnknown');
  });
});

test('a group has the status of its most urgent members', () => {
  const members = [
    buildMember({ ...SAM, lastCheckInAt: buildTime() }),
    buildMember({ ...MAYA, lastCheckTimedOutAt: buildTime() }),
    buildMember(LEO),
  ];

  const groupStatus = getGroupStatus(buildGroup({ members }), {
    nowMs: Date.now(),
    isOnline: true,
  });

  expect(groupStatus).toMatchObject({ status: 'noAnswer', members: [MAYA] });
});
