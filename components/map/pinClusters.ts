// Pins that would overlap form a cluster, which is drawn as a grid of compact pins above its members.
// A cluster that is both large and spread out is drawn as bubbles that count its members.
import type { MapPoint, Projection } from '@/utils/mercator';

import { createBox, doBoxesOverlap, getBoxCenter, mergeBoxes, type Box } from './box';
import type { MemberPin } from './types';

/** `tipOffsetY` is the distance from the pin's top edge to the position that it marks. */
export const PIN_SIZE = { height: 88, sosHeight: 120, tipOffsetY: 60 };
export const COMPACT_PIN_SIZE = { width: 78, height: 84 };
export const BUBBLE_SIZE = 48;

/** A pin is as wide as its label, which is estimated from the length of the name. */
const PIN_WIDTHS = { min: 136, max: 184, withoutName: 96, perCharacter: 8 };

const MAX_COLUMN_COUNT = 4;
export const MAX_CELL_COUNT = 2 * MAX_COLUMN_COUNT;
/** The grid ends this far above its members, which leaves room for the leader lines. */
const GRID_GAP = 22;
const MAX_GRID_RISE = 44;
const DOT_RADIUS = 8;
const MIN_SPREAD_MEMBER_COUNT = 2 * MAX_CELL_COUNT;
const MIN_SPREAD_DISTANCE = 2 * BUBBLE_SIZE;

export type ProjectedPin = { pin: MemberPin; point: MapPoint };

type PinCluster = { members: ProjectedPin[]; box: Box };

export function getPinWidth(name: string): number {
  const { min, max, withoutName, perCharacter } = PIN_WIDTHS;
  return Math.min(max, Math.max(min, withoutName + name.length * perCharacter));
}

function getPinBox({ pin, point }: ProjectedPin): Box {
  const width = getPinWidth(pin.person.displayName);
  const top = point.y - PIN_SIZE.tipOffsetY;
  return {
    left: point.x - width / 2,
    right: point.x + width / 2,
    top,
    bottom: top + (pin.isSos ? PIN_SIZE.sosHeight : PIN_SIZE.height),
  };
}

function getMemberBounds(members: readonly ProjectedPin[]): Box {
  return mergeBoxes(members.map(({ point }) => createBox(point)));
}

/** Whether a grid would hide most of `members` and say nothing of where they are. */
export function isSpreadCluster(members: readonly ProjectedPin[]): boolean {
  if (members.length < MIN_SPREAD_MEMBER_COUNT) return false;
  const { left, top, right, bottom } = getMemberBounds(members);
  return Math.max(right - left, bottom - top) >= MIN_SPREAD_DISTANCE;
}

/** Returns the cells of a cluster's grid: left to right, bottom row first, each row centred. */
export function listGridCells(members: readonly ProjectedPin[]): Box[] {
  const bounds = getMemberBounds(members);
  const center = getBoxCenter(bounds);
  const gridBottom = Math.max(bounds.top, center.y - MAX_GRID_RISE) - GRID_GAP;
  const cellCount = Math.min(members.length, MAX_CELL_COUNT);
  const columnCount = Math.ceil(cellCount / Math.ceil(cellCount / MAX_COLUMN_COUNT));
  const { width, height } = COMPACT_PIN_SIZE;

  return Array.from({ length: cellCount }, (_, index) => {
    const rowIndex = Math.floor(index / columnCount);
    const rowLength = Math.min(columnCount, cellCount - rowIndex * columnCount);
    const left = center.x + ((index % columnCount) - rowLength / 2) * width;
    const bottom = gridBottom - rowIndex * height;
    return { left, right: left + width, top: bottom - height, bottom };
  });
}

function createCluster(members: ProjectedPin[]): PinCluster {
  if (members.length === 1 || isSpreadCluster(members))
    return { members, box: mergeBoxes(members.map(getPinBox)) };
  const centerDot = createBox(getBoxCenter(getMemberBounds(members)), DOT_RADIUS);
  return { members, box: mergeBoxes([...listGridCells(members), centerDot]) };
}

/** Returns `clusters` plus `cluster`, merged with every cluster that it touches as it grows. */
function addCluster(clusters: PinCluster[], cluster: PinCluster): PinCluster[] {
  const neighbour = clusters.find(({ box }) => doBoxesOverlap(box, cluster.box));
  if (!neighbour) return [...clusters, cluster];
  return addCluster(
    clusters.filter((other) => other !== neighbour),
    createCluster([...neighbour.members, ...cluster.members]),
  );
}

/** No two of the returned boxes overlap. A pin with room around it is a cluster of one. */
export function clusterPins(pins: readonly MemberPin[], projection: Projection): PinCluster[] {
  return pins
    .map((pin) => createCluster([{ pin, point: projection.project(pin) }]))
    .reduce<PinCluster[]>(addCluster, []);
}
