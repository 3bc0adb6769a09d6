import type { Group, Member } from '@/api/generated';
import type { AlertSummary } from '@/store/alertsStore';
import { getLatestActivity, type LatestActivity } from '@/utils/latestActivity';
import { formatNameList } from '@/utils/names';
import { formatTimeAgo } from '@/utils/time';

type ActivityContext = {
  viewerId: string | undefined;
  activeAlerts: AlertSummary[];
  nowMs: number;
};

function formatAction({ type, member }: LatestActivity): string {
  if (type === 'join') return 'joined';
  if (type === 'locationShare') return 'shared a location';
  return member.lastCheckInPlaceLabel
    ? `checked in at ${member.lastCheckInPlaceLabel}`
    : 'checked in';
}

/** Returns the line on a group's card: an active SOS if there is one, else the latest activity. */
export function formatGroupActivity(
  group: Group,
  { viewerId, activeAlerts, nowMs }: ActivityContext,
): string {
  const getName = (member: Member) => (member.userId === viewerId ? 'You' : member.displayName);

  const senders = group.members.filter((member) => member.safetyStatus === 'sos');
  if (senders.length > 0) {
    const headline = `${formatNameList(senders.map(getName))} sent an SOS`;
    const alert = activeAlerts.find(({ userId }) => senders.some((each) => each.userId === userId));
    return alert ? `${headline} · ${formatTimeAgo(alert.startedAt, nowMs)}` : headline;
  }

  const activity = getLatestActivity(group);
  if (!activity) return '';
  return `${getName(activity.member)} ${formatAction(activity)} · ${formatTimeAgo(activity.at, nowMs)}`;
}
