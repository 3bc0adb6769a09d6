import { GroupTimeoutShareSwitch } from '@/components/group/GroupTimeoutShareSwitch';
import { GroupUnavailable } from '@/components/group/GroupUnavailable';
import { RenameGroupForm } from '@/components/group/RenameGroupForm';
import { AvatarStack } from '@/components/ui/AvatarStack';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { ScreenProps } from '@/constants/routes';
import { useLeaveGroup } from '@/hooks/useLeaveGroup';
import { useGroup } from '@/store/groupsStore';
import { formatCount } from '@/utils/names';

export function GroupSettingsScreen({ navigation, route }: ScreenProps<'GroupSettings'>) {
  const { groupId } = route.params;
  const group = useGroup(groupId);
  const { leaveGroup, leavingGroupId } = useLeaveGroup();
  if (!group) return <GroupUnavailable />;

  const handleLeave = async () => {
    const hasLeft = await leaveGroup(group);
    // An alert may have opened over this screen during the request, and must stay.
    if (hasLeft && navigation.isFocused()) navigation.popToTop();
  };

  return (
    <Screen title="Group settings">
      <RenameGroupForm group={group} />

      <SectionLabel>People</SectionLabel>
      <ListCard>
        <ListRow
          title={formatCount(group.members.length, 'member')}
          subtitle="Everyone has the same tools."
          trailing={<AvatarStack people={group.members} />}
        />
        <ListRow
          icon="person-add"
          tone="accent"
          title="Invite people"
          onPress={() => navigation.navigate('Invite', { groupId })}
        />
      </ListCard>

      <SectionLabel>Location checks</SectionLabel>
      <ListCard>
        <GroupTimeoutShareSwitch group={group} />
      </ListCard>

      <SectionLabel>Membership</SectionLabel>
      <ListCard>
        <ListRow
          icon="exit"
          title={leavingGroupId ? 'Leaving…' : 'Leave group'}
          subtitle="Erases your pin and check-ins here."
          isDestructive
          onPress={handleLeave}
        />
      </ListCard>
    </Screen>
  );
}
