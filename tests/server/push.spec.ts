import type { Notice } from '@/domain/social/notices';
import { paths } from '@/domain/store/paths';
import { HOUR, MINUTE } from '@/domain/time';
import { createInboxPush } from '@/functions/src/platform/inboxPush';

import type { Sandbox } from '../support/sandbox';
import { expect, test } from '../support/server';

const WARNING: Notice = {
  id: 'warning',
  kind: 'deadline',
  commitmentId: 'run',
  title: 'Due in 1 hour',
  body: 'Run 5 km',
  createdAt: 0,
};
const REQUEST: Notice = { id: 'request', kind: 'peerRequest', actorId: 'ben', createdAt: 0 };

const inboxPush = ({ db, auth, services }: Sandbox, mailer = services.mailer) =>
  createInboxPush({ db, auth, mailer, webUrl: services.webUrl });

async function addSubscriber(sandbox: Sandbox) {
  const member = await sandbox.addMember();
  await sandbox.command(member, 'setReminders', { emailReminders: true });
  return member;
}

for (const [name, pushOf] of [
  ['the server’s push service', inboxPush],
  ['its stand-in', (sandbox: Sandbox) => sandbox.services.push],
] as const) {
  test(`${name} delivers a notice once, and mails only reminders, to those who asked`, async ({
    sandbox,
  }) => {
    const [push, ann, ben] = [pushOf(sandbox), await addSubscriber(sandbox), await sandbox.addMember()];
    await Promise.all([push.send(ann.id, WARNING), push.send(ann.id, WARNING), push.send(ben.id, WARNING)]);
    await push.send(ann.id, REQUEST);
    await push.send(ann.id, { ...WARNING, createdAt: 1 });

    expect(await sandbox.all(paths.inbox(ann.id))).toEqual([REQUEST, WARNING]);
    expect(await sandbox.all(paths.inbox(ben.id))).toEqual([WARNING]);
    expect(sandbox.mails).toMatchObject([{ to: ann.email, subject: 'Upheld: Due in 1 hour' }]);
    for (const part of ['Run 5 km', `${sandbox.services.webUrl}/commitments/run`, '/settings']) {
      expect(sandbox.mails[0]?.text).toContain(part);
    }
  });

  test(`${name} leaves nothing for a deleted account`, async ({ sandbox }) => {
    const ann = await addSubscriber(sandbox);
    await sandbox.command(ann, 'deleteAccount', { handle: ann.handle });
    await pushOf(sandbox).send(ann.id, WARNING);
    expect([await sandbox.all(paths.inbox(ann.id)), sandbox.mails]).toEqual([[], []]);
  });
}

test('a mail that fails is sent by a repeat within the hour, and the inbox has the reminder meanwhile', async ({
  sandbox,
}) => {
  const [ann, ben] = [await addSubscriber(sandbox), await addSubscriber(sandbox)];
  const failing = inboxPush(sandbox, { send: () => Promise.reject(new Error('Mail is down')) });
  for (const { id } of [ann, ben]) await expect(failing.send(id, WARNING)).rejects.toThrow('Mail is down');
  expect(await sandbox.all(paths.inbox(ann.id))).toMatchObject([WARNING]);

  await inboxPush(sandbox).send(ann.id, { ...WARNING, createdAt: 5 * MINUTE });
  await inboxPush(sandbox).send(ann.id, { ...WARNING, createdAt: 10 * MINUTE });
  await inboxPush(sandbox).send(ben.id, { ...WARNING, createdAt: HOUR });
  expect(sandbox.mails).toMatchObject([{ to: ann.email }]);
  expect(await sandbox.all(paths.inbox(ann.id))).toEqual([WARNING]);
});
