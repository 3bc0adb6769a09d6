import { GroupUnavailable } from '@/components/group/GroupUnavailable';
import { MemberDetail } from '@/components/member/MemberDetail';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/constants/routes';
import { useGroup } from '@/store/groupsStore';
import { findMember } from '@/utils/members';

export function MemberScreen({ navigation, route }: ScreenProps<'Member'>) {
  const group = useGroup(route.params.groupId);
  if (!group) return <GroupUnavailable />;

  const member = findMember(group, route.params.userId);
  return (
    <Screen title={group.name} isScrollable={!member}>
      {member ? (
        <MemberDetail group={group} member={member} />
      ) : (
        <EmptyState
          icon="person-remove"
          tone="neutral"
          title="They’re no longer in this group"
          message="When someone leaves, their check-ins and their pin go with them."
        >
          <Button label="Go back" variant="tinted" onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  );
}
