import { View } from 'react-native';

import type { Group, Member } from '@/api/generated';
import { MemberStatusChip } from '@/components/group/MemberStatusChip';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { useStatusContext } from '@/hooks/useStatusContext';
import { getMemberStatus } from '@/utils/memberStatus';
import { formatTimeAgo } from '@/utils/time';

type MemberSummaryProps = { group: Group; member: Member; isSelf: boolean };

export function MemberSummary({ group, member, isSelf }: MemberSummaryProps) {
  const statusContext = useStatusContext();

  return (
    <View className="items-center gap-2 pb-2">
      <Avatar person={member} size={80} />
      <Text role="heading" aria-level={2} variant="heading" className="max-w-full text-center">
        {isSelf ? `${member.displayName} (you)` : member.displayName}
      </Text>
      <View className="flex-row flex-wrap items-center justify-center gap-2">
        <MemberStatusChip status={getMemberStatus(group, member, statusContext)} />
        {member.lastCheckInAt && (
          <Text variant="detail" color="muted">
            Checked in {formatTimeAgo(member.lastCheckInAt, statusContext.nowMs)}
          </Text>
        )}
      </View>
    </View>
  );
}
