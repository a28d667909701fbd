import { logger } from 'firebase-functions/logger';

import { HOUR, MINUTE } from '@/domain/time';

import { findAuthUser } from '../../platform/authUsers';
import type { Mailer, ServerContext } from '../../platform/context';
import { groupBy } from '../../platform/groupBy';
import { JOB_TIME_LIMIT } from '../../platform/jobs';
import type { JobContext, JobStep } from '../../platform/module';
import type { OutboxMail } from '../../platform/outbox';
import { MailError, POOL_CONNECTIONS } from '../../platform/smtpMailer';
import { pagesOf } from '../../platform/store';
import { type Found, updateAsFound } from '../../platform/updateAsFound';
import { composeActivity } from './activityMail';
import type { Composed } from './draft';
import { dueMail } from './queries';
import { composeReminder } from './reminderMail';

const retryDelay = (attempts: number) => Math.min(2 ** (attempts - 1) * MINUTE, 2 * HOUR);

async function compose(ctx: ServerContext, mail: OutboxMail): Promise<Composed> {
  if (ctx.now >= mail.expiresAt) {
    logger.warn(`The mail ${mail.id} has expired unsent`);
    return null;
  }
  switch (mail.kind) {
    case 'letter':
      return { subject: mail.subject, text: mail.text };
    case 'reminder':
      return composeReminder(ctx, mail);
    case 'activity':
      return composeActivity(ctx, mail.to.memberId);
  }
}

const addressOf = async ({ auth }: ServerContext, { to }: OutboxMail) =>
  'address' in to ? to.address : (await findAuthUser(auth, to.memberId))?.email;

/** Claims the mail first, so an overlapping run skips it and one that dies leaves it to a later one. */
async function deliver(ctx: ServerContext, mailer: Mailer, found: Found<OutboxMail>) {
  const { now } = ctx;
  const claimed = await updateAsFound(found, ({ dueAt, attempts }) =>
    dueAt <= now ? { dueAt: now + JOB_TIME_LIMIT, attempts: attempts + 1 } : null,
  );
  if (!claimed) return;

  const [mail, ref] = [claimed.data(), ctx.db.doc(found.ref.path)];
  const draft = await compose(ctx, mail);
  if (draft && 'notBefore' in draft) return ref.update({ dueAt: draft.notBefore, attempts: 0 });
  const to = draft && (await addressOf(ctx, mail));
  if (!to) return ref.delete();

  const { onSent, ...words } = draft;
  try {
    await mailer.send({ to, ...words });
  } catch (error) {
    const rejection = error instanceof MailError && error.rejection;
    if (rejection) logger.warn(`The mail ${mail.id} was rejected`, error);
    // A letter is always kept, as the cause may be a setting that the operator can mend.
    if (rejection !== 'permanent' || mail.kind === 'letter') {
      await ref.update({ dueAt: now + retryDelay(mail.attempts) });
      if (rejection) return;
      throw error;
    }
  }
  await onSent?.();
  await ref.delete();
}

/** One recipient's mails at a time, or their transactions would fight over the count of that member's mail. */
async function* eachDue({ db, now, hasTime }: JobContext) {
  for await (const page of pagesOf(db, dueMail(now))) {
    for (const mails of groupBy(page, (found) => JSON.stringify(found.data().to)).values()) {
      if (!hasTime()) return;
      yield mails;
    }
  }
}

/**
 * One sender for each of the pool's connections. A sender stops at its first fault, so a server that throttles
 * is left with as many as it takes, and one that hangs costs a single time-out.
 */
export const sendOutbox: JobStep = async (ctx) => {
  const [due, pool] = [eachDue(ctx), ctx.services.openMailPool()];
  let handled = 0;

  async function sender() {
    // A for-await that threw would end the list for the other senders too.
    for (let next = await due.next(); !next.done; next = await due.next()) {
      for (const found of next.value) await deliver(ctx, pool, found);
      handled++;
    }
  }

  const outcomes = await Promise.allSettled(Array.from({ length: POOL_CONNECTIONS }, sender));
  pool.close();
  const fault = outcomes.find((outcome) => outcome.status === 'rejected');
  if (!fault) return;
  const throttled = handled > 0 && fault.reason instanceof MailError;
  if (!throttled) throw fault.reason;
  logger.warn('The mail server dropped a connection, and its mail will be tried again', fault.reason);
};
