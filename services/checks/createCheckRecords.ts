import { z } from 'zod';

import type { ServiceContext } from '@/services/serviceContext';
import {
  type CheckRecord,
  findCheckRecord,
  type StoredChecksState,
  type TimeoutShareNotice,
  useChecksStore,
} from '@/store/checksStore';
import { useConnectionStore } from '@/store/connectionStore';
import { logError } from '@/utils/errors';
import { DAY_MS } from '@/utils/time';

/** Exceeds the 24 hours for which the server lists a check. */
const RECORD_MAX_AGE_MS = 2 * DAY_MS;

const storedStateSchema: z.ZodType<StoredChecksState> = z.object({
  isLockedPhoneShareEnabled: z.boolean(),
  recordsByCheckId: z.record(
    z.string(),
    z.object({
      updatedAtMs: z.number(),
      shownAtMs: z.number().optional(),
      isAnswered: z.boolean().optional(),
      isTimeoutHandled: z.boolean().optional(),
      isShareNoticeDismissed: z.boolean().optional(),
      isDismissed: z.boolean().optional(),
    }),
  ),
  shareNotices: z.array(
    z.object({
      checkId: z.string(),
      groupName: z.string(),
      requesterName: z.string(),
      phase: z.enum(['sending', 'unconfirmed', 'confirmed']),
    }),
  ),
});

/** Persists the checks store. Each change is visible at once, and resolves when it is stored or storage has failed. */
export function createCheckRecords({ adapters, clock, lifecycle, storage }: ServiceContext) {
  const storedState = storage.defineValue({ key: 'checks', version: 1, schema: storedStateSchema });

  async function saveChanges(changes: Partial<StoredChecksState>) {
    useChecksStore.setState(changes);
    const { isLockedPhoneShareEnabled, recordsByCheckId, shareNotices } = useChecksStore.getState();
    try {
      await storedState.write({ isLockedPhoneShareEnabled, recordsByCheckId, shareNotices });
    } catch (error) {
      logError('Storing location-check records', error);
    }
  }

  function updateRecords(checkIds: string[], changes: Partial<CheckRecord>): Promise<void> {
    const recordsByCheckId = { ...useChecksStore.getState().recordsByCheckId };
    const updatedAtMs = clock.getServerNowMs();
    for (const checkId of checkIds) {
      recordsByCheckId[checkId] = { ...recordsByCheckId[checkId], ...changes, updatedAtMs };
    }
    return saveChanges({ recordsByCheckId });
  }

  async function recordShown(checkId: string, shownAtMs: number) {
    if (shownAtMs >= (findCheckRecord(checkId)?.shownAtMs ?? Infinity)) return;
    await updateRecords([checkId], { shownAtMs });
  }

  /** Records when the OS showed each check's notification, which it can do without running the app. */
  async function recordPresentedNotifications() {
    const notifications = await adapters.notifications.listPresentedNotifications();
    const { serverClockOffsetMs } = useConnectionStore.getState();
    for (const { payload, presentedAtMs } of notifications) {
      if (payload.type === 'locationCheck') {
        await recordShown(payload.id, presentedAtMs + serverClockOffsetMs);
      }
    }
  }

  function listOtherNotices(checkIds: string[]) {
    return useChecksStore
      .getState()
      .shareNotices.filter(({ checkId }) => !checkIds.includes(checkId));
  }

  lifecycle.on('restore', async () => {
    const state = await storedState.read();
    if (state === null) return;
    const cutoffMs = clock.getServerNowMs() - RECORD_MAX_AGE_MS;
    useChecksStore.setState({
      ...state,
      recordsByCheckId: Object.fromEntries(
        Object.entries(state.recordsByCheckId).filter(
          ([, record]) => record.updatedAtMs > cutoffMs,
        ),
      ),
      // A share that was in progress when the process ended may have reached the server.
      shareNotices: state.shareNotices.map((notice) =>
        notice.phase === 'sending' ? { ...notice, phase: 'unconfirmed' } : notice,
      ),
    });
  });
  lifecycle.on('signOut', () => useChecksStore.setState(useChecksStore.getInitialState()));

  return {
    updateRecords,
    recordShown,
    recordPresentedNotifications,
    setShareNotice: (notice: TimeoutShareNotice) =>
      saveChanges({ shareNotices: [...listOtherNotices([notice.checkId]), notice] }),
    removeShareNotices: (checkIds: string[]) =>
      saveChanges({ shareNotices: listOtherNotices(checkIds) }),
    setLockedPhoneShareEnabled: (isLockedPhoneShareEnabled: boolean) =>
      saveChanges({ isLockedPhoneShareEnabled }),
  };
}

export type CheckRecords = ReturnType<typeof createCheckRecords>;
