import { useEffect, useState } from 'react';

import { getErrorMessage } from '@/api/errorMessage';
import type { CheckIn, Member } from '@/api/generated';
import { useConnectionStore } from '@/store/connectionStore';
import { selectHistory, useMemberHistoryStore } from '@/store/memberHistoryStore';
import { getPinVersion } from '@/utils/members';

import { useServices } from './useServices';

export type MemberHistory = {
  /** What was last loaded, also by an earlier visit. Kept when a later request fails. */
  checkIns: CheckIn[] | null;
  errorMessage: string | null;
  retry(): void;
};

/** Loads the last 20 check-ins, and again when the member checks in, shares or removes their pins. */
export function useMemberHistory(groupId: string, member: Member): MemberHistory {
  const { activity } = useServices();
  const { userId, joinedAt, lastCheckInAt } = member;
  const pinVersion = getPinVersion(member);
  const isOnline = useConnectionStore((state) => state.status === 'online');
  const checkIns = useMemberHistoryStore(
    (state) => selectHistory(state, groupId, userId)?.checkIns ?? null,
  );
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    activity.refreshMemberHistory(groupId, userId).then(
      () => isCurrent && setErrorMessage(null),
      (error: unknown) => isCurrent && setErrorMessage(getErrorMessage(error)),
    );
    return () => {
      isCurrent = false;
    };
  }, [activity, groupId, userId, joinedAt, lastCheckInAt, pinVersion, isOnline, retryCount]);

  function retry() {
    setErrorMessage(null);
    setRetryCount(retryCount + 1);
  }

  return { checkIns, errorMessage, retry };
}
