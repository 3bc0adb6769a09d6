import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/styles/theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

type EmptyStateProps = {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Takes the position of the icon tile. */
  illustration?: ReactNode;
  /** The buttons for what to do next. */
  children?: ReactNode;
};

export function EmptyState({
  title,
  message,
  icon,
  tone,
  illustration,
  children,
}: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-5 py-4">
      {icon ? <IconTile icon={icon} tone={tone} size="large" /> : illustration}
      <View className="max-w-full gap-2">
        <Text role="heading" aria-level={2} variant="heading" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View className="gap-3 self-stretch pt-2">{children}</View> : null}
    </View>
  );
}
