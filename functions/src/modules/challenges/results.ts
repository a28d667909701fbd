import { type ChallengeResult, finalAt, resultOf } from '@/domain/groups/challenge';
import type { Group } from '@/domain/groups/group';
import { withOutcomes } from '@/domain/groups/leaderboard';
import { type DocPath, paths } from '@/domain/store/paths';

import type { ServerContext } from '../../platform/context';
import { activeMembers } from '../../platform/members';
import { type Reader, transact } from '../../platform/store';
import { openOccurrencesIn } from '../groups/queries';
import { openDays } from '../recurring/openDays';

/** With the misses that a late job has yet to record. */
async function standingNow(read: Reader, groupId: string, memberId: string, now: number) {
  const [standing, open] = await Promise.all([
    read.get(paths.standings(groupId).doc(memberId)),
    read.list(openOccurrencesIn(groupId, memberId)),
  ]);
  const overdue = open.filter(({ deadline }) => deadline <= now);
  return withOutcomes(memberId, standing, overdue, now);
}

/** Makes a challenge's result final, unless someone has since joined from, or moved to, a later zone. */
export async function settleChallenge(ctx: ServerContext, { id: groupId, memberIds }: Group) {
  const { db, now } = ctx;
  await Promise.all(memberIds.map((id) => openDays(ctx, id)));
  await transact(db, async (tx) => {
    const path = paths.groups.doc(groupId);
    const group = await tx.get(path);
    if (!group?.challenge) return;
    const members = await activeMembers(tx, group.memberIds);
    const challengeDueAt = finalAt(group.challenge, members);
    if (now < challengeDueAt) return tx.update(path, { challengeDueAt });

    const standings = await Promise.all(members.map(({ id }) => standingNow(tx, groupId, id, now)));
    const result = resultOf(group.challenge, standings, now);
    tx.set(paths.results(groupId).doc(result.id), result);
    tx.update(path, { challenge: null, challengeDueAt: null, lastResult: { id: result.id, settledAt: now } });
  });
}

/** The others keep their places. */
export const removeFromResult = ({ db }: ServerContext, path: DocPath<ChallengeResult>, uid: string) =>
  transact(db, async (tx) => {
    const places = (await tx.get(path))?.places.filter(({ id }) => id !== uid);
    if (places) tx.update(path, { places, memberIds: places.map(({ id }) => id) });
  });
