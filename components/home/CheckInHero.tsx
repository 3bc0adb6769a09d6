import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import type { Group } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useQueuedPayloads } from '@/hooks/useQueuedPayloads';
import { useServerNow } from '@/hooks/useServerNow';
import { CHECK_IN_KIND } from '@/services/checkIns/checkInKind';
import { useUserId } from '@/store/sessionStore';
import { radii } from '@/styles/theme';
import { useThemeColors } from '@/styles/useThemeColors';
import { formatCount } from '@/utils/names';
import { convertToMs, formatTimeAgo } from '@/utils/time';

function formatHeadline(checkInTimes: string[], nowMs: number): string {
  if (checkInTimes.length === 0) return 'Let them know you’re OK';
  return `You checked in ${formatTimeAgo(Math.max(...checkInTimes.map(convertToMs)), nowMs)}`;
}

type CheckInHeroProps = { groups: Group[]; onCheckIn: () => void };

/** The user's own state across `groups`: where their pin is visible, and their last check-in. */
export function CheckInHero({ groups, onCheckIn }: CheckInHeroProps) {
  const colors = useThemeColors();
  const userId = useUserId();
  const nowMs = useServerNow();
  const isSending = useQueuedPayloads(CHECK_IN_KIND).length > 0;

  const memberships = groups.flatMap(({ members }) =>
    members.filter((member) => member.userId === userId),
  );
  const pinCount = memberships.filter((member) => member.lastLocation).length;
  const checkInTimes = memberships.flatMap((member) => member.lastCheckInAt ?? []);

  return (
    <LinearGradient
      colors={[colors.primaryDeep, colors.primary]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ borderRadius: radii.hero }}
    >
      <View className="gap-1.5 p-[18px]">
        <View className="flex-row items-center gap-1.5">
          <Icon name={pinCount > 0 ? 'location' : 'eye-off'} size={14} color="onPrimaryMuted" />
          <Text variant="detail" color="onPrimaryMuted" className="flex-1">
            {pinCount > 0
              ? `Your pin is visible to ${formatCount(pinCount, 'group')}`
              : 'Your location isn’t on any map'}
          </Text>
        </View>
        <Text variant="heading" color="white">
          {isSending ? 'Sending…' : formatHeadline(checkInTimes, nowMs)}
        </Text>
        <Button
          label="Check in"
          icon="checkmark-circle"
          variant="inverse"
          className="mt-2"
          onPress={onCheckIn}
        />
      </View>
    </LinearGradient>
  );
}
