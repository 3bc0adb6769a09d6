import type { LocationFix } from '@/adapters/types';
import { offsetPosition } from '@/dev/demo/places';
import type { PointCursor } from '@/store/sosStore';
import { DAY_MS } from '@/utils/time';

import { filterFixes } from './pointFilter';

const HELD_AT_MS = 1_800_000_000_000;

function buildFix(second: number, northM = 0): LocationFix {
  const capturedAtMs = HELD_AT_MS + second * 1_000;
  return { ...offsetPosition({ lat: 10, lng: 20 }, northM, 0), accuracyM: 5, capturedAtMs };
}

/** Delivers each batch at `nowSecond`, and returns the seconds of the fixes that became points. */
function listPointSeconds(batches: LocationFix[][], nowSecond = 1_000): number[] {
  let cursor: PointCursor = { nextIndex: 0, lastFix: null };
  return batches.flatMap((fixes) => {
    const nowMs = HELD_AT_MS + nowSecond * 1_000;
    const result = filterFixes(cursor, fixes, { heldAtMs: HELD_AT_MS, nowMs });
    cursor = result.cursor;
    return result.points.map((point) => (point.capturedAtMs - HELD_AT_MS) / 1_000);
  });
}

test('takes a point every 15 s while standing still, and at once after a 25 m move', () => {
  const standing = Array.from({ length: 63 }, (_, second) => [buildFix(second)]);

  expect(listPointSeconds([...standing, [buildFix(63, 25)]])).toEqual([0, 15, 30, 45, 60, 63]);
});

test('measures the distance from the last point, not from the last fix', () => {
  expect(listPointSeconds([[buildFix(0), buildFix(1, 19), buildFix(2, 21)]])).toEqual([0, 2]);
});

test('sorts the fixes of one batch by time', () => {
  expect(listPointSeconds([[buildFix(30), buildFix(0), buildFix(15)]])).toEqual([0, 15, 30]);
});

test('drops a fix that the OS delivers after a newer one', () => {
  expect(listPointSeconds([[buildFix(300)], [buildFix(5, 500)]])).toEqual([300]);
});

test('continues with correct fixes after one stamped a year ahead', () => {
  const yearSeconds = (365 * DAY_MS) / 1_000;

  expect(listPointSeconds([[buildFix(yearSeconds)], [buildFix(5)]])).toEqual([yearSeconds, 5]);
});

test('does not share a cached fix from before the hold', () => {
  expect(listPointSeconds([[buildFix(-3_600, 900)], [buildFix(1)]])).toEqual([1]);
});

test('still takes points when satellite time is 10 minutes behind the phone', () => {
  expect(listPointSeconds([[buildFix(-600)], [buildFix(-585)]])).toEqual([-585]);
});

test('skips a failed fix at (0, 0)', () => {
  expect(listPointSeconds([[{ ...buildFix(0), lat: 0, lng: 0 }, buildFix(1)]])).toEqual([1]);
});

test('does not count crossing the antimeridian as a long move', () => {
  const fixes = [179.99999, -179.99999].map((lng, second) => ({ ...buildFix(second), lng }));

  expect(listPointSeconds([fixes])).toEqual([0]);
});
