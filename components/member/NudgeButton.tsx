import { getErrorMessage } from '@/api/errorMessage';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/Toast';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useQueuedPayloads } from '@/hooks/useQueuedPayloads';
import { useServerNow } from '@/hooks/useServerNow';
import { useServices } from '@/hooks/useServices';
import { NUDGE_KIND } from '@/services/nudges/nudgeKind';
import { findRecentNudge, formatNudgeAge } from '@/services/nudges/nudgeSelectors';
import { useGroupsStore } from '@/store/groupsStore';
import { useUserId } from '@/store/sessionStore';

type NudgeButtonProps = { groupId: string; toId: string };

/** Stays pressable within the limit, so that an extra tap can say when the next nudge is possible. */
export function NudgeButton({ groupId, toId }: NudgeButtonProps) {
  const { nudges } = useServices();
  const fromId = useUserId();
  const nowMs = useServerNow();
  const recentNudge = useGroupsStore(({ groups }) =>
    findRecentNudge(groups, { fromId, toId }, nowMs),
  );
  const isQueued = useQueuedPayloads(NUDGE_KIND).some((nudge) => nudge.toId === toId);
  useAnnouncement(recentNudge && 'Nudged');

  function sendNudge() {
    nudges.sendNudge(groupId, toId).catch((error: unknown) => showToast(getErrorMessage(error)));
  }

  if (isQueued && !recentNudge) return <Button label="Sending…" icon="time" isDisabled />;
  return (
    <Button
      label={recentNudge ? formatNudgeAge(recentNudge.createdAt, nowMs) : 'Nudge'}
      icon="hand-left"
      variant={recentNudge ? 'neutral' : 'tinted'}
      onPress={sendNudge}
    />
  );
}
