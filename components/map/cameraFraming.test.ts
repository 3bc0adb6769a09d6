import type { Coordinates, MapCamera } from '@/adapters/types';
import { buildPin, CITY_COVERAGE, HOME } from '@/test/mapBuilders';
import '@/test/frozenClock';
import { createProjection } from '@/utils/mercator';

import {
  frameCamera,
  MIN_SOS_ZOOM,
  STREET_ZOOM,
  TOWN_ZOOM,
  type FramingInput,
} from './cameraFraming';

const VIEWPORT = { width: 390, height: 660, top: 110, bottom: 240 };
const ACROSS_TOWN = { lat: -34.86, lng: -56.05 };

function frameWith(input: Partial<FramingInput>): MapCamera {
  return frameCamera({
    pins: [buildPin('Ana')],
    trail: [],
    selectedUserId: null,
    viewport: VIEWPORT,
    coverage: CITY_COVERAGE,
    ...input,
  });
}

function isUncovered(position: Coordinates, { center, zoom }: MapCamera): boolean {
  const { project } = createProjection(zoom, center.lng);
  const x = project(position).x - project(center).x + VIEWPORT.width / 2;
  const y = project(position).y - project(center).y + VIEWPORT.height / 2;
  return x > 0 && x < VIEWPORT.width && y > VIEWPORT.top && y < VIEWPORT.height - VIEWPORT.bottom;
}

test('frames one pin at street level', () => {
  expect(frameWith({}).zoom).toBe(STREET_ZOOM);
});

test('keeps every pin clear of the header and the sheet', () => {
  const pins = [buildPin('Ana'), buildPin('Leo', { lat: -34.82 }), buildPin('Sam', ACROSS_TOWN)];

  const camera = frameWith({ pins });

  expect(pins.filter((pin) => !isUncovered(pin, camera))).toEqual([]);
});

test('frames only the selected pin', () => {
  const camera = frameWith({
    pins: [buildPin('Ana'), buildPin('Leo', ACROSS_TOWN)],
    selectedUserId: 'Leo',
  });

  expect([isUncovered(ACROSS_TOWN, camera), isUncovered(HOME, camera)]).toEqual([true, false]);
});

test('frames pins on both sides of the antimeridian by the short way', () => {
  const pins = [buildPin('Ana', { lat: -17, lng: 179 }), buildPin('Leo', { lat: -17, lng: -179 })];

  const camera = frameWith({ pins });

  expect(Math.abs(camera.center.lng)).toBeCloseTo(180);
  expect(camera.zoom).toBeGreaterThan(6);
});

test('shows the whole circle of an approximate location', () => {
  const twoKilometresNorth = { ...HOME, lat: HOME.lat + 0.0179 };

  expect(
    isUncovered(twoKilometresNorth, frameWith({ pins: [buildPin('Ana', { accuracyM: 2000 })] })),
  ).toBe(true);
});

test('includes a short trail', () => {
  expect(isUncovered(ACROSS_TOWN, frameWith({ trail: [ACROSS_TOWN, HOME] }))).toBe(true);
});

test('leaves out a trail that would hide the street names around an SOS pin', () => {
  const pins = [{ ...buildPin('Ana'), isSos: true }];

  expect(frameWith({ pins, trail: [ACROSS_TOWN, HOME] }).zoom).toBe(MIN_SOS_ZOOM);
});

test('leaves out the start of a long trail', () => {
  const trail = [ACROSS_TOWN, ...Array<Coordinates>(999).fill(HOME)];

  expect(frameWith({ trail }).zoom).toBe(STREET_ZOOM);
});

test.each([
  ['the server has no street tiles', { coverage: null }],
  ['the pin is outside them', { pins: [buildPin('Ana', { lat: 51.48, lng: 0 })] }],
])('stays wide enough for town names when %s', (_, input) => {
  expect(frameWith(input).zoom).toBe(TOWN_ZOOM);
});

test('shows the world when there are no pins', () => {
  expect(frameWith({ pins: [] }).zoom).toBeLessThan(2);
});
