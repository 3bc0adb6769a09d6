import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { TileCoverage } from '@/api/generated';
import type { MapSourceUrls } from '@/services/map/createMapService';
import type { MapPalette } from '@/styles/mapPalette';

import { createStreetBaseLayers, createStreetLabelLayers, STREET_SOURCE_ID } from './streetLayers';
import { createWorldBaseLayers, createWorldLabelLayers, WORLD_SOURCE_ID } from './worldLayers';

/** Draws the server's street tiles, if it has `coverage`, over the bundled world map. */
export function createMapStyle(
  palette: MapPalette,
  urls: MapSourceUrls,
  coverage: TileCoverage | null,
): StyleSpecification {
  const sources: StyleSpecification['sources'] = {
    [WORLD_SOURCE_ID]: { type: 'vector', url: urls.worldArchiveUrl },
  };
  if (coverage) {
    // Inlined rather than read from a TileJSON URL, so that cached tiles draw offline.
    sources[STREET_SOURCE_ID] = {
      type: 'vector',
      tiles: [urls.streetTileUrl],
      minzoom: coverage.minZoom,
      maxzoom: coverage.maxZoom,
      bounds: [coverage.west, coverage.south, coverage.east, coverage.north],
    };
  }

  return {
    version: 8,
    glyphs: urls.glyphsUrl,
    sources,
    layers: [
      ...createWorldBaseLayers(palette),
      ...(coverage ? createStreetBaseLayers(palette) : []),
      ...createWorldLabelLayers(palette),
      ...(coverage ? createStreetLabelLayers(palette) : []),
    ],
  };
}
