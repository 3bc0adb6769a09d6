import { Banner } from '@/components/ui/Banner';
import { useQueuedPayloads } from '@/hooks/useQueuedPayloads';
import { SOS_CANCEL_KIND } from '@/services/sos/sosFormats';
import { useIsSosActive } from '@/store/sosStore';

import { ReceivedAlertBanners } from './ReceivedAlertBanners';

export function SosBanners() {
  const isSosActive = useIsSosActive();
  const isCancelQueued = useQueuedPayloads(SOS_CANCEL_KIND).length > 0;

  return (
    <>
      {isCancelQueued && !isSosActive && (
        <Banner
          tone="offline"
          icon="time"
          title="Sending your cancellation…"
          message="Anyone who got your SOS doesn’t know yet that it has ended."
        />
      )}
      <ReceivedAlertBanners />
    </>
  );
}
