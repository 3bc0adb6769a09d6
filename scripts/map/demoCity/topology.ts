import type { MultiLineString } from 'geojson';
import GeometryFactory from 'jsts/org/locationtech/jts/geom/GeometryFactory.js';
import GeoJSONReader from 'jsts/org/locationtech/jts/io/GeoJSONReader.js';
import GeoJSONWriter from 'jsts/org/locationtech/jts/io/GeoJSONWriter.js';
import 'jsts/org/locationtech/jts/monkey.js';

import type { GridGeometry } from './source';

/** The methods that we use of those that monkey.js adds, which JSTS's own types omit. */
export type JtsGeometry = {
  contains(other: JtsGeometry): boolean;
  difference(other: JtsGeometry): JtsGeometry;
  getArea(): number;
  union(other: JtsGeometry): JtsGeometry;
};

const reader = new GeoJSONReader(new GeometryFactory());
const writer = new GeoJSONWriter();

export function convertToJts({ type, coordinates }: GridGeometry): JtsGeometry {
  return reader.read({ type, coordinates });
}

export function convertToGeoJson(jtsGeometry: JtsGeometry): GridGeometry {
  return writer.write(jtsGeometry);
}

export function combineLines(lines: MultiLineString[]): JtsGeometry {
  return convertToJts({
    type: 'MultiLineString',
    coordinates: lines.flatMap((line) => line.coordinates),
  });
}
