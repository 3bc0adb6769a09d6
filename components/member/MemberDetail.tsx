import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import type { Group, Member } from '@/api/generated';
import { useScreenContentStyle } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useMemberHistory } from '@/hooks/useMemberHistory';
import { useUserId } from '@/store/sessionStore';

import { CheckInHistory } from './CheckInHistory';
import { getEntryTitle, isLocated } from './historyEntry';
import { MemberActions } from './MemberActions';
import { MemberLocationCard } from './MemberLocationCard';
import { MemberSummary } from './MemberSummary';
import { OwnCheckInAction } from './OwnCheckInAction';

type MemberDetailProps = { group: Group; member: Member };

export function MemberDetail({ group, member }: MemberDetailProps) {
  const userId = useUserId();
  const history = useMemberHistory(group.id, member);
  const contentStyle = useScreenContentStyle('stack');
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const locationCardRef = useRef<View>(null);
  const [selection, setSelection] = useState<{ checkInId: string; pinAt?: string } | null>(null);
  const pinAt = member.lastLocation?.at;
  // A new pin ends the selection, so an old location never passes for the answer to a check.
  const selectedCheckInId = selection?.pinAt === pinAt ? selection?.checkInId : undefined;

  const isSelf = member.userId === userId;
  const checkIn = history.checkIns?.filter(isLocated).find(({ id }) => id === selectedCheckInId);

  function showOnMap(checkInId: string) {
    setSelection({ checkInId, pinAt });
    if (!contentRef.current) return;
    locationCardRef.current?.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y }),
    );
  }

  const locationCard = (
    <MemberLocationCard
      // Keeps the native map mounted when the card changes position.
      key="locationCard"
      ref={locationCardRef}
      member={member}
      selection={checkIn && { checkIn, title: getEntryTitle(checkIn, group, userId) }}
      onClearSelection={() => setSelection(null)}
    />
  );

  return (
    <ScrollView ref={scrollViewRef} tabIndex={0} contentContainerStyle={contentStyle}>
      <View ref={contentRef} collapsable={false} className="gap-3">
        <MemberSummary group={group} member={member} isSelf={isSelf} />
        {isSelf ? (
          <>
            <OwnCheckInAction groupId={group.id} groupName={group.name} />
            {locationCard}
          </>
        ) : (
          <MemberActions groupId={group.id} member={member} locationCard={locationCard} />
        )}
      </View>
      <SectionLabel>Check-in history</SectionLabel>
      <CheckInHistory
        group={group}
        history={history}
        selectedCheckInId={checkIn?.id}
        onSelectCheckIn={showOnMap}
      />
    </ScrollView>
  );
}
