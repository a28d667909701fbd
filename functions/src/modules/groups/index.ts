import { creatorsGroup } from '@/domain/groups/group';
import { paths } from '@/domain/store/paths';

import type { ServerModule } from '../../platform/module';
import { transact } from '../../platform/store';
import { createGroup } from './createGroup';
import { answerInvite, inviteToGroup, withdrawInvite } from './invitations';
import { removeFromGroup } from './leaving';
import { endGroupRule, saveGroupRule } from './ruleCommands';

export const groupsModule = {
  commands: {
    createGroup,
    renameGroup: ({ db, uid }, { groupId, name }) =>
      transact(db, async (tx) => {
        const path = paths.groups.doc(groupId);
        tx.set(path, { ...creatorsGroup(await tx.get(path), uid), name });
      }),
    inviteToGroup,
    answerInvite,
    withdrawInvite,
    removeFromGroup: (ctx, { groupId, personId }) => removeFromGroup(ctx, groupId, personId, ctx.uid),
    leaveGroup: (ctx, { groupId }) => removeFromGroup(ctx, groupId, ctx.uid),
    saveRule: saveGroupRule,
    endRule: endGroupRule,
  },
} satisfies ServerModule;
