import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

/** With less room than this beside `leading`, the text moves under it. */
const MIN_TEXT_WIDTH = 150;

type CheckStatusCardProps = {
  leading: ReactNode;
  title: string;
  message: string;
  /** Buttons, below the text. */
  children?: ReactNode;
};

export function CheckStatusCard({ leading, title, message, children }: CheckStatusCardProps) {
  const { fontScale } = useWindowDimensions();
  useAnnouncement(title);
  return (
    <Card className="gap-3">
      <View accessible className="flex-row flex-wrap items-center gap-3">
        {leading}
        <View className="max-w-full grow gap-0.5" style={{ flexBasis: MIN_TEXT_WIDTH * fontScale }}>
          <Text variant="cardTitle">{title}</Text>
          <Text variant="callout" color="muted">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
