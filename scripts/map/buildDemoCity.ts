// Builds the street tiles that the development server serves, from OpenStreetMap data.
import { writeArchive } from './archive';
import {
  buildBuildings,
  buildInlandWater,
  buildLanduse,
  buildParkLabels,
  buildPlaces,
  buildRoads,
} from './demoCity/layers';
import { buildOutlinedAreas } from './demoCity/outlines';
import { GRID_HEIGHT, GRID_WIDTH, readSource, unprojectFromGrid } from './demoCity/source';

const source = readSource();
const { earth, sea, landuse } = buildOutlinedAreas(source);
const southWest = unprojectFromGrid([0, GRID_HEIGHT]);
const northEast = unprojectFromGrid([GRID_WIDTH, 0]);

await writeArchive({
  outputUrl: new URL('../../dev/map/montevideo.pmtiles', import.meta.url),
  layers: {
    earth: [earth],
    water: [sea, ...buildInlandWater(source)],
    landuse: [...landuse, ...buildLanduse(source)],
    roads: buildRoads(source),
    buildings: buildBuildings(source),
    places: buildPlaces(source),
    pois: buildParkLabels(source),
  },
  coverage: { minZoom: 10, maxZoom: 15, bounds: [...southWest, ...northEast] },
  attribution: '© OpenStreetMap contributors',
});
