import { creatorsGroup, invitedIds } from '@/domain/groups/group';
import { GROUP_SEATS } from '@/domain/input/limits';
import { Refusal } from '@/domain/input/refusals';
import { paths } from '@/domain/store/paths';
import { groupsSeating } from '@/domain/store/queries';

import { activeCaller } from '../../platform/members';
import type { Handler } from '../../platform/module';
import { transact, type Tx } from '../../platform/store';
import { announceChange } from './announceChange';
import { vacateSeat } from './leaving';
import { admit, announceInvite, holdSeat, requireInvitable } from './seats';

export const inviteToGroup: Handler<'inviteToGroup'> = async (ctx, { groupId, personId }) => {
  await transact(ctx.db, async (tx) => {
    const { seatIds } = creatorsGroup(await tx.get(paths.groups.doc(groupId)), ctx.uid);
    if (seatIds.includes(personId)) return;
    if (seatIds.length >= GROUP_SEATS) throw new Refusal('group-full');
    await requireInvitable(tx, await activeCaller(tx, ctx.uid), personId);
    tx.update(paths.groups.doc(groupId), { seatIds: [...seatIds, personId] });
    holdSeat(tx, groupId, personId);
  });
  await announceInvite(ctx, groupId, personId);
};

export const answerInvite: Handler<'answerInvite'> = async (ctx, { groupId, accept }) => {
  const { db, uid, now } = ctx;
  const joined = await transact(db, async (tx) => {
    const group = await tx.get(paths.groups.doc(groupId));
    const isMember = group?.memberIds.includes(uid) ?? false;
    if (isMember || !group?.seatIds.includes(uid)) {
      const answeredAlike = accept === isMember;
      if (answeredAlike) return null;
      throw new Refusal('invite-gone');
    }
    if (accept) return admit(tx, group, uid, now);
    vacateSeat(tx, group, uid);
    return null;
  });
  if (joined) await announceChange(ctx, joined, { change: 'joined', actorId: uid });
};

export const withdrawInvite: Handler<'withdrawInvite'> = ({ db, uid }, { groupId, personId }) =>
  transact(db, async (tx) => {
    const group = creatorsGroup(await tx.get(paths.groups.doc(groupId)), uid);
    if (group.memberIds.includes(personId)) throw new Refusal('invite-accepted');
    if (group.seatIds.includes(personId)) vacateSeat(tx, group, personId);
  });

/** Ends the open invitations from either of two people to the other. It makes its transaction's last read. */
export async function lapseInvitations(tx: Tx, oneId: string, otherId: string) {
  for (const group of await tx.list(groupsSeating(oneId))) {
    const inviteeId = { [oneId]: otherId, [otherId]: oneId }[group.creatorId];
    if (inviteeId && invitedIds(group).includes(inviteeId)) vacateSeat(tx, group, inviteeId);
  }
}
