import { randomUUID } from 'node:crypto';

import type { Addresses } from '@/dev/addresses';
import type { Member } from '@/dev/seed/actions';
import { clockedServer } from '@/dev/seed/clockedServer';
import { productionServices } from '@/dev/server/services';
import type { Action } from '@/domain/actions';
import { GROUP_SEATS } from '@/domain/input/limits';
import { occurrenceId } from '@/domain/recurrence/occurrences';
import { DAY, localDate, localTime, MINUTE } from '@/domain/time';
import type { ServerContext } from '@/functions/src/platform/context';
import type { Remote } from '@/shared/services/firebase/remote';
import type { RefusedAction } from '@/shared/sync/queue/queuedAction';
import { createMutex } from '@/shared/utils/mutex';

import { addChallenge, addRule, goAway, ruleVersion } from '../support/groups';
import { memoryStorage } from '../support/memoryStorage';
import { diceFrom } from './dice';
import type { Fate } from './line';
import type { Move } from './moves';

const ZONES = [
  'Pacific/Kiritimati',
  'America/New_York',
  'Asia/Kolkata',
  'Pacific/Pago_Pago',
  'Europe/Berlin',
  'Australia/Lord_Howe',
];

export type Plan = Pick<ServerContext, 'db' | 'auth'> & {
  addresses: Addresses;
  seed: string;
  members: number;
  daysOfHistory: number;
  actions: number;
  /** How many times each of the troubles strikes. */
  troubles: number;
  /** The most that a member does between two restarts. */
  movesAVisit: number;
  /** How often a request meets each fate. */
  fates: Partial<Record<Fate, number>>;
  /** How often members make each move, in place of the usual mix. */
  moves?: Partial<Record<Move, number>>;
  /** Runs in place of the whole minute job. */
  job?(ctx: ServerContext): Promise<void>;
  /** Stands between the queue and the server, for a run that is meant to fail. */
  tamper?(remote: Remote): Remote;
};

/** What outlasts the app on a device. */
export type Device = {
  member: Member;
  storage: ReturnType<typeof memoryStorage>;
  photoKeys: Set<string>;
  clockError: number;
  clockWasSet?: true;
};

/** An action that a device took, with what it showed the member. `madeAt` is the true time, whatever its clock said. */
export type Deed = Action & { device: Device };

/** Members in a ring of peers and overlapping groups, with a few days behind them. */
export async function buildWorld(plan: Plan) {
  const { db, auth } = plan;
  const dice = diceFrom(`${plan.seed}/world`);
  const server = clockedServer({ db, auth, services: productionServices(plan, plan.addresses) });
  const start = Date.now();
  server.setTime(start - plan.daysOfHistory * DAY);

  const members: Member[] = [];
  while (members.length < plan.members) members.push(await server.addMember({ timezone: dice.pick(ZONES) }));
  const ringFrom = (index: number) => [...members.slice(index), ...members.slice(0, index)];

  const daysAway = new Map<string, string>();

  async function addGroup([creator, ...others]: Member[]) {
    const groupId = randomUUID();
    // The second rule's deadline passes during the run, for those in the creator's zone.
    const soon = localTime(start + 2 * MINUTE, creator.timezone);
    const rules = [
      ruleVersion({ dueTime: '23:59' }),
      ruleVersion({ dueTime: soon > '00:10' ? soon : '00:11', requiresProof: true }),
    ];
    const [byLink, ...invited] = others;
    const inviteeIds = invited.map(({ id }) => id);
    await server.command(creator, 'createGroup', { groupId, name: 'Crew', inviteeIds, rules });
    for (const other of invited) await server.command(other, 'answerInvite', { groupId, accept: true });
    await server.command(byLink, 'joinByLink', await server.command(creator, 'makeGroupLink', { groupId }));
    const tomorrow = localDate(server.now() + DAY, creator.timezone);
    await addChallenge(server, creator, groupId, [tomorrow, localDate(start + 3 * DAY, creator.timezone)]);
    await goAway(server, creator, tomorrow, tomorrow);
    await addRule(server, creator, null, { cadence: 'target', timesAWeek: 5 });
    daysAway.set(creator.id, tomorrow);
    return { id: groupId, creator, others, ruleIds: rules.map(({ ruleId }) => ruleId) };
  }

  const groups: Awaited<ReturnType<typeof addGroup>>[] = [];
  const pairs: [Member, Member][] = [];
  for (const [index, member] of members.entries()) {
    const circle = ringFrom(index).slice(0, index % 4 === 0 ? GROUP_SEATS : 3);
    for (const other of circle.slice(1)) {
      if (pairs.some(([first, second]) => first === other && second === member)) continue;
      pairs.push([member, other]);
      await server.makePeers(member, other);
    }
    if (index % 4 === 0) groups.push(await addGroup(circle));
  }

  for (let daysAgo = plan.daysOfHistory - 1; daysAgo > 1; daysAgo--) {
    server.setTime(start - daysAgo * DAY);
    for (const { creator, others, ruleIds } of groups) {
      for (const { id, timezone } of [creator, ...others]) {
        if (dice.chance(0.4) || localTime(server.now(), timezone) === '23:59') continue;
        const date = localDate(server.now(), timezone);
        if (daysAway.get(id) === date) continue;
        await server.complete({ id: occurrenceId(ruleIds[0], id, date), ownerId: id });
      }
    }
  }

  const faults: Record<string, number> = {};
  return {
    ...plan,
    server,
    start,
    members,
    groups,
    pairs,
    daysAway,
    devices: members.flatMap((member) =>
      [1, 2].map((): Device => ({ member, storage: memoryStorage(), photoKeys: new Set(), clockError: 0 })),
    ),
    deeds: [] as Deed[],
    /** What devices refused at the tap. */
    turnedDown: [] as string[],
    /** When each action's device learned its verdict. */
    answeredAt: new Map<string, number>(),
    /** What stands under "Not sent" on the devices at the end, by the action's id. */
    notSent: new Map<string, RefusedAction>(),
    photosTaken: new Map<string, Buffer>(),
    /** The members on whose devices each text has ever been. */
    readers: new Map<string, Set<string>>(),
    /** Who has at some time lost which peer or group. */
    removals: [] as [memberId: string, lostId: string][],
    /** What the app gave to the crash reporter. */
    crashes: [] as string[],
    /** For transactions that query. The emulator locks their whole collection, and ends a deadlock only by timing out. */
    exclusively: createMutex(),
    lull: createMutex(),
    leaks: [] as string[],
    faults,
    note: (fault: string) => void (faults[fault] = (faults[fault] ?? 0) + 1),
  };
}

export type World = Awaited<ReturnType<typeof buildWorld>>;
