import type { Draft } from '@/domain/draft';
import { creatorsGroup } from '@/domain/groupRoles';
import { paths } from '@/domain/paths';
import { endRule, type RuleAddress, rulePath, type RuleScope, saveRule } from '@/domain/ruleChanges';

import { sweepDropped } from '../outcomes/sweepThread';
import { runDraft } from '../store/runDraft';
import { transact } from '../store/transact';
import type { Handler, MemberContext } from '../subject';
import { activeMembers } from './members';

/** Changes a rule for all of a group's members, provided that the caller is its creator. */
async function changeGroupRule(
  ctx: MemberContext,
  { groupId, ruleId }: { groupId: string; ruleId: string },
  change: (docs: Draft, address: RuleAddress, scope: RuleScope) => void,
) {
  const address = { id: ruleId, holderId: groupId, groupId };
  const { changes } = await transact(ctx.db, async (tx) => {
    const { memberIds } = creatorsGroup(await tx.get(paths.groups.doc(groupId)), ctx.uid);
    const scope = { members: await activeMembers(tx, memberIds), since: ctx.now, now: ctx.now };
    return runDraft(tx, (docs) => change(docs, address, scope), [rulePath(address)]);
  });
  await sweepDropped(ctx, changes);
}

export const saveGroupRule: Handler<'saveRule'> = (ctx, edit) =>
  changeGroupRule(ctx, edit, (docs, address, scope) => saveRule(docs, address, edit, scope));

export const endGroupRule: Handler<'endRule'> = (ctx, input) => changeGroupRule(ctx, input, endRule);
