import { StackActions, useNavigation } from '@react-navigation/native';
import type { Group } from '@/api/generated';
import { AvatarStack } from '@/components/ui/AvatarStack';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet } from '@/components/ui/Sheet';
import { useGroupsStore } from '@/store/groupsStore';
import { formatCount } from '@/utils/names';

import { MemberStatusChip } from './MemberStatusChip';

/** The sheet is not virtualized, so any further groups are left to the list on Groups. */
const MAX_LISTED_GROUP_COUNT = 10;

function OtherGroupList({
  groupId,
  onSwitchGroup,
}: {
  groupId: string;
  onSwitchGroup: (groupId: string) => void;
}) {
  const navigation = useNavigation();
  const otherGroups = useGroupsStore((state) => state.groups).filter(({ id }) => id !== groupId);
  if (otherGroups.length === 0) return null;
  return (
    <>
      <SectionLabel>Switch group</SectionLabel>
      <ListCard>
        {otherGroups.slice(0, MAX_LISTED_GROUP_COUNT).map(({ id, name, members }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={formatCount(members.length, 'member')}
            trailing={
              members.some((member) => member.safetyStatus === 'sos') ? (
                <MemberStatusChip status="sos" />
              ) : (
                <AvatarStack people={members} />
              )
            }
            onPress={() => onSwitchGroup(id)}
          />
        ))}
        {otherGroups.length > MAX_LISTED_GROUP_COUNT && (
          <ListRow
            title="All your groups"
            onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Groups' }))}
          />
        )}
      </ListCard>
    </>
  );
}

type GroupMenuSheetProps = {
  group: Group;
  isOpen: boolean;
  onClose: () => void;
  onOpenInvite: () => void;
  onOpenSettings: () => void;
  onSwitchGroup: (groupId: string) => void;
};

export function GroupMenuSheet({
  group,
  isOpen,
  onClose,
  onOpenInvite,
  onOpenSettings,
  onSwitchGroup,
}: GroupMenuSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={group.name}>
      <ListCard>
        <ListRow icon="person-add" tone="accent" title="Invite people" onPress={onOpenInvite} />
        <ListRow
          icon="settings"
          tone="neutral"
          title="Group settings"
          subtitle="Name, location checks, leaving"
          onPress={onOpenSettings}
        />
      </ListCard>
      <OtherGroupList groupId={group.id} onSwitchGroup={onSwitchGroup} />
    </Sheet>
  );
}
