/** @jest-environment node */
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { SHAPE_LAYERS, SHAPE_SOURCE_ID } from '@/adapters/mapShapes';
import { mapPalettes } from '@/styles/mapPalette';
import { CITY_COVERAGE } from '@/test/mapBuilders';

import { createMapStyle } from './createMapStyle';

const URLS = {
  worldArchiveUrl: 'pmtiles://file:///world.pmtiles',
  glyphsUrl: 'file:///{fontstack}/{range}.pbf',
  streetTileUrl: 'https://api.example.com/tiles/{z}/{x}/{y}',
};

test.each([
  ['light, with streets', mapPalettes.light, CITY_COVERAGE],
  ['dark, without streets', mapPalettes.dark, null],
])('the style and the shape layers meet the specification: %s', (_, palette, coverage) => {
  const style = createMapStyle(palette, URLS, coverage);
  style.sources[SHAPE_SOURCE_ID] = {
    type: 'geojson',
    data: { type: 'FeatureCollection', features: [] },
  };
  style.layers.push(...SHAPE_LAYERS);

  expect(validateStyleMin(style)).toEqual([]);
});

test('names no remote address but the street tiles of our server', () => {
  const styleJson = JSON.stringify(createMapStyle(mapPalettes.light, URLS, CITY_COVERAGE));

  expect(styleJson.match(/https?:[^"]+/g)).toEqual([URLS.streetTileUrl]);
});
