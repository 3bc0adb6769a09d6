import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** Renders nothing without a `message`. */
export function FieldError({ message }: { message?: string | null }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" className="flex-row gap-1.5 px-1">
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="detail" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
