import cases from '@/server/internal/text/testdata/cases.json';

import { inviteCodeSchema, normalizeCode, pinSchema, verificationCodeSchema } from './codes';
import { displayNameSchema, emailSchema, groupNameSchema, placeLabelSchema } from './text';

describe('the cases shared with the server', () => {
  test.each(cases.names)('name: $title', ({ input, expected }) => {
    expect(displayNameSchema.safeParse(input).data ?? null).toBe(expected);
  });

  test.each(cases.codes)('code: $title', ({ input, expected }) => {
    expect(normalizeCode(input)).toBe(expected);
  });

  test.each(cases.emails)('e-mail address: $title', ({ input, expected }) => {
    expect(emailSchema.safeParse(input).data ?? null).toBe(expected);
  });
});

test('a group name has at most 50 code points', () => {
  expect(groupNameSchema.safeParse('😀'.repeat(50)).success).toBe(true);
  expect(groupNameSchema.safeParse('😀'.repeat(51)).success).toBe(false);
});

test('an invisible place label counts as none', () => {
  expect(placeLabelSchema.parse(' \u200B')).toBe('');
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
