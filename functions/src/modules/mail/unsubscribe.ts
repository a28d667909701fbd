import { onRequest } from 'firebase-functions/https';
import { z } from 'zod/v3';

import { idField } from '@/domain/input/fields';
import { paths } from '@/domain/store/paths';

import type { Deployment, ServerContext } from '../../platform/context';
import { isSameHash, keyedHash } from '../../platform/keyedHash';
import { transact } from '../../platform/store';
import { type Topic, TOPICS } from './draft';
import { PAGE_HEADERS, page } from './unsubscribePage';

// The link works without signing in and never expires, so all that it can do is turn one kind of mail off.

const linkSchema = z.object({
  member: idField,
  topic: z.enum(['emailReminders', 'emailActivity']),
  key: z.string(),
});

const keyFor = (ctx: ServerContext, member: string, topic: Topic) =>
  keyedHash(ctx, 'unsubscribe', member, topic);

export function withUnsubscribe(ctx: ServerContext, member: string, topic: Topic, paragraphs: string[]) {
  const query = new URLSearchParams({ member, topic, key: keyFor(ctx, member, topic) });
  const unsubscribeUrl = `${ctx.services.functionsUrl}/unsubscribe?${query}`;
  return { text: [...paragraphs, `Stop ${TOPICS[topic]}: ${unsubscribeUrl}`].join('\n\n'), unsubscribeUrl };
}

const turnOff = ({ db }: ServerContext, member: string, topic: Topic) =>
  transact(db, async (tx) => {
    const path = paths.accounts.doc(member);
    if (await tx.get(path)) tx.update(path, { [topic]: false });
  });

/** RFC 8058: a POST unsubscribes. Mail scanners open links by themselves, so anything else only asks. */
export const mailEndpoints = ({ context, options }: Deployment) => ({
  unsubscribe: onRequest(options, async ({ method, query }, response) => {
    const ctx = context();
    const settingsUrl = `${ctx.services.webUrl}/settings`;
    const show = (title: string, text: string, button?: string) =>
      void response.set(PAGE_HEADERS).send(page({ title, text, button, settingsUrl }));

    const link = linkSchema.safeParse(query).data;
    if (!link || !isSameHash(link.key, keyFor(ctx, link.member, link.topic))) {
      response.status(400);
      return show(
        'This link is incomplete',
        'Open it from the e-mail again, or turn e-mail off in Settings.',
      );
    }
    const mail = TOPICS[link.topic];
    if (method !== 'POST')
      return show(`Stop ${mail}?`, 'You’ll still find everything in Activity.', 'Unsubscribe');

    await turnOff(ctx, link.member, link.topic);
    show('You’re unsubscribed', `No more ${mail}. You can change your mind in Settings.`);
  }),
});
