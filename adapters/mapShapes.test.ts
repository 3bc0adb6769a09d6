import { offsetPosition } from '@/dev/demo/places';

import { convertShapesToGeoJson } from './mapShapes';
import type { MapShapes } from './mapTypes';

function listGeometries(shapes: Partial<MapShapes>) {
  const { features } = convertShapesToGeoJson({
    trail: [],
    accuracyCircles: [],
    leaderLines: [],
    ...shapes,
  });
  return features.map(({ geometry }) => geometry);
}

test('draws a trail across the antimeridian by the short way', () => {
  const [line] = listGeometries({ trail: [179.5, -179.5, -179].map((lng) => ({ lat: -16, lng })) });

  expect(line).toEqual({
    type: 'LineString',
    coordinates: [
      [179.5, -16],
      [180.5, -16],
      [181, -16],
    ],
  });
});

test('draws nothing for a trail of one point', () => {
  expect(listGeometries({ trail: [{ lat: 1, lng: 2 }] })).toEqual([]);
});

test('gives an accuracy circle its radius on the ground, at any latitude', () => {
  const center = { lat: 60, lng: 25 };

  const [circle] = listGeometries({
    accuracyCircles: [{ center, radiusM: 2000, color: 'blue' }],
  });

  const ring = circle?.type === 'Polygon' ? circle.coordinates.flat() : [];
  const northLat = Math.max(...ring.map(([, lat = 0]) => lat));
  expect(northLat).toBeCloseTo(offsetPosition(center, 2000, 0).lat, 4);
});
