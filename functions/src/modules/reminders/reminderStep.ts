import type { ActiveMember } from '@/domain/accounts/account';
import { planReminders, type Situation } from '@/domain/reminders/plan';
import type { ReminderKind } from '@/domain/social/notices';
import type { Doc } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';

import type { ServerContext } from '../../platform/context';
import { forEachDue, JOB_TIME_LIMIT } from '../../platform/jobs';
import { activeMember } from '../../platform/members';
import type { JobStep } from '../../platform/module';
import { type Reader, transact } from '../../platform/store';

type Plan<Field extends string, T extends Doc> = {
  kind: ReminderKind;
  due(now: number): QuerySpec<T>;
  /** The field by which a document is due. */
  field: Field;
  memberIdOf(doc: T): string;
  /** What the reminder is about. */
  gather?(read: Reader, member: ActiveMember, now: number, doc: T): Promise<Partial<Situation>>;
  nextDue(doc: T, now: number, sent: boolean): number | null;
};

/**
 * A run claims a reminder by putting its due time off a little, sends it, and then moves the time on.
 * So an overlapping run finds nothing due, and one that dies half-way leaves it to a later one.
 */
export function reminderStep<Field extends string, T extends Doc & Record<Field, number | null>>({
  kind,
  due,
  field,
  memberIdOf,
  gather,
  nextDue,
}: Plan<Field, T>): JobStep {
  async function handle({ db, services, now }: ServerContext, found: T) {
    const path = due(now).from.doc(found.id);
    const retryAt = now + JOB_TIME_LIMIT;
    const dueAt = (instant: number | null): object => ({ [field]: instant });

    const claim = await transact(db, async (tx) => {
      const [doc, member] = await Promise.all([tx.get(path), activeMember(tx, memberIdOf(found))]);
      if (!doc || !member || (doc[field] ?? Infinity) > now) return null;
      const situation = { member, commitments: [], rules: [], ...(await gather?.(tx, member, now, doc)) };
      const reminder = planReminders(situation, now, now).find((planned) => planned.kind === kind);
      const next = nextDue(doc, now, reminder !== undefined);
      tx.update<object>(path, dueAt(reminder ? retryAt : next));
      return reminder && { reminder, next };
    });
    if (!claim) return;

    const { at, ...text } = claim.reminder;
    await services.push.send(memberIdOf(found), { ...text, createdAt: now });
    await transact(db, async (tx) => {
      // A completion, an edit or a new setting in the meantime has the last word.
      if ((await tx.get(path))?.[field] === retryAt) tx.update<object>(path, dueAt(claim.next));
    });
  }

  // A member's reminders go in turn, or their transactions would fight over the count of their mail.
  return (ctx) => forEachDue(ctx, due(ctx.now), (found) => handle(ctx, found), memberIdOf);
}
