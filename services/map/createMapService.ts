import type { MapAssetUrls } from '@/adapters/types';
import type { ServiceContext } from '@/services/serviceContext';
import { useSessionStore } from '@/store/sessionStore';

export type MapSourceUrls = MapAssetUrls & { streetTileUrl: string };

export function createMapService({ adapters, apiUrl, lifecycle }: ServiceContext) {
  let pendingUrls: Promise<MapSourceUrls> | null = null;
  let unsubscribeFromToken: (() => void) | null = null;

  /** Starts with the first map, so that a background task never initializes the renderer. */
  function keepTilesAuthorized() {
    adapters.map.authorizeTiles(apiUrl, useSessionStore.getState().token);
    unsubscribeFromToken ??= useSessionStore.subscribe(({ token }, previous) => {
      if (token !== previous.token) adapters.map.authorizeTiles(apiUrl, token);
    });
  }

  async function prepareSources(): Promise<MapSourceUrls> {
    keepTilesAuthorized();
    const assetUrls = await adapters.map.loadAssetUrls();
    return { ...assetUrls, streetTileUrl: `${apiUrl}/tiles/{z}/{x}/{y}` };
  }

  lifecycle.on('sessionEnd', () => adapters.map.clearCache());
  lifecycle.on('dispose', () => unsubscribeFromToken?.());

  return {
    /** A map may mount once this has resolved. The work is done once, and again after a failure. */
    loadSourceUrls(): Promise<MapSourceUrls> {
      pendingUrls ??= prepareSources().catch((error: unknown) => {
        pendingUrls = null;
        throw error;
      });
      return pendingUrls;
    },
  };
}
