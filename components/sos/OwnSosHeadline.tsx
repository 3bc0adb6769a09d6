import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useServerNow } from '@/hooks/useServerNow';
import { useConnectionStore } from '@/store/connectionStore';
import { useSosStore } from '@/store/sosStore';
import { COMPACT_FONT_SCALE_LIMIT } from '@/styles/theme';
import { convertToMs, formatDuration, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/utils/time';

const TEXT_PROPS = { color: 'white', maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT } as const;

/** Returns "04:12", and "2 h" from the first hour on. */
function formatElapsedTime(elapsedMs: number): string {
  if (elapsedMs >= HOUR_MS) return formatDuration(elapsedMs);
  return [elapsedMs / MINUTE_MS, (elapsedMs % MINUTE_MS) / SECOND_MS]
    .map((count) => String(Math.floor(count)).padStart(2, '0'))
    .join(':');
}

function ElapsedTime({ startedAt }: { startedAt?: string }) {
  const nowMs = useServerNow(SECOND_MS);
  const heldAtMs = useSosStore((state) => state.localSos?.heldAtMs ?? 0);
  const clockOffsetMs = useConnectionStore((state) => state.serverClockOffsetMs);
  const startedAtMs = startedAt ? convertToMs(startedAt) : heldAtMs + clockOffsetMs;
  return (
    <Text role="timer" variant="button" isTabular {...TEXT_PROPS}>
      {formatElapsedTime(Math.max(0, nowMs - startedAtMs))}
    </Text>
  );
}

/** `startedAt` is undefined until the server has the alert. */
export function OwnSosHeadline({ startedAt }: { startedAt?: string }) {
  const isSending = useSosStore((state) => state.localSos?.deliveredAtMs === null);
  const detail = startedAt ? 'Nobody has been alerted again yet' : 'Nobody has been alerted yet';
  const headline = isSending ? `Sending… ${detail}` : 'SOS is on';
  useAnnouncement(headline);

  return (
    <View>
      <View className="min-h-touch flex-row items-center gap-3">
        <Text
          role="heading"
          aria-label={headline}
          variant="title"
          className="flex-1"
          {...TEXT_PROPS}
        >
          {isSending ? 'Sending…' : headline}
        </Text>
        <ElapsedTime startedAt={startedAt} />
      </View>
      {isSending && (
        <Text variant="calloutStrong" className="-mt-1" {...TEXT_PROPS}>
          {detail}
        </Text>
      )}
    </View>
  );
}
