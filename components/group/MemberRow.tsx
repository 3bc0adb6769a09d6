import { memo } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { formatAccuracy } from '@/utils/accuracy';

import type { MemberEntry } from './memberEntries';
import { MemberStatusChip, STATUS_CHIPS } from './MemberStatusChip';

export const MEMBER_ROW_HEIGHT = 68;
/** With less room than this beside the chip, the chip moves under the text. */
const MIN_TEXT_WIDTHS = { shortName: 120, longName: 180 };
const MAX_SHORT_NAME_LENGTH = 14;

type MemberRowProps = MemberEntry & {
  isSelected: boolean;
  onSelect: (userId: string) => void;
  onOpenDetails: (userId: string) => void;
};

/** A tap selects the member's pin. With no pin, or once it is selected, a tap opens their details. */
export const MemberRow = memo(function MemberRow({
  member,
  name,
  status,
  summary,
  checkExpiresAt,
  isSelected,
  onSelect,
  onOpenDetails,
}: MemberRowProps) {
  const { fontScale } = useWindowDimensions();
  const { userId, lastLocation } = member;
  const minTextWidth =
    MIN_TEXT_WIDTHS[name.length > MAX_SHORT_NAME_LENGTH ? 'longName' : 'shortName'];
  const opensDetails = isSelected || !lastLocation;
  const accuracy = lastLocation?.accuracyM
    ? `Pin within ${formatAccuracy(lastLocation.accuracyM)}`
    : '';
  const spokenParts = [name, STATUS_CHIPS[status].label, ...summary.split('\n'), accuracy];

  return (
    <View
      className={`mx-2 flex-row items-center rounded-card ${isSelected ? 'my-1 bg-accent-tint pr-2' : ''}`}
    >
      <Pressable
        role="button"
        aria-label={spokenParts.filter(Boolean).join('. ')}
        accessibilityState={{ selected: isSelected }}
        accessibilityHint={opensDetails ? 'Opens details' : 'Shows the pin on the map'}
        onPress={() => (opensDetails ? onOpenDetails(userId) : onSelect(userId))}
        className="flex-1 flex-row items-center gap-3 px-3 py-2 active:opacity-60"
        style={{ minHeight: MEMBER_ROW_HEIGHT - 1 }}
      >
        <Avatar person={member} />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <View className="max-w-full grow" style={{ flexBasis: minTextWidth * fontScale }}>
            <Text variant="bodyStrong" className="text-left">
              {name}
            </Text>
            <Text variant="detail" color="muted">
              {isSelected && accuracy ? `${summary}\n${accuracy}` : summary}
            </Text>
          </View>
          <MemberStatusChip status={status} checkExpiresAt={checkExpiresAt} />
        </View>
      </Pressable>
      {isSelected && (
        <IconButton
          icon="chevron-forward"
          color="accent"
          label={`Details for ${name}`}
          onPress={() => onOpenDetails(userId)}
        />
      )}
    </View>
  );
});
