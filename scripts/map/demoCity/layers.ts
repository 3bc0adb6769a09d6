// Maps OpenStreetMap tags to the parts of the Protomaps schema that the app's style draws.
import LineMerger from 'jsts/org/locationtech/jts/operation/linemerge/LineMerger.js';

import { findLabelPoint, getMinZoom } from '../geometry';
import { createGridFeature, METRES_PER_GRID_UNIT, type Source, type Tags } from './source';
import { combineLines, convertToGeoJson, convertToJts, type JtsGeometry } from './topology';

const ROAD_CLASSES = [
  { kind: 'highway', minZoom: 8, tagValues: ['motorway'] },
  { kind: 'major_road', minZoom: 10, tagValues: ['trunk', 'primary', 'secondary'] },
  { kind: 'major_road', minZoom: 12, tagValues: ['tertiary'] },
  { kind: 'minor_road', minZoom: 12, tagValues: ['residential', 'unclassified', 'living_street'] },
  { kind: 'minor_road', minZoom: 14, tagValues: ['service'] },
  { kind: 'path', minZoom: 14, tagValues: ['pedestrian'] },
  { kind: 'path', minZoom: 15, tagValues: ['footway', 'path', 'cycleway', 'steps', 'track'] },
];
const LANDUSE_TAG_KEYS = ['leisure', 'natural', 'landuse', 'amenity', 'aeroway', 'tourism'];
const LANDUSE_TAG_VALUES: Record<string, string[]> = {
  park: ['park', 'garden', 'recreation_ground', 'village_green', 'golf_course', 'zoo'],
  grass: ['grass', 'meadow', 'pitch', 'playground', 'cemetery'],
  wood: ['forest', 'wood', 'wetland', 'scrub'],
  beach: ['beach', 'sand'],
  hospital: ['hospital'],
  school: ['school', 'university', 'college'],
  industrial: ['industrial', 'aerodrome'],
};
const MIN_LABELLED_AREA_M2 = 3000;
const PARK_ZOOMS_BY_AREA_M2 = [
  [60_000, 14],
  [15_000, 15],
  [0, 16],
];
const PLACE_CLASSES: Record<string, object> = {
  city: { kind: 'locality', min_zoom: 11 },
  suburb: { kind: 'neighbourhood', min_zoom: 12 },
  neighbourhood: { kind: 'neighbourhood', min_zoom: 15 },
};

function hasTag(tags: Tags, key: string, values: string[]): boolean {
  return values.includes(tags[key] ?? '');
}

function getRoadProperties({ highway = '', railway, name }: Tags) {
  if (railway === 'rail') return { kind: 'rail', min_zoom: 13 };
  const tagValue = highway.replace('_link', '');
  const roadClass = ROAD_CLASSES.find(({ tagValues }) => tagValues.includes(tagValue));
  return (
    roadClass && { kind: roadClass.kind, kind_detail: highway, min_zoom: roadClass.minZoom, name }
  );
}

function getLanduseKind(tags: Tags) {
  return Object.keys(LANDUSE_TAG_VALUES).find((kind) =>
    LANDUSE_TAG_KEYS.some((key) => hasTag(tags, key, LANDUSE_TAG_VALUES[kind])),
  );
}

/** Joins the ways of each street, so that its label has room. */
export function buildRoads({ lines }: Source) {
  const streets = new Map<string, { properties: object; ways: Source['lines'] }>();
  for (const line of lines) {
    const properties = getRoadProperties(line.tags);
    if (!properties) continue;
    const key = JSON.stringify(properties);
    streets.set(key, { properties, ways: [...(streets.get(key)?.ways ?? []), line] });
  }

  return [...streets.values()].flatMap(({ properties, ways }) => {
    const merger = new LineMerger();
    merger.add(combineLines(ways));
    const mergedLines: JtsGeometry[] = merger.getMergedLineStrings().toArray();
    return mergedLines.map((line) => createGridFeature(convertToGeoJson(line), properties));
  });
}

export function buildInlandWater({ lines, areas }: Source) {
  const lakes = areas.filter(
    ({ tags }) => tags.natural === 'water' || tags.waterway === 'riverbank',
  );
  const rivers = lines.filter(({ tags }) => hasTag(tags, 'waterway', ['river', 'stream', 'canal']));
  return [
    ...lakes.map((lake) => createGridFeature(lake, { kind: 'water' })),
    ...rivers.map((river) => createGridFeature(river, { kind: 'river', min_zoom: 11 })),
  ];
}

export function buildLanduse({ areas }: Source) {
  return areas.flatMap((area) => {
    const kind = getLanduseKind(area.tags);
    return kind && !area.tags.building ? createGridFeature(area, { kind }) : [];
  });
}

export function buildBuildings({ areas }: Source) {
  return areas
    .filter(({ tags }) => tags.building)
    .map((area) => createGridFeature(area, { kind: 'building', min_zoom: 15 }));
}

export function buildPlaces({ points }: Source) {
  return points.flatMap((point) => {
    const { place = '', name } = point.tags;
    return place in PLACE_CLASSES
      ? createGridFeature(point, { ...PLACE_CLASSES[place], name })
      : [];
  });
}

/** Labels the largest part of each named park or beach. */
export function buildParkLabels({ areas }: Source) {
  const parts = areas
    .filter(({ tags }) => tags.name && ['park', 'beach'].includes(getLanduseKind(tags) ?? ''))
    .map((area) => ({ ...area, areaM2: convertToJts(area).getArea() * METRES_PER_GRID_UNIT ** 2 }))
    .filter(({ areaM2 }) => areaM2 > MIN_LABELLED_AREA_M2)
    .sort((a, b) => a.areaM2 - b.areaM2);
  const largestPartsByName = new Map(parts.map((part) => [part.tags.name, part]));

  return [...largestPartsByName.values()].map(({ tags, coordinates, areaM2 }) =>
    createGridFeature(findLabelPoint(coordinates, 500), {
      kind: getLanduseKind(tags),
      name: tags.name,
      min_zoom: getMinZoom(areaM2, PARK_ZOOMS_BY_AREA_M2),
    }),
  );
}
