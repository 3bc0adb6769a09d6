import { Buffer } from 'node:buffer';
import fs from 'node:fs';

import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature } from 'geojson';
import { zxyToTileId } from 'pmtiles';
import { BufferWriter, Compression, S2PMTilesWriter, TileType } from 's2-pmtiles';

import { projectToTileGrid } from './geometry';

// Keeps a bound that lies on a tile edge from selecting the neighbouring tile.
const EDGE_MARGIN_DEGREES = 1e-6;
const TILE_EXTENT = 4096;
const HEADER_OFFSETS = { magicNumber: 0, bounds: 102, centerZoom: 118, center: 119 };

/** `bounds` is west, south, east, north. */
type Coverage = { minZoom: number; maxZoom: number; bounds: number[] };
type TileAddress = { id: number; z: number; x: number; y: number };
type LayerIndex = { name: string; index: GeoJSONVT };
type ArchiveOptions = {
  outputUrl: URL;
  layers: Record<string, Feature[]>;
  coverage: Coverage;
  attribution: string;
};

function listTileAddresses({ minZoom, maxZoom, bounds: [west, south, east, north] }: Coverage) {
  const addresses: TileAddress[] = [];
  for (let z = minZoom; z <= maxZoom; z++) {
    const northWest = [west + EDGE_MARGIN_DEGREES, north - EDGE_MARGIN_DEGREES];
    const southEast = [east - EDGE_MARGIN_DEGREES, south + EDGE_MARGIN_DEGREES];
    const [minX, minY] = projectToTileGrid(northWest, z).map(Math.floor);
    const [maxX, maxY] = projectToTileGrid(southEast, z).map(Math.floor);
    for (let x = minX; x <= maxX; x++) {
      for (let y = minY; y <= maxY; y++) addresses.push({ id: zxyToTileId(z, x, y), z, x, y });
    }
  }
  return addresses.sort((first, second) => first.id - second.id);
}

/** Returns null for an empty tile. A feature first appears one zoom below its `min_zoom`. */
function encodeTile(layerIndexes: LayerIndex[], { z, x, y }: TileAddress, maxZoom: number) {
  const tileLayers = layerIndexes.flatMap(({ name, index }) => {
    const tile = index.getTile(z, x, y);
    const features = tile?.features.filter(
      ({ tags }) => z === maxZoom || z >= Number(tags?.min_zoom ?? 0) - 1,
    );
    return features?.length ? [[name, { ...tile, features }]] : [];
  });
  if (tileLayers.length === 0) return null;
  return fromGeojsonVt(Object.fromEntries(tileLayers), { version: 2, extent: TILE_EXTENT });
}

/**
 * s2-pmtiles writes only "PM" of the magic number, which strict readers refuse, and leaves the
 * bounds and centre at 0, which readers treat as an empty extent.
 */
function completeHeader(archive: Buffer, { minZoom, bounds }: Coverage) {
  archive.write('PMTiles', HEADER_OFFSETS.magicNumber);
  const [west, south, east, north] = bounds;
  const writeDegrees = (values: number[], offset: number) =>
    values.forEach((degrees, index) =>
      archive.writeInt32LE(Math.round(degrees * 1e7), offset + index * 4),
    );
  writeDegrees(bounds, HEADER_OFFSETS.bounds);
  writeDegrees([(west + east) / 2, (south + north) / 2], HEADER_OFFSETS.center);
  archive.writeUInt8(minZoom, HEADER_OFFSETS.centerZoom);
}

/** Tiles `layers` (GeoJSON features by layer name) and writes them as a PMTiles v3 archive. */
export async function writeArchive({ outputUrl, layers, coverage, attribution }: ArchiveOptions) {
  const { maxZoom } = coverage;
  const layerIndexes = Object.entries(layers).map(([name, features]) => ({
    name,
    index: new GeoJSONVT(
      { type: 'FeatureCollection', features },
      { maxZoom, tolerance: 3, buffer: 64, extent: TILE_EXTENT },
    ),
  }));

  const output = new BufferWriter();
  const writer = new S2PMTilesWriter(output, TileType.Pbf, Compression.Gzip);
  for (const address of listTileAddresses(coverage)) {
    const tile = encodeTile(layerIndexes, address, maxZoom);
    if (tile) await writer.writeTileXYZ(address.z, address.x, address.y, tile);
  }
  await writer.commit({
    attribution,
    vector_layers: Object.keys(layers).map((id) => ({ id, fields: {} })),
  });

  const archive = Buffer.from(output.commit());
  completeHeader(archive, coverage);
  fs.writeFileSync(outputUrl, archive);
  console.log(`${outputUrl.pathname}: ${archive.length} bytes`);
}
