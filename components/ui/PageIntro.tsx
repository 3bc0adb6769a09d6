import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsCompact } from '@/hooks/useIsCompact';
import type { Tone } from '@/styles/theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

type PageIntroProps = { title: string; icon?: IconName; tone?: Tone; children?: ReactNode };

/** The headline that opens a form or an explanation. `children` is the text below it. */
export function PageIntro({ title, icon, tone, children }: PageIntroProps) {
  const isCompact = useIsCompact();
  return (
    <View className="gap-2.5 pb-2 pt-3">
      {icon && !isCompact && (
        <View className="pb-2.5">
          <IconTile icon={icon} tone={tone} size="large" />
        </View>
      )}
      <Text role="heading" variant={isCompact ? 'heading' : 'title'}>
        {title}
      </Text>
      {children ? <Text color="muted">{children}</Text> : null}
    </View>
  );
}
