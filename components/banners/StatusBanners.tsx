import { ScrollView, useWindowDimensions, View } from 'react-native';
import { CheckBanners } from '@/components/checks/CheckBanners';
import { SosBanners } from '@/components/sos/SosBanners';
import { useSessionStage } from '@/hooks/useSessionStage';
import { useConnectionStore } from '@/store/connectionStore';
import { CheckInSharingBanner } from './CheckInSharingBanner';
import { MissedAlertsBanner } from './MissedAlertsBanner';
import { OfflineBanner } from './OfflineBanner';
import { UnsentWritesBanner } from './UnsentWritesBanner';

// Above this share of the window the banners scroll, so the screen below them stays usable.
const MAX_WINDOW_HEIGHT_RATIO = 0.4;

/**
 * The banners of every screen, location sharing first. `Screen` includes them; a screen with a map
 * places them under its header. They take no space while there are none.
 */
export function StatusBanners({ isTabScreen = false }: { isTabScreen?: boolean }) {
  const stage = useSessionStage();
  // SOS banners open screens that do not exist during onboarding.
  const isOnboarding = stage === 'displayName' || stage === 'permissionIntro';
  const isOffline = useConnectionStore((state) => state.status === 'offline');
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={{ maxHeight, flexGrow: 0, flexShrink: 0 }}
      contentContainerClassName="gap-2 px-gutter"
    >
      <CheckInSharingBanner />
      {!isOnboarding && <SosBanners />}
      <CheckBanners />
      {stage === 'signIn' && <UnsentWritesBanner />}
      {stage === 'main' && isOffline && <OfflineBanner />}
      {isTabScreen && <MissedAlertsBanner />}
      {/* Adds one gap below the last banner. */}
      <View />
    </ScrollView>
  );
}
