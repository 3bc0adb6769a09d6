import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

type CheckStatusCardProps = {
  leading: ReactNode;
  title: string;
  message: string;
  /** Buttons, below the text. */
  children?: ReactNode;
};

export function CheckStatusCard({ leading, title, message, children }: CheckStatusCardProps) {
  useAnnouncement(title);
  return (
    <Card className="gap-3">
      <View accessible className="flex-row items-center gap-3">
        {leading}
        <View className="flex-1 gap-0.5">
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
