import { isDeepStrictEqual } from 'node:util';

import { setLogLevel } from 'firebase/firestore';

import { payloadsOf } from '@/domain/actions';
import { chunksOf } from '@/domain/query';
import { MINUTE, SECOND } from '@/domain/time';
import { groupBy } from '@/functions/src/outcomes/groupBy';

import { type App, launch } from './app';
import { checkDeeds } from './checkDeeds';
import { leaksOn } from './checkDevice';
import { diceFrom } from './dice';
import { type Compare, readRecords, type Records } from './records';
import { recountCommitments, recountGroups, recountMembers } from './recount';
import { runJobToTheEnd, TROUBLES } from './troubles';
import { sendAll, until, visit } from './visit';
import { buildWorld, type Plan, type World } from './world';

/** Few, because the emulators start a process for each overlapping call and slow down with each listener. */
const OPEN_AT_ONCE = 8;
const TIME_TO_PLAY = 20 * MINUTE;

async function play(world: World) {
  const { seed, deeds, actions } = world;
  const inTime = () => Date.now() < world.start + TIME_TO_PLAY;
  const wantsMore = () => deeds.length < actions && inTime();
  const idle = new Set(world.devices);
  let visits = 0;
  let latest = world.devices[0];

  async function keepVisiting() {
    while (wantsMore()) {
      const dice = diceFrom(`${seed}/visit ${visits++}`);
      const twin = [...idle].find(({ member }) => member === latest.member);
      const device = (latest = twin && dice.chance(0.3) ? twin : dice.pick([...idle]));
      idle.delete(device);
      await visit(world, device, dice, wantsMore);
      idle.add(device);
    }
  }

  async function makeTrouble() {
    const dice = diceFrom(`${seed}/troubles`);
    const troubles = Array.from({ length: world.troubles }).flatMap(() => Object.entries(TROUBLES));
    for (const [index, [name, trouble]] of troubles.entries()) {
      await until(TIME_TO_PLAY, () => deeds.length >= (actions * index) / troubles.length || !inTime());
      world.note(name);
      world.server.setTime(Date.now());
      await trouble(world, dice);
    }
  }

  await Promise.all([
    makeTrouble(),
    ...Array.from({ length: Math.min(OPEN_AT_ONCE, idle.size) }, keepVisiting),
  ]);
}

/** Opens the app on every device in turn, on a sound connection. */
async function onEveryDevice(world: World, work: (app: App) => Promise<void>) {
  for (const devices of chunksOf(world.devices, OPEN_AT_ONCE)) {
    await Promise.all(
      devices.map(async (device) => {
        const app = await launch(world, device, diceFrom(world.seed), { fates: { fine: 1 } });
        await work(app).finally(app.kill);
      }),
    );
  }
}

async function problemsIn(check: (compare: Compare) => unknown) {
  const problems: string[] = [];
  await check((subject, found, expected) => {
    if (isDeepStrictEqual(found, expected)) return;
    problems.push(`${subject}: found ${JSON.stringify(found)}, expected ${JSON.stringify(expected)}`);
  });
  return problems;
}

/** The tallies come from triggers, so they are given time to agree. */
async function settledRecords(world: World, recount: (records: Records, compare: Compare) => void) {
  let records!: Records;
  async function agree() {
    records = await readRecords(world);
    return (await problemsIn((compare) => recount(records, compare))).length === 0;
  }
  await until(2 * MINUTE, agree, 2 * SECOND);
  return records;
}

async function audit(world: World, compare: Compare) {
  compare('Actions left unmade when time ran out', Math.max(0, world.actions - world.deeds.length), 0);
  compare('Items held after a removal was known', world.leaks, []);
  await onEveryDevice(world, async (app) => {
    await sendAll(app, 2 * MINUTE);
    compare(`Unsent actions of ${app.device.member.id}`, app.waiting(), []);
  });

  // One run makes the occurrences that are missing, and the next fails those that are overdue.
  const jobRanAt = Date.now();
  await runJobToTheEnd(world);
  await runJobToTheEnd(world);

  function recount(records: Records, note: Compare) {
    recountCommitments(records, jobRanAt, note);
    recountMembers(records, Date.now(), note);
  }
  const records = await settledRecords(world, recount);
  recount(records, compare);
  await recountGroups(world, records, compare);
  checkDeeds(world, records, compare);

  const deleted = payloadsOf(world.deeds, 'create')
    .filter(({ commitment }) => !records.commitments.has(commitment.id))
    .map(({ commitment }) => ({ ...commitment, visibility: 'private' as const }));
  await onEveryDevice(world, async (app) => {
    const { id, access } = records.people.get(app.device.member.id)!;
    app.screens.look();
    compare(`The screens of ${id} are live`, await until(MINUTE, app.screens.areLive), true);
    compare(
      `Items hidden from ${id}`,
      leaksOn(app, access!, [...records.commitments.values(), ...deleted]),
      [],
    );
  });
}

const countsOf = (names: string[]) =>
  Object.fromEntries([...groupBy(names.sort(), (name) => name)].map(([name, { length }]) => [name, length]));

/** One run on a stack that is already up. It has passed if there are no `problems`. */
export async function soak(plan: Plan) {
  // The SDK would log every cut and denial.
  setLogLevel('silent');
  const world = await buildWorld(plan);
  await play(world);
  const problems = await problemsIn((compare) => audit(world, compare));
  const { deeds, refusals, faults } = world;
  const refused = deeds.filter(({ queueId }) => refusals.has(queueId));
  return {
    problems,
    faults,
    actions: countsOf(deeds.map(({ kind }) => kind)),
    refusals: countsOf(refused.map(({ kind, queueId }) => `${kind}: ${refusals.get(queueId)?.code}`)),
  };
}
