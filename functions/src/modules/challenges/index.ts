import { dateAt } from '@/domain/accounts/account';
import { challengeTermsSchema, finalAt } from '@/domain/groups/challenge';
import { creatorsGroup } from '@/domain/groups/group';
import { parseInput } from '@/domain/input/parse';
import { Refusal } from '@/domain/input/refusals';
import { paths } from '@/domain/store/paths';

import { forEachDue, unsharded } from '../../platform/jobs';
import { activeCaller, activeMembers } from '../../platform/members';
import type { Handler, ServerModule } from '../../platform/module';
import { reader, transact } from '../../platform/store';
import { announceChange } from '../groups/announceChange';
import { groupsWithChallengeDue } from './queries';
import { settleChallenge } from './results';

const setChallenge: Handler<'setChallenge'> = async (ctx, { groupId, challengeId: id, ...terms }) => {
  const { db, uid, now } = ctx;
  const changed = await transact(db, async (tx) => {
    const [stored, result] = await tx.getAll(paths.groups.doc(groupId), paths.results(groupId).doc(id));
    const group = creatorsGroup(stored, uid);
    if (result || group.challenge?.id === id) return null;
    if (group.challenge) throw new Refusal('challenge-running');

    const [creator, members] = await Promise.all([activeCaller(tx, uid), activeMembers(tx, group.memberIds)]);
    const challenge = { id, ...parseInput(challengeTermsSchema(dateAt(creator, now)), terms) };
    tx.update(paths.groups.doc(groupId), { challenge, challengeDueAt: finalAt(challenge, members) });
    return group;
  });
  if (changed) await announceChange(ctx, changed, { change: 'challengeSet', actorId: uid });
};

const callOffChallenge: Handler<'callOffChallenge'> = async (ctx, { groupId, challengeId }) => {
  const { db, uid, now } = ctx;
  const changed = await transact(db, async (tx) => {
    const group = creatorsGroup(await tx.get(paths.groups.doc(groupId)), uid);
    if (group.lastResult?.id === challengeId) throw new Refusal('challenge-over');
    if (group.challenge?.id !== challengeId) return null;
    if (dateAt(await activeCaller(tx, uid), now) > group.challenge.lastDate)
      throw new Refusal('challenge-over');
    tx.update(paths.groups.doc(groupId), { challenge: null, challengeDueAt: null });
    return group;
  });
  if (changed) await announceChange(ctx, changed, { change: 'challengeCalledOff', actorId: uid });
};

const askForRematch: Handler<'askForRematch'> = async (ctx, { groupId }) => {
  const group = await reader(ctx.db).get(paths.groups.doc(groupId));
  if (!group?.memberIds.includes(ctx.uid)) throw new Refusal('group-gone');
  if (group.challenge) throw new Refusal('challenge-running');
  if (!group.lastResult) throw new Refusal('not-allowed');
  await announceChange(ctx, group, { change: 'rematchAsked', actorId: ctx.uid }, [group.creatorId]);
};

export const challengesModule = {
  commands: { setChallenge, callOffChallenge, askForRematch },
  minuteSteps: {
    challenges: unsharded((ctx) =>
      forEachDue(ctx, groupsWithChallengeDue(ctx.now), (group) => settleChallenge(ctx, group)),
    ),
  },
} satisfies ServerModule;
