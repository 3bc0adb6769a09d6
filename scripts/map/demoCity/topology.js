import GeometryFactory from 'jsts/org/locationtech/jts/geom/GeometryFactory.js';
import GeoJSONReader from 'jsts/org/locationtech/jts/io/GeoJSONReader.js';
import GeoJSONWriter from 'jsts/org/locationtech/jts/io/GeoJSONWriter.js';
import 'jsts/org/locationtech/jts/monkey.js';

const reader = new GeoJSONReader(new GeometryFactory());
const writer = new GeoJSONWriter();

export function convertToJts({ type, coordinates }) {
  return reader.read({ type, coordinates });
}

export function convertToGeoJson(jtsGeometry) {
  return writer.write(jtsGeometry);
}

export function combineLines(lines) {
  return convertToJts({
    type: 'MultiLineString',
    coordinates: lines.flatMap((line) => line.coordinates),
  });
}
