import { randomUUID } from 'node:crypto';

import type { actionsOn, Identified } from '@/dev/seed/actions';
import type { ClockedServer } from '@/dev/seed/clockedServer';
import { occurrenceId, parseOccurrenceId, turnIds } from '@/domain/recurrence/occurrences';
import type { RuleTerms } from '@/domain/recurrence/rule';
import { paths } from '@/domain/store/paths';
import type { LocalDate } from '@/domain/time';

import { sampleTerms } from './domainSamples';

type Server = ReturnType<typeof actionsOn>;

/** A group with no rules yet. The others become the creator's peers, and join in this order. */
export async function addGroup(
  server: Server,
  creator: Identified,
  others: Identified[] = [],
  name = 'Book club',
) {
  const groupId = randomUUID();
  await server.makePeers(creator, ...others);
  await server.command(creator, 'createGroup', {
    groupId,
    name,
    inviteeIds: others.map(({ id }) => id),
    rules: [],
  });
  for (const other of others) await server.command(other, 'answerInvite', { groupId, accept: true });
  return groupId;
}

export const ruleVersion = (terms?: Partial<RuleTerms>, ruleId: string = randomUUID()) => ({
  ruleId,
  versionId: randomUUID(),
  terms: sampleTerms(terms),
});

/** A group's rule or, with no group, the author's routine. It is daily and due at 18:00 unless the terms differ. */
export async function addRule(
  server: Server,
  author: Identified,
  groupId: string | null,
  terms?: Partial<RuleTerms>,
) {
  const id = randomUUID();
  let shown: RuleTerms | null = null;
  /** Saves the first terms with these changes, on a device that has seen every earlier save. */
  async function save(changes?: Partial<RuleTerms>, madeAt?: number) {
    const edit = { ...ruleVersion({ ...terms, ...changes }, id), shown };
    await (groupId
      ? server.command(author, 'saveRule', { ...edit, groupId })
      : server.act(author, { kind: 'saveRoutine', payload: edit }, madeAt));
    shown = edit.terms;
  }
  await save();
  return {
    id,
    save,
    end: (madeAt?: number) =>
      groupId
        ? server.command(author, 'endRule', { ruleId: id, groupId })
        : server.act(author, { kind: 'endRoutine', payload: { ruleId: id } }, madeAt),
    /** Names an occurrence, whether or not it exists. */
    on: (date: LocalDate, member = author) => ({ id: occurrenceId(id, member.id, date), ownerId: member.id }),
    /** The same for a weekly target: the so-manyth in the week of a date. */
    turn: (date: LocalDate, turn: number, member = author) => ({
      id: turnIds(id, member.id, date)[turn - 1]!,
      ownerId: member.id,
    }),
    record: (member = author) => server.get(paths.trackRecords.doc(`${id}_${member.id}`)),
  };
}

/** A member's stored occurrences, as lines such as '2027-02-10 open'. */
export const occurrenceStates = async (server: Server, member: Identified) =>
  (await server.all(paths.commitments))
    .filter(({ ownerId }) => ownerId === member.id)
    .map(({ id, state }) => `${parseOccurrenceId(id)?.date} ${state}`)
    .sort();

/** A member's stored occurrences of weekly targets, as lines such as '02-14 done 1 of 3'. */
export const weekStates = async (server: Server, member: Identified) =>
  (await server.all(paths.commitments)).flatMap(({ id, ownerId, state, week }) =>
    ownerId === member.id && week
      ? `${id.slice(-7, -2)} ${state} ${week.keptOn.length} of ${week.target}`
      : [],
  );

export async function ledgerTotals(server: Server, member: Identified) {
  const days = (await server.all(paths.ledger(member.id))).flatMap((year) => Object.values(year.days));
  const total = (figure: 'done' | 'failed') => days.reduce((sum, day) => sum + (day[figure] ?? 0), 0);
  return { done: total('done'), failed: total('failed') };
}

export const goAway = (
  server: Server,
  member: Identified,
  from: LocalDate,
  until: LocalDate,
  only: string[] | null = null,
) => server.command(member, 'setAway', { absence: { from, until, only } });

/** After a gap, one run of the job makes the missing occurrences and the next fails those that are overdue. */
export async function catchUp(server: ClockedServer, instant?: number | string) {
  await server.runJob(instant);
  await server.runJob();
}

/** Returns its id. */
export async function addChallenge(
  server: Server,
  creator: Identified,
  groupId: string,
  [firstDate, lastDate]: [LocalDate, LocalDate],
  stake = '',
) {
  const challengeId = randomUUID();
  await server.command(creator, 'setChallenge', { groupId, challengeId, firstDate, lastDate, stake });
  return challengeId;
}
