declare module 'd3-geo-projection' {
  import type { GeoProjection } from 'd3-geo';
  import type { Geometry } from 'geojson';

  /** Returns null if nothing of `geometry` remains. */
  export function geoProject(geometry: Geometry, projection: GeoProjection): Geometry | null;
}
