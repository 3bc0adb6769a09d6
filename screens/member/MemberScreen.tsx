import { MemberDetail } from '@/components/member/MemberDetail';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/Skeleton';
import type { ScreenProps } from '@/constants/routes';
import { useGroup, useGroupsStore } from '@/store/groupsStore';
import { findMember } from '@/utils/members';

export function MemberScreen({ navigation, route }: ScreenProps<'Member'>) {
  const group = useGroup(route.params.groupId);
  const isLoading = useGroupsStore((state) => state.loadStatus === 'loading');
  const member = findMember(group, route.params.userId);

  if (group && member) {
    return (
      <Screen title={group.name} isScrollable={false}>
        <MemberDetail group={group} member={member} />
      </Screen>
    );
  }
  return (
    <Screen title={group?.name}>
      {isLoading ? (
        <SkeletonList label="Loading member" />
      ) : (
        <EmptyState
          icon="person-remove"
          tone="neutral"
          title={group ? 'No longer in this group' : 'You’re not in this group'}
          message="When someone leaves a group, their check-ins and their pin go with them."
        >
          <Button label="Go back" variant="tinted" onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  );
}
