import type { Coordinates } from '@/adapters/types';

/** MapLibre draws the whole world this many points wide at zoom 0. */
export const WORLD_SIZE = 512;

const EQUATOR_LENGTH_M = 40_075_017;
const MAX_LATITUDE = 85.05;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** A Web Mercator position in points at some zoom; `y` grows southwards. */
export type MapPoint = { x: number; y: number };

/** Returns the equivalent of `lng` that is within 180° of `referenceLng`. */
export function unwrapLongitude(lng: number, referenceLng: number): number {
  return lng - 360 * Math.round((lng - referenceLng) / 360);
}

/** Returns the middle of the shortest arc that holds every position. It can cross the antimeridian. */
export function getCentralLongitude(positions: readonly Coordinates[]): number {
  const longitudes = positions.map(({ lng }) => lng).sort((first, second) => first - second);
  let widestGap = { middle: 180, width: 0 };
  let previousLng = (longitudes.at(-1) ?? 0) - 360;
  for (const lng of longitudes) {
    const width = lng - previousLng;
    if (width > widestGap.width) widestGap = { middle: lng - width / 2, width };
    previousLng = lng;
  }
  return unwrapLongitude(widestGap.middle + 180, 0);
}

function clampLatitude(lat: number): number {
  return Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
}

export type Projection = ReturnType<typeof createProjection>;

/** Positions near `centralLng` stay adjacent, even if the antimeridian runs between them. */
export function createProjection(zoom: number, centralLng: number) {
  const worldSize = WORLD_SIZE * 2 ** zoom;
  const radius = worldSize / (2 * Math.PI);
  return {
    project: ({ lat, lng }: Coordinates): MapPoint => ({
      x: radius * unwrapLongitude(lng, centralLng) * RADIANS_PER_DEGREE,
      y: -radius * Math.asinh(Math.tan(clampLatitude(lat) * RADIANS_PER_DEGREE)),
    }),
    unproject: ({ x, y }: MapPoint): Coordinates => ({
      lat: Math.atan(Math.sinh(-y / radius)) / RADIANS_PER_DEGREE,
      lng: unwrapLongitude(x / radius / RADIANS_PER_DEGREE, 0),
    }),
    convertMetresToPoints: (distanceM: number, lat: number): number =>
      (distanceM * worldSize) /
      (EQUATOR_LENGTH_M * Math.cos(clampLatitude(lat) * RADIANS_PER_DEGREE)),
  };
}
