import type { LocationShare } from '@/api/generated';
import { formatNameList } from '@/utils/names';

import {
  formatCheckInTitle,
  formatSosDuration,
  FORMER_MEMBER,
  joinDetails,
  ROW_APPEARANCES,
  type ActivityRow,
} from './activityRow';

function formatTitle({ cause, placeLabel, requesterName }: LocationShare): string {
  switch (cause) {
    case 'check_in':
      return formatCheckInTitle('You', placeLabel);
    case 'check_response':
      return `You answered ${requesterName ?? FORMER_MEMBER}’s check`;
    case 'timeout_share':
      return `${requesterName ?? 'A former member'}’s check timed out`;
    case 'sos':
      return 'You sent an SOS';
  }
}

export function describeLocationShare(share: LocationShare): ActivityRow {
  // This is the user's record of who got their location, so no group is left out.
  const groupNames = formatNameList(share.groupNames, Infinity) || 'no group';
  const subtitle =
    share.cause === 'sos'
      ? `${joinDetails(formatSosDuration('Live for', share), `seen by ${share.seenCount || 'nobody'}`)}\nShared with ${groupNames}`
      : `Shared once with ${groupNames}`;

  return {
    id: share.id,
    at: share.at,
    title: formatTitle(share),
    subtitle,
    ...ROW_APPEARANCES[share.cause],
  };
}
