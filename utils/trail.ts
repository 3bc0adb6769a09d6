import { MAX_TRAIL_POINT_COUNT } from '@/constants/sos';

type TrailPoint = { sequenceNumber: number; lat: number; lng: number };

/** The eastward difference from `from` to `to`, the short way round the globe. */
function getLngDelta(from: TrailPoint, to: TrailPoint): number {
  return ((to.lng - from.lng + 540) % 360) - 180;
}

/** How far the line would change without `points[index]`. The two ends are never removable. */
function getSignificance(points: TrailPoint[], index: number): number {
  const [previous, point, next] = [points[index - 1], points[index], points[index + 1]];
  if (!previous || !point || !next) return Infinity;
  const crossProduct =
    getLngDelta(point, previous) * (next.lat - point.lat) -
    getLngDelta(point, next) * (previous.lat - point.lat);
  return Math.abs(crossProduct);
}

/** Visvalingam–Whyatt simplification: drops points on straight stretches first and keeps corners. */
function thinTrail<Point extends TrailPoint>(points: Point[]): Point[] {
  if (points.length <= MAX_TRAIL_POINT_COUNT) return points;

  const keptPoints = [...points];
  const significances = keptPoints.map((_, index) => getSignificance(keptPoints, index));
  while (keptPoints.length > MAX_TRAIL_POINT_COUNT) {
    const index = significances.indexOf(
      significances.reduce((minimum, value) => (value < minimum ? value : minimum)),
    );
    keptPoints.splice(index, 1);
    significances.splice(index, 1);
    significances[index - 1] = getSignificance(keptPoints, index - 1);
    significances[index] = getSignificance(keptPoints, index);
  }
  return keptPoints;
}

/**
 * Adds `points` to `trail` in sequence order, ignoring repeats, and bounds the result to
 * MAX_TRAIL_POINT_COUNT. Returns `trail` itself when no point is new.
 */
export function mergeTrail<Point extends TrailPoint>(trail: Point[], points: Point[]): Point[] {
  const pointsBySequenceNumber = new Map<number, Point>();
  for (const point of [...points, ...trail])
    pointsBySequenceNumber.set(point.sequenceNumber, point);
  if (pointsBySequenceNumber.size === trail.length) return trail;

  return thinTrail(
    [...pointsBySequenceNumber.values()].sort(
      (first, second) => first.sequenceNumber - second.sequenceNumber,
    ),
  );
}

/** Whether points are missing between the end of `trail` and `point`. */
export function hasSequenceGap(trail: TrailPoint[], point: TrailPoint): boolean {
  const expectedSequenceNumber = (trail.at(-1)?.sequenceNumber ?? -1) + 1;
  return point.sequenceNumber > expectedSequenceNumber;
}
