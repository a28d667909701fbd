import { paths } from '@/domain/paths';
import { nextInactivity, nextMorning } from '@/domain/reminderTimes';
import { HOUR } from '@/domain/time';

import type { Handler } from '../subject';
import { withAccount } from './withAccount';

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
