import { makeOccurrences, nextMidnight } from '@/domain/actions/ruleChanges';
import { occurrencesBetween } from '@/domain/recurrence/occurrences';
import { RECURRENCE_MEMORY } from '@/domain/recurrence/rule';
import { paths } from '@/domain/store/paths';
import { rulesOf } from '@/domain/store/queries';

import type { ServerContext } from '../../platform/context';
import { activeMember } from '../../platform/members';
import { runChangeSet } from '../../platform/runChangeSet';
import { transact } from '../../platform/store';

/** Makes the occurrences of the days that have begun for a member, and moves `dayDueAt` past them. */
export const openDays = ({ db, now }: ServerContext, uid: string) =>
  transact(db, async (tx) => {
    const member = await activeMember(tx, uid);
    if (!member || member.dayDueAt === null || member.dayDueAt > now) return;

    const rules = await tx.list(rulesOf(uid, member.groupIds));
    const since = Math.max(member.dayDueAt, now - RECURRENCE_MEMORY);
    const occurrences = occurrencesBetween(rules, member, since, now);
    await runChangeSet(tx, (docs) => makeOccurrences(docs, occurrences));

    const recurs = member.groupIds.length > 0 || rules.some(({ endedAt }) => (endedAt ?? Infinity) > now);
    tx.update(paths.accounts.doc(uid), { dayDueAt: recurs ? nextMidnight(member, now) : null });
  });
