import type { Group, Member } from '@/api/generated';

import { isLater } from './time';

export type LatestActivity = {
  /** `locationShare` is a pin that no check-in set: a timeout share or an SOS point. */
  type: 'join' | 'checkIn' | 'locationShare';
  member: Member;
  at: string;
};

/** Returns the newest join, check-in or location share in `group`, or null if it has no members. */
export function getLatestActivity(group: Group): LatestActivity | null {
  let latest: LatestActivity | null = null;
  for (const member of group.members) {
    const candidates = [
      ['join', member.joinedAt],
      ['checkIn', member.lastCheckInAt],
      ['locationShare', member.lastLocation?.at],
    ] as const;
    for (const [type, at] of candidates) {
      if (at && isLater(at, latest?.at ?? null)) latest = { type, member, at };
    }
  }
  return latest;
}
