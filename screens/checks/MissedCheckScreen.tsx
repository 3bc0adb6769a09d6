import type { LocationCheck } from '@/api/generated';
import { AnswerButtons } from '@/components/checks/AnswerButtons';
import { CheckHeader } from '@/components/checks/CheckHeader';
import { useValueFrozenDuringHold } from '@/components/sos/useValueFrozenDuringHold';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCheckParties } from '@/hooks/useCheckParties';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useServerNow } from '@/hooks/useServerNow';
import { useServices } from '@/hooks/useServices';
import { formatDistinctNames } from '@/services/checks/checkMessages';
import { type TimeoutShareNotice, useChecksStore } from '@/store/checksStore';
import { formatTimeAgo } from '@/utils/time';

function describeShare(
  check: LocationCheck,
  notice: TimeoutShareNotice | undefined,
  groupName: string,
) {
  if (check.outcome === 'location_shared') return `Shared once with ${groupName}`;
  if (check.outcome === 'no_location') return 'Your location wasn’t shared';
  if (!notice) return 'This phone hasn’t shared your location';
  return notice.phase === 'sending'
    ? `Sharing once with ${groupName}…`
    : `May have been shared with ${groupName}`;
}

/** `useCheckNavigation` opens this screen, and closes it after a check-in or "Not now". */
export function MissedCheckScreen() {
  const { checks } = useServices();
  const nowMs = useServerNow();
  const missedChecks = useValueFrozenDuringHold(useChecksStore((state) => state.missedChecks));
  const shareNotices = useChecksStore((state) => state.shareNotices);
  const isCompact = useIsCompact();
  const parties = useCheckParties(missedChecks);

  if (parties.length === 0) return <Screen variant="bare">{null}</Screen>;

  const groupNames = formatDistinctNames(parties.map(({ group }) => group.name));
  return (
    <Screen
      variant="bare"
      footer={
        <>
          <AnswerButtons checks={missedChecks} />
          <Button
            label="Not now"
            variant="plain"
            size="small"
            onPress={() => checks.dismissChecks(missedChecks)}
          />
        </>
      }
    >
      <CheckHeader title="You missed a check" parties={parties} hasChips={!isCompact} />
      <ListCard>
        {parties.map(({ check, group, requester }) => {
          const notice = shareNotices.find(({ checkId }) => checkId === check.id);
          const isShared = check.outcome === 'location_shared';
          return (
            <ListRow
              key={check.id}
              icon={isShared ? 'bulb' : 'timer'}
              tone={isShared ? 'sharing' : 'pending'}
              title={`${requester.displayName}’s check timed out ${formatTimeAgo(check.expiresAt, nowMs)}`}
              subtitle={describeShare(check, notice, group.name)}
            />
          );
        })}
      </ListCard>
      <Text variant="detail" color="muted" className="text-center">
        {groupNames} will see “No answer” until you check in.
      </Text>
    </Screen>
  );
}
