import { View } from 'react-native';

import { SosButton } from '@/components/sos/SosButton';
import { Avatar } from '@/components/ui/Avatar';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { CheckParties } from '@/hooks/useCheckParties';
import { useIsCompact } from '@/hooks/useIsCompact';

const MAX_AVATAR_COUNT = 3;
/** A longer title would take a third line. */
const LARGE_TITLE_MAX_LENGTH = 35;

type CheckHeaderProps = { title: string; parties: CheckParties[]; hasChips?: boolean };

/** The top of the prompt and of the missed-check screen: every requester and group, and SOS. */
export function CheckHeader({ title, parties, hasChips = true }: CheckHeaderProps) {
  useAnnouncement(title);
  const isCompact = useIsCompact() || title.length > LARGE_TITLE_MAX_LENGTH;
  const requesters = [
    ...new Map(parties.map(({ requester }) => [requester.userId, requester])).values(),
  ];
  const hasOneRequester = requesters.length === 1;
  const chipLabels = parties.map(({ group, requester }) =>
    hasOneRequester ? group.name : `${requester.displayName} · ${group.name}`,
  );

  return (
    <View className="items-center gap-3">
      <View aria-hidden className={`flex-row pl-4 ${isCompact ? 'pt-3.5' : 'pt-4'}`}>
        {requesters.slice(0, MAX_AVATAR_COUNT).map((requester) => (
          <View
            key={requester.userId}
            className="-ml-4 rounded-full border-[3px] border-background"
          >
            <Avatar person={requester} size={hasOneRequester && !isCompact ? 64 : 52} />
          </View>
        ))}
      </View>
      <View className="absolute right-0 top-2.5">
        <SosButton />
      </View>
      <Text
        role="heading"
        variant={isCompact ? 'heading' : 'title'}
        className={`text-center ${isCompact ? 'max-w-full px-4' : 'max-w-[290px]'}`}
      >
        {title}
      </Text>
      {hasChips && (
        <View className="max-w-full flex-row flex-wrap justify-center gap-2">
          {[...new Set(chipLabels)].map((label) => (
            <Chip key={label} icon="people" label={label} />
          ))}
        </View>
      )}
    </View>
  );
}
