import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { TimeoutShareBanners } from '@/components/checks/TimeoutShareBanners';
import { SosSharingBanner } from '@/components/sos/SosSharingBanner';
import { useSessionStage } from '@/hooks/useSessionStage';
import { useIsSosActive } from '@/store/sosStore';
import { BannerStack } from './BannerStack';
import { CheckInSharingBanner } from './CheckInSharingBanner';

const MAX_WINDOW_HEIGHT_RATIO = 0.25;

/** The amber banners. They have a stack of their own, so no other banner moves them out of view. */
export function SharingBanners({ isOwnSosScreen = false }: { isOwnSosScreen?: boolean }) {
  const navigation = useNavigation();
  const isSosActive = useIsSosActive();
  const { height } = useWindowDimensions();
  // An SOS keeps running during sign-in and onboarding, where its screen is not in the navigator.
  const canOpenSos = useSessionStage() === 'main' && !isOwnSosScreen;
  const openSos = () => navigation.navigate('ActiveSos', undefined, { pop: true });

  return (
    <BannerStack maxHeight={height * MAX_WINDOW_HEIGHT_RATIO}>
      {isSosActive && <SosSharingBanner onPress={canOpenSos ? openSos : undefined} />}
      <CheckInSharingBanner />
      <TimeoutShareBanners />
    </BannerStack>
  );
}
