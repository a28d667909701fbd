import fc from 'fast-check';

import { at, sampleRule } from '@/tests/support/domainSamples';

import { dateAt } from '../accounts/account';
import { DAY, HOUR, MINUTE } from '../time';
import {
  occurrenceId,
  occurrenceOn,
  occurrencesBetween,
  parseOccurrenceId,
  type Participant,
} from './occurrences';
import { type RecurringRule, type RuleTerms, withChange } from './rule';

const LONG_AGO = at('2027-01-01T00:00Z');
const MUCH_LATER = at('2027-12-31T00:00Z');
const WEDNESDAY = '2027-02-10';
const THURSDAY = '2027-02-11';

const daily = sampleRule(LONG_AGO);
const ann: Participant = {
  id: 'ann',
  timezone: 'Europe/Berlin',
  formerZones: [],
  joinedAt: { club: LONG_AGO },
};

const movedTo = (timezone: string, until: number, member = ann): Participant => ({
  ...member,
  timezone,
  formerZones: [...member.formerZones, { zone: member.timezone, until }],
});

const changedOnWednesday = (rule: RecurringRule, terms: Partial<RuleTerms>) =>
  withChange(rule, terms, { id: 'second', savedAt: at('2027-02-10T08:00Z') });

const on = (date: string, rule = daily, member = ann) => occurrenceOn(date, rule, member, MUCH_LATER);

test("an occurrence appears at the member's midnight, due at the rule's time in their zone", () => {
  const midnight = at('2027-02-09T23:00Z');
  expect(occurrenceOn(WEDNESDAY, daily, ann, midnight - 1)).toBeNull();
  expect(occurrenceOn(WEDNESDAY, daily, ann, midnight)).toMatchObject({
    id: 'read_ann_2027-02-10',
    ownerId: 'ann',
    groupId: 'club',
    recurringId: 'read',
    visibility: 'group',
    state: 'open',
    createdAt: midnight,
    deadline: at('2027-02-10T17:00Z'),
    dayEndsAt: midnight + DAY,
  });
});

test("a routine keeps its own visibility, and is nobody else's", () => {
  const routine = { ...sampleRule(LONG_AGO, { visibility: 'private' }), holderId: 'ann', groupId: null };
  expect(on(WEDNESDAY, routine)).toMatchObject({ visibility: 'private', groupId: null });
  expect(on(WEDNESDAY, routine, { ...ann, id: 'ben' })).toBeNull();
});

test("a group's rule has no occurrence for someone outside it", () => {
  expect(on(WEDNESDAY, daily, { ...ann, joinedAt: {} })).toBeNull();
});

test("a weekly rule follows the member's own weekdays", () => {
  const weekly = sampleRule(LONG_AGO, { cadence: 'weekly', weekdays: [1, 7] });
  const islander = { ...ann, timezone: 'Pacific/Kiritimati' };
  const week = occurrencesBetween([weekly], islander, at('2027-02-09T00:00Z'), at('2027-02-16T00:00Z'));
  expect(week.map(({ id }) => id)).toEqual(['read_ann_2027-02-14', 'read_ann_2027-02-15']);
});

test("on joining or on a new rule, today's needs more than ten minutes", () => {
  const tooLate = at('2027-02-10T16:50Z');
  const joined = (club: number) => ({ ...ann, joinedAt: { club } });
  expect(on(WEDNESDAY, daily, joined(tooLate))).toBeNull();
  expect(on(WEDNESDAY, sampleRule(tooLate))).toBeNull();
  expect(on(WEDNESDAY, daily, joined(tooLate - 1))?.createdAt).toBe(tooLate - 1);
  expect(on(WEDNESDAY, sampleRule(tooLate - 1))?.createdAt).toBe(tooLate - 1);
});

test('a change, a pause and an end each hold from the next day', () => {
  const titles = (rule: RecurringRule) => [WEDNESDAY, THURSDAY].map((date) => on(date, rule)?.title);
  expect(titles(changedOnWednesday(daily, { title: 'Write' }))).toEqual(['Read ten pages', 'Write']);
  expect(titles(changedOnWednesday(daily, { active: false }))).toEqual(['Read ten pages', undefined]);
  expect(titles({ ...daily, endedAt: at('2027-02-10T08:00Z') })).toEqual(['Read ten pages', undefined]);
});

test('a zone switch does not bring a change forward into the same date', () => {
  const resumed = changedOnWednesday(sampleRule(LONG_AGO, { active: false }), { active: true });
  const traveller = movedTo('Europe/London', at('2027-02-10T09:00Z'));
  expect(on(WEDNESDAY, resumed, traveller)).toBeNull();
  expect(on(THURSDAY, resumed, traveller)?.deadline).toBe(at('2027-02-11T18:00Z'));
});

test('a move west keeps the deadline of a date that had begun', () => {
  const traveller = movedTo('America/Los_Angeles', at('2027-02-10T02:00Z'));
  expect(on(WEDNESDAY, daily, traveller)).toEqual(on(WEDNESDAY));
  expect(on(THURSDAY, daily, traveller)?.deadline).toBe(at('2027-02-12T02:00Z'));
});

test('a move east into a date whose due time has passed brings no miss', () => {
  const early = sampleRule(LONG_AGO, { dueTime: '07:00' });
  const traveller = movedTo('Pacific/Auckland', at('2027-02-10T20:00Z'));
  expect(on(THURSDAY, early, traveller)).toBeNull();
  expect(on(THURSDAY, daily, traveller)).toMatchObject({
    createdAt: at('2027-02-10T20:00Z'),
    deadline: at('2027-02-11T05:00Z'),
  });
});

test('an instant is dated in the zone that held then', () => {
  const switchedAt = at('2027-02-10T02:00Z');
  const traveller = movedTo('America/Los_Angeles', switchedAt);
  expect([switchedAt - 1, switchedAt].map((instant) => dateAt(traveller, instant))).toEqual([
    WEDNESDAY,
    '2027-02-09',
  ]);
});

test('no travel changes, doubles or hurries an occurrence', () => {
  const zone = fc.constantFrom(
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
    'America/New_York',
    'Asia/Kathmandu',
  );
  const trips = fc.array(fc.record({ zone, hours: fc.integer({ min: 0, max: 50 }) }), { maxLength: 5 });
  const start = at('2027-03-12T00:00Z');
  fc.assert(
    fc.property(trips, fc.constantFrom('00:11', '02:30', '12:00', '23:59'), (legs, dueTime) => {
      const rules = [sampleRule(start, { dueTime })];
      let [member, now] = [ann, start];
      for (const { zone, hours } of legs) {
        const seen = occurrencesBetween(rules, member, start, now - 1);
        member = movedTo(zone, now, member);
        now += hours * HOUR + MINUTE;
        const all = occurrencesBetween(rules, member, start, now - 1);
        expect(all).toEqual(expect.arrayContaining(seen));
        expect(new Set(all.map(({ id }) => id)).size).toBe(all.length);
        expect(all.filter(({ createdAt, deadline }) => deadline - createdAt <= 10 * MINUTE)).toEqual([]);
      }
    }),
    { seed: 5, numRuns: 60 },
  );
});

test("an occurrence's id gives back its rule, member and date, and no other id does", () => {
  expect(parseOccurrenceId(occurrenceId('read', 'a_n-n', WEDNESDAY))).toEqual({
    ruleId: 'read',
    memberId: 'a_n-n',
    date: WEDNESDAY,
  });
  const others = ['0b0e6a52-52c1-4d0c-9a55-0e1f6f2a7c11', 'read_ann_2027-02-30', 'read_2027-02-10'];
  expect(others.map(parseOccurrenceId)).toEqual([null, null, null]);
});
