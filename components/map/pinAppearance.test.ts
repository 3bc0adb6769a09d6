import { buildPin } from '@/test/mapBuilders';
import '@/test/frozenClock';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@/utils/time';

import { getPinAppearance } from './pinAppearance';
import type { MemberPin } from './types';

function getAppearanceAtAge(ageMs: number, overrides: Partial<MemberPin> = {}) {
  const pin = buildPin('Ana', overrides);
  return getPinAppearance(pin, Date.parse(pin.at) + ageMs);
}

test('a pin fades as it ages', () => {
  const opacities = [0, 2 * HOUR_MS, DAY_MS, 7 * DAY_MS].map(
    (ageMs) => getAppearanceAtAge(ageMs).opacity,
  );

  expect(opacities).toEqual([1, 0.85, 0.65, 0.45]);
});

test('an SOS pin never fades', () => {
  expect(getAppearanceAtAge(7 * DAY_MS, { isSos: true }).opacity).toBe(1);
});

test.each([
  [59, { ageLabel: 'live', isLive: true }],
  [60, { ageLabel: '1 min ago', isLive: false }],
])('an SOS pin that is %d s old shows %j', (ageSeconds, expected) => {
  expect(getAppearanceAtAge(ageSeconds * SECOND_MS, { isSos: true })).toMatchObject(expected);
});

test('a status label replaces "live"', () => {
  expect(getAppearanceAtAge(0, { isSos: true, statusLabel: 'not sent yet' })).toMatchObject({
    ageLabel: 'not sent yet',
    isLive: false,
  });
});
