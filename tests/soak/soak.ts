import { isDeepStrictEqual } from 'node:util';

import { setLogLevel } from 'firebase/firestore';

import { openCommitment } from '@/domain/commitments/commitment';
import { chunksOf } from '@/domain/store/query';
import { MINUTE } from '@/domain/time';
import { groupBy } from '@/functions/src/platform/groupBy';
import { isRefused } from '@/shared/sync/queue/queuedAction';

import { type App, launch } from './app';
import { checkAudiences } from './checkAudiences';
import { checkDeeds } from './checkDeeds';
import { leaksOn } from './checkDevice';
import { diceFrom } from './dice';
import { type Compare, readRecords } from './records';
import { recountCommitments, recountGroups, recountMembers } from './recount';
import { runJobToTheEnd, TROUBLES } from './troubles';
import { sendAll, until, visit } from './visit';
import { describe, itemOf } from './words';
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

async function audit(world: World, compare: Compare) {
  compare('Actions left unmade when time ran out', Math.max(0, world.actions - world.deeds.length), 0);
  compare('Items held after a removal was known', world.leaks, []);
  await onEveryDevice(world, async (app) => {
    await sendAll(app, 2 * MINUTE);
    compare(`Unsent actions of ${app.device.member.id}`, app.waiting(), []);
    for (const action of app.queued().filter(isRefused)) world.notSent.set(action.id, action);
  });

  // One run makes the occurrences that are missing, and the next fails those that are overdue.
  const jobRanAt = Date.now();
  await runJobToTheEnd(world);
  await runJobToTheEnd(world);

  const records = await readRecords(world);
  recountCommitments(records, jobRanAt, compare);
  recountMembers(records, Date.now(), compare);
  await recountGroups(world, records, compare);
  checkDeeds(world, records, compare);
  checkAudiences(world, records, compare);
  compare('Errors that the app did not expect', world.crashes, []);

  const deleted = world.deeds.flatMap(({ kind, payload, device, madeAt: createdAt }) => {
    if (kind !== 'create' || records.commitments.has(payload.commitmentId)) return [];
    const { commitmentId: id, terms } = payload;
    return openCommitment({ ...terms, id, ownerId: device.member.id, createdAt, visibility: 'private' });
  });
  await onEveryDevice(world, async (app) => {
    const { id, access } = records.people.get(app.device.member.id)!;
    app.screens.look();
    await until(MINUTE, app.screens.areLive);
    compare(`What is not live on the screens of ${id}`, app.screens.lagging(), []);
    compare(
      `Items hidden from ${id}`,
      leaksOn(app, access!, [...records.commitments.values(), ...deleted]),
      [],
    );
  });
}

/** All that was done to the items that the problems name. */
function historyOf({ deeds, devices, notSent }: World, problems: string[]) {
  const concerned = deeds.filter(
    (deed) => itemOf(deed) && problems.some((problem) => problem.includes(itemOf(deed)!)),
  );
  return concerned.map((deed) => {
    const outcome = notSent.get(deed.id)?.verdict.code ?? 'applied';
    return `${new Date(deed.madeAt).toISOString()} device ${devices.indexOf(deed.device)}: ${describe(deed)}: ${outcome}`;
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
  const { deeds, notSent, turnedDown, faults } = world;
  return {
    problems,
    history: historyOf(world, problems),
    faults,
    actions: countsOf(deeds.map(({ kind }) => kind)),
    refusedAtTheTap: countsOf(turnedDown),
    notSent: countsOf([...notSent.values()].map(({ kind, verdict }) => `${kind}: ${verdict.code}`)),
  };
}
