import { useShallow } from 'zustand/react/shallow';

import { Banner } from '@/components/ui/Banner';
import { useServices } from '@/hooks/useServices';
import { formatDistinctNames } from '@/services/checks/checkMessages';
import { listUnansweredNudges } from '@/services/nudges/nudgeSelectors';
import { findGroup, useGroupsStore } from '@/store/groupsStore';
import { useNudgesStore } from '@/store/nudgesStore';
import { useUserId } from '@/store/sessionStore';
import { getMemberName } from '@/utils/members';

/** The received nudges, with a one-tap check-in that shares no location. */
export function NudgeBanner() {
  const { nudges } = useServices();
  const userId = useUserId();
  const dismissedNudgeIds = useNudgesStore((state) => state.dismissedNudgeIds);
  const receivedNudges = useGroupsStore(
    useShallow(({ groups }) =>
      listUnansweredNudges(groups, userId).filter(({ id }) => !dismissedNudgeIds.includes(id)),
    ),
  );
  if (receivedNudges.length === 0) return null;

  const senderNames = receivedNudges.map(({ groupId, fromId }) =>
    getMemberName(findGroup(groupId), fromId),
  );
  return (
    <Banner
      tone="accent"
      icon="hand-left"
      title={`${formatDistinctNames(senderNames)} nudged you`}
      message="Replying shares no location"
      action={{ label: 'I’m OK', onPress: () => nudges.answerNudges(receivedNudges) }}
      onDismiss={nudges.dismissNudges}
    />
  );
}
