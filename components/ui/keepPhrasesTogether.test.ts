import { keepPhrasesTogether } from './keepPhrasesTogether';

// In `expected`, "_" stands for a no-break space.
test.each([
  ['Checked in 25 min ago', 'Checked in 25_min_ago'],
  ['Nudged 3 min ago', 'Nudged 3_min_ago'],
  ['Home · just now', 'Home_· just_now'],
  ['Shared once with Flat 4.', 'Shared once with Flat_4.'],
  ['Seen 9:37 AM', 'Seen 9:37_AM'],
  ['visible to 3 groups', 'visible to 3_groups'],
  ['Try again in 9 s.', 'Try_again_in_9_s.'],
  ['4 members', '4 members'],
])('"%s" has the no-break spaces of "%s"', (text, expected) => {
  expect(keepPhrasesTogether(text)).toBe(expected.replaceAll('_', '\u00A0'));
});
