import 'maplibre-gl/dist/maplibre-gl.css';

import { addProtocol, type RequestParameters } from 'maplibre-gl';
import { FileSource, PMTiles, Protocol } from 'pmtiles';

import { getGlyphAssetsByFontName, getWorldArchiveAsset } from '@/adapters/mapAssets';
import type { MapAdapter, MapAssetUrls } from '@/adapters/types';

import { BrowserMapView } from './BrowserMapView';

const WORLD_ARCHIVE_NAME = 'world';

async function downloadAsset({ uri }: { uri: string }): Promise<Blob> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} returned ${response.status}.`);
  return response.blob();
}

/** Holds the assets in memory, as a phone has them on disk: Metro answers no range requests. */
async function loadAssetUrls(): Promise<MapAssetUrls> {
  const archive = new File([await downloadAsset(getWorldArchiveAsset())], WORLD_ARCHIVE_NAME);
  const archiveProtocol = new Protocol();
  archiveProtocol.add(new PMTiles(new FileSource(archive)));
  addProtocol('pmtiles', archiveProtocol.tile);

  for (const [fontName, asset] of Object.entries(getGlyphAssetsByFontName())) {
    const glyphs = await downloadAsset(asset);
    addProtocol(`glyphs-${fontName}`, async () => ({ data: await glyphs.arrayBuffer() }));
  }

  return {
    worldArchiveUrl: `pmtiles://${WORLD_ARCHIVE_NAME}`,
    glyphsUrl: 'glyphs-{fontstack}://{range}',
  };
}

export function createBrowserMapAdapter(): MapAdapter {
  let authorization: { apiUrl: string; token: string } | null = null;

  function transformRequest(url: string): RequestParameters {
    if (!authorization || !url.startsWith(`${authorization.apiUrl}/tiles/`)) return { url };
    return { url, headers: { Authorization: `Bearer ${authorization.token}` } };
  }

  return {
    MapView: (props) => <BrowserMapView {...props} transformRequest={transformRequest} />,
    loadAssetUrls,
    authorizeTiles(apiUrl, token) {
      authorization = token === null ? null : { apiUrl, token };
    },
    // Tiles are in the browser's HTTP cache, which a page cannot clear.
    clearCache: () => Promise.resolve(),
  };
}
