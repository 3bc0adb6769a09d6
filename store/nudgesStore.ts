import { create } from 'zustand';

type NudgesState = {
  /** The received nudges that the user has answered or dismissed. */
  dismissedNudgeIds: string[];
};

export const useNudgesStore = create<NudgesState>()(() => ({ dismissedNudgeIds: [] }));
