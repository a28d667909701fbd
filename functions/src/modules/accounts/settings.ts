import type { Account } from '@/domain/accounts/account';
import { Refusal } from '@/domain/input/refusals';
import { RECURRENCE_MEMORY } from '@/domain/recurrence/rule';
import { nextInactivity, nextMorning } from '@/domain/reminders/times';
import { paths } from '@/domain/store/paths';
import { sharedStreak } from '@/domain/streaks/streak';
import { HOUR, localDate } from '@/domain/time';

import type { Handler, MemberContext } from '../../platform/module';
import { transact, type Writer } from '../../platform/store';
import { openDays } from '../recurring/openDays';

/** A transaction on the caller's own account. */
const withAccount = <Result>({ db, uid }: MemberContext, work: (account: Account, tx: Writer) => Result) =>
  transact(db, async (tx) => {
    const account = await tx.get(paths.accounts.doc(uid));
    if (!account) throw new Refusal('no-account');
    return work(account, tx);
  });

export const checkIn: Handler<'checkIn'> = (ctx) =>
  withAccount(ctx, ({ id, lastSeenAt, inactivityOn }, tx) => {
    if (ctx.now - lastSeenAt < HOUR) return;
    tx.update(paths.accounts.doc(id), {
      lastSeenAt: ctx.now,
      inactivityDueAt: nextInactivity(inactivityOn, ctx.now),
    });
  });

export const setReminders: Handler<'setReminders'> = (ctx, choices) =>
  withAccount(ctx, (account, tx) => {
    const { reminderTime, inactivityOn } = { ...account, ...choices };
    // A due time moves only with its own choice, so a reminder that the job is about to send stays due.
    tx.update(paths.accounts.doc(account.id), {
      ...choices,
      morningDueAt:
        reminderTime === account.reminderTime
          ? account.morningDueAt
          : nextMorning(reminderTime, account.timezone, ctx.now),
      inactivityDueAt:
        inactivityOn === account.inactivityOn
          ? account.inactivityDueAt
          : nextInactivity(inactivityOn, ctx.now),
    });
  });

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
