import type { CheckIn, Group } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SkeletonList } from '@/components/ui/Skeleton';
import type { MemberHistory } from '@/hooks/useMemberHistory';
import { useServerNow } from '@/hooks/useServerNow';
import { useUserId } from '@/store/sessionStore';

import { getEntrySubtitle, getEntryTitle, isLocated } from './historyEntry';

type CheckInHistoryProps = {
  group: Group;
  history: MemberHistory;
  selectedCheckInId: string | undefined;
  onSelectCheckIn: (checkInId: string) => void;
};

function getAppearance(checkIn: CheckIn) {
  if (checkIn.kind === 'timeout_share') return { icon: 'timer', tone: 'pending' } as const;
  return isLocated(checkIn)
    ? ({ icon: 'location', tone: 'success' } as const)
    : ({ icon: 'checkmark', tone: 'neutral' } as const);
}

export function CheckInHistory({
  group,
  history,
  selectedCheckInId,
  onSelectCheckIn,
}: CheckInHistoryProps) {
  const { checkIns, errorMessage, retry } = history;
  const viewerId = useUserId();
  const nowMs = useServerNow();

  if (checkIns === null && errorMessage === null)
    return <SkeletonList label="Loading check-in history" rowCount={3} />;

  return (
    <ListCard>
      {errorMessage !== null && (
        <ListRow
          icon="cloud-offline"
          tone="neutral"
          title={checkIns ? 'This history may be out of date' : 'Couldn’t load the history'}
          subtitle={errorMessage}
          trailing={<Button label="Try again" variant="plain" size="inline" onPress={retry} />}
        />
      )}
      {checkIns?.length === 0 && (
        <ListRow
          icon="time"
          tone="neutral"
          title="No check-ins yet"
          subtitle={`Check-ins to ${group.name} will appear here.`}
        />
      )}
      {checkIns?.map((checkIn) => {
        const title = getEntryTitle(checkIn, group, viewerId);
        const subtitle = getEntrySubtitle(checkIn, nowMs);
        const isSelected = checkIn.id === selectedCheckInId;
        return (
          <ListRow
            key={checkIn.id}
            {...getAppearance(checkIn)}
            title={title}
            subtitle={subtitle}
            aria-label={`${title}, ${subtitle}, ${isSelected ? 'shown' : 'show'} on the map`}
            trailing={isSelected ? <Icon name="map" size={18} color="accent" /> : undefined}
            onPress={isLocated(checkIn) ? () => onSelectCheckIn(checkIn.id) : undefined}
          />
        );
      })}
    </ListCard>
  );
}
