import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { COMPACT_FONT_SCALE_LIMIT } from '@/styles/theme';
import { FontScaleLimitContext } from './FontScaleLimitContext';
import { IconButton } from './IconButton';
import { Text } from './Text';

type HeaderProps = { title?: string; trailing?: ReactNode };

export function BackButton({ variant }: { variant?: 'surface' | 'floating' }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      label="Back"
      variant={variant}
      onPress={() => navigation.goBack()}
    />
  );
}

export function TabHeader({ title, trailing }: HeaderProps) {
  return (
    <View className="min-h-[60px] flex-row flex-wrap content-center items-center justify-between gap-2 px-gutter py-2">
      <FontScaleLimitContext value={COMPACT_FONT_SCALE_LIMIT}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <View className="flex-row items-center gap-2">{trailing}</View>
      </FontScaleLimitContext>
    </View>
  );
}

export function StackHeader({ title, trailing }: HeaderProps) {
  return (
    <View className="flex-row items-center gap-3 px-gutter py-2">
      <BackButton />
      <View className="flex-1">
        {title ? (
          <Text
            role="heading"
            variant="cardTitle"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            className="text-center"
          >
            {title}
          </Text>
        ) : null}
      </View>
      <View className="min-w-touch items-end">{trailing}</View>
    </View>
  );
}
