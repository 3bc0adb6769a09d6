import type { Group } from '@/api/generated';
import { useQueuedPayloads } from '@/hooks/useQueuedPayloads';
import { useStatusContext } from '@/hooks/useStatusContext';
import { CHECK_IN_KIND } from '@/services/checkIns/checkInKind';
import { useActiveAlerts } from '@/store/alertsStore';
import { useUserId } from '@/store/sessionStore';

import { listMemberEntries, type MemberEntry } from './memberEntries';

export function useMemberEntries(group: Group): MemberEntry[] {
  const statusContext = useStatusContext();
  const ownUserId = useUserId();
  const activeAlerts = useActiveAlerts();
  const hasQueuedCheckIn = useQueuedPayloads(CHECK_IN_KIND).some(({ groupIds }) =>
    groupIds.includes(group.id),
  );
  return listMemberEntries(group, { ...statusContext, ownUserId, activeAlerts, hasQueuedCheckIn });
}
