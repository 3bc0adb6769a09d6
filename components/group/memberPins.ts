import type { Member } from '@/api/generated';
import type { MemberPin } from '@/components/map/types';
import { SOS_LIVE_MAX_AGE_MS } from '@/constants/sos';
import type { AlertSummary } from '@/store/alertsStore';
import { convertToMs, isLater } from '@/utils/time';

/** False until the active SOS has a point: a pin from before it must not pass for the live one. */
export function hasSosPin(
  { userId, safetyStatus, lastLocation }: Member,
  activeAlerts: readonly AlertSummary[],
): boolean {
  if (safetyStatus !== 'sos' || lastLocation?.source !== 'sos') return false;
  const alert = activeAlerts.find((each) => each.userId === userId);
  // A fix may have been taken shortly before the hold that it was sent for.
  return !alert || isLater(lastLocation.at, convertToMs(alert.startedAt) - SOS_LIVE_MAX_AGE_MS);
}

/** Members who have never shared a location get no pin. */
export function listMemberPins(
  members: readonly Member[],
  activeAlerts: readonly AlertSummary[],
): MemberPin[] {
  return members.flatMap((member) =>
    member.lastLocation
      ? { ...member.lastLocation, person: member, isSos: hasSosPin(member, activeAlerts) }
      : [],
  );
}
