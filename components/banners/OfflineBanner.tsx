import { useWindowDimensions } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { useServerNow } from '@/hooks/useServerNow';
import { useConnectionStore } from '@/store/connectionStore';
import { formatTimeAgo } from '@/utils/time';

const ONE_LINE_MIN_WIDTH = 360;

/** States the age of the cached groups and map. */
export function OfflineBanner() {
  const cacheUpdatedAtMs = useConnectionStore((state) => state.cacheUpdatedAtMs);
  const nowMs = useServerNow();
  const { width, fontScale } = useWindowDimensions();

  function getAgeProps() {
    if (cacheUpdatedAtMs === null) return {};
    const age = formatTimeAgo(cacheUpdatedAtMs, nowMs);
    return width / fontScale >= ONE_LINE_MIN_WIDTH
      ? { titleSuffix: ` · last synced ${age}` }
      : { message: `Last synced ${age}` };
  }

  return <Banner tone="offline" icon="cloud-offline" title="You’re offline" {...getAgeProps()} />;
}
