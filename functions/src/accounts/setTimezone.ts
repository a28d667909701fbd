import { paths } from '@/domain/paths';
import { RECURRENCE_MEMORY } from '@/domain/recurring';
import { nextMorning } from '@/domain/reminderTimes';
import { sharedStreak } from '@/domain/streak';
import { localDate } from '@/domain/time';

import { openDays } from '../recurring/openDays';
import type { Handler } from '../subject';
import { withAccount } from './withAccount';

export const setTimezone: Handler<'setTimezone'> = async (ctx, { timezone }) => {
  const { uid, now } = ctx;
  const { dayDueAt } = await withAccount(ctx, (account, tx) => {
    if (timezone === account.timezone) return account;
    const remembered = account.formerZones.filter(({ until }) => until > now - RECURRENCE_MEMORY);
    tx.update(paths.accounts.doc(uid), {
      timezone,
      formerZones: [...remembered, { zone: account.timezone, until: now }],
      morningDueAt: nextMorning(account.reminderTime, timezone, now),
      // It may already be tomorrow in the new zone.
      dayDueAt: account.dayDueAt === null ? null : Math.min(account.dayDueAt, now),
    });
    tx.set(paths.streaks.doc(uid), sharedStreak(uid, account.streak, localDate(now, timezone), timezone));
    return account;
  });
  if (dayDueAt !== null) await openDays(ctx, uid);
};
