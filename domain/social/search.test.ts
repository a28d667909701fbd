import { answersTo } from './search';

const NAMES = [
  'Łukasz',
  'Siobhán O’Neil',
  'Søren Weiß',
  'Nguyễn Đức',
  'Anne-Marie',
  'Κώστας',
  'Işık',
  '李明',
];

test.each([
  ['lukasz', 'Łukasz'],
  ["o'neil", 'Siobhán O’Neil'],
  ['ONEIL', 'Siobhán O’Neil'],
  ['soren  weiss', 'Søren Weiß'],
  ['nguyen duc', 'Nguyễn Đức'],
  ['anne marie', 'Anne-Marie'],
  ['κωσ', 'Κώστας'],
  ['isik', 'Işık'],
  ['明', '李明'],
])('%j finds %s alone', (typed, name) => {
  expect(NAMES.filter((displayName) => answersTo({ displayName, handle: 'abc' }, typed))).toEqual([name]);
});
