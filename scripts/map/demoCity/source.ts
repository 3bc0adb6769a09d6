// Reads the OpenStreetMap QA tiles of Montevideo into one integer grid.
import fs from 'node:fs';

import { classifyRings, VectorTile } from '@mapbox/vector-tile';
import type { Feature, Geometry, MultiLineString, Point, Polygon, Position } from 'geojson';
import { PbfReader } from 'pbf';

import { createFeature, projectToTileGrid, unprojectFromTileGrid } from '../geometry';

const INPUT_DIRECTORY = new URL(
  '../node_modules/@mapbox/mvt-fixtures/real-world/osm-qa-montevideo/',
  import.meta.url,
);
const SOURCE_ZOOM = 12;
const TILE_EXTENT = 2 ** 20;
const ORIGIN_TILE = { x: 1407, y: 2471 };
const SNAP_DISTANCE = 16;

export const GRID_WIDTH = 4 * TILE_EXTENT;
export const GRID_HEIGHT = 2 * TILE_EXTENT;
export const METRES_PER_GRID_UNIT = 0.00765;

export type Tags = Partial<Record<string, string>>;
export type GridGeometry = Exclude<Geometry, { type: 'GeometryCollection' }>;
type Tagged<Shape> = Shape & { tags: Tags };

/** Coordinates are in grid units. */
export type Source = {
  points: Tagged<Point>[];
  lines: Tagged<MultiLineString>[];
  areas: Tagged<Polygon>[];
};

export function projectToGrid(lngLat: Position): Position {
  const [x, y] = projectToTileGrid(lngLat, SOURCE_ZOOM);
  return [(x - ORIGIN_TILE.x) * TILE_EXTENT, (y - ORIGIN_TILE.y) * TILE_EXTENT];
}

export function unprojectFromGrid([x, y]: Position): Position {
  const tilePosition = [ORIGIN_TILE.x + x / TILE_EXTENT, ORIGIN_TILE.y + y / TILE_EXTENT];
  return unprojectFromTileGrid(tilePosition, SOURCE_ZOOM);
}

type NestedPositions = Position | NestedPositions[];

function isPosition(coordinates: NestedPositions): coordinates is Position {
  return typeof coordinates[0] === 'number';
}

function unprojectAll(coordinates: NestedPositions): NestedPositions {
  return isPosition(coordinates) ? unprojectFromGrid(coordinates) : coordinates.map(unprojectAll);
}

export function createGridFeature(
  { type, coordinates }: GridGeometry,
  properties: object,
): Feature {
  // unprojectAll keeps the nesting depth that `type` requires.
  return createFeature({ type, coordinates: unprojectAll(coordinates) } as Geometry, properties);
}

/** Clipping rounds the two halves of a way differently, so vertices on tile edges are merged. */
function snapVertex([x, y]: Position, edgeVertices: Position[]): Position {
  if (x % TILE_EXTENT !== 0 && y % TILE_EXTENT !== 0) return [x, y];
  const match = edgeVertices.find((edge) => Math.hypot(edge[0] - x, edge[1] - y) < SNAP_DISTANCE);
  if (!match) edgeVertices.push([x, y]);
  return match ?? [x, y];
}

export function readSource(): Source {
  const source: Source = { points: [], lines: [], areas: [] };
  const edgeVertices: Position[] = [];

  for (const fileName of fs.readdirSync(INPUT_DIRECTORY).sort()) {
    const [, tileX, tileY] = fileName.replace('.mvt', '').split('-').map(Number);
    const left = (tileX - ORIGIN_TILE.x) * TILE_EXTENT;
    const top = (tileY - ORIGIN_TILE.y) * TILE_EXTENT;
    const convertPath = (path: { x: number; y: number }[]) =>
      path.map(({ x, y }) => snapVertex([left + x, top + y], edgeVertices));
    const bytes = fs.readFileSync(new URL(fileName, INPUT_DIRECTORY));
    const layer = new VectorTile(new PbfReader(bytes)).layers.osm;

    for (let index = 0; index < layer.length; index++) {
      const feature = layer.feature(index);
      // Only the `@` metadata tags have values that are not strings.
      const tags = feature.properties as Tags;
      const paths = feature.loadGeometry();
      const geometryType = ['Unknown', 'Point', 'LineString', 'Polygon'][feature.type];

      if (geometryType === 'Point') {
        source.points.push({ tags, type: 'Point', coordinates: convertPath(paths[0])[0] });
      } else if (geometryType === 'LineString') {
        const coordinates = paths.map(convertPath).filter((path) => path.length > 1);
        source.lines.push({ tags, type: 'MultiLineString', coordinates });
      } else {
        const polygons = classifyRings(paths).map((rings) => rings.map(convertPath));
        for (const coordinates of polygons.filter(([outerRing]) => outerRing.length > 3)) {
          source.areas.push({ tags, type: 'Polygon', coordinates });
        }
      }
    }
  }
  return source;
}
