import type { Group, Member } from '@/api/generated';
import type { MemberStatus } from '@/utils/memberStatus';
import { formatNameList } from '@/utils/names';

const PREFIXES_BY_STATUS: Partial<Record<MemberStatus, string>> = {
  pendingCheck: 'Waiting for',
  noAnswer: 'No answer from',
  resultUnknown: 'No news of',
  noCheckIn: 'Nothing yet from',
};

/**
 * Returns "Waiting for Leo", or null if the status needs no name. Without one, a card's status would
 * seem to be about the member in its latest activity.
 */
export function formatStatusSubject(
  group: Group,
  { status, members }: { status: MemberStatus; members: Member[] },
  viewerId: string | undefined,
): string | null {
  const prefix = PREFIXES_BY_STATUS[status];
  if (!prefix || members.length === group.members.length) return null;
  const names = members.map((member) => (member.userId === viewerId ? 'you' : member.displayName));
  return `${prefix} ${formatNameList(names)}`;
}
