import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FontScaleLimitContext } from '@/components/ui/FontScaleLimitContext';
import { COMPACT_FONT_SCALE_LIMIT } from '@/styles/theme';

/** Two pinned buttons side by side. Their text grows only as far as lets them share the row. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      <FontScaleLimitContext value={COMPACT_FONT_SCALE_LIMIT}>{children}</FontScaleLimitContext>
    </View>
  );
}
