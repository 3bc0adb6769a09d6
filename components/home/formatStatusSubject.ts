import type { Group, Member } from '@/api/generated';
import type { MemberStatus } from '@/utils/memberStatus';
import { formatCount, formatNameList } from '@/utils/names';

const PREFIXES_BY_STATUS: Partial<Record<MemberStatus, string>> = {
  pendingCheck: 'waiting for',
  noAnswer: 'no answer from',
  resultUnknown: 'no news of',
  noCheckIn: 'nothing yet from',
};

/**
 * Returns "4 members · waiting for Leo". Without the name, the card's status would seem to be about
 * the member in its latest activity.
 */
export function formatGroupSubtitle(
  group: Group,
  { status, members }: { status: MemberStatus; members: Member[] },
  viewerId: string | undefined,
): string {
  const memberCount = formatCount(group.members.length, 'member');
  const prefix = PREFIXES_BY_STATUS[status];
  if (!prefix || members.length === group.members.length) return memberCount;
  const names = members.map((member) => (member.userId === viewerId ? 'you' : member.displayName));
  return `${memberCount} · ${prefix} ${formatNameList(names)}`;
}
