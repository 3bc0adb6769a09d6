// The source has no relations and no coastline, only their untagged member ways. Those ways and
// the grid's border divide the area into faces, which are classified by a point inside each.
import type { Position } from 'geojson';
import Polygonizer from 'jsts/org/locationtech/jts/operation/polygonize/Polygonizer.js';

import {
  createGridFeature,
  GRID_HEIGHT,
  GRID_WIDTH,
  projectToGrid,
  type Source,
  type Tags,
} from './source';
import { combineLines, convertToGeoJson, convertToJts, type JtsGeometry } from './topology';

const SEA_POINTS = [
  [-56.1, -34.94],
  [-56.225, -34.888],
  [-56.13004, -34.90756],
  [-56.16681, -34.91323],
];
const LANDUSE_POINTS = {
  beach: [
    [-56.14268, -34.91022],
    [-56.10067, -34.89825],
    [-56.03089, -34.88062],
    [-56.01261, -34.87146],
  ],
  park: [
    [-56.16482, -34.9272],
    [-56.02121, -34.85978],
    [-56.01189, -34.86393],
    [-56.15346, -34.89333],
  ],
};
const BORDER = [
  [0, 0],
  [GRID_WIDTH, 0],
  [GRID_WIDTH, GRID_HEIGHT],
  [0, GRID_HEIGHT],
  [0, 0],
];
const METADATA_TAG_PATTERN = /^(@|source|note|created_by|fixme)/i;

function isOutline({ tags }: { tags: Tags }) {
  if (tags.highway || tags.waterway) return false;
  return (
    tags.barrier ||
    tags.boundary ||
    Object.keys(tags).every((key) => METADATA_TAG_PATTERN.test(key))
  );
}

function listFaces(lines: Source['lines']): JtsGeometry[] {
  const border = convertToJts({ type: 'LineString', coordinates: BORDER });
  const polygonizer = new Polygonizer();
  polygonizer.add(combineLines(lines.filter(isOutline)).union(border));
  return polygonizer.getPolygons().toArray();
}

function findFace(faces: JtsGeometry[], lngLat: Position): JtsGeometry {
  const point = convertToJts({ type: 'Point', coordinates: projectToGrid(lngLat) });
  const face = faces.find((candidate) => candidate.contains(point));
  if (!face) throw new Error(`No face contains the point [${lngLat}].`);
  return face;
}

/** Returns the land, the sea, and the parks and beaches that exist only as outlines. */
export function buildOutlinedAreas({ lines, areas }: Source) {
  const faces = listFaces(lines);
  const openWater = SEA_POINTS.map((point) => findFace(faces, point)).reduce((a, b) => a.union(b));
  const sea = areas
    .filter(({ tags }) => tags.place === 'islet')
    .reduce((water, islet) => water.difference(convertToJts(islet)), openWater);

  return {
    earth: createGridFeature({ type: 'Polygon', coordinates: [BORDER] }, { kind: 'earth' }),
    sea: createGridFeature(convertToGeoJson(sea), { kind: 'ocean' }),
    landuse: Object.entries(LANDUSE_POINTS).flatMap(([kind, points]) =>
      points.map((point) => createGridFeature(convertToGeoJson(findFace(faces, point)), { kind })),
    ),
  };
}
