import { type Account, asActiveMember } from '@/domain/accounts/account';
import { isolate } from '@/domain/input/text';
import { nextTimeOfDay } from '@/domain/reminders/times';
import { hasBlocked } from '@/domain/social/access';
import { type ActivityEvent, isActivityEvent, placeOf } from '@/domain/social/notices';
import type { Documents } from '@/domain/store/changeSet';
import { collectionAt, paths } from '@/domain/store/paths';
import { DAY, HOUR, localTime, MINUTE } from '@/domain/time';

import type { ServerContext } from '../../platform/context';
import type { JobStep } from '../../platform/module';
import { outbox, outboxMail } from '../../platform/outbox';
import { runChangeSet } from '../../platform/runChangeSet';
import { ignoreExisting, pagesOf, reader, transact } from '../../platform/store';
import { type Composed, takesMail } from './draft';
import { deedOf, type Recipient } from './mailedEvents';
import { mailedNoticesBetween, mailedNoticesOf } from './queries';
import { withUnsubscribe } from './unsubscribe';

const UNSEEN_FOR = 10 * MINUTE;
const STALE_AFTER = 2 * DAY;
const MAILS_A_DAY = 4;
const QUIET = { from: '22:00', until: '07:00' };
const MOST_LISTED = 10;

/** How far all inboxes have been looked through, so that whatever writes a notice needs to know nothing of mail. */
const cursorPath = collectionAt<{ id: string; through: number }>('cursors').doc('activityMail');

/** Puts one mail in the outbox for each member with a notice that has just come of age. */
export const queueActivityMail: JobStep = async ({ db, now, hasTime }) => {
  const after = Math.max((await reader(db).get(cursorPath))?.through ?? 0, now - STALE_AFTER);
  let through = after;
  for await (const page of pagesOf(db, mailedNoticesBetween(after, now - UNSEEN_FOR))) {
    const memberIds = new Set(page.map(({ ref }) => ref.parent.parent!.id));
    const mails = [...memberIds].map((memberId) =>
      outboxMail({ id: `${memberId}_activity`, kind: 'activity', to: { memberId } }, now),
    );
    await Promise.all(mails.map((mail) => db.doc(outbox.doc(mail.id)).create(mail).catch(ignoreExisting)));
    through = page.at(-1)!.data().createdAt;
    if (hasTime()) continue;
    // The next page may begin in the same millisecond.
    through -= 1;
    break;
  }
  if (through > after) await db.doc(cursorPath).set({ id: 'activityMail', through });
};

function earliestMail({ activityMails, timezone }: Account, from: number) {
  const { sentAt = [] } = activityMails ?? {};
  const allowed = Math.max(from, (sentAt.at(-1) ?? 0) + HOUR, (sentAt.at(-MAILS_A_DAY) ?? 0) + DAY);
  const time = localTime(allowed, timezone);
  return time >= QUIET.from || time < QUIET.until ? nextTimeOfDay(QUIET.until, timezone, allowed) : allowed;
}

/** A name is anyone's to choose, so someone who is not yet a peer goes by their handle alone. */
function sentenceFor(event: ActivityEvent, recipient: Recipient) {
  const { docs, member } = recipient;
  const [actor, deed] = [docs.get(paths.profiles.doc(event.actorId)), deedOf(event, recipient)];
  if (!actor || !deed || hasBlocked(member, actor.id)) return null;
  return `${member.peerIds.includes(actor.id) ? isolate(actor.displayName) : `@${actor.handle}`} ${deed}.`;
}

/** What the member has neither seen nor been mailed, newest first. */
function newsFor(docs: Documents, memberId: string, now: number) {
  const member = asActiveMember(docs.get(paths.access.doc(memberId)), docs.get(paths.accounts.doc(memberId)));
  const seenAt = docs.get(paths.settings.doc(memberId))?.activitySeenAt ?? 0;
  if (!member || !takesMail(member, 'emailActivity', now)) return null;

  const after = Math.max(seenAt, member.activityMails?.through ?? 0, now - STALE_AFTER);
  const items = docs
    .list(mailedNoticesOf(memberId, after))
    .filter(isActivityEvent)
    .flatMap((event) => {
      const sentence = sentenceFor(event, { docs, member, now });
      return sentence ? { sentence, place: placeOf(event), at: event.createdAt } : [];
    });
  return items.length > 0 ? { member, items } : null;
}

export async function composeActivity(ctx: ServerContext, memberId: string): Promise<Composed> {
  const { db, now, services } = ctx;
  const { result: news } = await transact(db, (tx) =>
    runChangeSet(tx, (docs) => newsFor(docs, memberId, now)),
  );
  if (!news) return null;

  const { member, items } = news;
  const notBefore = earliestMail(member, Math.max(now, items.at(-1)!.at + UNSEEN_FOR));
  if (notBefore > now) return { notBefore };

  const entries = [...new Set(items.map(({ sentence, place }) => `${sentence}\n${services.webUrl}${place}`))];
  const rest =
    entries.length > MOST_LISTED ? [`There is more in Activity.\n${services.webUrl}/activity`] : [];
  const activityMails = {
    through: items[0]!.at,
    sentAt: [...(member.activityMails?.sentAt ?? []), now].slice(-MAILS_A_DAY),
  };
  return {
    subject: `Upheld: ${entries.length > 1 ? `${entries.length} things are` : 'Something is'} waiting for you`,
    ...withUnsubscribe(ctx, memberId, 'emailActivity', [...entries.slice(0, MOST_LISTED), ...rest]),
    onSent: () => db.doc(paths.accounts.doc(memberId)).update({ activityMails }),
  };
}
