import type { LocationAccess } from '@/adapters/types';
import { SOS_LIVE_MAX_AGE_MS, SOS_TEXT_OFFER_DELAY_MS } from '@/constants/sos';
import { isLocationGranted } from '@/store/permissionsStore';
import type { LocalSos } from '@/store/sosStore';

/** What the sender's groups are getting from this phone, or the reason that they are not. */
export type SharingStatus =
  | 'otherPhone'
  | 'sessionExpired'
  | 'permissionDenied'
  | 'servicesDisabled'
  | 'startFailed'
  | 'sending'
  | 'awaitingFix'
  | 'uploadStalled'
  | 'fixStalled'
  | 'live';

export type SharingFacts = {
  localSos: LocalSos | null;
  uploadedPointAtMs: number | null;
  hasUnsentPoints: boolean;
  hasLocationStartFailed: boolean;
  isSessionExpired: boolean;
  access: LocationAccess | null;
  /** On the phone's clock. */
  nowMs: number;
};

function isUploadOverdue(localSos: LocalSos, uploadedPointAtMs: number | null, nowMs: number) {
  return nowMs - (uploadedPointAtMs ?? localSos.heldAtMs) >= SOS_LIVE_MAX_AGE_MS;
}

export type SharingConditions = Pick<
  SharingFacts,
  'access' | 'hasLocationStartFailed' | 'isSessionExpired'
>;

/** Returns the reason that this phone cannot share its location at all, or null if it can. */
export function getBlockedStatus(conditions: SharingConditions): SharingStatus | null {
  const { access, hasLocationStartFailed, isSessionExpired } = conditions;
  if (isSessionExpired) return 'sessionExpired';
  if (access && !isLocationGranted(access)) return 'permissionDenied';
  if (access && !access.areServicesEnabled) return 'servicesDisabled';
  return hasLocationStartFailed ? 'startFailed' : null;
}

export function getSharingStatus(facts: SharingFacts): SharingStatus {
  const { localSos, uploadedPointAtMs, hasUnsentPoints, nowMs } = facts;
  if (!localSos) return 'otherPhone';
  const blockedStatus = getBlockedStatus(facts);
  if (blockedStatus) return blockedStatus;

  const isDelivered = localSos.deliveredAtMs !== null;
  if (isUploadOverdue(localSos, uploadedPointAtMs, nowMs)) {
    return hasUnsentPoints || !isDelivered ? 'uploadStalled' : 'fixStalled';
  }
  if (uploadedPointAtMs !== null) return 'live';
  return hasUnsentPoints || !isDelivered ? 'sending' : 'awaitingFix';
}

/** Whether the alert or its points have been stuck long enough to offer "Text my location". */
export function shouldOfferText({
  localSos,
  uploadedPointAtMs,
  nowMs,
  isSessionExpired,
}: SharingFacts): boolean {
  if (!localSos) return false;
  const isStartOverdue =
    localSos.deliveredAtMs === null && nowMs - localSos.heldAtMs >= SOS_TEXT_OFFER_DELAY_MS;
  return isSessionExpired || isStartOverdue || isUploadOverdue(localSos, uploadedPointAtMs, nowMs);
}
