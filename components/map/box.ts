import type { MapPoint } from '@/utils/mercator';

export type Box = { left: number; top: number; right: number; bottom: number };

export function createBox({ x, y }: MapPoint, radius = 0): Box {
  return { left: x - radius, top: y - radius, right: x + radius, bottom: y + radius };
}

export function mergeBoxes(boxes: readonly Box[]): Box {
  return {
    left: Math.min(...boxes.map((box) => box.left)),
    top: Math.min(...boxes.map((box) => box.top)),
    right: Math.max(...boxes.map((box) => box.right)),
    bottom: Math.max(...boxes.map((box) => box.bottom)),
  };
}

export function getBoxCenter({ left, top, right, bottom }: Box): MapPoint {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

export function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}
