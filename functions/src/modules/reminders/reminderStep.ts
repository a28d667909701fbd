import type { Account } from '@/domain/accounts/account';
import { planReminders, type Reminder, type Situation } from '@/domain/reminders/plan';
import type { ReminderKind } from '@/domain/social/notices';
import { type Doc, paths } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';
import { dayEnd, HOUR, localDate } from '@/domain/time';

import type { ServerContext } from '../../platform/context';
import { forEachDue, JOB_TIME_LIMIT } from '../../platform/jobs';
import type { JobStep } from '../../platform/module';
import { outboxMail } from '../../platform/outbox';
import { type Reader, reader } from '../../platform/store';
import { type Found, updateAsFound } from '../../platform/updateAsFound';
import { takesMail } from '../mail/draft';

/** `account` reads each member's once in a run. */
export type RunReader = Reader & { account(id: string): Promise<Account | undefined> };

type Plan<Field extends string, T extends Doc> = {
  kind: ReminderKind;
  due(shard: number, now: number): QuerySpec<T>;
  /** The field by which a document is due. */
  field: Field;
  memberIdOf(doc: T): string;
  /** What the reminder is about. Undefined for a deleted account. */
  gather(read: RunReader, doc: T, now: number): Promise<Situation | undefined>;
  /** The due times that follow this one. */
  next(doc: T, now: number, member: Account): Partial<T>;
};

function runReader({ db }: ServerContext): RunReader {
  const [read, accounts] = [reader(db), new Map<string, Promise<Account | undefined>>()];
  return {
    ...read,
    account(id) {
      if (!accounts.has(id)) accounts.set(id, read.get(paths.accounts.doc(id)));
      return accounts.get(id)!;
    },
  };
}

const WORTH_MAILING_FOR = 4 * HOUR;

function send({ services, now }: ServerContext, member: Account, { at, date, ...text }: Reminder) {
  const { id: memberId, timezone } = member;
  const reminder = { ...text, createdAt: now };
  const expiresAt =
    text.deadline ?? Math.min(now + WORTH_MAILING_FOR, dayEnd(localDate(now, timezone), timezone));
  const mail = takesMail(member, 'emailReminders', now)
    ? outboxMail(
        { id: `${memberId}_${text.id}`, kind: 'reminder', to: { memberId }, reminder, expiresAt },
        now,
      )
    : undefined;
  return services.push.send(memberId, reminder, mail);
}

/**
 * A run claims a reminder by putting its due time off a little, sends it, and then moves the time on.
 * So an overlapping run finds nothing due, and one that dies half-way leaves it to a later one.
 */
export function reminderStep<Field extends string, T extends Doc & { [Name in Field]?: number | null }>({
  kind,
  due,
  field,
  memberIdOf,
  gather,
  next,
}: Plan<Field, T>): JobStep {
  const dueAt = (instant: number | null) => ({ [field]: instant }) as Partial<T>;

  async function handle(ctx: ServerContext, read: RunReader, found: Found<T>) {
    const { now } = ctx;
    const retryAt = now + JOB_TIME_LIMIT;
    let owed = undefined as { member: Account; reminder: Reminder } | undefined;

    const claimed = await updateAsFound(found, async (doc) => {
      if ((doc[field] ?? Infinity) > now) return null;
      const situation = await gather(read, doc, now);
      const reminder = situation && planReminders(situation, now, now).find((one) => one.kind === kind);
      owed = reminder && { member: situation.member, reminder };
      if (!situation) return dueAt(null);
      return reminder ? dueAt(retryAt) : next(doc, now, situation.member);
    });
    if (!claimed || !owed) return;

    const { member, reminder } = owed;
    await send(ctx, member, reminder);
    // A completion, an edit or a new setting in the meantime has the last word.
    await updateAsFound(claimed, (doc) => (doc[field] === retryAt ? next(doc, now, member) : null));
  }

  return (ctx) => {
    const read = runReader(ctx);
    return forEachDue(ctx, due(ctx.shard, ctx.now), (_, found) => handle(ctx, read, found), memberIdOf);
  };
}
