import { useEffect, useState } from 'react';

import { getErrorMessage } from '@/api/errorMessage';
import type { CheckIn, Member } from '@/api/generated';
import { useConnectionStore } from '@/store/connectionStore';

import { useServices } from './useServices';

type HistoryState = {
  /** Null until the first response. Kept when a later request fails. */
  checkIns: CheckIn[] | null;
  errorMessage: string | null;
};

export type MemberHistory = HistoryState & { retry(): void };

/** Loads the last 20 check-ins, and again when the member checks in, shares or removes their pins. */
export function useMemberHistory(groupId: string, member: Member): MemberHistory {
  const { groups } = useServices();
  const isOnline = useConnectionStore((state) => state.status === 'online');
  const [state, setState] = useState<HistoryState>({ checkIns: null, errorMessage: null });
  const [retryCount, setRetryCount] = useState(0);
  const { userId, lastCheckInAt, lastLocation } = member;
  // SOS points move the pin but add nothing to the history.
  const pinVersion = lastLocation?.source === 'sos' ? 'sos' : lastLocation?.at;

  useEffect(() => {
    let isCurrent = true;
    groups.listMemberCheckIns(groupId, userId).then(
      (checkIns) => isCurrent && setState({ checkIns, errorMessage: null }),
      (error: unknown) =>
        isCurrent &&
        setState(({ checkIns }) => ({ checkIns, errorMessage: getErrorMessage(error) })),
    );
    return () => {
      isCurrent = false;
    };
  }, [groups, groupId, userId, lastCheckInAt, pinVersion, isOnline, retryCount]);

  function retry() {
    setState(({ checkIns }) => ({ checkIns, errorMessage: null }));
    setRetryCount(retryCount + 1);
  }

  return { ...state, retry };
}
