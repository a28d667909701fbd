import { wordsRefusal } from './wordFilter';

test.each([
  'you faggot',
  'F4GG0T',
  'faaaaggggot',
  'ｆａｇｇｏｔ',
  'fag\u200bgot',
  'what a fag!',
  '(retard)',
  'big_retard_99',
  'sandnigger',
  'tranny',
  'I will rape you',
  'wh0re',
  'slutty',
  'send child porn',
])('%j is refused', (text) => {
  expect(wordsRefusal('Fine', text)?.code).toBe('words-refused');
});

test.each([
  'Fuck yes, you did it!',
  'That was a shit run, you lazy bastard',
  'No porn for 30 days',
  'Cycle to Scunthorpe',
  'Read Dickens',
  'Dick Van Dyke',
  'Ciara Fagan',
  'Abo Bakr',
  'Angga, tanggal 5',
  'See the therapist',
  'Rapeseed oil, grapes and spices',
  'I rapped on stage',
  'Fire retardant',
  'Ne pas être en retard',
  'Carottes râpées',
  'Café negro',
  'Niger and Nigeria',
  'Pakistan',
  'vincestone',
  'tranyen',
  'A chink of light',
  'на гаре',
  'Friends who’re early',
  '',
])('%j passes', (text) => {
  expect(wordsRefusal(text)).toBeNull();
});

test('the message names the word as it was typed', () => {
  expect(wordsRefusal('🔥 Nice one, R3tard.')?.message).toBe(
    "Upheld doesn't allow “R3tard” where others can read it. Try other words.",
  );
});
