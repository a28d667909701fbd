import type { Commitment } from '@/domain/commitment';
import { occurrencesBetween } from '@/domain/occurrences';
import { paths } from '@/domain/paths';
import type { RecurringRule } from '@/domain/recurring';
import { dayEnd, localDate } from '@/domain/time';

import type { Tx } from '../store/transact';
import type { ActiveMember } from './members';

export const nextMidnight = ({ timezone }: ActiveMember, now: number) =>
  dayEnd(localDate(now, timezone), timezone);

/** Stores those that don't exist yet. It makes its transaction's last read. */
export async function makeOccurrences(tx: Tx, occurrences: Commitment[]) {
  const stored = await tx.getAll(...occurrences.map(({ id }) => paths.commitments.doc(id)));
  for (const occurrence of occurrences.filter((_, index) => !stored[index])) {
    tx.set(paths.commitments.doc(occurrence.id), occurrence);
  }
}

/**
 * Starts members on rules that are new to them, and leaves their later days to the minute job.
 * It makes its transaction's last read.
 */
export async function startRules(
  tx: Tx,
  members: ActiveMember[],
  rules: RecurringRule[],
  { now, since = now }: { now: number; since?: number },
) {
  // The job may have opened a member's next day while this request was on its way.
  const openedThrough = ({ dayDueAt }: ActiveMember) => Math.max(now, (dayDueAt ?? now) - 1);
  await makeOccurrences(
    tx,
    members.flatMap((member) => occurrencesBetween(rules, member, since, openedThrough(member))),
  );
  for (const member of members.filter(({ dayDueAt }) => dayDueAt === null)) {
    tx.update(paths.accounts.doc(member.id), { dayDueAt: nextMidnight(member, now) });
  }
}
