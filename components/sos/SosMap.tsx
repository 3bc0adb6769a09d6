import { useMemo } from 'react';
import { View } from 'react-native';

import type { Person } from '@/api/generated';
import { MemberMap } from '@/components/map/MemberMap';
import { ErrorBoundary } from '@/components/shell/ErrorBoundary';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsCompact } from '@/hooks/useIsCompact';
import { selectTrail, useAlertsStore } from '@/store/alertsStore';
import type { UnsentPoint } from '@/store/sosStore';
import { PINNED_FONT_SCALE_LIMIT } from '@/styles/theme';

import { SOS_MAP_INSETS } from './SosLayout';

const NO_UNSENT_POINTS: UnsentPoint[] = [];

function MapPlaceholder({ message }: { message: string }) {
  const isCompact = useIsCompact();
  return (
    <View
      className={`flex-1 items-center justify-center gap-2 bg-neutral-tint px-gutter py-6 ${isCompact ? 'flex-row' : ''}`}
    >
      <Icon name="location-outline" size={isCompact ? 22 : 32} color="muted" />
      <Text
        variant="bodyStrong"
        color="muted"
        maxFontSizeMultiplier={PINNED_FONT_SCALE_LIMIT}
        className="shrink text-center"
      >
        {message}
      </Text>
    </View>
  );
}

type SosMapProps = {
  sosId: string;
  person: Person;
  isActive: boolean;
  /** The sender's queued points, which continue the trail. */
  unsentTrail?: UnsentPoint[];
  /** Labels a pin whose position the groups do not have. */
  statusLabel?: string;
  emptyMessage: string;
};

/** Subscribes to the trail itself, so that a new point re-renders nothing around it. */
export function SosMap(props: SosMapProps) {
  const {
    sosId,
    person,
    isActive,
    unsentTrail = NO_UNSENT_POINTS,
    statusLabel,
    emptyMessage,
  } = props;
  const sentTrail = useAlertsStore((state) => selectTrail(state, sosId));
  const trail = useMemo(() => [...sentTrail, ...unsentTrail], [sentTrail, unsentTrail]);

  const pins = useMemo(() => {
    const point = trail.at(-1);
    if (!point) return [];
    const { lat, lng, accuracyM } = point;
    // An unsent point is only as live as the last one that the groups received.
    const at = sentTrail.at(-1)?.at ?? new Date().toISOString();
    return [{ person, lat, lng, accuracyM, at, isSos: isActive, statusLabel }];
  }, [isActive, person, sentTrail, statusLabel, trail]);

  if (pins.length === 0) return <MapPlaceholder message={emptyMessage} />;
  // A failure of the map must not take the emergency call and the cancel button with it.
  return (
    <ErrorBoundary renderFallback={() => <MapPlaceholder message="The map couldn’t be shown" />}>
      <MemberMap pins={pins} trail={trail} insets={SOS_MAP_INSETS} />
    </ErrorBoundary>
  );
}
