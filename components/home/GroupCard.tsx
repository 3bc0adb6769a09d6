import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import type { Group } from '@/api/generated';
import { MemberStatusChip } from '@/components/group/MemberStatusChip';
import { AvatarStack } from '@/components/ui/AvatarStack';
import { Text } from '@/components/ui/Text';
import { useStatusContext } from '@/hooks/useStatusContext';
import { useActiveAlerts } from '@/store/alertsStore';
import { useUserId } from '@/store/sessionStore';
import { getGroupStatus } from '@/utils/memberStatus';
import { formatCount } from '@/utils/names';
import { formatGroupActivity } from './formatGroupActivity';

export const GroupCard = memo(function GroupCard({ group }: { group: Group }) {
  const navigation = useNavigation();
  const viewerId = useUserId();
  const activeAlerts = useActiveAlerts();
  const statusContext = useStatusContext();
  const { status } = getGroupStatus(group, statusContext);
  const hasSos = status === 'sos';

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Group', { groupId: group.id })}
      className={`gap-3 rounded-card border bg-surface p-4 active:opacity-70 ${hasSos ? 'border-sos' : 'border-border'}`}
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="cardTitle">{group.name}</Text>
          <Text variant="detail" color="muted">
            {formatCount(group.members.length, 'member')}
          </Text>
        </View>
        <AvatarStack people={group.members} />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
        <Text
          variant={hasSos ? 'detailStrong' : 'detail'}
          color={hasSos ? 'danger' : 'muted'}
          className="max-w-full"
        >
          {formatGroupActivity(group, { viewerId, activeAlerts, nowMs: statusContext.nowMs })}
        </Text>
        <MemberStatusChip status={status} />
      </View>
    </Pressable>
  );
});
