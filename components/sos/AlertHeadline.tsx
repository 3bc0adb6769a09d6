import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useServerNow } from '@/hooks/useServerNow';
import type { AlertSummary } from '@/store/alertsStore';
import { useGroupsStore } from '@/store/groupsStore';
import { useUserId } from '@/store/sessionStore';
import { COMPACT_FONT_SCALE_LIMIT } from '@/styles/theme';
import { formatNameList } from '@/utils/names';
import { formatTimeAgo } from '@/utils/time';

const TEXT_PROPS = { color: 'white', maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT } as const;
const MAX_GROUP_NAME_COUNT = 2;
/** A longer title is set smaller, so that the header leaves room for the map. */
const MAX_LARGE_TITLE_LENGTH = 30;

export function AlertHeadline({ alert }: { alert: AlertSummary }) {
  const nowMs = useServerNow();
  const isOwn = useUserId() === alert.userId;
  const groupNames = useGroupsStore(
    useShallow(({ groups }) =>
      groups.filter((group) => alert.groupIds.includes(group.id)).map((group) => group.name),
    ),
  );
  const isActive = alert.state === 'active';
  const owner = isOwn ? 'Your' : `${alert.displayName}’s`;
  const title = isActive ? `${alert.displayName} needs help` : `${owner} SOS has ended`;
  const time = alert.cancelledAt
    ? `ended ${formatTimeAgo(alert.cancelledAt, nowMs)}`
    : `started ${formatTimeAgo(alert.startedAt, nowMs)}`;
  const isTitleLong = title.length > MAX_LARGE_TITLE_LENGTH;
  const isCompact = useIsCompact();
  const separator = isCompact && !isTitleLong ? '\n' : ' · ';
  useAnnouncement(title);

  return (
    <View className="flex-row items-center gap-3 py-1">
      {!(isCompact && isTitleLong) && (
        <View className="rounded-full border-[3px] border-white">
          <Avatar person={alert} size={isCompact ? 38 : 50} />
        </View>
      )}
      <View className="flex-1">
        <Text role="heading" variant={isTitleLong ? 'cardTitle' : 'heading'} {...TEXT_PROPS}>
          {title}
        </Text>
        <Text variant="callout" {...TEXT_PROPS}>
          {[formatNameList(groupNames, MAX_GROUP_NAME_COUNT), time].filter(Boolean).join(separator)}
        </Text>
      </View>
    </View>
  );
}
