// Layer and attribute names follow the Protomaps basemap schema, version 4.
import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import { MAP_FONTS, STREET_BASE_LAYER_IDS } from '@/constants/map';
import type { MapPalette } from '@/styles/mapPalette';

import { createTextPaint, interpolateByZoom, matchKind, matchLabelKind } from './expressions';

export const STREET_SOURCE_ID = 'street';

const PARK_KINDS = [
  'park',
  'garden',
  'national_park',
  'nature_reserve',
  'golf_course',
  'zoo',
  'grass',
  'pitch',
  'playground',
  'cemetery',
  'forest',
  'wood',
  'scrub',
];
const CAMPUS_KINDS = ['school', 'university', 'college', 'industrial', 'aerodrome', 'pedestrian'];
const IS_POLYGON: ExpressionSpecification = [
  'match',
  ['geometry-type'],
  ['Polygon', 'MultiPolygon'],
  true,
  false,
];
const MINOR_ROADS = matchKind('minor_road');
const MAJOR_ROADS = matchKind('major_road', 'highway');
const MINOR_ROAD_WIDTH = interpolateByZoom(11.5, 0, 12.5, 0.7, 14.5, 2.8, 16, 6, 18, 16);
const MAJOR_ROAD_WIDTH = interpolateByZoom(6, 0, 12, 1.5, 14.5, 4.6, 16, 8.5, 18, 20);

function selectLayer(name: string) {
  return { source: STREET_SOURCE_ID, 'source-layer': name };
}

function createLanduseLayer(name: string, kinds: string[], color: string): LayerSpecification {
  return {
    id: `street-${name}`,
    type: 'fill',
    ...selectLayer('landuse'),
    filter: matchKind(...kinds),
    paint: { 'fill-color': color },
  };
}

function createRoadLayer(
  name: string,
  filter: ExpressionSpecification,
  color: string,
  width: ExpressionSpecification,
): LayerSpecification {
  return {
    id: `street-${name}`,
    type: 'line',
    ...selectLayer('roads'),
    filter,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  };
}

function createRoadOutlineLayer(
  name: string,
  filter: ExpressionSpecification,
  color: string,
  roadWidth: ExpressionSpecification,
): LayerSpecification {
  return {
    id: `street-${name}-outline`,
    type: 'line',
    ...selectLayer('roads'),
    filter,
    paint: {
      'line-color': color,
      'line-gap-width': roadWidth,
      'line-width': interpolateByZoom(12, 0, 14, 0.5, 18, 1),
    },
  };
}

export function createStreetBaseLayers(palette: MapPalette): LayerSpecification[] {
  return [
    {
      id: STREET_BASE_LAYER_IDS.land,
      type: 'fill',
      ...selectLayer('earth'),
      filter: IS_POLYGON,
      paint: { 'fill-color': palette.land },
    },
    createLanduseLayer('campuses', CAMPUS_KINDS, palette.campus),
    createLanduseLayer('hospitals', ['hospital'], palette.hospital),
    createLanduseLayer('parks', PARK_KINDS, palette.park),
    createLanduseLayer('beaches', ['beach', 'sand'], palette.beach),
    {
      id: STREET_BASE_LAYER_IDS.water,
      type: 'fill',
      ...selectLayer('water'),
      filter: IS_POLYGON,
      paint: { 'fill-color': palette.water },
    },
    {
      id: 'street-rivers',
      type: 'line',
      ...selectLayer('water'),
      filter: matchKind('river', 'stream', 'canal'),
      paint: { 'line-color': palette.water, 'line-width': interpolateByZoom(10, 0.5, 18, 6) },
    },
    {
      id: 'street-buildings',
      type: 'fill',
      ...selectLayer('buildings'),
      minzoom: 14.5,
      filter: IS_POLYGON,
      paint: {
        'fill-color': palette.building,
        'fill-opacity': interpolateByZoom(14.5, 0, 15.5, 1),
      },
    },
    createRoadLayer('paths', matchKind('path'), palette.path, interpolateByZoom(14, 0, 18, 4)),
    createRoadLayer('railways', matchKind('rail'), palette.rail, interpolateByZoom(11, 0.3, 18, 3)),
    createRoadOutlineLayer('minor-roads', MINOR_ROADS, palette.minorRoadOutline, MINOR_ROAD_WIDTH),
    createRoadOutlineLayer('major-roads', MAJOR_ROADS, palette.majorRoadOutline, MAJOR_ROAD_WIDTH),
    createRoadLayer('minor-roads', MINOR_ROADS, palette.minorRoad, MINOR_ROAD_WIDTH),
    createRoadLayer('major-roads', MAJOR_ROADS, palette.majorRoad, MAJOR_ROAD_WIDTH),
  ];
}

const LABEL_LAYOUT: SymbolLayerSpecification['layout'] = {
  // The bundled glyphs are Latin, Greek and Cyrillic, so an English name is preferred.
  'text-field': ['coalesce', ['get', 'name:en'], ['get', 'name']],
  'text-font': [MAP_FONTS.regular],
  'text-max-width': 7,
};

function createRoadLabelLayer(
  name: string,
  filter: ExpressionSpecification,
  minzoom: number,
  palette: MapPalette,
): LayerSpecification {
  return {
    id: `street-${name}-labels`,
    type: 'symbol',
    ...selectLayer('roads'),
    minzoom,
    filter,
    layout: {
      ...LABEL_LAYOUT,
      'symbol-placement': 'line',
      'symbol-spacing': 400,
      'text-size': interpolateByZoom(13, 9, 18, 13),
      'text-padding': 12,
      'text-max-angle': 25,
    },
    paint: createTextPaint(palette.roadText, palette.land),
  };
}

export function createStreetLabelLayers(palette: MapPalette): LayerSpecification[] {
  return [
    createRoadLabelLayer('minor-road', MINOR_ROADS, 15, palette),
    createRoadLabelLayer('major-road', MAJOR_ROADS, 13.5, palette),
    {
      id: 'street-park-labels',
      type: 'symbol',
      ...selectLayer('pois'),
      filter: matchLabelKind('park', 'beach', 'zoo'),
      layout: { ...LABEL_LAYOUT, 'text-size': 10.5 },
      paint: createTextPaint(palette.parkText, palette.park),
    },
    {
      id: 'street-neighbourhood-labels',
      type: 'symbol',
      ...selectLayer('places'),
      filter: matchLabelKind('neighbourhood', 'macrohood'),
      layout: {
        ...LABEL_LAYOUT,
        'text-font': [MAP_FONTS.bold],
        'text-size': interpolateByZoom(11, 9, 15, 11.5, 18, 15),
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.08,
        'text-padding': 10,
      },
      paint: createTextPaint(palette.areaText, palette.land),
    },
    {
      id: 'street-town-labels',
      type: 'symbol',
      ...selectLayer('places'),
      minzoom: 9,
      filter: matchLabelKind('locality'),
      layout: { ...LABEL_LAYOUT, 'text-size': 13, 'text-padding': 8 },
      paint: createTextPaint(palette.townText, palette.land),
    },
  ];
}
