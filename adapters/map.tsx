import { OfflineManager, TransformRequestManager } from '@maplibre/maplibre-react-native';
import type { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import { getGlyphAssetsByFontName, getWorldArchiveAsset } from './mapAssets';
import type { MapAdapter, MapAssetUrls } from './mapTypes';
import { NativeMapView } from './NativeMapView';

const TILE_HEADER_ID = 'tile-authorization';
const DEFAULT_STYLE_TRANSFORM_ID = 'default-style';

function escapeRegExp(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

/** Copies `asset` out of the app package: `pmtiles://asset://` crashes on Android. */
async function getFileUri(asset: Asset): Promise<string> {
  const { localUri } = await asset.downloadAsync();
  if (!localUri) throw new Error(`Asset "${asset.name}" has no localUri after downloadAsync().`);
  return localUri;
}

async function loadAssetUrls(): Promise<MapAssetUrls> {
  // Asset file names are hashed, and MapLibre finds a glyph file by its font's name.
  const glyphDirectory = new Directory(Paths.cache, 'map-glyphs');
  glyphDirectory.create({ idempotent: true });
  for (const [fontName, asset] of Object.entries(getGlyphAssetsByFontName())) {
    const source = new File(await getFileUri(asset));
    await source.copy(new File(glyphDirectory, `${fontName}.pbf`), { overwrite: true });
  }

  return {
    worldArchiveUrl: `pmtiles://${await getFileUri(getWorldArchiveAsset())}`,
    glyphsUrl: `${glyphDirectory.uri.replace(/\/$/, '')}/{fontstack}.pbf`,
  };
}

function authorizeTiles(apiUrl: string, token: string | null): void {
  // On iOS a map view starts to load MapLibre's demo style before it receives ours. The app must
  // contact no host but its own server, which answers that request with 404.
  TransformRequestManager.addUrlTransform({
    id: DEFAULT_STYLE_TRANSFORM_ID,
    find: '^https://demotiles\\.maplibre\\.org',
    replace: apiUrl,
  });

  if (token === null) {
    TransformRequestManager.removeHeader(TILE_HEADER_ID);
    return;
  }
  TransformRequestManager.addHeader({
    id: TILE_HEADER_ID,
    // The pattern is searched for anywhere in a URL unless it is anchored.
    match: `^${escapeRegExp(apiUrl)}/tiles/`,
    name: 'Authorization',
    value: `Bearer ${token}`,
  });
}

export function createMapAdapter(): MapAdapter {
  return {
    MapView: NativeMapView,
    loadAssetUrls,
    authorizeTiles,
    clearCache: () => OfflineManager.clearAmbientCache(),
  };
}
