import { Banner } from '@/components/ui/Banner';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useServerNow } from '@/hooks/useServerNow';
import { useConnectionStore } from '@/store/connectionStore';
import { formatTimeAgo } from '@/utils/time';

/** States the age of the cached groups and map. */
export function OfflineBanner() {
  const cacheUpdatedAtMs = useConnectionStore((state) => state.cacheUpdatedAtMs);
  const nowMs = useServerNow();
  const isNarrow = useIsNarrow();

  function getAgeProps() {
    if (cacheUpdatedAtMs === null) return {};
    const age = formatTimeAgo(cacheUpdatedAtMs, nowMs);
    return isNarrow ? { message: `Last synced ${age}` } : { titleSuffix: ` · last synced ${age}` };
  }

  return <Banner tone="offline" icon="cloud-offline" title="You’re offline" {...getAgeProps()} />;
}
