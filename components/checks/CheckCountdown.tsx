import { useWindowDimensions, View } from 'react-native';

import type { LocationCheck } from '@/api/generated';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useServerNow } from '@/hooks/useServerNow';
import { convertToMs, formatCountdown, MINUTE_MS, SECOND_MS } from '@/utils/time';

const MAX_RING_SIZE = 216;
/** The height of everything else on the prompt, with the system bars. */
const OTHER_CONTENT_HEIGHT = 590;
const EXTRA_REQUESTER_HEIGHT = 70;
const MIN_RING_SIZE = 176;
const RING_FONT_SCALE_LIMIT = 1.2;
const COUNTDOWN_STYLE = { letterSpacing: 0 };

/** Returns the time left as "4:07" and as a fraction of the window. Re-renders every second. */
export function useCheckCountdown({ createdAt, expiresAt }: LocationCheck) {
  const windowMs = convertToMs(expiresAt) - convertToMs(createdAt);
  const remainingMs = Math.min(windowMs, convertToMs(expiresAt) - useServerNow(SECOND_MS));
  return { remainingMs, label: formatCountdown(remainingMs), fraction: remainingMs / windowMs };
}

type CheckCountdownProps = { check: LocationCheck; requesterCount: number };

/** The ring shrinks, down to one row, so that the timeout's consequence stays in view. */
export function CheckCountdown({ check, requesterCount }: CheckCountdownProps) {
  const { remainingMs, label, fraction } = useCheckCountdown(check);
  const { height, fontScale } = useWindowDimensions();
  const freeHeight =
    height / fontScale - OTHER_CONTENT_HEIGHT - (requesterCount - 1) * EXTRA_REQUESTER_HEIGHT;
  const ringSize = Math.min(MAX_RING_SIZE, freeHeight);
  useAnnouncement(remainingMs <= MINUTE_MS ? 'Less than a minute left to answer' : null);
  const timerProps = {
    accessible: true,
    role: 'timer',
    'aria-label': `${label} left to answer`,
  } as const;

  if (ringSize < MIN_RING_SIZE) {
    return (
      <View {...timerProps} className="flex-row flex-wrap items-center justify-center gap-x-3">
        <ProgressRing progress={fraction} size={36} strokeWidth={6} color="pending" />
        <Text
          variant="wordmark"
          style={COUNTDOWN_STYLE}
          isTabular
          maxFontSizeMultiplier={RING_FONT_SCALE_LIMIT}
        >
          {label}
        </Text>
        <Text color="muted" maxFontSizeMultiplier={RING_FONT_SCALE_LIMIT}>
          left to answer
        </Text>
      </View>
    );
  }
  return (
    <View {...timerProps} className="items-center py-3">
      <ProgressRing progress={fraction} size={ringSize} color="pending">
        <Text variant="display" isTabular maxFontSizeMultiplier={RING_FONT_SCALE_LIMIT}>
          {label}
        </Text>
        <Text color="muted" maxFontSizeMultiplier={RING_FONT_SCALE_LIMIT}>
          left to answer
        </Text>
      </ProgressRing>
    </View>
  );
}
