import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/ui/Banner';
import { useQueuedPayloads } from '@/hooks/useQueuedPayloads';
import { SOS_CANCEL_KIND } from '@/services/sos/sosFormats';
import { useSessionStore } from '@/store/sessionStore';
import { useIsSosActive } from '@/store/sosStore';

import { ReceivedAlertBanners } from './ReceivedAlertBanners';
import { SosSharingBanner } from './SosSharingBanner';

export function SosBanners() {
  const navigation = useNavigation();
  const isSosActive = useIsSosActive();
  const isCancelQueued = useQueuedPayloads(SOS_CANCEL_KIND).length > 0;
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');

  // After a 401 the SOS keeps running, but its screens are not in the navigator.
  if (!isSignedIn) return isSosActive && <SosSharingBanner />;
  return (
    <>
      {isSosActive && (
        <SosSharingBanner
          onPress={() => navigation.navigate('ActiveSos', undefined, { pop: true })}
        />
      )}
      {isCancelQueued && !isSosActive && (
        <Banner
          tone="offline"
          icon="time"
          title="Sending…"
          message="Your groups don’t know yet that your SOS has ended."
        />
      )}
      <ReceivedAlertBanners />
    </>
  );
}
