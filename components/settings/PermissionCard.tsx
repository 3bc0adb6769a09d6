import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { runUserAction } from '@/components/ui/runUserAction';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import type { PermissionText } from './permissionText';

type PermissionCardProps = {
  icon: IconName;
  text: PermissionText;
  /** Present while the system would still show its prompt. */
  request?: { label: string; run: () => Promise<void> };
};

/** A permission's current state, what it means, and the way to change it. */
export function PermissionCard({ icon, text, request }: PermissionCardProps) {
  const { permissions } = useServices();

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile
          icon={text.isWorking ? icon : 'warning'}
          tone={text.isWorking ? 'success' : 'neutral'}
        />
        <Text role="heading" aria-level={2} variant="cardTitle" className="flex-1">
          {text.label}
        </Text>
      </View>
      <Text color="muted">{text.explanation}</Text>
      <Button
        label={request?.label ?? 'Open phone settings'}
        variant={text.isWorking ? 'tinted' : 'primary'}
        onPress={() => runUserAction(request?.run ?? permissions.openSettings)}
      />
    </Card>
  );
}
