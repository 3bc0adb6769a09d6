// Pure updates of one group. Each keeps the newer record, so applying it twice or after a refetch
// is safe, and each returns its input when nothing changes.
import type { CheckIn, Group, LastLocation, LocationCheck, Member, Nudge } from '@/api/generated';
import { isLater } from '@/utils/time';

/** Replaces the items that match, and returns `items` itself if `update` changes none. */
export function updateMatching<Item>(
  items: Item[],
  isMatch: (item: Item) => boolean,
  update: (item: Item) => Item,
): Item[] {
  const updatedItems = items.map((item) => (isMatch(item) ? update(item) : item));
  return updatedItems.every((item, index) => item === items[index]) ? items : updatedItems;
}

function updateMember(group: Group, userId: string, update: (member: Member) => Member): Group {
  const members = updateMatching(group.members, (member) => member.userId === userId, update);
  return members === group.members ? group : { ...group, members };
}

export function applyLastLocation(group: Group, lastLocation: LastLocation): Group {
  return updateMember(group, lastLocation.userId, (member) =>
    isLater(member.lastLocation?.at ?? null, lastLocation.at)
      ? member
      : { ...member, lastLocation },
  );
}

/** A timeout share is not a sign of life, so it leaves the last check-in unchanged. */
export function applyCheckIn(group: Group, checkIn: CheckIn): Group {
  if (checkIn.kind === 'timeout_share') return group;
  return updateMember(group, checkIn.userId, (member) =>
    isLater(checkIn.createdAt, member.lastCheckInAt)
      ? { ...member, lastCheckInAt: checkIn.createdAt, lastCheckInPlaceLabel: checkIn.placeLabel }
      : member,
  );
}

/** A check only moves forward: pending, then waiting for a timeout share, then resolved. */
function getCheckStage({ state, outcome }: LocationCheck): number {
  if (state === 'pending') return 0;
  return outcome === 'waiting' ? 1 : 2;
}

export function applyLocationCheck(group: Group, check: LocationCheck): Group {
  const knownCheck = group.locationChecks.find(({ id }) => id === check.id);
  if (knownCheck && getCheckStage(knownCheck) >= getCheckStage(check)) return group;

  const locationChecks = [...group.locationChecks.filter((each) => each !== knownCheck), check];
  return updateMember({ ...group, locationChecks }, check.targetId, (member) =>
    check.state === 'timed_out' && isLater(check.expiresAt, member.lastCheckTimedOutAt)
      ? { ...member, lastCheckTimedOutAt: check.expiresAt }
      : member,
  );
}

/** Keeps the newest nudge of each pair. */
export function applyNudge(group: Group, nudge: Nudge): Group {
  const knownNudge = group.nudges.find(
    ({ fromId, toId }) => fromId === nudge.fromId && toId === nudge.toId,
  );
  if (knownNudge && !isLater(nudge.createdAt, knownNudge.createdAt)) return group;
  return { ...group, nudges: [...group.nudges.filter((each) => each !== knownNudge), nudge] };
}
