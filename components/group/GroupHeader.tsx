import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Group } from '@/api/generated';
import { StatusBanners } from '@/components/banners/StatusBanners';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { BackButton } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { COMPACT_FONT_SCALE_LIMIT, shadows } from '@/styles/theme';
import { useThemeColors } from '@/styles/useThemeColors';

import { GroupMenuSheet } from './GroupMenuSheet';

/** Keeps the status bar legible over the map. */
function StatusBarScrim({ height }: { height: number }) {
  const { background } = useThemeColors();
  return (
    <View className="pointer-events-none absolute inset-x-0 top-0" style={{ height }}>
      <LinearGradient
        colors={[`${background}F2`, `${background}00`]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

type GroupHeaderProps = {
  group: Group;
  onSwitchGroup: (groupId: string) => void;
  onHeightChange: (height: number) => void;
};

/** Floats over the top of the map, with the banners under it. */
export function GroupHeader({ group, onSwitchGroup, onHeightChange }: GroupHeaderProps) {
  const navigation = useNavigation();
  const { top: topInset } = useSafeAreaInsets();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openInvite = () => navigation.navigate('Invite', { groupId: group.id });

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 top-0 z-10"
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      <StatusBarScrim height={topInset + 36} />
      <View style={{ height: topInset }} />
      <View
        pointerEvents="box-none"
        className="flex-row items-center justify-between gap-3 px-gutter py-2"
      >
        <BackButton variant="floating" />
        <Pressable
          role="button"
          aria-label={`${group.name}, group menu`}
          onPress={() => setIsMenuOpen(true)}
          className="min-h-touch shrink flex-row items-center gap-1.5 rounded-full border border-border bg-surface pl-4 pr-3 active:opacity-70"
          style={shadows.floating}
        >
          <Text
            variant="cardTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            className="shrink"
          >
            {group.name}
          </Text>
          <Icon name="chevron-down" size={16} />
        </Pressable>
        <IconButton
          icon="person-add"
          label="Invite"
          color="accent"
          variant="floating"
          onPress={openInvite}
        />
      </View>
      <StatusBanners />
      <GroupMenuSheet
        group={group}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onOpenInvite={openInvite}
        onOpenSettings={() => navigation.navigate('GroupSettings', { groupId: group.id })}
        onSwitchGroup={onSwitchGroup}
      />
    </View>
  );
}
