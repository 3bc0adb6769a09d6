import { DAY_MS, formatCountdown, formatDay, formatTimeAgo, HOUR_MS, MINUTE_MS } from './time';

const NOW_MS = new Date(2027, 0, 13, 0, 30).getTime();

test.each([
  [-HOUR_MS, 'just now'],
  [MINUTE_MS - 1, 'just now'],
  [MINUTE_MS, '1 min ago'],
  [HOUR_MS - 1, '59 min ago'],
  [2.9 * HOUR_MS, '2 h ago'],
  [DAY_MS, '1 day ago'],
  [40 * DAY_MS, '40 days ago'],
])('an age of %d ms reads "%s"', (ageMs, expected) => {
  expect(formatTimeAgo(NOW_MS - ageMs, NOW_MS)).toBe(expected);
});

test.each([
  [5 * MINUTE_MS, '5:00'],
  [66_001, '1:07'],
  [1, '0:01'],
  [-5000, '0:00'],
])('%d ms remaining reads "%s"', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

test.each([
  [new Date(2027, 0, 13, 0, 1), 'Today'],
  [new Date(2027, 0, 12, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 8, 12), 'Friday'],
  [new Date(2027, 0, 6, 12), '6 Jan'],
  [new Date(2026, 11, 31, 12), '31 Dec 2026'],
])('the day of %j reads "%s"', (date, expected) => {
  expect(formatDay(date.getTime(), NOW_MS)).toBe(expected);
});
