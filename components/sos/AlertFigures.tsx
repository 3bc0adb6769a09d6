import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useServerNow } from '@/hooks/useServerNow';
import { getContactStatus } from '@/services/alerts/contactStatus';
import { selectNewestPoint, useAlertsStore } from '@/store/alertsStore';
import { useConnectionStore } from '@/store/connectionStore';
import { formatAccuracy } from '@/utils/accuracy';
import { convertToMs, formatDuration, SECOND_MS } from '@/utils/time';

const LOW_BATTERY_PERCENT = 15;
/** The three figures share one row up to this scale. */
const FIGURE_FONT_SCALE_LIMIT = 1.25;
const UNKNOWN_VALUE = 'Unknown';

type FigureProps = { label: string; value: string; suffix?: string; isWarning?: boolean };

function Figure({ label, value, suffix, isWarning }: FigureProps) {
  const variant = useIsCompact() ? 'bodyStrong' : 'cardTitle';
  const color = isWarning ? 'danger' : 'foreground';
  return (
    <View accessible className="flex-1 rounded-field border border-border bg-field px-2 py-2.5">
      <Text variant="detail" color="muted" maxFontSizeMultiplier={FIGURE_FONT_SCALE_LIMIT}>
        {label}
      </Text>
      <Text
        variant={variant}
        color={color}
        isTabular
        maxFontSizeMultiplier={FIGURE_FONT_SCALE_LIMIT}
      >
        {value}
        {suffix ? (
          <Text
            variant="detail"
            color={color}
            maxFontSizeMultiplier={FIGURE_FONT_SCALE_LIMIT}
          >{` ${suffix}`}</Text>
        ) : null}
      </Text>
    </View>
  );
}

/** The age, accuracy and battery level of an active alert's newest point. */
export function AlertFigures({ sosId }: { sosId: string }) {
  const nowMs = useServerNow(SECOND_MS);
  const point = useAlertsStore((state) => selectNewestPoint(state, sosId));
  const status = useAlertsStore((state) => getContactStatus(state, sosId, nowMs));
  const isOffline = useConnectionStore((state) => state.status === 'offline');
  const isCompact = useIsCompact();
  const age = point ? formatDuration(nowMs - convertToMs(point.at)) : '';
  const accuracyM = point?.accuracyM ?? null;
  const batteryPercent = point?.batteryPercent ?? null;
  const accuracy = accuracyM === null ? UNKNOWN_VALUE : formatAccuracy(accuracyM);
  const battery = batteryPercent === null ? UNKNOWN_VALUE : `${batteryPercent}%`;

  const isOverdue = status === 'stale' || status === 'lost';
  const bannerProps = {
    tone: 'danger',
    icon: 'warning',
    title: status === 'lost' ? 'Lost contact' : `No update for ${age}`,
  } as const;
  const cause = isOffline
    ? 'Updates can’t reach you while you’re offline.'
    : 'Their phone may be off or out of signal.';

  // A compact display has no room for both the banner and the tiles.
  if (isOverdue && isCompact && point) {
    const ageLine = status === 'lost' ? `Updated ${age} ago\n` : '';
    return (
      <Banner {...bannerProps} message={`${ageLine}Accuracy ${accuracy} · Battery ${battery}`} />
    );
  }
  return (
    <>
      {isOverdue && <Banner {...bannerProps} message={cause} />}
      {point && (
        <View className="flex-row gap-1.5">
          <Figure label="Updated" value={age} suffix="ago" isWarning={status !== 'live'} />
          <Figure label="Accurate to" value={accuracy} />
          <Figure
            label="Battery"
            value={battery}
            isWarning={batteryPercent !== null && batteryPercent <= LOW_BATTERY_PERCENT}
          />
        </View>
      )}
    </>
  );
}
