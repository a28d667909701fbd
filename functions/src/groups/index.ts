import { creatorsGroup } from '@/domain/groupRoles';
import { paths } from '@/domain/paths';

import { transact } from '../store/transact';
import type { Subject } from '../subject';
import { createGroup } from './createGroup';
import { answerInvite, inviteToGroup } from './invitations';
import { unseat } from './leaving';

export const groupsSubject = {
  commands: {
    createGroup,
    renameGroup: ({ db, uid }, { groupId, name }) =>
      transact(db, async (tx) => {
        const path = paths.groups.doc(groupId);
        tx.set(path, { ...creatorsGroup(await tx.get(path), uid), name });
      }),
    inviteToGroup,
    answerInvite,
    removeFromGroup: (ctx, { groupId, personId }) => unseat(ctx, groupId, personId, ctx.uid),
    leaveGroup: (ctx, { groupId }) => unseat(ctx, groupId, ctx.uid),
  },
} satisfies Subject;
