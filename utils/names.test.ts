import { formatNameList, getInitial } from './names';

test.each([
  ['sam', 'S'],
  ['😀 Sam', '😀'],
  ['👩🏽\u200D🚒 Mum', '👩🏽\u200D🚒'],
  ['🇺🇾 Leo', '🇺🇾'],
  ['ليلى', 'ل'],
])('the initial of %s is %s', (name, expected) => {
  expect(getInitial(name)).toBe(expected);
});

test.each([
  [[], ''],
  [['Sam'], 'Sam'],
  [['Sam', 'Maya'], 'Sam and Maya'],
  [['Sam', 'Maya', 'Leo'], 'Sam, Maya and Leo'],
  [['Sam', 'Maya', 'Leo', 'Ana'], 'Sam, Maya and 2 others'],
])('%j reads "%s"', (names, expected) => {
  expect(formatNameList(names)).toBe(expected);
});
