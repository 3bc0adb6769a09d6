import { Text } from '@/components/ui/Text';
import { COMPACT_FONT_SCALE_LIMIT } from '@/styles/theme';

export function EmergencyNote() {
  return (
    <Text
      variant="caption"
      color="muted"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      className="-mx-2 text-center"
    >
      Porchlight doesn’t contact emergency services.
    </Text>
  );
}
