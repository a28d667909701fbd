import type { Account } from '@/domain/accounts/account';
import { type Commitment, warningTime } from '@/domain/commitments/commitment';
import { MAX_DEADLINE_LEAD } from '@/domain/input/limits';
import { occurrencesBetween } from '@/domain/recurrence/occurrences';
import { type Situation, warningAt } from '@/domain/reminders/plan';
import { nextEvening, nextInactivity, nextTimeOfDay } from '@/domain/reminders/times';
import { MOST_COUNTED } from '@/domain/reminders/words';
import { paths } from '@/domain/store/paths';
import { rulesOf } from '@/domain/store/queries';
import { dayEnd, localDate } from '@/domain/time';

import type { Tx } from '../../platform/store';
import {
  accountsWithEveningDue,
  accountsWithInactivityDue,
  accountsWithMorningDue,
  commitmentsWithWarningDue,
  openCommitmentsBetween,
  openWeeksOn,
} from './queries';
import { reminderStep, type RunReader } from './reminderStep';

/** With no rules to work occurrences out from, the member's groups don't matter and need no read. */
const situationOf = (account: Account, commitments: Commitment[] = []): Situation => ({
  member: { ...account, joinedAt: {} },
  commitments,
  rules: [],
});

async function gatherToday(read: RunReader, account: Account, now: number) {
  const { id, timezone, dayDueAt } = account;
  const today = localDate(now, timezone);
  const end = dayEnd(today, timezone);
  const [dueToday, weeks] = await Promise.all([
    read.list(openCommitmentsBetween(id, now, end, MOST_COUNTED + 1)),
    dayDueAt === null ? [] : read.list(openWeeksOn(id, today, MOST_COUNTED + 1)),
  ]);
  const open = [...dueToday, ...weeks.filter(({ deadline }) => deadline > end)];
  const access = (dayDueAt ?? Infinity) <= now && (await read.get(paths.access.doc(id)));
  if (!access) return situationOf(account, open);

  // Today's occurrences are yet to be made, but for those that their completion has made.
  const member = { ...account, ...access };
  const rules = await read.list(rulesOf(id, access.groupIds));
  const todays = occurrencesBetween(rules, member, now, now);
  const stored = await read.getAll(...todays.map((occurrence) => paths.commitments.doc(occurrence.id)));
  const finished = stored.flatMap((found) => (found && found.state !== 'open' ? found : []));
  return { member, commitments: [...open, ...finished], rules };
}

export const morningReminders = reminderStep({
  kind: 'morning',
  due: accountsWithMorningDue,
  field: 'morningDueAt',
  memberIdOf: ({ id }) => id,
  gather: gatherToday,
  next: (account, now) => ({
    morningDueAt: nextTimeOfDay(account.reminderTime, account.timezone, now),
    eveningDueAt: account.eveningDueAt ?? nextEvening(account, now),
  }),
});

export const eveningReminders = reminderStep({
  kind: 'evening',
  due: accountsWithEveningDue,
  field: 'eveningDueAt',
  memberIdOf: ({ id }) => id,
  gather: async (_, account) => situationOf(account),
  next: (account, now) => ({ eveningDueAt: nextEvening(account, now) }),
});

export const inactivityReminders = reminderStep({
  kind: 'inactivity',
  due: accountsWithInactivityDue,
  field: 'inactivityDueAt',
  memberIdOf: ({ id }) => id,
  gather: async (_, account) => situationOf(account),
  next: ({ inactivityOn }, now) => ({ inactivityDueAt: nextInactivity(inactivityOn, now) }),
});

export const deadlineWarnings = reminderStep({
  kind: 'deadline',
  due: commitmentsWithWarningDue,
  field: 'warnAt',
  memberIdOf: ({ ownerId }) => ownerId,
  async gather(read, commitment) {
    const account = await read.account(commitment.ownerId);
    return account && situationOf(account, [commitment]);
  },
  next(commitment, now, member) {
    const at = warningAt({ ...commitment, warnAt: now }, member);
    return { warnAt: at === now ? null : at };
  },
});

/** Any beyond these keep the warning that they had. */
const MOST_MOVED = 300;

/** Brings a member's coming warnings forward to a longer lead. It makes its transaction's last read. */
export async function lengthenWarnings(tx: Tx, memberId: string, leadMinutes: number, now: number) {
  const open = await tx.list(openCommitmentsBetween(memberId, now, now + MAX_DEADLINE_LEAD, MOST_MOVED));
  for (const { id, deadline, warnAt } of open) {
    const earlier = warningTime(deadline, leadMinutes, now);
    if (warnAt !== null && earlier !== null && earlier < warnAt)
      tx.update(paths.commitments.doc(id), { warnAt: earlier });
  }
}
