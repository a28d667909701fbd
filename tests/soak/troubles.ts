import type { Firestore } from 'firebase-admin/firestore';

import { callFunction } from '@/dev/stack/callFunction';
import { paths } from '@/domain/store/paths';
import { runMinuteJob } from '@/functions/src/registry';

import type { Dice } from './dice';
import type { World } from './world';

export const runJobToTheEnd = ({ job, server, addresses }: World) =>
  job?.({ ...server.context(), now: Date.now() }) ??
  callFunction(`${addresses.functionsUrl}/runMinuteJob`, null);

/** Requests under way go on, and new ones wait. In the emulator a steady flow of writes starves a transaction's query. */
const inALull = <Result>({ exclusively, lull }: World, work: () => Promise<Result>) =>
  exclusively(() => lull(work));

/** Runs of the job that all find the same work due, and stop dead after so many transactions. */
async function runJobs(world: World, runs: number, transactions: number) {
  await new Promise((ended) => {
    const db: Firestore = Object.create(world.db);
    db.runTransaction = (work) =>
      transactions-- > 0 ? inALull(world, () => world.db.runTransaction(work)) : new Promise(ended);
    const run = () => (world.job ?? runMinuteJob)({ ...world.server.context(), db });
    // A run that lost a fight for a lock fails, and leaves its work to the next.
    Promise.allSettled(Array.from({ length: runs }, run)).then(ended);
  });
  await world.exclusively(async () => undefined);
}

/** A member who meets a fault asks again. */
const insist = (world: World, ask: () => Promise<unknown>, tries = 10): Promise<unknown> =>
  inALull(world, ask).catch((error) => (tries > 1 ? insist(world, ask, tries - 1) : Promise.reject(error)));

/** What befalls the members from outside their devices. */
export const TROUBLES: Record<string, (world: World, dice: Dice) => Promise<unknown>> = {
  'killed job': (world, dice) => runJobs(world, 1, dice.between(0, 3)),
  'doubled job': (world) => runJobs(world, 2, Infinity),
  async 'peer removed or added again'(world, dice) {
    const { server, pairs } = world;
    const [member, other] = dice.pick(pairs);
    const linked = (await server.get(paths.access.doc(member.id)))?.peerIds.includes(other.id);
    if (linked) world.removals.push([member.id, other.id], [other.id, member.id]);
    await insist(world, () =>
      linked ? server.command(member, 'removePeer', { personId: other.id }) : server.makePeers(member, other),
    );
  },
  async 'group member removed'(world, dice) {
    const { server, groups } = world;
    const { id: groupId, creator, others } = dice.pick(groups.filter((group) => group.others.length > 0));
    const [{ id: personId }] = others.splice(dice.between(0, others.length - 1), 1);
    world.removals.push([personId, groupId]);
    await insist(world, () => server.command(creator, 'removeFromGroup', { groupId, personId }));
  },
};
