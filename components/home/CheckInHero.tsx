import { isSameDay } from 'date-fns/isSameDay';
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import type { Group } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { IconNote } from '@/components/ui/IconNote';
import { Text } from '@/components/ui/Text';
import { useQueuedPayloads } from '@/hooks/useQueuedPayloads';
import { useServerNow } from '@/hooks/useServerNow';
import { CHECK_IN_KIND } from '@/services/checkIns/checkInKind';
import { useUserId } from '@/store/sessionStore';
import { useIsSosActive } from '@/store/sosStore';
import { radii } from '@/styles/theme';
import { useThemeColors } from '@/styles/useThemeColors';
import { formatCount } from '@/utils/names';
import { convertToMs, formatClockTime, formatTimeAgo } from '@/utils/time';

function formatHeadline(checkInTimes: string[], nowMs: number): string {
  if (checkInTimes.length === 0) return 'Let them know you’re OK';
  return `You checked in ${formatTimeAgo(Math.max(...checkInTimes.map(convertToMs)), nowMs)}`;
}

/** `pinTimes` has one entry for each group whose map has the user's pin. */
function describePins(pinTimes: string[], nowMs: number): string {
  const [time] = pinTimes;
  if (!time) return 'Your location isn’t on any map';
  const audience = `visible to ${formatCount(pinTimes.length, 'group')}`;
  if (new Set(pinTimes.map(convertToMs)).size > 1) return `Your pins are ${audience}`;
  return isSameDay(time, nowMs)
    ? `Your ${formatClockTime(time)} pin is ${audience}`
    : `Your pin from ${formatTimeAgo(time, nowMs)} is ${audience}`;
}

type CheckInHeroProps = { groups: Group[]; onCheckIn: () => void };

/** The user's own state across `groups`: where their pin is visible, and their last check-in. */
export function CheckInHero({ groups, onCheckIn }: CheckInHeroProps) {
  const colors = useThemeColors();
  const userId = useUserId();
  const nowMs = useServerNow();
  const isSosActive = useIsSosActive();
  const isSending = useQueuedPayloads(CHECK_IN_KIND).length > 0;

  const memberships = groups.flatMap(({ members }) =>
    members.filter((member) => member.userId === userId),
  );
  const pinTimes = memberships.flatMap((member) => member.lastLocation?.at ?? []);
  const checkInTimes = memberships.flatMap((member) => member.lastCheckInAt ?? []);
  const checkInHeadline = isSending ? 'Sending…' : formatHeadline(checkInTimes, nowMs);

  return (
    <LinearGradient
      colors={[colors.primaryDeep, colors.primary]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ borderRadius: radii.hero }}
    >
      <View className="gap-1.5 p-[18px]">
        <IconNote icon={pinTimes.length > 0 ? 'location' : 'eye-off'} color="onPrimaryMuted">
          {describePins(pinTimes, nowMs)}
        </IconNote>
        <Text variant="heading" color="white">
          {isSosActive ? 'Your SOS is on' : checkInHeadline}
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
