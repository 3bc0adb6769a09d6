import type { Feature, Geometry, Point, Position } from 'geojson';
import polylabel from 'polylabel';

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Converts `[lng, lat]` to fractional Web Mercator tile coordinates at `zoom`. */
export function projectToTileGrid([lng, lat]: Position, zoom: number): Position {
  const x = (lng + 180) / 360;
  const y = (1 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / Math.PI) / 2;
  return [x * 2 ** zoom, y * 2 ** zoom];
}

/** The inverse of `projectToTileGrid`. */
export function unprojectFromTileGrid([x, y]: Position, zoom: number): Position {
  const lng = (x / 2 ** zoom) * 360 - 180;
  const lat = Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** zoom))) / RADIANS_PER_DEGREE;
  return [lng, lat];
}

/** Omits undefined properties, which the tile encoder would store as values. */
export function createFeature(geometry: Geometry, properties: object = {}): Feature {
  const entries = Object.entries(properties).filter(([, value]) => value !== undefined);
  return { type: 'Feature', geometry, properties: Object.fromEntries(entries) };
}

/** Returns the point of a polygon that is farthest from its outline, to within `precision`. */
export function findLabelPoint(rings: Position[][], precision: number): Point {
  const pairs = rings.map((ring) => ring.map(([x, y]): [number, number] => [x, y]));
  return { type: 'Point', coordinates: [...polylabel(pairs, precision)] };
}

/** Returns the zoom of the first `[threshold, zoom]` step whose threshold `size` exceeds. */
export function getMinZoom(size: number, steps: number[][]): number {
  const step = steps.find(([threshold]) => size > threshold);
  if (!step) throw new Error(`size ${size} is below every threshold.`);
  return step[1];
}
