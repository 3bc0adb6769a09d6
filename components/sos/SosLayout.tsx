import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { createContext, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SharingBanners } from '@/components/banners/SharingBanners';
import { FontScaleLimitContext } from '@/components/ui/FontScaleLimitContext';

import { IconButton } from '@/components/ui/IconButton';
import { FOOTER_FADE_HEIGHT, PinnedFooter } from '@/components/ui/PinnedFooter';
import { useIsCompact } from '@/hooks/useIsCompact';
import { PINNED_FONT_SCALE_LIMIT, radii, sizes } from '@/styles/theme';
import { useThemeColors } from '@/styles/useThemeColors';

const PIN_HEADER_GAP = 24;
/** The header and the panel overlap the map by their corner radius. */
export const SOS_MAP_INSETS = { top: radii.sheet + PIN_HEADER_GAP, bottom: radii.sheet };

/** The `contentContainerStyle` of the panel's scrolling content. */
export const SOS_PANEL_CONTENT_STYLE = {
  paddingHorizontal: sizes.gutter,
  paddingBottom: FOOTER_FADE_HEIGHT,
};

/** True inside the red header, where a red banner would not stand out. */
export const IsOnRedContext = createContext(false);

type SosLayoutProps = {
  isEnded?: boolean;
  isOwnSos?: boolean;
  headline: ReactNode;
  /** Scroll with `headline`, above the sharing banners, which stay in view. */
  banners: ReactNode;
  map: ReactNode;
  /** Must scroll: it gets the height that the header, the map and `actions` leave. */
  children: ReactNode;
  /** Always in view. */
  actions: ReactNode;
};

/** The frame of both SOS screens: a red header, the map, and a panel. */
export function SosLayout(props: SosLayoutProps) {
  const { isEnded, isOwnSos, headline, banners, map, children, actions } = props;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isCompact = useIsCompact();
  const colors = useThemeColors();
  const { top: topInset } = useSafeAreaInsets();

  return (
    <View role="main" className="flex-1 bg-background">
      {isFocused && <StatusBar style="light" />}
      <View
        className="z-10 max-h-[46%] overflow-hidden rounded-b-sheet bg-sos pb-2"
        style={{ paddingTop: topInset }}
      >
        <LinearGradient
          colors={isEnded ? [colors.night, colors.slate] : [colors.sosDeep, colors.sos]}
          style={StyleSheet.absoluteFill}
        />
        <ScrollView tabIndex={0} bounces={false} contentContainerClassName="pt-1">
          <View className="flex-row items-start pb-2.5 pl-gutter pr-2">
            <View className="flex-1">{headline}</View>
            <IconButton
              icon="chevron-down"
              label="Minimise"
              variant="plain"
              color="white"
              onPress={() => navigation.goBack()}
            />
          </View>
          <View className="gap-2 px-gutter">
            <FontScaleLimitContext value={PINNED_FONT_SCALE_LIMIT}>
              <IsOnRedContext value={!isEnded}>{banners}</IsOnRedContext>
            </FontScaleLimitContext>
            {/* Adds one gap below the last banner. */}
            <View />
          </View>
        </ScrollView>
        <SharingBanners isOwnSosScreen={isOwnSos} />
      </View>
      {/* When height runs short the panel's content shrinks first, then the map. */}
      <View
        className={`-my-6 shrink grow ${isOwnSos && isCompact ? 'basis-[31.5%]' : 'basis-[30%]'}`}
      >
        {map}
      </View>
      <View
        className={`shrink-[1000] rounded-t-sheet bg-surface ${isCompact ? 'min-h-20 pt-3' : 'min-h-14 pt-4'}`}
      >
        <FontScaleLimitContext value={PINNED_FONT_SCALE_LIMIT}>{children}</FontScaleLimitContext>
      </View>
      <PinnedFooter color="surface">{actions}</PinnedFooter>
    </View>
  );
}
