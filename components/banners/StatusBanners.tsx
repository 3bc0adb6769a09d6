import { useWindowDimensions, View } from 'react-native';
import { BannerStack } from './BannerStack';
import { MissedAlertsBanner } from './MissedAlertsBanner';
import { NoticeBanners } from './NoticeBanners';
import { SharingBanners } from './SharingBanners';

// Above this share of the window the notices scroll, so the screen below them stays usable.
const MAX_WINDOW_HEIGHT_RATIO = 0.4;

/**
 * The banners of every screen, location sharing first. `Screen` includes them; a screen with a map
 * places them under its header. They take no space while there are none.
 */
export function StatusBanners({ isTabScreen = false }: { isTabScreen?: boolean }) {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;

  return (
    <View style={{ maxHeight }}>
      <SharingBanners />
      <BannerStack>
        <NoticeBanners />
        {isTabScreen && <MissedAlertsBanner />}
      </BannerStack>
    </View>
  );
}
