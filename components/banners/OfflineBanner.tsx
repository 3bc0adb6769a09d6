import { Banner } from '@/components/ui/Banner';
import { useServerNow } from '@/hooks/useServerNow';
import { useConnectionStore } from '@/store/connectionStore';
import { formatTimeAgo } from '@/utils/time';

const HEADLINE = 'You’re offline';

/** States the age of the cached groups and map. */
export function OfflineBanner() {
  const cacheUpdatedAtMs = useConnectionStore((state) => state.cacheUpdatedAtMs);
  const nowMs = useServerNow();
  const age =
    cacheUpdatedAtMs === null ? '' : ` · last synced ${formatTimeAgo(cacheUpdatedAtMs, nowMs)}`;

  return (
    <Banner tone="offline" icon="cloud-offline" title={HEADLINE + age} announcement={HEADLINE} />
  );
}
