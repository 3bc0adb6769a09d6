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
import { getGroupStatus, type MemberStatus } from '@/utils/memberStatus';
import { formatCount, formatNameList } from '@/utils/names';
import { formatGroupActivity } from './formatGroupActivity';

const NAMED_STATUSES: MemberStatus[] = ['pendingCheck', 'noAnswer', 'resultUnknown', 'noCheckIn'];

export const GroupCard = memo(function GroupCard({ group }: { group: Group }) {
  const navigation = useNavigation();
  const viewerId = useUserId();
  const activeAlerts = useActiveAlerts();
  const statusContext = useStatusContext();
  const { status, members } = getGroupStatus(group, statusContext);
  const hasSos = status === 'sos';
  // Beside "Maya checked in", a bare "No answer" would seem to be about Maya.
  const hasStatusNames = NAMED_STATUSES.includes(status) && members.length < group.members.length;
  const statusNames = members.map((each) => (each.userId === viewerId ? 'You' : each.displayName));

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
          className="min-w-[130px] flex-1"
        >
          {formatGroupActivity(group, { viewerId, activeAlerts, nowMs: statusContext.nowMs })}
        </Text>
        <View className="max-w-full flex-row items-center gap-2">
          {hasStatusNames && (
            <Text variant="detailStrong" numberOfLines={1} className="shrink">
              {formatNameList(statusNames)}
            </Text>
          )}
          <MemberStatusChip status={status} />
        </View>
      </View>
    </Pressable>
  );
});
