import cases from '@/server/internal/text/testdata/cases.json';

import { inviteCodeSchema, normalizeCode, pinSchema, verificationCodeSchema } from './codes';

test.each(cases.codes)('a case shared with the server: $title', ({ input, expected }) => {
  expect(normalizeCode(input)).toBe(expected);
});

test.each([
  ['k7m 2qx', 'K7M2QX'],
  ['K7M-2QX\n', 'K7M2QX'],
  ['porchlight://join/K7M2QX', 'K7M2QX'],
  ['Join “Family” on Porchlight: https://example.com/join/k7m2qx?from=chat', 'K7M2QX'],
  ['Here’s the code: k7m2qx', 'K7M2QX'],
  ['Use K7M 2QX to join us', 'K7M2QX'],
  ['Thanks, see you there', undefined],
  ['K7M2Q', undefined],
  ['https://example.com/join/K7M2QXZ', undefined],
])('the invite code in %j is %s', (input, expected) => {
  expect(inviteCodeSchema.safeParse(input).data).toBe(expected);
});

test.each([
  ['12 34', '1234'],
  ['१२३४५६', '123456'],
  ['123', undefined],
  ['1234567', undefined],
  ['12a4', undefined],
])('the PIN in %j is %s', (input, expected) => {
  expect(pinSchema.safeParse(input).data).toBe(expected);
});

test('a verification code keeps its leading zeros', () => {
  expect(verificationCodeSchema.parse('001 234')).toBe('001234');
});
