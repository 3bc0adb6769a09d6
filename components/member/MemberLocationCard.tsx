import { useMemo, type Ref } from 'react';
import { View } from 'react-native';

import type { LocationSource, Member } from '@/api/generated';
import { listMemberPins } from '@/components/group/memberPins';
import { MemberMap } from '@/components/map/MemberMap';
import type { MemberPin } from '@/components/map/types';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useServerNow } from '@/hooks/useServerNow';
import { useActiveAlerts } from '@/store/alertsStore';

import { describeFix, type LocatedCheckIn } from './historyEntry';

const TITLES_BY_SOURCE: Record<LocationSource, string> = {
  check_in: 'Last shared in a check-in',
  location_check: 'Last shared for a location check',
  sos: 'Last shared in an SOS',
};

type MemberLocationCardProps = {
  ref: Ref<View>;
  member: Member;
  /** Shown in place of the member's pin, under `title`. */
  selection: { checkIn: LocatedCheckIn; title: string } | undefined;
  onClearSelection: () => void;
};

/** Renders nothing for a member who has no pin. */
export function MemberLocationCard({
  ref,
  member,
  selection,
  onClearSelection,
}: MemberLocationCardProps) {
  const nowMs = useServerNow();
  const activeAlerts = useActiveAlerts();
  const checkIn = selection?.checkIn;
  useAnnouncement(selection && `The map shows: ${selection.title}`);

  const pins = useMemo((): MemberPin[] => {
    if (checkIn) return [{ ...checkIn, person: member, at: checkIn.createdAt }];
    return listMemberPins([member], activeAlerts);
  }, [activeAlerts, checkIn, member]);

  const [pin] = pins;
  if (!pin) return null;

  return (
    <View ref={ref} className="overflow-hidden rounded-card border border-border bg-surface">
      <View className="h-44">
        <MemberMap pins={pins} isInteractive={false} />
      </View>
      <View className="px-4">
        <ListRow
          title={selection?.title ?? TITLES_BY_SOURCE[member.lastLocation?.source ?? 'check_in']}
          subtitle={describeFix(pin.at, pin.accuracyM, nowMs)}
          trailing={
            selection && (
              <Button
                label="Show latest"
                variant="plain"
                size="inline"
                onPress={onClearSelection}
              />
            )
          }
        />
      </View>
    </View>
  );
}
