import type { ActiveMember } from '@/domain/accounts/account';
import { streakAtRisk } from '@/domain/reminders/plan';
import { placeOf } from '@/domain/social/notices';
import { paths } from '@/domain/store/paths';
import { DAY, localDate, MINUTE } from '@/domain/time';

import type { ServerContext } from '../../platform/context';
import { activeMember } from '../../platform/members';
import type { OutboxMail } from '../../platform/outbox';
import { type Rate, spendRate } from '../../platform/rateLimits';
import { reader, transact } from '../../platform/store';
import { type Composed, takesMail } from './draft';
import { withUnsubscribe } from './unsubscribe';

type ReminderMail = Extract<OutboxMail, { kind: 'reminder' }>;

/** Further reminders reach the inbox alone. */
const RATE: Rate = { calls: 50, per: DAY };

/** A mail that has waited longer than this is checked against its commitment again. */
const FRESH_FOR = 2 * MINUTE;

async function isStillTrue({ db, now }: ServerContext, member: ActiveMember, { reminder }: ReminderMail) {
  if (reminder.kind === 'evening') return streakAtRisk(member.streak, localDate(now, member.timezone)) > 0;
  if (!reminder.commitmentId || now - reminder.createdAt <= FRESH_FOR) return true;
  const commitment = await reader(db).get(paths.commitments.doc(reminder.commitmentId));
  return commitment?.state === 'open' && (reminder.deadline ?? commitment.deadline) === commitment.deadline;
}

export async function composeReminder(ctx: ServerContext, mail: ReminderMail): Promise<Composed> {
  const { db, now, services } = ctx;
  const member = await activeMember(reader(db), mail.to.memberId);
  if (!member || !takesMail(member, 'emailReminders', now) || !(await isStillTrue(ctx, member, mail)))
    return null;
  const isRetry = mail.attempts > 1;
  if (!isRetry && !(await transact(db, (tx) => spendRate(tx, member.id, 'mail', RATE, now)))) return null;

  const { title, body } = mail.reminder;
  return {
    // A reminder's title holds none of the member's own words, so they never reach a header.
    subject: `Upheld: ${title}`,
    ...withUnsubscribe(ctx, member.id, 'emailReminders', [
      `${title}\n${body}`,
      `Open Upheld: ${services.webUrl}${placeOf(mail.reminder)}`,
    ]),
  };
}
