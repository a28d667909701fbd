import {
  idField,
  instantField,
  optionalText,
  requiredLine,
  requiredText,
  uuidField,
  zoneField,
} from './fields';

const title = requiredText('title', 3);

const messageFor = (text: string) => title.safeParse(text).error?.issues[0]?.message;

test('text is trimmed, then counted in code points', () => {
  expect(title.parse('  🔥日本\n')).toBe('🔥日本');
  expect(messageFor('🔥🔥🔥🔥')).toBe('Keep the title to 3 characters.');
});

test('blank or invisible text is no text', () => {
  expect(['', ' \n\u3000', '\u200b \u2060', '\u3164'].map(messageFor)).toEqual(
    Array(4).fill('Enter a title.'),
  );
  expect(optionalText('note', 3).parse('  ')).toBe('');
});

test('a name or title is one line', () => {
  expect(requiredLine('name', 9).parse('Bo\r\n\n\u202eDiaz\n')).toBe('Bo Diaz');
});

test('half of a surrogate pair becomes a character that can be stored', () => {
  expect(title.parse('a\ud83d')).toBe('a\ufffd');
});

test('an id is one plain segment of a path', () => {
  const ids = ['read_Ann9_2027-02-10', '', 'a/b', '..', '__a__', 'a.b', 'a'.repeat(201)];
  expect(ids.filter((id) => idField.safeParse(id).success)).toEqual(['read_Ann9_2027-02-10']);
});

test("a device's id is a lower-case UUID and nothing more", () => {
  const uuid = '0b0e6a52-52c1-4d0c-9a55-0e1f6f2a7c11';
  const ids = [uuid, uuid.toUpperCase(), `${uuid}_ann_2027-02-10`, `${uuid}\n`];
  expect(ids.filter((id) => uuidField.safeParse(id).success)).toEqual([uuid]);
});

test('an instant is whole milliseconds that a calendar can show', () => {
  const values = [1_800_000_000_000, -1, 0.5, NaN, Infinity, 9e15, '1'];
  expect(values.filter((value) => instantField.safeParse(value).success)).toEqual([1_800_000_000_000]);
});

test('a zone is stored under its current name, and an unknown one is refused', () => {
  expect(['Asia/Calcutta', 'Asia/Kolkata', 'UTC'].map((zone) => zoneField.parse(zone))).toEqual([
    'Asia/Kolkata',
    'Asia/Kolkata',
    'UTC',
  ]);
  expect(zoneField.safeParse('Mars/Olympus').error?.issues[0]?.message).toBe(
    'Pick a timezone from the list.',
  );
});
