import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { SosAlert, SosPoint, SosReceipt } from '@/api/generated';

/** An alert without its trail, which changes far more often and is stored beside it. */
export type AlertSummary = Omit<SosAlert, 'points'>;

export type AlertsState = {
  /** Sent and received alerts as the server reported them, including those that have since ended. */
  alertsById: Record<string, AlertSummary>;
  /** Bounded, in sequence order. The last point is the live pin. */
  trailsBySosId: Record<string, SosPoint[]>;
  /** A cancel is final, and can become known before the alert itself. */
  cancelledSosIds: string[];
};

export const useAlertsStore = create<AlertsState>()(() => ({
  alertsById: {},
  trailsBySosId: {},
  cancelledSosIds: [],
}));

const EMPTY_TRAIL: SosPoint[] = [];

/** Returns a new array, most recently alerted first; components use `useActiveAlerts`. */
export function selectActiveAlerts(state: AlertsState): AlertSummary[] {
  return Object.values(state.alertsById)
    .filter((alert) => alert.state === 'active')
    .sort((first, second) => Date.parse(second.alertedAt) - Date.parse(first.alertedAt));
}

export function selectTrail(state: AlertsState, sosId: string): SosPoint[] {
  return state.trailsBySosId[sosId] ?? EMPTY_TRAIL;
}

export function selectNewestPoint(state: AlertsState, sosId: string): SosPoint | undefined {
  return selectTrail(state, sosId).at(-1);
}

export function findReceipt(alert: AlertSummary, viewerId?: string): SosReceipt | undefined {
  return alert.receipts.find((receipt) => receipt.viewerId === viewerId);
}

/** The active alerts, the user's own included. A new point does not change the result. */
export function useActiveAlerts(): AlertSummary[] {
  return useAlertsStore(useShallow(selectActiveAlerts));
}
