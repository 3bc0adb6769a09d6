import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { Pressable, StyleSheet, View } from 'react-native';
import { SosButton } from '@/components/sos/SosButton';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useBottomInset } from '@/components/ui/useBottomInset';
import type { TabParamList } from '@/constants/routes';
import { COMPACT_FONT_SCALE_LIMIT, shadows } from '@/styles/theme';
import { useThemeColors } from '@/styles/useThemeColors';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Groups: 'people',
  Activity: 'pulse',
  Settings: 'settings',
};

/** Floats over the content, which fades out behind it. `Screen`'s tab variant leaves room for it. */
export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { background } = useThemeColors();
  const bottomInset = useBottomInset();

  function selectTab({ key, name }: (typeof state.routes)[number]) {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View
      role="navigation"
      className="absolute inset-x-0 bottom-0 flex-row items-center gap-3 px-gutter pt-3"
      style={{ paddingBottom: bottomInset }}
    >
      <LinearGradient
        colors={[`${background}00`, background]}
        locations={[0, 0.12]}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="tablist"
        className="h-bar flex-1 flex-row rounded-bar border border-border bg-surface"
        style={shadows.floating}
      >
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'muted';
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              className="flex-1 items-center justify-center gap-0.5 active:opacity-60"
            >
              <Icon name={TAB_ICONS[route.name as keyof TabParamList]} size={24} color={color} />
              <Text variant="label" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
                {route.name}
              </Text>
            </Pressable>
          );
        })}
      </View>
      <SosButton />
    </View>
  );
}
