import { endRule, type RuleAddress, rulePath, type RuleScope, saveRule } from '@/domain/actions/ruleChanges';
import { creatorsGroup } from '@/domain/groups/group';
import { latestTerms, type RecurringRule, sameTerms } from '@/domain/recurrence/rule';
import type { GroupChange } from '@/domain/social/notices';
import type { ChangeSet } from '@/domain/store/changeSet';
import { paths } from '@/domain/store/paths';

import { activeMembers } from '../../platform/members';
import type { Handler, MemberContext } from '../../platform/module';
import { runChangeSet } from '../../platform/runChangeSet';
import { transact } from '../../platform/store';
import { sweepDropped } from '../outcomes/sweepThread';
import { announceChange } from './announceChange';

function changeBetween(before: RecurringRule | undefined, after: RecurringRule): GroupChange | null {
  if (!before) return 'ruleAdded';
  if (before.endedAt !== after.endedAt) return 'ruleEnded';
  const [was, is] = [latestTerms(before), latestTerms(after)];
  if (was.active !== is.active) return is.active ? 'ruleResumed' : 'rulePaused';
  return sameTerms(was, is) ? null : 'ruleChanged';
}

/** Changes a rule for all of a group's members, provided that the caller is its creator. */
async function changeGroupRule(
  ctx: MemberContext,
  { groupId, ruleId }: { groupId: string; ruleId: string },
  change: (docs: ChangeSet, address: RuleAddress, scope: RuleScope) => void,
) {
  const address = { id: ruleId, holderId: groupId, groupId };
  const path = rulePath(address);
  const { changes, result } = await transact(ctx.db, async (tx) => {
    const group = creatorsGroup(await tx.get(paths.groups.doc(groupId)), ctx.uid);
    const scope = { members: await activeMembers(tx, group.memberIds), since: ctx.now, now: ctx.now };
    function apply(docs: ChangeSet) {
      const before = docs.get(path);
      change(docs, address, scope);
      return { group, before, after: docs.get(path) };
    }
    return runChangeSet(tx, apply, [path]);
  });
  const { group, before, after } = result;
  const news = after && changeBetween(before, after);
  if (after && news) {
    const rule = { id: ruleId, title: latestTerms(after).title };
    await announceChange(ctx, group, { change: news, actorId: ctx.uid, rule });
  }
  await sweepDropped(ctx, changes);
}

export const saveGroupRule: Handler<'saveRule'> = (ctx, edit) =>
  changeGroupRule(ctx, edit, (docs, address, scope) => saveRule(docs, address, edit, scope));

export const endGroupRule: Handler<'endRule'> = (ctx, input) => changeGroupRule(ctx, input, endRule);
