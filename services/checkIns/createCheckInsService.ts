import { isRefusal } from '@/api/apiError';
import { getErrorMessage } from '@/api/errorMessage';
import { createCheckIn, type CheckIn } from '@/api/generated';
import type { PermissionsService } from '@/services/permissions/createPermissionsService';
import type { ServiceContext } from '@/services/serviceContext';
import { useCheckInStore, type CheckInShare } from '@/store/checkInStore';
import { usePermissionsStore } from '@/store/permissionsStore';
import { raiseToast } from '@/store/toastStore';
import { UserFacingError } from '@/utils/errors';
import { placeLabelSchema } from '@/utils/text';
import { SECOND_MS } from '@/utils/time';

import { CHECK_IN_KIND } from './checkInKind';
import { getFreshFix } from './getFreshFix';

const BANNER_DURATION_AFTER_DELIVERY_MS = 5 * SECOND_MS;

export type CheckInInput = {
  groupIds: string[];
  isWithLocation: boolean;
  placeLabel?: string | null;
  /** Abandons the check-in if it aborts before the fix arrives. */
  signal?: AbortSignal;
};

const listShares = () => useCheckInStore.getState().locationShares;

function setShare(share: CheckInShare) {
  const otherShares = listShares().filter(({ id }) => id !== share.id);
  useCheckInStore.setState({ locationShares: [...otherShares, share] });
}

function removeShare(shareId: string) {
  useCheckInStore.setState({ locationShares: listShares().filter(({ id }) => id !== shareId) });
}

export function createCheckInsService(context: ServiceContext, permissions: PermissionsService) {
  const { adapters, clock, groupCache, lifecycle } = context;
  const bannerTimers = new Set<ReturnType<typeof setTimeout>>();

  /** Shows the user's own check-in even if the socket is down. */
  function applyResponse(checkIn: CheckIn) {
    const { groupId, userId, lat, lng, accuracyM, createdAt: at } = checkIn;
    groupCache.applyCheckIn(checkIn);
    if (lat === null || lng === null) return;
    const source = checkIn.kind === 'manual' ? 'check_in' : 'location_check';
    groupCache.movePin({ groupId, userId, lat, lng, accuracyM, at, source });
  }

  function showDelivery(id: string, checkIns: CheckIn[]) {
    const groupIds = checkIns.filter(({ lat }) => lat !== null).map(({ groupId }) => groupId);
    if (groupIds.length === 0) {
      removeShare(id);
      raiseToast({ tone: 'success', message: 'Checked in without location' });
      return;
    }
    setShare({ id, groupIds, phase: 'delivered' });
    const timer = setTimeout(() => {
      bannerTimers.delete(timer);
      removeShare(id);
    }, BANNER_DURATION_AFTER_DELIVERY_MS);
    bannerTimers.add(timer);
  }

  const checkInQueue = context.queue.register(CHECK_IN_KIND, {
    async send({ location, ...fields }, request) {
      const body = { ...fields, ...location, sentAt: new Date().toISOString() };
      const { data } = await createCheckIn({ ...request, body });
      data.checkIns.forEach(applyResponse);
      showDelivery(fields.id, data.checkIns);
      adapters.haptics.playEffect('success');
    },
    onRefused({ id }, error) {
      removeShare(id);
      const cause = isRefusal(error, 'not_found')
        ? 'You’re no longer in that group.'
        : getErrorMessage(error);
      raiseToast({ tone: 'error', message: `Your check-in wasn’t sent. ${cause}` });
    },
  });

  /** Resolves to null if the share was abandoned, or the account left, before the fix arrived. */
  async function takeFixForShare(share: CheckInShare, signal?: AbortSignal) {
    const abandon = () => removeShare(share.id);
    const isAbandoned = () => signal?.aborted || !listShares().includes(share);
    setShare(share);
    signal?.addEventListener('abort', abandon);
    try {
      if (usePermissionsStore.getState().location?.permission === 'undetermined') {
        await permissions.requestLocation();
      }
      const { lat, lng, accuracyM } = await getFreshFix(adapters.location, { isInteractive: true });
      return isAbandoned() ? null : { lat, lng, accuracyM };
    } catch (error) {
      if (isAbandoned()) return null;
      abandon();
      throw error;
    } finally {
      signal?.removeEventListener('abort', abandon);
    }
  }

  function clearShares() {
    bannerTimers.forEach(clearTimeout);
    bannerTimers.clear();
    useCheckInStore.setState({ locationShares: [] });
  }

  lifecycle.on('restore', () => {
    for (const { id, groupIds, location } of checkInQueue.list()) {
      if (location) setShare({ id, groupIds, phase: 'sending' });
    }
  });
  lifecycle.on('signOut', clearShares);
  lifecycle.on('dispose', clearShares);

  return {
    /** Resolves once the check-in is queued or abandoned. Rejects with `FixError` if there is no fix. */
    async checkIn({ groupIds, isWithLocation, placeLabel, signal }: CheckInInput): Promise<void> {
      if (groupIds.length === 0) throw new UserFacingError('Choose at least one group.');
      const id = adapters.crypto.createUuid();
      const checkIn = {
        id,
        groupIds,
        placeLabel: placeLabelSchema.parse(placeLabel ?? '') || undefined,
        ...clock.captureTime(),
      };
      if (!isWithLocation) return checkInQueue.enqueue(checkIn);

      const location = await takeFixForShare({ id, groupIds, phase: 'locating' }, signal);
      if (!location) return removeShare(id);
      setShare({ id, groupIds, phase: 'sending' });
      await checkInQueue.enqueue({ ...checkIn, location });
    },
  };
}

export type CheckInsService = ReturnType<typeof createCheckInsService>;
