import * as fc from 'fast-check';

import { colorsByScheme } from '@/styles/theme';
import { buildTime } from '@/test/builders';
import '@/test/frozenClock';
import { buildPin, buildSpreadPins, HOME } from '@/test/mapBuilders';
import { createProjection } from '@/utils/mercator';
import { HOUR_MS } from '@/utils/time';

import { doBoxesOverlap, type Box } from './box';
import { createShapes } from './createShapes';
import { BUBBLE_SIZE, COMPACT_PIN_SIZE, getPinWidth, PIN_SIZE } from './pinClusters';
import { layOutPins, type MarkerPlacement } from './pinLayout';

/** Absorbs the rounding of a round trip through coordinates. */
const TOLERANCE = 0.01;
const FLATMATES = ['Ana', 'Leo', 'Priya', 'Sam'].map((name) => buildPin(name));
const CROWD = Array.from({ length: 200 }, (_, index) => buildPin(`Guest ${index}`));

function getMarkerFrame(placement: MarkerPlacement) {
  if (placement.kind === 'pin') {
    const width = getPinWidth(placement.pin.person.displayName);
    return { width, height: PIN_SIZE.height, anchorOffsetY: PIN_SIZE.tipOffsetY };
  }
  return placement.kind === 'bubble'
    ? { width: BUBBLE_SIZE, height: BUBBLE_SIZE, anchorOffsetY: BUBBLE_SIZE / 2 }
    : { ...COMPACT_PIN_SIZE, anchorOffsetY: COMPACT_PIN_SIZE.height };
}

function getMarkerBox(placement: MarkerPlacement, zoom: number): Box {
  const { x, y } = createProjection(zoom, HOME.lng).project(placement.position);
  const { width, height, anchorOffsetY } = getMarkerFrame(placement);
  const top = y - anchorOffsetY;
  return {
    left: x - width / 2 + TOLERANCE,
    right: x + width / 2,
    top: top + TOLERANCE,
    bottom: top + height,
  };
}

function countOverlaps(placements: MarkerPlacement[], zoom: number): number {
  const boxes = placements.map((placement) => getMarkerBox(placement, zoom));
  return boxes.filter((box, index) =>
    boxes.slice(0, index).some((other) => doBoxesOverlap(box, other)),
  ).length;
}

const listIds = (placements: MarkerPlacement[]) => placements.map(({ id }) => id);

test('a pin with room around it marks its exact position', () => {
  const pins = [buildPin('Ana'), buildPin('Leo', { lat: HOME.lat + 0.01 })];

  expect(layOutPins(pins, 15, null)).toMatchObject([
    { kind: 'pin', position: HOME },
    { kind: 'pin', position: { lat: HOME.lat + 0.01, lng: HOME.lng } },
  ]);
});

test.each([0, 4, 8, 12, 15.5, 18])(
  'four members at one position each get a marker of their own at zoom %d',
  (zoom) => {
    const placements = layOutPins(FLATMATES, zoom, null);

    expect(listIds(placements)).toEqual(['Ana', 'Leo', 'Priya', 'Sam']);
    expect(countOverlaps(placements, zoom)).toBe(0);
  },
);

test('selecting a flatmate moves nobody', () => {
  expect(layOutPins(FLATMATES, 15, 'Sam')).toEqual(layOutPins(FLATMATES, 15, null));
});

test('pins on both sides of the antimeridian are kept apart', () => {
  const pins = [buildPin('Ana', { lng: 179.9999 }), buildPin('Leo', { lng: -179.9999 })];

  expect(layOutPins(pins, 12, null).map(({ kind }) => kind)).toEqual(['compactPin', 'compactPin']);
});

test('200 members at one position become seven pins and a count', () => {
  const placements = layOutPins(CROWD, 15, null);

  expect(placements).toHaveLength(8);
  expect(placements.at(-1)).toMatchObject({ kind: 'overflow', hiddenPins: { length: 193 } });
});

test('a crowd never hides an SOS or the selected member, however old their pins', () => {
  const at = buildTime(-HOUR_MS);
  const pins = [...CROWD, buildPin('Ana', { at, isSos: true }), buildPin('Leo', { at })];

  expect(listIds(layOutPins(pins, 15, 'Leo'))).toEqual(expect.arrayContaining(['Ana', 'Leo']));
});

test('200 members across a city become bubbles, and the newest share keeps its pin', () => {
  const pins = [...buildSpreadPins(199), buildPin('Ana', { at: buildTime(HOUR_MS) })];

  const placements = layOutPins(pins, 12, null);

  expect(listIds(placements.filter(({ kind }) => kind !== 'bubble'))).toEqual(['Ana']);
});

/** Returns 200 spread pins, of which the one in the middle is the newest. */
function buildPinsAroundNewest() {
  return buildSpreadPins(200).map((pin, index) =>
    index === 110 ? { ...pin, at: buildTime(HOUR_MS) } : pin,
  );
}

test('a bubble that a pin displaced has a leader line from its first member', () => {
  const placements = layOutPins(buildPinsAroundNewest(), 12, null);
  const displaced = placements.filter((each) => each.kind === 'bubble' && each.isDisplaced);

  const { leaderLines } = createShapes(placements, [], colorsByScheme.light);

  expect(displaced).not.toHaveLength(0);
  expect(leaderLines.map(({ target }) => target).reverse()).toEqual(
    displaced.map(({ position }) => position),
  );
});

test('bubbles keep clear of a pin among them', () => {
  const pins = buildPinsAroundNewest();

  expect(countOverlaps(layOutPins(pins, 12, null), 12)).toBe(0);
});

test('an SOS and the selected member keep their pins among bubbles', () => {
  const pins = [...buildSpreadPins(200), buildPin('Ana', { at: buildTime(-HOUR_MS), isSos: true })];

  const placements = layOutPins(pins, 12, 'Guest 199');

  expect(listIds(placements)).toEqual(expect.arrayContaining(['Ana', 'Guest 199']));
});

test('no markers overlap and nobody is lost, for any positions and zoom', () => {
  const offset = fc.integer({ min: -2000, max: 2000 }).map((units) => units / 100_000);
  const offsets = fc.array(fc.tuple(offset, offset), { maxLength: 60, size: 'max' });

  fc.assert(
    fc.property(offsets, fc.integer({ min: 1, max: 18 }), (pinOffsets, zoom) => {
      const pins = pinOffsets.map(([north, east], index) =>
        buildPin(`Guest ${index}`, { lat: HOME.lat + north, lng: HOME.lng + east }),
      );

      const placements = layOutPins(pins, zoom, null);

      expect(countOverlaps(placements, zoom)).toBe(0);
      expect(
        placements.flatMap((each) => ('pin' in each ? each.pin : each.hiddenPins)),
      ).toHaveLength(pins.length);
    }),
    { seed: 1 },
  );
});
