import { create } from 'zustand';

import type { LocationCheck } from '@/api/generated';

/** What this phone knows about a location check beyond the server's record. */
export type CheckRecord = {
  /** Server time. Decides when the record is pruned. */
  updatedAtMs: number;
  /** The server time at which the prompt or its notification was first shown. */
  shownAtMs?: number;
  /** The user answered on the prompt, whether or not the answer has been delivered. */
  isAnswered?: boolean;
  /** The phone has made its one decision about the timeout share. */
  isTimeoutHandled?: boolean;
  isShareNoticeDismissed?: boolean;
  /** The target closed the missed-check screen, or the requester has seen the outcome. */
  isDismissed?: boolean;
};

/** Holds names, since the banner outlives the check's entry in the groups cache. */
export type TimeoutShareNotice = {
  checkId: string;
  groupName: string;
  requesterName: string;
  /** `unconfirmed` means that the coordinates may have been sent and no response arrived. */
  phase: 'sending' | 'unconfirmed' | 'confirmed';
};

export type StoredChecksState = {
  isLockedPhoneShareEnabled: boolean;
  recordsByCheckId: Record<string, CheckRecord>;
  /** Each stays until the user dismisses it. Oldest first. */
  shareNotices: TimeoutShareNotice[];
};

type ChecksState = StoredChecksState & {
  /** The unexpired, unanswered checks on the user, earliest expiry first. */
  openChecks: LocationCheck[];
  /** The expired checks on the user that they have neither checked in after nor dismissed. */
  missedChecks: LocationCheck[];
  /** Whether the prompt is the focused screen. The app may still be in the background. */
  isPromptFocused: boolean;
};

export const useChecksStore = create<ChecksState>()(() => ({
  isLockedPhoneShareEnabled: false,
  recordsByCheckId: {},
  shareNotices: [],
  openChecks: [],
  missedChecks: [],
  isPromptFocused: false,
}));

export function findCheckRecord(checkId: string): CheckRecord | undefined {
  return useChecksStore.getState().recordsByCheckId[checkId];
}
