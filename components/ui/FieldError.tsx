import { useWindowDimensions, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const LINE_HEIGHT = 18;

/** Renders nothing without a `message`. */
export function FieldError({ message }: { message?: string | null }) {
  const { fontScale } = useWindowDimensions();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" className="flex-row gap-1.5 px-1">
      <View className="justify-center" style={{ height: LINE_HEIGHT * fontScale }}>
        <Icon name="alert-circle" size={16} color="danger" />
      </View>
      <Text variant="detail" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
