import { at, sampleCommitment } from '@/tests/support/domainSamples';

import type { Commitment } from './commitment';
import { commitmentsCsv } from './csv';

const NOW = at('2027-02-10T12:00Z');

function recordsOf(...commitments: Partial<Commitment>[]) {
  const csv = commitmentsCsv(commitments.map(sampleCommitment), 'America/New_York', NOW);
  const rows: string[][] = [[]];
  for (const [, text = '', end] of csv.slice(1).matchAll(/"((?:[^"]|"")*)"(,|\r\n)/gy)) {
    rows.at(-1)?.push(text.replaceAll('""', '"'));
    if (end !== ',') rows.push([]);
  }
  const [names = [], ...records] = rows.slice(0, -1);
  return records.map((cells) => Object.fromEntries(names.map((name, index) => [name, cells[index]])));
}

test('with no commitments it is a byte-order mark and the column names', () => {
  expect(commitmentsCsv([], 'UTC', NOW)).toMatch(/^\uFEFF"Title",.*"Id"\r\n$/);
});

test.each(['Say "hi", twice', 'one\r\ntwo\nthree', 'اقرأ 走る 🏃🏽‍♀️', '2 + 2 = 4'])(
  '%j comes back as typed',
  (text) => {
    expect(recordsOf({ title: text, note: text })).toMatchObject([{ Title: text, Note: text, Id: 'run' }]);
  },
);

test.each(['=1+1', '+1', '-5 kg', '@home', ' =A1', '\t=A1', '\r\n=A1', '＝A1'])(
  '%j is no formula',
  (text) => {
    expect(recordsOf({ title: text, note: text })).toMatchObject([{ Title: `'${text}`, Note: `'${text}` }]);
  },
);

test('rows run by deadline, in local time, and one whose deadline has passed is failed', () => {
  expect(
    recordsOf({ deadline: at('2027-07-01T03:00Z') }, { deadline: at('2027-02-10T11:00Z') }),
  ).toMatchObject([
    { Deadline: '2027-02-10 06:00', State: 'failed', Completed: '', 'Time zone': 'America/New_York' },
    { Deadline: '2027-06-30 23:00', State: 'open' },
  ]);
});
