import { View } from 'react-native';

import type { Group, Member } from '@/api/generated';
import { STATUS_CHIPS } from '@/components/group/MemberStatusChip';
import { Avatar } from '@/components/ui/Avatar';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useStatusContext } from '@/hooks/useStatusContext';
import { getMemberStatus } from '@/utils/memberStatus';
import { formatTimeAgo } from '@/utils/time';

type MemberSummaryProps = { group: Group; member: Member; isSelf: boolean };

export function MemberSummary({ group, member, isSelf }: MemberSummaryProps) {
  const statusContext = useStatusContext();
  const status = getMemberStatus(group, member, statusContext);
  const chip = STATUS_CHIPS[status];
  const agePrefix = status === 'ok' || status === 'okStale' ? 'checked in' : 'last check-in';
  const checkInAge = member.lastCheckInAt
    ? ` · ${agePrefix} ${formatTimeAgo(member.lastCheckInAt, statusContext.nowMs)}`
    : '';

  return (
    <View className="items-center gap-2 pb-2">
      <Avatar person={member} size={80} />
      <Text role="heading" aria-level={2} variant="heading" className="max-w-full text-center">
        {isSelf ? `${member.displayName} (you)` : member.displayName}
      </Text>
      <Chip {...chip} label={chip.label + checkInAge} />
    </View>
  );
}
