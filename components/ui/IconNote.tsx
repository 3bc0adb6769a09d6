import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import type { ColorName } from '@/styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const LINE_HEIGHT = 18;

type IconNoteProps = ViewProps & { icon: IconName; color: ColorName; children: ReactNode };

/** Small text with an icon that is centred on its first line at every font scale. */
export function IconNote({ icon, color, className = '', children, ...viewProps }: IconNoteProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View className={`flex-row gap-1.5 ${className}`} {...viewProps}>
      <View className="justify-center" style={{ height: LINE_HEIGHT * fontScale }}>
        <Icon name={icon} size={15} color={color} />
      </View>
      <Text variant="detail" color={color} className="shrink">
        {children}
      </Text>
    </View>
  );
}
