import { creatorsGroup } from '@/domain/groups/group';
import { GROUP_SEATS } from '@/domain/input/limits';
import { Refusal } from '@/domain/input/refusals';
import { paths } from '@/domain/store/paths';
import { rulesOf } from '@/domain/store/queries';

import { activeCaller } from '../../platform/members';
import type { Handler } from '../../platform/module';
import { transact } from '../../platform/store';
import { vacateSeat } from './leaving';
import { announceInvite, holdSeat, requireInvitable, takeSeat } from './seats';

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

export const answerInvite: Handler<'answerInvite'> = ({ db, uid, now }, { groupId, accept }) =>
  transact(db, async (tx) => {
    const group = await tx.get(paths.groups.doc(groupId));
    const isMember = group?.memberIds.includes(uid) ?? false;
    if (isMember || !group?.seatIds.includes(uid)) {
      const answeredAlike = accept === isMember;
      if (answeredAlike) return;
      throw new Refusal('invite-gone');
    }
    if (!accept) return vacateSeat(tx, group, uid);

    const [member, rules] = await Promise.all([activeCaller(tx, uid), tx.list(rulesOf(groupId))]);
    await takeSeat(tx, member, { groupId, role: 'member', rules }, now);
    tx.update(paths.groups.doc(groupId), { memberIds: [...group.memberIds, uid] });
  });
