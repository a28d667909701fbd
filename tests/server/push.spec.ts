import type { Notice, ReminderText } from '@/domain/social/notices';
import { paths } from '@/domain/store/paths';
import { HOUR } from '@/domain/time';
import { createInboxPush } from '@/functions/src/platform/inboxPush';
import { outbox, outboxMail } from '@/functions/src/platform/outbox';

import type { Sandbox } from '../support/sandbox';
import { expect, test } from '../support/server';

const WARNING: Notice & ReminderText = {
  id: 'warning',
  kind: 'deadline',
  commitmentId: 'run',
  title: 'Due at 18:00',
  body: 'Run 5 km',
  createdAt: 0,
};
const REQUEST: Notice = { id: 'request', kind: 'peerRequest', actorId: 'ben', createdAt: 0 };

const mailFor = (memberId: string, id: string, now: number) =>
  outboxMail({ id, kind: 'reminder', to: { memberId }, reminder: WARNING }, now);

for (const [name, pushOf] of [
  ['the server’s push service', ({ db }: Sandbox) => createInboxPush(db)],
  ['its stand-in', (sandbox: Sandbox) => sandbox.services.push],
] as const) {
  test(`${name} delivers a notice and its mail once`, async ({ sandbox }) => {
    const [push, { id }] = [pushOf(sandbox), await sandbox.addMember()];
    await Promise.all(['one', 'other'].map((mailId) => push.send(id, WARNING, mailFor(id, mailId, 0))));
    for (const createdAt of [0, 1]) await push.send(id, { ...REQUEST, createdAt });
    await push.send(id, { ...WARNING, createdAt: 1 });

    expect(await sandbox.all(paths.inbox(id))).toEqual([REQUEST, WARNING]);
    expect(await sandbox.all(outbox)).toMatchObject([{ to: { memberId: id } }]);
  });

  test(`${name} leaves nothing for a deleted account`, async ({ sandbox }) => {
    const [push, ann, now] = [pushOf(sandbox), await sandbox.addMember(), sandbox.now()];
    await sandbox.command(ann, 'deleteAccount', { handle: ann.handle });
    await push.send(ann.id, REQUEST);
    expect(await sandbox.all(paths.inbox(ann.id))).toEqual([]);

    // This one was on its way as the account went.
    await push.send(ann.id, { ...WARNING, createdAt: now }, mailFor(ann.id, 'mail', now));
    await sandbox.runJob(now + 2 * HOUR);
    expect([await sandbox.all(paths.inbox(ann.id)), await sandbox.all(outbox), sandbox.mails]).toEqual([
      [],
      [],
      [],
    ]);
  });
}
