import type { Coordinates, MapCamera } from '@/adapters/types';
import type { TileCoverage } from '@/api/generated';
import { createProjection, getCentralLongitude, WORLD_SIZE } from '@/utils/mercator';

import { createBox, getBoxCenter, mergeBoxes, type Box } from './box';
import { clusterPins } from './pinClusters';
import type { MapInsets, MemberPin } from './types';

export const STREET_ZOOM = 15.5;
/** The closest zoom at which the bundled world map still shows town names. */
export const TOWN_ZOOM = 8;

const ZOOM_STEP = 0.25;
/** Markers keep their size as the map zooms out, so more steps than this rarely gain anything. */
const MAX_ZOOM_STEP_COUNT = 12;
/** Older parts of a long trail are left out of the frame, so that the pin's streets stay legible. */
const FRAMED_TRAIL_POINT_COUNT = 100;
/** If nothing fits, a wider frame is preferred only when it lowers the overflow ratio this much. */
const MIN_OVERFLOW_GAIN = 0.02;
/** Main roads have names from about this zoom. */
export const MIN_SOS_ZOOM = 13.75;
const TRAIL_MARGIN = 20;
const EMPTY_MAP_CAMERA = { center: { lat: 15, lng: 0 }, zoom: 1.5 };

export type Viewport = MapInsets & { width: number; height: number };

export type FramingInput = {
  pins: readonly MemberPin[];
  trail: readonly Coordinates[];
  selectedUserId: string | null;
  viewport: Viewport;
  /** Null where street tiles cannot be drawn at all. */
  coverage: TileCoverage | null;
};

function isCovered({ lat, lng }: Coordinates, coverage: TileCoverage | null): boolean {
  return (
    coverage !== null &&
    lat >= coverage.south &&
    lat <= coverage.north &&
    lng >= coverage.west &&
    lng <= coverage.east
  );
}

/** Returns the factor by which `box` exceeds the uncovered part of `viewport`; at most 1 if it fits. */
function getOverflowRatio(box: Box, { width, height, top, bottom }: Viewport): number {
  const visibleHeight = Math.max(1, height - top - bottom);
  return Math.max((box.right - box.left) / width, (box.bottom - box.top) / visibleHeight);
}

/** Returns the camera that shows `position` in the middle of the uncovered part of `viewport`. */
export function centerCamera(
  position: Coordinates,
  zoom: number,
  { top, bottom }: Viewport,
): MapCamera {
  const { project, unproject } = createProjection(zoom, position.lng);
  const { x, y } = project(position);
  return { center: unproject({ x, y: y + (bottom - top) / 2 }), zoom };
}

/** Returns the closest camera that shows the selected pin, or else every pin and the trail. */
function fitCamera(
  { pins, trail, selectedUserId, viewport, coverage }: FramingInput,
  streetZoom: number,
): MapCamera {
  const selectedPin = pins.find((pin) => pin.person.userId === selectedUserId);
  const framedPins = selectedPin ? [selectedPin] : pins;
  const framedTrail = selectedPin ? [] : trail.slice(-FRAMED_TRAIL_POINT_COUNT);
  const positions = [...framedPins, ...framedTrail];
  // Both renderers refuse a zoom at which the world is shorter than the view.
  const minZoom = Math.max(0, Math.log2(viewport.height / WORLD_SIZE));
  if (positions.length === 0) return EMPTY_MAP_CAMERA;
  const centralLng = getCentralLongitude(positions);

  function measureGeometry(zoom: number, trailMargin: number): Box {
    const { project, convertMetresToPoints } = createProjection(zoom, centralLng);
    return mergeBoxes([
      ...framedPins.map((pin) =>
        createBox(project(pin), convertMetresToPoints(pin.accuracyM ?? 0, pin.lat)),
      ),
      ...framedTrail.map((point) => createBox(project(point), trailMargin)),
    ]);
  }

  function measureFrame(zoom: number) {
    const markerBoxes = clusterPins(pins, createProjection(zoom, centralLng))
      .filter(({ members }) => !selectedPin || members.some(({ pin }) => pin === selectedPin))
      .map(({ box }) => box);
    const box = mergeBoxes([measureGeometry(zoom, TRAIL_MARGIN), ...markerBoxes]);
    return { zoom, box, overflowRatio: getOverflowRatio(box, viewport) };
  }

  const maxZoom = framedPins.every((pin) => isCovered(pin, coverage)) ? streetZoom : TOWN_ZOOM;
  const geometryZoom = -Math.log2(getOverflowRatio(measureGeometry(0, 0), viewport));
  const startZoom = Math.min(maxZoom, Math.floor(geometryZoom / ZOOM_STEP) * ZOOM_STEP);
  let bestFrame = measureFrame(Math.max(minZoom, startZoom));
  for (
    let stepCount = 1;
    stepCount <= MAX_ZOOM_STEP_COUNT && bestFrame.overflowRatio > 1;
    stepCount++
  ) {
    const frame = measureFrame(Math.max(minZoom, startZoom - stepCount * ZOOM_STEP));
    if (
      frame.overflowRatio < bestFrame.overflowRatio - MIN_OVERFLOW_GAIN ||
      frame.overflowRatio <= 1
    )
      bestFrame = frame;
  }

  const { box, zoom } = bestFrame;
  return centerCamera(
    createProjection(zoom, centralLng).unproject(getBoxCenter(box)),
    zoom,
    viewport,
  );
}

/** `fitCamera`, except that the trail of an active SOS gives way to the streets around its pin. */
export function frameCamera(input: FramingInput): MapCamera {
  const camera = fitCamera(input, STREET_ZOOM);
  const [pin] = input.pins;
  const showsSosStreets = pin?.isSos && isCovered(pin, input.coverage) && input.trail.length > 0;
  return showsSosStreets && camera.zoom < MIN_SOS_ZOOM
    ? fitCamera({ ...input, trail: [] }, MIN_SOS_ZOOM)
    : camera;
}
