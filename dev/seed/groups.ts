import { randomUUID } from 'node:crypto';

import { occurrenceId, turnIds } from '@/domain/recurrence/occurrences';
import type { RuleTerms } from '@/domain/recurrence/rule';
import { paths } from '@/domain/store/paths';
import { DAY, HOUR, localDate, type LocalTime, MINUTE, weekdayOf } from '@/domain/time';
import { settleChallenge } from '@/functions/src/modules/challenges/results';
import { openDays } from '@/functions/src/modules/recurring/openDays';

import type { Person } from './accounts';
import { type Story, zoneOf } from './story';

/** When someone usually does it, and on which days ago they did not. */
type Habit = { person: Person; time: LocalTime; skips: number[]; lastCaption?: string };

type Recurrence = {
  author: Person;
  daysAgo: number;
  terms: Partial<RuleTerms> & Pick<RuleTerms, 'title'>;
  habits: Habit[];
};

const USUAL: Omit<RuleTerms, 'title'> = {
  note: '',
  visibility: 'peers',
  requiresProof: false,
  cadence: 'daily',
  weekdays: [],
  dueTime: '23:30',
  focusMinutes: null,
  active: true,
};

/** Today, and the days on which her streak broke. */
const MAYAS_EMPTY_DAYS = [0, 7, 11];

/** He has gone quiet. */
const JONAS_EMPTY_DAYS = [0, 1, 2, 3];

const RUN: Recurrence = {
  author: 'maya',
  daysAgo: 21,
  terms: { title: 'Run or ride for 30 minutes', cadence: 'weekly', weekdays: [2, 6], dueTime: '20:00' },
  habits: [
    { person: 'maya', time: '07:40', skips: MAYAS_EMPTY_DAYS },
    { person: 'theo', time: '08:25', skips: [] },
    { person: 'jonas', time: '18:15', skips: [...JONAS_EMPTY_DAYS, 8, 9, 10, 11, 16, 17, 18] },
    { person: 'lucia', time: '19:05', skips: [12, 13, 14, 15] },
  ],
};

const STRETCH: Recurrence = {
  author: 'maya',
  daysAgo: 3,
  terms: { title: 'Stretch for 10 minutes', note: 'Calves, hips and back.' },
  habits: [
    { person: 'maya', time: '07:55', skips: MAYAS_EMPTY_DAYS },
    { person: 'theo', time: '07:30', skips: [], lastCaption: 'My toes are now within sight.' },
    { person: 'jonas', time: '12:40', skips: JONAS_EMPTY_DAYS },
    { person: 'lucia', time: '09:10', skips: [], lastCaption: 'On the balcony, supervised by the cat.' },
  ],
};

const STRENGTH: Recurrence = {
  author: 'maya',
  daysAgo: 20,
  terms: { title: 'Strength training', cadence: 'target', timesAWeek: 3, dueTime: '21:00' },
  habits: [
    { person: 'maya', time: '18:20', skips: [...MAYAS_EMPTY_DAYS, 1, 3, 4, 6, 9, 13, 15, 17] },
    { person: 'theo', time: '12:15', skips: [0, 2, 4, 9, 11, 16, 18] },
    { person: 'jonas', time: '19:30', skips: [0, 1, 2, 3, 5, 6, 7, 8, 9, 10, 11, 13, 16, 17, 18] },
    { person: 'lucia', time: '17:45', skips: [0, 1, 3, 5, 12, 13, 14, 15] },
  ],
};

const JOURNAL: Recurrence = {
  author: 'maya',
  daysAgo: 3,
  terms: { title: 'Three lines in my journal', visibility: 'private' },
  habits: [{ person: 'maya', time: '22:40', skips: MAYAS_EMPTY_DAYS }],
};

function tellRule({ server, members, when, at }: Story, groupId: string | null, rule: Recurrence) {
  const ruleId = randomUUID();
  const terms = { ...USUAL, ...rule.terms };
  const savedAt = when(rule.author, rule.daysAgo, '06:00');
  const edit = { ruleId, versionId: randomUUID(), shown: null, terms };
  at(savedAt, () =>
    groupId
      ? server.command(members[rule.author], 'saveRule', { ...edit, groupId })
      : server.act(members[rule.author], { kind: 'saveRoutine', payload: edit }),
  );

  async function openTurn(ownerId: string, date: string) {
    await openDays(server.context(), ownerId);
    for (const id of turnIds(ruleId, ownerId, date)) {
      const turn = await server.get(paths.commitments.doc(id));
      if (turn?.state !== 'done') return turn?.id;
    }
  }

  for (const { person, time, skips, lastCaption = '' } of rule.habits) {
    for (let daysAgo = rule.daysAgo + 1; daysAgo >= 0; daysAgo--) {
      const instant = when(person, daysAgo, time) + ((daysAgo * 7) % 20) * MINUTE;
      const date = localDate(instant, zoneOf(person));
      const due = terms.cadence !== 'weekly' || terms.weekdays.includes(weekdayOf(date));
      if (!due || instant < savedAt || skips.includes(daysAgo)) continue;
      at(instant, async () => {
        const ownerId = members[person].id;
        const caption = daysAgo === 1 ? lastCaption : '';
        const id =
          terms.cadence === 'target' ? await openTurn(ownerId, date) : occurrenceId(ruleId, ownerId, date);
        if (id) await server.complete({ id, ownerId }, { caption });
      });
    }
  }
}

/** A week's challenge that is over, and a month's that is on its twelfth day. */
function tellChallenges({ server, members, now, at }: Story, groupId: string) {
  const dateOf = (daysAgo: number) => localDate(now - daysAgo * DAY, zoneOf('maya'));
  const tell = (daysAgo: number, days: number, stake: string) =>
    at(now - daysAgo * DAY, () => {
      const dates = { firstDate: dateOf(daysAgo), lastDate: dateOf(daysAgo - days + 1) };
      return server.command(members.maya, 'setChallenge', {
        groupId,
        challengeId: randomUUID(),
        stake,
        ...dates,
      });
    });
  tell(21, 7, 'Last place carries the water');
  at(now - 12 * DAY, async () =>
    settleChallenge(server.context(), (await server.get(paths.groups.doc(groupId)))!),
  );
  tell(11, 30, 'Loser buys brunch');
}

/** Maya's group of four, an invitation to Priya's, and a routine of her own. */
export function tellGroups(story: Story) {
  const { server, members, now, at } = story;

  function tellGroup(instant: number, creator: Person, name: string, invited: Person[]) {
    const groupId = randomUUID();
    at(instant, () => {
      const inviteeIds = invited.map((person) => members[person].id);
      return server.command(members[creator], 'createGroup', { groupId, name, inviteeIds, rules: [] });
    });
    return groupId;
  }

  const mates: Person[] = ['theo', 'jonas', 'lucia'];
  const founded = now - 23 * DAY;
  const groupId = tellGroup(founded, 'maya', 'Spring 10K crew', mates);
  for (const mate of mates) {
    at(founded + HOUR, () => server.command(members[mate], 'answerInvite', { groupId, accept: true }));
  }
  tellRule(story, groupId, RUN);
  tellRule(story, groupId, STRETCH);
  tellRule(story, groupId, STRENGTH);
  tellRule(story, null, JOURNAL);
  const luciasDate = (daysAgo: number) => localDate(story.when('lucia', daysAgo, '12:00'), zoneOf('lucia'));
  const absence = { from: luciasDate(15), until: luciasDate(12), only: null };
  at(now - 17 * DAY, () => server.command(members.lucia, 'setAway', { absence }));
  tellChallenges(story, groupId);
  at(now - MINUTE, async () => {
    const { token } = await server.command(members.maya, 'makeGroupLink', { groupId });
    await server.command(members.sam, 'joinByLink', { token });
  });

  const libraryId = tellGroup(now - 5 * HOUR, 'priya', 'Library mornings', ['maya', 'lucia']);
  const study = {
    ruleId: randomUUID(),
    versionId: randomUUID(),
    shown: null,
    terms: { ...USUAL, title: 'Study before lunch', dueTime: '12:30', focusMinutes: 50 },
  };
  at(now, () => server.command(members.priya, 'saveRule', { ...study, groupId: libraryId }));

  // A completion makes its own occurrence. The missed ones are made here, within the week that rules reach back.
  for (const person of ['maya', ...mates] as const) {
    for (const daysAgo of [18, 12, 6, 0]) {
      at(now - daysAgo * DAY, () => openDays(server.context(), members[person].id));
    }
  }
}
