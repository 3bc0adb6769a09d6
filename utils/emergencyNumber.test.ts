import { getEmergencyNumber } from './emergencyNumber';

test.each([
  ['US', '911'],
  ['uy', '911'],
  ['GB', '999'],
  ['AU', '000'],
  ['BB', '911'],
  ['SN', '17'],
  ['DE', '112'],
  [null, '112'],
])('gives region %s the number %s', (regionCode, expectedNumber) => {
  expect(getEmergencyNumber(regionCode)).toBe(expectedNumber);
});
