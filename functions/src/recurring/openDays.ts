import { occurrencesBetween } from '@/domain/occurrences';
import { paths } from '@/domain/paths';
import { rulesHeldBy } from '@/domain/queries';
import { RECURRENCE_MEMORY } from '@/domain/recurring';
import { makeOccurrences, nextMidnight } from '@/domain/ruleChanges';

import type { ServerContext } from '../context';
import { runDraft } from '../store/runDraft';
import { transact } from '../store/transact';
import { activeMember } from './members';

/** Makes the occurrences of the days that have begun for a member, and moves `dayDueAt` past them. */
export const openDays = ({ db, now }: ServerContext, uid: string) =>
  transact(db, async (tx) => {
    const member = await activeMember(tx, uid);
    if (!member || member.dayDueAt === null || member.dayDueAt > now) return;

    const rules = await tx.list(rulesHeldBy(uid, member.groupIds));
    const since = Math.max(member.dayDueAt, now - RECURRENCE_MEMORY);
    const occurrences = occurrencesBetween(rules, member, since, now);
    await runDraft(tx, (docs) => makeOccurrences(docs, occurrences));

    const recurs = member.groupIds.length > 0 || rules.some(({ endedAt }) => (endedAt ?? Infinity) > now);
    tx.update(paths.accounts.doc(uid), { dayDueAt: recurs ? nextMidnight(member, now) : null });
  });
