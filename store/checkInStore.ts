import { create } from 'zustand';

export type CheckInShare = {
  id: string;
  groupIds: string[];
  phase: 'locating' | 'sending' | 'delivered';
};

type CheckInState = {
  /** Each check-in with location, from its tap until 5 s after its delivery. Oldest first. */
  locationShares: CheckInShare[];
};

export const useCheckInStore = create<CheckInState>()(() => ({ locationShares: [] }));
