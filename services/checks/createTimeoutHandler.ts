import { Mutex } from 'async-mutex';

import type { LocationFix } from '@/adapters/types';
import { isRefusal } from '@/api/apiError';
import {
  createTimeoutShare,
  getLocationCheck,
  type LocationCheck,
  type TimeoutShareRequest,
} from '@/api/generated';
import { getFreshFix } from '@/services/checkIns/getFreshFix';
import type { ServiceContext } from '@/services/serviceContext';
import { useCheckInStore } from '@/store/checkInStore';
import { findCheckRecord } from '@/store/checksStore';
import { getUserId } from '@/store/sessionStore';
import { logError } from '@/utils/errors';
import { SECOND_MS } from '@/utils/time';

import type { CheckRecords } from './createCheckRecords';
import type { ShareNotices } from './createShareNotices';
import { hasAnswered, listIncomingChecks } from './incomingChecks';
import { findTimeoutShareBlocker, readTimeoutShareConditions } from './timeoutSharePolicy';

/** A request and a fix take at most 25 s. A longer run was suspended by the OS and has resumed. */
const RUN_MAX_DURATION_MS = 30 * SECOND_MS;

/** Makes the one share, or the report that there is none, for a check that has timed out. */
export function createTimeoutHandler(
  { adapters, client, groupCache }: ServiceContext,
  records: CheckRecords,
  notices: ShareNotices,
) {
  const mutexesByCheckId = new Map<string, Mutex>();

  function isShareAllowed(check: LocationCheck): boolean {
    const isCheckingIn = useCheckInStore
      .getState()
      .locationShares.some(({ phase }) => phase === 'locating');
    return (
      !isCheckingIn &&
      !hasAnswered(check) &&
      findTimeoutShareBlocker(check, readTimeoutShareConditions(check)) === null
    );
  }

  async function postOutcome(check: LocationCheck, body: TimeoutShareRequest) {
    const { data } = await createTimeoutShare({ client, path: { id: check.id }, body });
    groupCache.applyLocationCheck(data);
    return data.outcome;
  }

  async function reportNoLocation(check: LocationCheck) {
    if (!readTimeoutShareConditions(check).isMainPhone) return;
    try {
      await postOutcome(check, {});
    } catch (error) {
      if (!isRefusal(error, 'timeout_share_closed', 'not_main_phone')) throw error;
    }
  }

  async function takeFix(): Promise<LocationFix | null> {
    try {
      return await getFreshFix(adapters.location, { isInteractive: false });
    } catch (error) {
      logError('Taking the fix for a timeout share', error);
      return null;
    }
  }

  /** Resolves to null if the server certainly stored no coordinates. */
  async function sendFix(check: LocationCheck, { lat, lng, accuracyM }: LocationFix) {
    try {
      const outcome = await postOutcome(check, { lat, lng, accuracyM });
      return outcome === 'location_shared' ? 'confirmed' : null;
    } catch (error) {
      logError('Sending a timeout share', error);
      return isRefusal(error) ? null : 'unconfirmed';
    }
  }

  async function shareLocation(check: LocationCheck, startedAtMs: number) {
    await notices.beginShare(check);
    const fix = await takeFix();
    // The user can answer or change a setting while the fix is being taken.
    if (fix === null || !isShareAllowed(check) || Date.now() - startedAtMs > RUN_MAX_DURATION_MS) {
      await notices.abandonShare(check);
      return reportNoLocation(check);
    }
    const phase = await sendFix(check, fix);
    if (phase === null || check.targetId !== getUserId()) return notices.abandonShare(check);
    await notices.completeShare(check, phase);
    // The event that settles a lost response can arrive before the request fails.
    const cachedCheck = listIncomingChecks().find(({ id }) => id === check.id);
    if (cachedCheck) await notices.reconcileNotice(cachedCheck);
  }

  async function attemptShare(checkId: string, canTriggerShare: (check: LocationCheck) => boolean) {
    if (findCheckRecord(checkId)?.isTimeoutHandled) return;
    const startedAtMs = Date.now();
    // The cache can be behind: the check may have been cancelled, or answered on another phone.
    const { data: check } = await getLocationCheck({ client, path: { id: checkId } });
    groupCache.applyLocationCheck(check);
    if (check.targetId !== getUserId() || check.outcome !== 'waiting') return;

    await records.updateRecords([checkId], { isTimeoutHandled: true });
    await records.recordPresentedNotifications();
    if (canTriggerShare(check) && isShareAllowed(check)) await shareLocation(check, startedAtMs);
    else await reportNoLocation(check);
  }

  return {
    /** Makes one attempt, which is never queued. Attempts for one check run one at a time. */
    handleTimeout(checkId: string, canTriggerShare: (check: LocationCheck) => boolean) {
      const mutex = mutexesByCheckId.get(checkId) ?? new Mutex();
      mutexesByCheckId.set(checkId, mutex);
      return mutex.runExclusive(() => attemptShare(checkId, canTriggerShare));
    },
  };
}

export type TimeoutHandler = ReturnType<typeof createTimeoutHandler>;
