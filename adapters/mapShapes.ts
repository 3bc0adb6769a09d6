// Converts `MapShapes` to the GeoJSON source and the layers that both renderers draw.
import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-react-native';

import { colorsByScheme } from '@/styles/theme';
import { createProjection, unwrapLongitude } from '@/utils/mercator';

import type { AccuracyCircle, Coordinates, LeaderLine, MapShapes } from './mapTypes';

export const SHAPE_SOURCE_ID = 'shapes';

const CIRCLE_SEGMENT_COUNT = 48;
const { sos: TRAIL_COLOR, white: OUTLINE_COLOR } = colorsByScheme.light;

type ShapeKind = 'accuracy' | 'trail' | 'trailStart' | 'leaderLine' | 'leaderOrigin';
type ShapeLayer = CircleLayerSpecification | FillLayerSpecification | LineLayerSpecification;

function selectShapes(kind: ShapeKind): Pick<ShapeLayer, 'source' | 'filter'> {
  return { source: SHAPE_SOURCE_ID, filter: ['==', ['get', 'kind'], kind] };
}

export const SHAPE_LAYERS: ShapeLayer[] = [
  {
    id: 'accuracy-fill',
    type: 'fill',
    ...selectShapes('accuracy'),
    paint: { 'fill-color': ['get', 'color'], 'fill-opacity': 0.14 },
  },
  {
    id: 'accuracy-outline',
    type: 'line',
    ...selectShapes('accuracy'),
    paint: { 'line-color': ['get', 'color'], 'line-opacity': 0.4 },
  },
  {
    id: 'trail',
    type: 'line',
    ...selectShapes('trail'),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': TRAIL_COLOR, 'line-width': 4 },
  },
  {
    id: 'trail-start',
    type: 'circle',
    ...selectShapes('trailStart'),
    paint: {
      'circle-radius': 4.5,
      'circle-color': OUTLINE_COLOR,
      'circle-stroke-width': 3,
      'circle-stroke-color': TRAIL_COLOR,
    },
  },
  {
    id: 'leader-line-outline',
    type: 'line',
    ...selectShapes('leaderLine'),
    layout: { 'line-cap': 'round' },
    paint: { 'line-color': OUTLINE_COLOR, 'line-width': 3.5, 'line-opacity': 0.8 },
  },
  {
    id: 'leader-line',
    type: 'line',
    ...selectShapes('leaderLine'),
    layout: { 'line-cap': 'round' },
    paint: { 'line-color': ['get', 'color'], 'line-width': 1.75 },
  },
  {
    id: 'leader-origin',
    type: 'circle',
    ...selectShapes('leaderOrigin'),
    paint: {
      'circle-radius': 4.5,
      'circle-color': ['get', 'color'],
      'circle-stroke-width': 2,
      'circle-stroke-color': OUTLINE_COLOR,
    },
  },
];

/** Continues past ±180°, so that a path over the antimeridian does not run round the world. */
function convertPath(path: readonly Coordinates[]): GeoJSON.Position[] {
  let previousLng = path[0]?.lng ?? 0;
  return path.map(({ lat, lng }) => {
    previousLng = unwrapLongitude(lng, previousLng);
    return [previousLng, lat];
  });
}

function createFeature(
  kind: ShapeKind,
  geometry: GeoJSON.Geometry,
  color?: string,
): GeoJSON.Feature {
  return { type: 'Feature', geometry, properties: { kind, color } };
}

function createCircleFeature({ center, radiusM, color }: AccuracyCircle): GeoJSON.Feature {
  const projection = createProjection(0, center.lng);
  const { x, y } = projection.project(center);
  const radius = projection.convertMetresToPoints(radiusM, center.lat);
  const ring = Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * (index % CIRCLE_SEGMENT_COUNT)) / CIRCLE_SEGMENT_COUNT;
    return projection.unproject({
      x: x + radius * Math.cos(angle),
      y: y + radius * Math.sin(angle),
    });
  });
  return createFeature('accuracy', { type: 'Polygon', coordinates: [convertPath(ring)] }, color);
}

function createTrailFeatures(trail: readonly Coordinates[]): GeoJSON.Feature[] {
  const coordinates = convertPath(trail);
  const [start, second] = coordinates;
  if (!start || !second) return [];
  return [
    createFeature('trail', { type: 'LineString', coordinates }),
    createFeature('trailStart', { type: 'Point', coordinates: start }),
  ];
}

function createLeaderFeatures({ origin, target, color }: LeaderLine): GeoJSON.Feature[] {
  const dot = createFeature(
    'leaderOrigin',
    { type: 'Point', coordinates: [origin.lng, origin.lat] },
    color,
  );
  if (!target) return [dot];
  const coordinates = convertPath([origin, target]);
  return [createFeature('leaderLine', { type: 'LineString', coordinates }, color), dot];
}

export function convertShapesToGeoJson(shapes: MapShapes): GeoJSON.FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: [
      ...shapes.accuracyCircles.map(createCircleFeature),
      ...createTrailFeatures(shapes.trail),
      ...shapes.leaderLines.flatMap(createLeaderFeatures),
    ],
  };
}
