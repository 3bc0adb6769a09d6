import { SOS_LIVE_MAX_AGE_MS, SOS_LOST_CONTACT_AGE_MS } from '@/constants/sos';
import { selectNewestPoint, type AlertsState } from '@/store/alertsStore';
import { convertToMs } from '@/utils/time';

export type ContactStatus = 'live' | 'stale' | 'noLocation' | 'lost';

/** How recently an active alert's sender was heard from. `nowMs` is server time. */
export function getContactStatus(state: AlertsState, sosId: string, nowMs: number): ContactStatus {
  const point = selectNewestPoint(state, sosId);
  const pointAgeMs = point ? nowMs - convertToMs(point.at) : Infinity;
  const holdAgeMs = nowMs - convertToMs(state.alertsById[sosId]?.alertedAt ?? nowMs);

  if (Math.min(pointAgeMs, holdAgeMs) >= SOS_LOST_CONTACT_AGE_MS) return 'lost';
  if (!point) return 'noLocation';
  return pointAgeMs < SOS_LIVE_MAX_AGE_MS ? 'live' : 'stale';
}
