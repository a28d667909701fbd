import { at, sampleCommitment, sampleSession } from '@/tests/support/domainSamples';

import { MINUTE } from '../time';
import { abandoned, bestProof, joiningPlan, minutesFocused, readLength, sessionAsOf } from './focusTimer';

const time = (clock: string) => at(`2027-02-10T${clock}Z`);
const commitment = sampleCommitment();
const running = sampleSession(commitment, { startedAt: time('10:00'), state: 'running', endedAt: null });

describe('a 25-minute session that starts at 10:00', () => {
  test.each([
    ['10:05:00', '10:05:50', 'running', null],
    ['10:05:00', '10:06:00', 'running', null],
    ['10:05:00', '10:06:00.001', 'interrupted', '10:05:00'],
    ['10:05:00', '18:00:00', 'interrupted', '10:05:00'],
    ['10:23:59', '10:25:00', 'interrupted', '10:23:59'],
    ['10:24:00', '10:24:59', 'running', null],
    ['10:24:00', '10:25:00', 'finished', '10:25:00'],
    ['10:24:00', '18:00:00', 'finished', '10:25:00'],
  ])('left at %s is, at %s, %s', (left, now, state, ended) => {
    expect(sessionAsOf(running, time(left), time(now))).toEqual({
      ...running,
      state,
      endedAt: ended && time(ended),
    });
  });

  test('is abandoned when ended early, and stays so', () => {
    const ended = abandoned(running, time('10:12:59'));
    expect(ended.state).toBe('abandoned');
    expect(minutesFocused(ended)).toBe(12);
    expect(sessionAsOf(ended, time('10:30'), time('10:30'))).toBe(ended);
    expect(abandoned(ended, time('10:20'))).toBe(ended);
  });

  test('never ends before it began, when the clock is corrected backwards', () => {
    expect(abandoned(running, time('09:59')).endedAt).toBe(running.startedAt);
  });
});

test('the proof is the longest finished session that is linked, long enough and in time', () => {
  const long = sampleSession(commitment, { plannedMinutes: 50 });
  const sessions = [
    sampleSession(commitment),
    long,
    sampleSession(commitment, { plannedMinutes: 90, state: 'interrupted' }),
    sampleSession(commitment, { plannedMinutes: 90, commitmentId: 'another' }),
    sampleSession(commitment, { plannedMinutes: 90, startedAt: time('17:00') }),
  ];
  expect(bestProof(sessions, commitment)).toBe(long);
  expect(bestProof(sessions, { ...commitment, focusMinutes: 51 })).toBeNull();
});

test('a session that overlaps one used as proof gives way to a shorter one', () => {
  const used = { ...sampleSession(commitment, { commitmentId: 'another' }), usedAsProof: true as const };
  const short = sampleSession(commitment, { startedAt: time('09:25'), plannedMinutes: 5 });
  expect(bestProof([used, sampleSession(commitment), short], commitment)).toBe(short);
});

test.each(['25', ' 25 ', '025', '２５', '٢٥', '۲۵'])('%j is read as 25 minutes', (typed) => {
  expect(readLength(typed, 25)).toEqual({ minutes: 25 });
});

test.each(['', '4', '181', '7.5', '-10', '1e2', '0x10', 'ten', '9'.repeat(30)])(
  '%j is no length',
  (typed) => {
    expect(readLength(typed, null)).toEqual({ minutes: null, error: 'Choose 5 to 180 whole minutes.' });
  },
);

test('a length may be 5 or 180, but not less than its commitment asks for', () => {
  expect(['5', '180'].map((typed) => readLength(typed, null).minutes)).toEqual([5, 180]);
  expect(readLength('39', 40).error).toBe('This commitment needs at least 40 minutes.');
});

test.each([
  [17.5, 18, -0.5],
  [5, 5, 0],
  [4.9, 25, 0],
  [180.5, 180, 0],
])('joining with %d minutes left gives %i minutes, counted from minute %d', (left, plannedMinutes, from) => {
  expect(joiningPlan(left * MINUTE, 0)).toEqual({ plannedMinutes, startedAt: from * MINUTE });
});
