import type { LocationCheck } from '@/api/generated';
import type { TimeoutShareNotice } from '@/store/checksStore';
import { formatNameList } from '@/utils/names';

type Message = { title: string; message: string };

const MAX_NAME_LIST_LENGTH = 24;

const SHARE_TITLES_BY_PHASE: Record<TimeoutShareNotice['phase'], string> = {
  sending: 'Sharing your location once…',
  unconfirmed: 'Your location may have been shared once',
  confirmed: 'Your location was shared once',
};

export function formatDistinctNames(names: string[]): string {
  return formatNameList([...new Set(names)]);
}

/** Returns "Leo is checking that you’re OK". Several long names are replaced by their count. */
export function formatPromptTitle(requesterNames: string[]): string {
  const names = formatNameList(requesterNames);
  if (requesterNames.length === 1) return `${names} is checking that you’re OK`;
  const subject = names.length > MAX_NAME_LIST_LENGTH ? `${requesterNames.length} people` : names;
  return `${subject} are checking that you’re OK`;
}

/** Describes notices of one phase in one banner or notification. */
export function describeShareNotices(
  notices: [TimeoutShareNotice, ...TimeoutShareNotice[]],
): Message {
  const [{ phase, requesterName }] = notices;
  const groupNames = formatDistinctNames(notices.map((notice) => notice.groupName));
  if (notices.length === 1) {
    return {
      title: SHARE_TITLES_BY_PHASE[phase],
      message: `with ${groupNames}, after ${requesterName}’s check timed out`,
    };
  }
  return {
    title: SHARE_TITLES_BY_PHASE[phase],
    message: `for each of ${notices.length} checks that timed out, with ${groupNames}`,
  };
}

/** Describes a check's outcome to its requester. Returns null while it has none. */
export function describeOutcome(check: LocationCheck, targetName: string): Message | null {
  const hasLocation = check.outcome === 'location_shared';
  if (check.state === 'answered') {
    return {
      title: `${targetName} answered your check`,
      message: hasLocation ? 'Checked in with location' : 'Checked in without location',
    };
  }
  if (check.state !== 'timed_out' || check.outcome === 'waiting') return null;
  return {
    title: `${targetName} didn’t answer your check`,
    message: hasLocation ? 'Location shared after timeout' : 'No location available',
  };
}
