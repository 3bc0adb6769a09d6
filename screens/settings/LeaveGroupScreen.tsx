import { GroupList } from '@/components/settings/GroupList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/constants/routes';
import { useLeaveGroup } from '@/hooks/useLeaveGroup';
import { useGroupsStore } from '@/store/groupsStore';
import { formatCount } from '@/utils/names';

export function LeaveGroupScreen({ navigation }: ScreenProps<'LeaveGroup'>) {
  const { leaveGroup, leavingGroupId } = useLeaveGroup();
  const hasGroups = useGroupsStore((state) => state.groups.length > 0);

  return (
    <Screen title="Leave a group" isScrollable={false}>
      <GroupList
        header={
          hasGroups && (
            <Text color="muted" className="px-1">
              Leaving erases your pin and your check-ins in that group. They don’t come back if you
              join again.
            </Text>
          )
        }
        renderGroup={(group) => (
          <ListRow
            icon="people"
            tone="accent"
            title={group.name}
            subtitle={formatCount(group.members.length, 'member')}
            trailing={
              <Button
                label="Leave"
                aria-label={`Leave ${group.name}`}
                variant="destructiveTinted"
                size="small"
                isLoading={leavingGroupId === group.id}
                onPress={() => leaveGroup(group)}
              />
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="people"
            tone="neutral"
            title="You’re not in any group"
            message="Nobody can see your check-ins or get your SOS."
          >
            <Button
              label="Go to Groups"
              variant="tinted"
              onPress={() => navigation.popTo('Tabs', { screen: 'Groups' })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
