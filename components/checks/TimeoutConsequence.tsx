import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { CheckParties } from '@/hooks/useCheckParties';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useIsPushAvailable } from '@/hooks/useIsPushAvailable';
import { useTimeoutShareCapability } from '@/hooks/useTimeoutShareCapability';
import {
  findTimeoutShareBlocker,
  type TimeoutShareBlocker,
} from '@/services/checks/timeoutSharePolicy';
import { useChecksStore } from '@/store/checksStore';
import { getServerNowMs } from '@/store/connectionStore';
import { useSessionStore } from '@/store/sessionStore';
import { PINNED_FONT_SCALE_LIMIT } from '@/styles/theme';
import { formatNameList } from '@/utils/names';

const REASONS_BY_BLOCKER: Record<TimeoutShareBlocker, string> = {
  groupSwitchOff: 'You turned off sharing after a timeout.',
  notMainPhone: 'Your main phone may share its location once.',
  noLocation: 'Porchlight can’t use this phone’s location.',
  shownTooLate: 'This check reached you late.',
};

/** States what this phone will do when the checks time out. */
export function TimeoutConsequence({ parties }: { parties: CheckParties[] }) {
  const capability = useTimeoutShareCapability();
  const isMainPhone = useSessionStore((state) => state.user?.isMainPhone ?? false);
  const recordsByCheckId = useChecksStore((state) => state.recordsByCheckId);
  const isPushAvailable = useIsPushAvailable();
  const isCompact = useIsCompact();

  const blockers = parties.map(({ check, group }) =>
    findTimeoutShareBlocker(check, {
      capability,
      isMainPhone,
      isEnabledForGroup: group.isTimeoutShareEnabled,
      // The first render precedes the record that the prompt is shown.
      shownAtMs: recordsByCheckId[check.id]?.shownAtMs ?? getServerNowMs(),
    }),
  );
  const sharedGroups = new Set(
    parties.filter((_, index) => !blockers[index]).map(({ group }) => group),
  );
  const groupNames = [...sharedGroups].map(({ name }) => name);
  const willShare = groupNames.length > 0;

  function getDetail(): string | null {
    if (willShare)
      return capability === 'background' && isPushAvailable
        ? null
        : 'Only if Porchlight is still open.';
    const blocker = blockers.includes('notMainPhone') ? 'notMainPhone' : blockers[0];
    return blocker ? REASONS_BY_BLOCKER[blocker] : null;
  }
  const detail = getDetail();

  return (
    <Card accessible className="flex-row items-center gap-3">
      {!isCompact && (
        <IconTile icon={willShare ? 'bulb' : 'eye-off'} tone={willShare ? 'sharing' : 'neutral'} />
      )}
      <View className="flex-1 gap-0.5">
        {willShare ? (
          <Text maxFontSizeMultiplier={PINNED_FONT_SCALE_LIMIT}>
            If you don’t answer in time, your location will be{' '}
            <Text variant="bodyStrong">
              shared once with {formatNameList(groupNames, Infinity)}
            </Text>
            .
          </Text>
        ) : (
          <Text maxFontSizeMultiplier={PINNED_FONT_SCALE_LIMIT}>
            If you don’t answer in time, this phone{' '}
            <Text variant="bodyStrong">won’t share your location</Text>.
          </Text>
        )}
        {detail && (
          <Text variant="detail" color="muted" maxFontSizeMultiplier={PINNED_FONT_SCALE_LIMIT}>
            {detail}
          </Text>
        )}
      </View>
    </Card>
  );
}
