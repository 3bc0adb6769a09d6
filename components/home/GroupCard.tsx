import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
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
import { formatStatusSubject } from './formatStatusSubject';

/** With less room than this beside the avatars, they move under the name. */
const MIN_NAME_WIDTHS = { short: 105, long: 170 };
const MAX_SHORT_NAME_LENGTH = 20;

export const GroupCard = memo(function GroupCard({ group }: { group: Group }) {
  const navigation = useNavigation();
  const viewerId = useUserId();
  const activeAlerts = useActiveAlerts();
  const statusContext = useStatusContext();
  const groupStatus = getGroupStatus(group, statusContext);
  const hasSos = groupStatus.status === 'sos';
  const statusSubject = formatStatusSubject(group, groupStatus, viewerId);
  const { fontScale } = useWindowDimensions();
  const minNameWidth =
    MIN_NAME_WIDTHS[group.name.length > MAX_SHORT_NAME_LENGTH ? 'long' : 'short'];

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Group', { groupId: group.id })}
      className={`gap-3 rounded-card border bg-surface p-4 active:opacity-70 ${hasSos ? 'border-sos' : 'border-border'}`}
    >
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <View className="max-w-full grow" style={{ flexBasis: minNameWidth * fontScale }}>
          <Text variant="cardTitle">{group.name}</Text>
          <Text variant="detail" color="muted">
            {formatCount(group.members.length, 'member')}
          </Text>
        </View>
        <AvatarStack people={group.members} />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
        <View className="shrink">
          {statusSubject && <Text variant="detailStrong">{statusSubject}</Text>}
          <Text variant={hasSos ? 'detailStrong' : 'detail'} color={hasSos ? 'danger' : 'muted'}>
            {formatGroupActivity(group, { viewerId, activeAlerts, nowMs: statusContext.nowMs })}
          </Text>
        </View>
        <MemberStatusChip status={groupStatus.status} />
      </View>
    </Pressable>
  );
});
