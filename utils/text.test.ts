import cases from '@/server/internal/text/testdata/cases.json';

import { displayNameSchema, emailSchema, groupNameSchema, placeLabelSchema } from './text';

describe('the cases shared with the server', () => {
  test.each(cases.names)('name: $title', ({ input, expected }) => {
    expect(displayNameSchema.safeParse(input).data ?? null).toBe(expected);
  });

  test.each(cases.emails)('email address: $title', ({ input, expected }) => {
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
