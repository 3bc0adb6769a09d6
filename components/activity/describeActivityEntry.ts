import type { ActivityEntry, Group } from '@/api/generated';
import { formatNameList } from '@/utils/names';

import {
  formatCheckInTitle,
  formatSosDuration,
  FORMER_MEMBER,
  joinDetails,
  ROW_APPEARANCES,
  type ActivityRow,
} from './activityRow';

type Viewer = { userId: string | undefined; groups: Group[] };

function formatCheckResult({ checkState, checkOutcome }: ActivityEntry): string {
  if (checkState === 'pending') return 'Waiting for an answer';
  if (checkState === 'answered') return 'Answered';
  if (checkState === 'cancelled') return 'Cancelled';
  return checkOutcome === 'location_shared' ? 'No answer, shared after timeout' : 'No answer';
}

/** Returns undefined for an entry type that a newer server added. */
function formatText(
  entry: ActivityEntry,
  { userId, groups }: Viewer,
): [title: string, subtitle: string] | undefined {
  const actor = entry.actor.userId === userId ? 'You' : entry.actor.displayName;
  const isCounterpartViewer = entry.counterpart?.userId === userId;
  const counterpart = isCounterpartViewer
    ? 'you'
    : (entry.counterpart?.displayName ?? FORMER_MEMBER);
  const counterpartsCheck = isCounterpartViewer ? 'your check' : `${counterpart}’s check`;
  const groupNames = formatNameList(
    groups
      .filter(({ id }) => entry.groupIds.includes(id))
      .map(({ name }) => name)
      .sort(),
  );
  const checkInDetails = joinDetails(
    entry.hasLocation ? 'With location' : 'No location',
    groupNames,
  );

  switch (entry.type) {
    case 'check_in':
      return [formatCheckInTitle(actor, entry.placeLabel), checkInDetails];
    case 'check_response':
      return [`${actor} answered ${counterpartsCheck}`, checkInDetails];
    case 'timeout_share':
      return [
        `${actor} missed ${counterpartsCheck}`,
        joinDetails(
          entry.hasLocation ? 'Location shared after timeout' : 'No location',
          groupNames,
        ),
      ];
    case 'location_check':
      return [
        `${actor} checked on ${counterpart}`,
        joinDetails(formatCheckResult(entry), groupNames),
      ];
    case 'nudge':
      return [`${actor} nudged ${counterpart}`, groupNames];
    case 'join':
      return [`${actor} joined`, groupNames];
    case 'sos':
      return [`${actor} sent an SOS`, joinDetails(formatSosDuration('Lasted', entry), groupNames)];
    case 'sign_in':
      return ['New sign-in to your account', entry.deviceName ?? ''];
  }
}

export function describeActivityEntry(entry: ActivityEntry, viewer: Viewer): ActivityRow | null {
  const text = formatText(entry, viewer);
  if (!text) return null;
  const [title, subtitle] = text;
  return { id: entry.id, at: entry.at, title, subtitle, ...ROW_APPEARANCES[entry.type] };
}
