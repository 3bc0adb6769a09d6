import type { Group, LastLocation, Member } from '@/api/generated';
import { SOS_LIVE_MAX_AGE_MS } from '@/constants/sos';
import type { AlertSummary } from '@/store/alertsStore';
import {
  compareUrgency,
  getMemberStatus,
  type MemberStatus,
  type StatusContext,
} from '@/utils/memberStatus';
import { convertToMs, formatDuration, formatTimeAgo, isLater } from '@/utils/time';

import { hasSosPin } from './memberPins';
import type { ChipStatus } from './MemberStatusChip';

/** What one row of the member list shows. */
export type MemberEntry = {
  member: Member;
  name: string;
  status: ChipStatus;
  /** One or two lines. */
  summary: string;
  checkExpiresAt?: string;
};

export type EntryContext = StatusContext & {
  ownUserId: string | undefined;
  activeAlerts: readonly AlertSummary[];
  hasQueuedCheckIn: boolean;
};

function formatCheckIn({ lastCheckInAt, lastCheckInPlaceLabel, joinedAt }: Member, nowMs: number) {
  if (lastCheckInAt === null) return `Joined ${formatTimeAgo(joinedAt, nowMs)}`;
  const age = formatTimeAgo(lastCheckInAt, nowMs);
  return lastCheckInPlaceLabel ? `${lastCheckInPlaceLabel} · ${age}` : `Checked in ${age}`;
}

function formatLivePin({ at }: LastLocation, nowMs: number): string {
  const ageMs = nowMs - convertToMs(at);
  return ageMs < SOS_LIVE_MAX_AGE_MS
    ? 'Sharing location live'
    : `No update for ${formatDuration(ageMs)}`;
}

/** States the last check-in, and the pin's age and cause wherever they differ from it. */
function formatSummary(member: Member, { nowMs, activeAlerts }: EntryContext): string {
  const { lastLocation, lastCheckInAt } = member;
  const checkIn = formatCheckIn(member, nowMs);
  if (!lastLocation) return lastCheckInAt === null ? checkIn : `${checkIn} · no location`;
  const secondLine = lastCheckInAt === null ? '' : `\n${checkIn}`;
  if (hasSosPin(member, activeAlerts)) return formatLivePin(lastLocation, nowMs) + secondLine;

  const pinAge = formatTimeAgo(lastLocation.at, nowMs);
  if (isLater(lastCheckInAt, lastLocation.at))
    return `${checkIn} · no location\nPin from ${pinAge}`;
  if (!isLater(lastLocation.at, lastCheckInAt)) return checkIn;
  const causes = {
    sos: 'Shared in an SOS',
    location_check: 'Shared after timeout',
    check_in: 'Location shared',
  };
  return `${causes[lastLocation.source]} · ${pinAge}${secondLine}`;
}

function findCheckExpiry(group: Group, { userId }: Member, nowMs: number): string | undefined {
  return group.locationChecks
    .filter((check) => check.targetId === userId && check.state === 'pending')
    .map((check) => check.expiresAt)
    .filter((expiresAt) => isLater(expiresAt, nowMs))
    .sort((first, second) => convertToMs(first) - convertToMs(second))[0];
}

function createEntry(
  group: Group,
  member: Member,
  status: MemberStatus,
  context: EntryContext,
): MemberEntry {
  const isOwn = member.userId === context.ownUserId;
  const name = isOwn ? 'You' : member.displayName;
  if (isOwn && context.hasQueuedCheckIn && status !== 'sos') {
    const summary = context.isOnline ? 'Your check-in is on its way' : 'Waiting for a connection';
    return { member, name, status: 'sending', summary };
  }
  const checkExpiresAt = findCheckExpiry(group, member, context.nowMs);
  return { member, name, status, summary: formatSummary(member, context), checkExpiresAt };
}

/** Lists whoever needs attention first, then the most recent check-ins, then the user. */
export function listMemberEntries(group: Group, context: EntryContext): MemberEntry[] {
  const rankedMembers = group.members.map((member) => {
    const status = getMemberStatus(group, member, context);
    const needsAttention = compareUrgency(status, 'noCheckIn') < 0;
    const urgency: MemberStatus = needsAttention ? status : 'ok';
    const isOwn = member.userId === context.ownUserId;
    return { member, status, urgency, isOwn, checkInMs: convertToMs(member.lastCheckInAt ?? 0) };
  });

  return rankedMembers
    .sort(
      (first, second) =>
        compareUrgency(first.urgency, second.urgency) ||
        Number(first.isOwn) - Number(second.isOwn) ||
        second.checkInMs - first.checkInMs,
    )
    .map(({ member, status }) => createEntry(group, member, status, context));
}
