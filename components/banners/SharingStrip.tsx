import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { PINNED_FONT_SCALE_LIMIT } from '@/styles/theme';

import { useSharingLabel } from './useSharingLabel';

/** The amber banner in one line, for a sheet, a dialog or anything else that covers the banners. */
export function SharingStrip({ className = '' }: { className?: string }) {
  const label = useSharingLabel();
  if (label === null) return null;

  return (
    <View
      accessible
      className={`flex-row items-center justify-center gap-1.5 bg-sharing px-4 py-1.5 ${className}`}
    >
      <Icon name="bulb" size={15} color="onSharing" />
      <Text
        variant="detailStrong"
        color="onSharing"
        maxFontSizeMultiplier={PINNED_FONT_SCALE_LIMIT}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}
