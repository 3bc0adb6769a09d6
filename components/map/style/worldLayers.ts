import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import { MAP_FONTS } from '@/constants/map';
import type { MapPalette } from '@/styles/mapPalette';

import { createTextPaint, interpolateByZoom, matchKind, matchLabelKind } from './expressions';

export const WORLD_SOURCE_ID = 'world';

function selectLayer(name: string) {
  return { source: WORLD_SOURCE_ID, 'source-layer': name };
}

export function createWorldBaseLayers(palette: MapPalette): LayerSpecification[] {
  return [
    { id: 'world-sea', type: 'background', paint: { 'background-color': palette.water } },
    {
      id: 'world-land',
      type: 'fill',
      ...selectLayer('earth'),
      paint: { 'fill-color': palette.land },
    },
    {
      id: 'world-rivers',
      type: 'line',
      ...selectLayer('water'),
      maxzoom: 9,
      filter: matchKind('river'),
      paint: { 'line-color': palette.water, 'line-width': interpolateByZoom(3, 0.4, 8, 1.4) },
    },
    {
      id: 'world-lakes',
      type: 'fill',
      ...selectLayer('water'),
      filter: matchKind('lake'),
      paint: { 'fill-color': palette.water },
    },
  ];
}

export function createWorldLabelLayers(palette: MapPalette): LayerSpecification[] {
  return [
    {
      id: 'world-borders',
      type: 'line',
      ...selectLayer('boundaries'),
      maxzoom: 10,
      paint: {
        'line-color': palette.border,
        'line-width': ['case', matchKind('country'), 0.8, 0.4],
      },
    },
    {
      id: 'world-towns',
      type: 'symbol',
      ...selectLayer('places'),
      maxzoom: 12,
      // Shows towns from `min_zoom` - 1, subject to label collision.
      filter: ['all', matchKind('locality'), ['>=', ['zoom'], ['-', ['get', 'min_zoom'], 1]]],
      layout: {
        // The bullet marks the town, and its name then passes between a pin there and its label.
        'text-field': ['concat', '•  ', ['get', 'name']],
        'text-anchor': 'left',
        'text-offset': [-0.25, -0.55],
        'text-font': [MAP_FONTS.regular],
        'text-size': ['step', ['get', 'min_zoom'], 13, 4, 12, 6, 11],
        'text-padding': 8,
        'text-max-width': 20,
        'symbol-sort-key': ['get', 'min_zoom'],
      },
      paint: createTextPaint(palette.townText, palette.land),
    },
    {
      id: 'world-countries',
      type: 'symbol',
      ...selectLayer('places'),
      maxzoom: 7,
      filter: matchLabelKind('country'),
      layout: {
        'text-field': ['get', 'name'],
        'text-font': [MAP_FONTS.bold],
        'text-size': interpolateByZoom(1, 9, 6, 13),
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.1,
        'text-max-width': 7,
        'symbol-sort-key': ['get', 'min_zoom'],
      },
      paint: createTextPaint(palette.areaText, palette.land),
    },
  ];
}
