import type { ReactNode } from 'react';

import type { Member } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { DEFAULT_CHECK_TIMEOUT_MS } from '@/constants/checks';
import { useQueuedPayloads } from '@/hooks/useQueuedPayloads';
import { useServerNow } from '@/hooks/useServerNow';
import { useServices } from '@/hooks/useServices';
import { findNewestCheck, getCheckProgress } from '@/services/checks/checkProgress';
import { CHECK_REQUEST_KIND } from '@/services/checks/checkRequestKind';
import { useConnectionStore } from '@/store/connectionStore';
import { useGroupsStore } from '@/store/groupsStore';
import { useUserId } from '@/store/sessionStore';
import { formatCount } from '@/utils/names';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';

import { CheckOutcomeCard } from './CheckOutcomeCard';
import { NudgeButton } from './NudgeButton';
import { PendingCheckCard, QueuedCheckCard } from './PendingCheckCard';

type MemberActionsProps = {
  groupId: string;
  member: Member;
  /** Follows the buttons, or precedes them once a check has brought a location. */
  locationCard: ReactNode;
};

function formatTimeout(timeoutMs: number): string {
  return timeoutMs % MINUTE_MS === 0
    ? formatCount(timeoutMs / MINUTE_MS, 'minute')
    : formatCount(timeoutMs / SECOND_MS, 'second');
}

/** The location check on a fellow member, from request to outcome, and the nudge. */
export function MemberActions({ groupId, member, locationCard }: MemberActionsProps) {
  const { checks } = useServices();
  const { userId: targetId, displayName } = member;
  const userId = useUserId();
  const nowMs = useServerNow(SECOND_MS);
  const isOnline = useConnectionStore((state) => state.status === 'online');
  const timeoutMs = useConnectionStore(({ config }) =>
    config ? config.locationCheckTimeoutSeconds * SECOND_MS : DEFAULT_CHECK_TIMEOUT_MS,
  );
  const queuedRequest = useQueuedPayloads(CHECK_REQUEST_KIND).find(
    (request) => request.targetId === targetId,
  );
  const check = useGroupsStore(({ groups }) => findNewestCheck(groups, userId, targetId));
  const progress = check && getCheckProgress(check, member, { nowMs, isOnline });
  const isPending = progress === 'pending';
  const isRunning = isPending || queuedRequest !== undefined;
  // Another group's outcome would seem to describe this group's pin.
  const outcome = progress && !isRunning && check.groupId === groupId && { check, progress };
  const hasNewLocation =
    outcome && (progress === 'sharedAfterTimeout' || check.outcome === 'location_shared');

  return (
    <>
      {check && isPending && <PendingCheckCard check={check} targetName={displayName} />}
      {queuedRequest && !isPending && (
        <QueuedCheckCard checkId={queuedRequest.id} targetName={displayName} />
      )}
      {outcome && <CheckOutcomeCard {...outcome} target={member} />}
      {hasNewLocation && locationCard}
      {!isRunning && progress !== 'waiting' && (
        <Button
          label="Request location check"
          icon="locate"
          onPress={() => checks.requestCheck(groupId, targetId)}
        />
      )}
      <NudgeButton groupId={groupId} toId={targetId} />
      {!isRunning && !progress && (
        <Text variant="detail" color="muted" className="text-center">
          {displayName} gets {formatTimeout(timeoutMs)} to answer before anything is shared. A
          locked phone may not be able to share.
        </Text>
      )}
      {!hasNewLocation && locationCard}
    </>
  );
}
