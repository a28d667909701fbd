import { occurrencesBetween } from '@/domain/occurrences';
import { paths } from '@/domain/paths';
import { rulesHeldBy } from '@/domain/queries';
import { RECURRENCE_MEMORY } from '@/domain/recurring';

import type { ServerContext } from '../context';
import { transact } from '../store/transact';
import { makeOccurrences, nextMidnight } from './makeOccurrences';
import { activeMember } from './members';

/** Makes the occurrences of the days that have begun for a member, and moves `dayDueAt` past them. */
export const openDays = ({ db, now }: ServerContext, uid: string) =>
  transact(db, async (tx) => {
    const member = await activeMember(tx, uid);
    if (!member || member.dayDueAt === null || member.dayDueAt > now) return;

    const rules = await tx.list(rulesHeldBy(uid, member.groupIds));
    const since = Math.max(member.dayDueAt, now - RECURRENCE_MEMORY);
    await makeOccurrences(tx, occurrencesBetween(rules, member, since, now));

    const recurs = member.groupIds.length > 0 || rules.some(({ endedAt }) => (endedAt ?? Infinity) > now);
    tx.update(paths.accounts.doc(uid), { dayDueAt: recurs ? nextMidnight(member, now) : null });
  });
