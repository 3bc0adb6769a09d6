import { CheckBanners } from '@/components/checks/CheckBanners';
import { SosBanners } from '@/components/sos/SosBanners';
import { useSessionStage } from '@/hooks/useSessionStage';
import { useConnectionStore } from '@/store/connectionStore';
import { OfflineBanner } from './OfflineBanner';
import { UnsentWritesBanner } from './UnsentWritesBanner';

/** The banners that are not about the user's location, most urgent first. */
export function NoticeBanners() {
  const stage = useSessionStage();
  const isOffline = useConnectionStore((state) => state.status === 'offline');

  if (stage === 'signIn') return <UnsentWritesBanner />;
  // The others open screens that do not exist during onboarding.
  if (stage !== 'main') return null;
  return (
    <>
      <SosBanners />
      <CheckBanners />
      {isOffline && <OfflineBanner />}
    </>
  );
}
