import type { LocationCheck } from '@/api/generated';
import type { ServiceContext } from '@/services/serviceContext';
import { findCheckRecord, type TimeoutShareNotice, useChecksStore } from '@/store/checksStore';
import { findGroup } from '@/store/groupsStore';
import { getMemberName } from '@/utils/members';

import { describeShareNotices } from './checkMessages';
import type { CheckRecords } from './createCheckRecords';

/** Makes each timeout share visible to its owner, as a banner and a notification. */
export function createShareNotices({ adapters }: ServiceContext, records: CheckRecords) {
  function buildNotice(check: LocationCheck, phase: TimeoutShareNotice['phase']) {
    const group = findGroup(check.groupId);
    return {
      checkId: check.id,
      groupName: group?.name ?? 'your group',
      requesterName: getMemberName(group, check.requesterId),
      phase,
    };
  }

  return {
    /** Stores the banner before any coordinates leave the phone. */
    beginShare: (check: LocationCheck) => records.setShareNotice(buildNotice(check, 'sending')),

    abandonShare: (check: LocationCheck) => records.removeShareNotices([check.id]),

    async completeShare(check: LocationCheck, phase: 'confirmed' | 'unconfirmed') {
      const notice = buildNotice(check, phase);
      await records.setShareNotice(notice);

      const { title, message } = describeShareNotices([notice]);
      await adapters.notifications.dismissNotifications(check.id);
      await adapters.notifications.showNotification({
        title,
        body: message,
        channel: 'checks',
        payload: { type: 'locationCheck:expired', id: check.id },
      });
    },

    /** Applies the server's outcome: after a lost response, or on the account's other phones. */
    async reconcileNotice(check: LocationCheck) {
      if (check.state !== 'timed_out' || findCheckRecord(check.id)?.isShareNoticeDismissed) return;
      const { shareNotices } = useChecksStore.getState();
      const phase = shareNotices.find(({ checkId }) => checkId === check.id)?.phase;
      if (phase === 'sending' || phase === 'confirmed') return;

      if (check.outcome === 'location_shared') {
        await records.setShareNotice(buildNotice(check, 'confirmed'));
      } else if (check.outcome === 'no_location' && phase === 'unconfirmed') {
        await records.removeShareNotices([check.id]);
      }
    },

    async dismissNotices(checkIds: string[]) {
      await Promise.all([
        records.updateRecords(checkIds, { isShareNoticeDismissed: true }),
        records.removeShareNotices(checkIds),
      ]);
    },
  };
}

export type ShareNotices = ReturnType<typeof createShareNotices>;
