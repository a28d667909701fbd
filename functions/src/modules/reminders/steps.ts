import type { ActiveMember } from '@/domain/accounts/account';
import { occurrencesBetween } from '@/domain/recurrence/occurrences';
import { latestWarning, nextInactivity, nextMorning } from '@/domain/reminders/times';
import { paths } from '@/domain/store/paths';
import { rulesOf } from '@/domain/store/queries';
import { dayEnd, localDate } from '@/domain/time';

import type { Reader } from '../../platform/store';
import {
  accountsWithInactivityDue,
  accountsWithMorningDue,
  commitmentsWithWarningDue,
  openCommitmentsBetween,
} from './queries';
import { reminderStep } from './reminderStep';

async function gatherToday(read: Reader, member: ActiveMember, now: number) {
  const { id, groupIds, timezone, dayDueAt } = member;
  const open = await read.list(openCommitmentsBetween(id, now, dayEnd(localDate(now, timezone), timezone)));
  if (dayDueAt === null || dayDueAt > now) return { commitments: open };

  // Today's occurrences are yet to be made, but for those that their completion has made.
  const rules = await read.list(rulesOf(id, groupIds));
  const todays = occurrencesBetween(rules, member, now, now);
  const stored = await read.getAll(...todays.map((occurrence) => paths.commitments.doc(occurrence.id)));
  const finished = stored.flatMap((found) => (found && found.state !== 'open' ? found : []));
  return { commitments: [...open, ...finished], rules };
}

export const morningReminders = reminderStep({
  kind: 'morning',
  due: accountsWithMorningDue,
  field: 'morningDueAt',
  memberIdOf: ({ id }) => id,
  gather: gatherToday,
  nextDue: ({ reminderTime, timezone }, now) => nextMorning(reminderTime, timezone, now),
});

export const deadlineWarnings = reminderStep({
  kind: 'deadline',
  due: commitmentsWithWarningDue,
  field: 'warnAt',
  memberIdOf: ({ ownerId }) => ownerId,
  gather: async (_read, _member, _now, commitment) => ({ commitments: [commitment] }),
  // One that is skipped gets its second look too, as the member may yet choose the shorter lead.
  nextDue: ({ deadline }, now, sent) =>
    !sent && latestWarning(deadline) > now ? latestWarning(deadline) : null,
});

export const inactivityReminders = reminderStep({
  kind: 'inactivity',
  due: accountsWithInactivityDue,
  field: 'inactivityDueAt',
  memberIdOf: ({ id }) => id,
  nextDue: ({ inactivityOn }, now) => nextInactivity(inactivityOn, now),
});
