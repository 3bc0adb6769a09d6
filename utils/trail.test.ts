import { MAX_TRAIL_POINT_COUNT } from '@/constants/sos';

import { hasSequenceGap, mergeTrail } from './trail';

const buildPoint = (sequenceNumber: number, lat = 10, lng = 20) => ({ sequenceNumber, lat, lng });
const buildRange = (count: number) => Array.from({ length: count }, (_, index) => index);

test('orders points 3, 1, 2 as 1, 2, 3', () => {
  const trail = [3, 1, 2].reduce(
    (points, sequenceNumber) => mergeTrail(points, [buildPoint(sequenceNumber)]),
    [] as ReturnType<typeof buildPoint>[],
  );

  expect(trail.map((point) => point.sequenceNumber)).toEqual([1, 2, 3]);
});

test('returns the same array for a repeated point', () => {
  const trail = [buildPoint(0), buildPoint(1)];

  expect(mergeTrail(trail, [buildPoint(1)])).toBe(trail);
});

test('bounds a long trail and keeps its first point, its corner and its newest point', () => {
  const cornerIndex = 700;
  const points = buildRange(3_000).map((index) =>
    buildPoint(index, Math.min(index, cornerIndex) / 5_000, Math.max(index, cornerIndex) / 5_000),
  );

  const sequenceNumbers = mergeTrail([], points).map((point) => point.sequenceNumber);

  expect(sequenceNumbers).toHaveLength(MAX_TRAIL_POINT_COUNT);
  expect(sequenceNumbers).toEqual(expect.arrayContaining([0, cornerIndex, 2_999]));
});

test('does not treat crossing the antimeridian as a corner', () => {
  const zigzag = buildRange(MAX_TRAIL_POINT_COUNT - 2).map((index) =>
    buildPoint(index + 3, index % 2, -179 + index / 100),
  );
  const crossing = [buildPoint(0, 5, 179), buildPoint(1, 5.5, 179.75), buildPoint(2, 6, -179.5)];

  const trail = mergeTrail(crossing, zigzag);

  expect(trail.slice(0, 2).map((point) => point.sequenceNumber)).toEqual([0, 2]);
});

test.each([
  { trail: [], sequenceNumber: 0, expected: false },
  { trail: [], sequenceNumber: 4, expected: true },
  { trail: [buildPoint(4)], sequenceNumber: 5, expected: false },
  { trail: [buildPoint(4)], sequenceNumber: 6, expected: true },
  { trail: [buildPoint(4)], sequenceNumber: 2, expected: false },
])(
  'reports a gap before point $sequenceNumber: $expected',
  ({ trail, sequenceNumber, expected }) => {
    expect(hasSequenceGap(trail, buildPoint(sequenceNumber))).toBe(expected);
  },
);
