import { create } from 'zustand';

import type { SosPoint } from '@/api/generated';

/** The SOS that this phone raised or resumed, and for which it runs location updates. */
export type LocalSos = {
  /** The alert's id. It differs from `holdId` once the hold has resumed an earlier alert. */
  sosId: string;
  holdId: string;
  /** When the latest hold completed, on the phone's clock. */
  heldAtMs: number;
  /** When the server acknowledged the latest hold, on the phone's clock. */
  deliveredAtMs: number | null;
  /** Added to a point's index to give its `sequenceNumber`. */
  sequenceOffset: number;
};

export type SosState = {
  localSos: LocalSos | null;
  /** The user's active alert on the server, whichever of their phones raised it. */
  ownAlertId: string | null;
  /** The newest point that this phone took. `at` is on the phone's clock. */
  newestLocalPoint: SosPoint | null;
  /** The queued points, thinned for drawing. `sequenceNumber` holds the point's index. */
  unsentTrail: SosPoint[];
  /** When the newest uploaded point was taken, on the phone's clock. */
  uploadedPointAtMs: number | null;
  hasLocationStartFailed: boolean;
  /** The user's SOS that has just ended, until they leave its summary. */
  endedSosId: string | null;
};

export const useSosStore = create<SosState>()(() => ({
  localSos: null,
  ownAlertId: null,
  newestLocalPoint: null,
  unsentTrail: [],
  uploadedPointAtMs: null,
  hasLocationStartFailed: false,
  endedSosId: null,
}));

/** The id of the user's active SOS, even an unsent one or one raised on another of their phones. */
export function selectOwnSosId(state: SosState): string | null {
  return state.localSos?.sosId ?? state.ownAlertId;
}

export function isSosActive(): boolean {
  return selectOwnSosId(useSosStore.getState()) !== null;
}

export function useIsSosActive(): boolean {
  return useSosStore((state) => selectOwnSosId(state) !== null);
}
