import { endRule, type RuleAddress, rulePath, type RuleScope, saveRule } from '@/domain/actions/ruleChanges';
import { creatorsGroup } from '@/domain/groups/group';
import type { ChangeSet } from '@/domain/store/changeSet';
import { paths } from '@/domain/store/paths';

import { activeMembers } from '../../platform/members';
import type { Handler, MemberContext } from '../../platform/module';
import { runChangeSet } from '../../platform/runChangeSet';
import { transact } from '../../platform/store';
import { sweepDropped } from '../outcomes/sweepThread';

/** Changes a rule for all of a group's members, provided that the caller is its creator. */
async function changeGroupRule(
  ctx: MemberContext,
  { groupId, ruleId }: { groupId: string; ruleId: string },
  change: (docs: ChangeSet, address: RuleAddress, scope: RuleScope) => void,
) {
  const address = { id: ruleId, holderId: groupId, groupId };
  const { changes } = await transact(ctx.db, async (tx) => {
    const { memberIds } = creatorsGroup(await tx.get(paths.groups.doc(groupId)), ctx.uid);
    const scope = { members: await activeMembers(tx, memberIds), since: ctx.now, now: ctx.now };
    return runChangeSet(tx, (docs) => change(docs, address, scope), [rulePath(address)]);
  });
  await sweepDropped(ctx, changes);
}

export const saveGroupRule: Handler<'saveRule'> = (ctx, edit) =>
  changeGroupRule(ctx, edit, (docs, address, scope) => saveRule(docs, address, edit, scope));

export const endGroupRule: Handler<'endRule'> = (ctx, input) => changeGroupRule(ctx, input, endRule);
