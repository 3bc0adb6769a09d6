import type { SosAlert, SosPoint, SosReceipt } from '@/api/generated';
import { findReceipt, selectTrail, type AlertsState } from '@/store/alertsStore';
import { mergeTrail } from '@/utils/trail';

// Pure updates of the alerts store. Each can be applied twice, as a refetch replays them.

function omitKey<Value>(record: Record<string, Value>, omittedKey: string): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => key !== omittedKey));
}

export function addPoints(state: AlertsState, sosId: string, points: SosPoint[]): AlertsState {
  const trail = mergeTrail(selectTrail(state, sosId), points);
  return { ...state, trailsBySosId: { ...state.trailsBySosId, [sosId]: trail } };
}

export function markCancelled(state: AlertsState, sosId: string): AlertsState {
  const alert = state.alertsById[sosId];
  return {
    ...state,
    cancelledSosIds: [...new Set([...state.cancelledSosIds, sosId])],
    alertsById: alert
      ? { ...state.alertsById, [sosId]: { ...alert, state: 'cancelled' } }
      : state.alertsById,
  };
}

/** Replaces the alert's summary and adds its points to the trail. */
export function putAlert(state: AlertsState, { points, ...alert }: SosAlert): AlertsState {
  const withAlert = { ...state, alertsById: { ...state.alertsById, [alert.id]: alert } };
  const withPoints = addPoints(withAlert, alert.id, points);
  const isCancelled = alert.state === 'cancelled' || state.cancelledSosIds.includes(alert.id);
  return isCancelled ? markCancelled(withPoints, alert.id) : withPoints;
}

export function removeTrail(state: AlertsState, sosId: string): AlertsState {
  return { ...state, trailsBySosId: omitKey(state.trailsBySosId, sosId) };
}

export function removeAlert(state: AlertsState, sosId: string): AlertsState {
  return { ...removeTrail(state, sosId), alertsById: omitKey(state.alertsById, sosId) };
}

/** Keeps the time and the reply of an earlier receipt by the same viewer. */
export function addReceipt(state: AlertsState, receipt: SosReceipt): AlertsState {
  const alert = state.alertsById[receipt.sosId];
  if (!alert) return state;
  const earlier = findReceipt(alert, receipt.viewerId);
  const receipts = earlier
    ? alert.receipts.map((each) =>
        each === earlier ? { ...each, replyType: receipt.replyType ?? each.replyType } : each,
      )
    : [...alert.receipts, receipt];
  return { ...state, alertsById: { ...state.alertsById, [alert.id]: { ...alert, receipts } } };
}
