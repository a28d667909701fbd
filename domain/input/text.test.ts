import { contained, hasVisibleText, isolate, quoted } from './text';

test.each([
  '\u3164',
  '\u115f\u1160',
  '\uffa0',
  '\u2800',
  '\u202e',
  '\ufe0f',
  '\u0301',
  '\u00ad',
  '\u{e0041}',
  '\0',
])('the text %j has nothing visible', (text) => {
  expect(hasVisibleText(` ${text} `)).toBe(false);
});

test.each(['a', '李', '❤️', '.', 'ع'])('the text %j is visible', (text) => {
  expect(hasVisibleText(`\u3164${text}`)).toBe(true);
});

test('a name can neither turn nor break the sentence that it stands in', () => {
  expect(`${isolate('Bo \u202eDiaz')} commented`).toBe('Bo Diaz commented');
  expect(quoted('Run\n\n\u2069\u20675 km')).toBe('“Run 5 km”');
});

test('a right-to-left name is isolated, once', () => {
  expect(isolate(isolate('ليلى'))).toBe('\u200e\u2068ليلى\u2069');
});

test('accents are not piled over other lines, and real writing is left alone', () => {
  expect(contained(`a${'\u0301'.repeat(70)}`)).toHaveLength(6);
  for (const text of ['Nguyễn'.normalize('NFD'), 'བསྒྲུབས', 'می\u200cروم', '👩‍👩‍👧'])
    expect(contained(text)).toBe(text);
});
