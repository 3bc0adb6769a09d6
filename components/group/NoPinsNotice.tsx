import { View } from 'react-native';

import type { MapInsets } from '@/components/map/types';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { COMPACT_FONT_SCALE_LIMIT, shadows } from '@/styles/theme';

/** Explains an empty map, in the middle of the area that `insets` leaves. */
export function NoPinsNotice({ insets }: { insets: MapInsets }) {
  return (
    <View
      className="pointer-events-none absolute inset-x-0 items-center justify-center px-gutter"
      style={insets}
    >
      <View
        className="w-full flex-row items-center gap-3 rounded-hero border border-border bg-surface p-4"
        style={shadows.floating}
      >
        <IconTile icon="location" tone="accent" />
        <View className="shrink">
          <Text variant="bodyStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
            No pins yet
          </Text>
          <Text variant="detail" color="muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
            A pin appears only when someone shares their location.
          </Text>
        </View>
      </View>
    </View>
  );
}
