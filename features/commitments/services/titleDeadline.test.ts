import fc from 'fast-check';

import { localDate, localTime } from '@/domain/time';
import { at } from '@/tests/support/domainSamples';

import { readTitleDeadline } from './titleDeadline';

/** Friday 12 March, 15:20 in Los Angeles, whose clocks go forward on Sunday. It is Saturday in Tokyo. */
const NOW = at('2027-03-12T23:20Z');

function read(typed: string, zone = 'America/Los_Angeles') {
  const found = readTitleDeadline(typed, NOW, zone);
  return (
    found && [found.title, `${localDate(found.deadline, zone).slice(5)} ${localTime(found.deadline, zone)}`]
  );
}

test.each([
  ['Fix figure 4 tomorrow 10am', 'Fix figure 4', '03-13 10:00'],
  ['Essay by Friday', 'Essay', '03-12 23:59'],
  ['Essay, due by FRIDAY 9AM', 'Essay', '03-19 09:00'],
  ['Email Ann on Monday 9am about the lab', 'Email Ann about the lab', '03-15 09:00'],
  ['Tomorrow: 20 push-ups', '20 push-ups', '03-13 23:59'],
  ['Tomorrow 20 push-ups', '20 push-ups', '03-13 23:59'],
  ['Gym at 5', 'Gym', '03-12 17:00'],
  ['Gym at 9', 'Gym', '03-12 21:00'],
  ['Gym 18:30', 'Gym', '03-12 18:30'],
  ['Gym by 5:30', 'Gym', '03-12 17:30'],
  ['Gym 6am', 'Gym', '03-13 06:00'],
  ['Sun salutations tomorrow at 7', 'Sun salutations', '03-13 07:00'],
  ['Swim 400m tomorrow morning', 'Swim 400m', '03-13 12:00'],
  ['Stretch for 10 minutes tonight', 'Stretch for 10 minutes', '03-12 23:59'],
  ['Submit by midnight', 'Submit', '03-12 23:59'],
  ['Submit Friday midnight', 'Submit', '03-12 23:59'],
  ['Submit tomorrow at midnight', 'Submit', '03-13 23:59'],
  ['Call May in 2 hours', 'Call May', '03-12 17:20'],
  ['Tax return 15 April', 'Tax return', '04-15 23:59'],
  ['Tidy up by Sat', 'Tidy up', '03-13 23:59'],
  ['宿題 📚 in 3 days', '宿題 📚', '03-15 23:59'],
])('“%s” is “%s”, due %s', (typed, title, due) => {
  expect(read(typed)).toEqual([title, due]);
});

test.each([
  'Run 5k',
  'Read 2 chapters',
  'Call May',
  'Sun salutations',
  'Stretch for 10 minutes',
  'Swim 400m',
  'Morning run',
  'SAT practice',
  'Read today’s paper',
  'Type up last Friday',
  'Read John 3:16',
  'Run 1/2 marathon',
  'Do exercises 10-12',
  'Look at 5 flats',
  'Plan the trip in June',
  'Gym every Monday',
  'Call the office 10am EST',
  'Tomorrow',
])('“%s” stays as typed', (typed) => {
  expect(read(typed)).toBeNull();
});

test('the words are read on the account’s clock, whatever the device’s', () => {
  expect(read('Run tomorrow 7am', 'Asia/Tokyo')).toEqual(['Run', '03-14 07:00']);
});

test('whatever is typed gives no deadline or one still to come', () => {
  const word = fc.constantFrom(
    ...'in at by 0 5 31 999999 years hours Feb 9999 pm next Friday - : x'.split(' '),
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 6 }), (words) => {
      const found = readTitleDeadline(`Run ${words.join(' ')}`, NOW, 'UTC');
      expect(found?.deadline ?? Infinity).toBeGreaterThan(NOW);
    }),
    { numRuns: 1000, examples: [[['in', '999999', 'years']], [['in', '9999', 'years']]] },
  );
});
