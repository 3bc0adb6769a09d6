import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import type { MapSourceUrls } from '@/services/map/createMapService';
import { logError } from '@/utils/errors';

type SourceState = { status: 'loading' | 'failed' } | { status: 'loaded'; urls: MapSourceUrls };

export function useMapSourceUrls() {
  const { map } = useServices();
  const [sources, setSources] = useState<SourceState>({ status: 'loading' });

  useEffect(() => {
    if (sources.status !== 'loading') return;
    map.loadSourceUrls().then(
      (urls) => setSources({ status: 'loaded', urls }),
      (error: unknown) => {
        logError('Loading the map assets', error);
        setSources({ status: 'failed' });
      },
    );
  }, [map, sources.status]);

  return { sources, retry: () => setSources({ status: 'loading' }) };
}
