import { type Account, isAbandoned, isNewVisit } from '@/domain/accounts/account';
import { Refusal } from '@/domain/input/refusals';
import { RECURRENCE_MEMORY } from '@/domain/recurrence/rule';
import { movedDailyReminders, nextInactivity } from '@/domain/reminders/times';
import { paths } from '@/domain/store/paths';
import { sharedStreak } from '@/domain/streaks/streak';
import { dayStart, localDate } from '@/domain/time';

import type { ServerContext } from '../../platform/context';
import type { Handler, MemberContext } from '../../platform/module';
import { transact, type Tx } from '../../platform/store';
import { type Found, updateAsFound } from '../../platform/updateAsFound';
import { openDays } from '../recurring/openDays';
import { lengthenWarnings } from '../reminders/steps';

/** A transaction on the caller's own account. */
const withAccount = <Result>(
  { db, uid }: MemberContext,
  work: (account: Account, tx: Tx) => Result | Promise<Result>,
) =>
  transact(db, async (tx) => {
    const account = await tx.get(paths.accounts.doc(uid));
    if (!account) throw new Refusal('no-account');
    return work(account, tx);
  });

/** Notes that the member has the app open. */
export async function noteVisit(ctx: ServerContext, found: Found<Account>) {
  const { now } = ctx;
  const noted = await updateAsFound(found, (account) => {
    if (!isNewVisit(account, now)) return null;
    const { inactivityOn, timezone, dayDueAt } = account;
    return {
      lastSeenAt: now,
      inactivityDueAt: nextInactivity(inactivityOn, now),
      // Today is opened again, this time with their routines.
      ...(isAbandoned(account, now) && {
        returnedAt: now,
        dayDueAt: Math.min(dayDueAt ?? now, dayStart(localDate(now, timezone), timezone)),
      }),
    };
  });
  if (noted?.data().returnedAt === now) await openDays(ctx, noted.ref.id);
}

/** Every command from an open app is a visit. This one is nothing else. */
export const checkIn: Handler<'checkIn'> = async () => undefined;

export const setReminders: Handler<'setReminders'> = (ctx, choices) =>
  withAccount(ctx, async (account, tx) => {
    const { warnLeadMinutes, inactivityOn } = { ...account, ...choices };
    if (warnLeadMinutes > account.warnLeadMinutes)
      await lengthenWarnings(tx, account.id, warnLeadMinutes, ctx.now);
    tx.update(paths.accounts.doc(account.id), {
      ...choices,
      ...movedDailyReminders(account, choices, ctx.now),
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
      ...movedDailyReminders(account, { timezone }, now),
      // It may already be tomorrow in the new zone.
      dayDueAt: account.dayDueAt === null ? null : Math.min(account.dayDueAt, now),
    });
    tx.set(paths.streaks.doc(uid), sharedStreak(uid, account.streak, localDate(now, timezone), timezone));
    return account;
  });
  if (dayDueAt !== null) await openDays(ctx, uid);
};
