import type { Member } from '@/dev/seed/actions';
import { paths } from '@/domain/store/paths';
import { DAY, HOUR, MINUTE } from '@/domain/time';
import { outbox } from '@/functions/src/platform/outbox';

import { at } from '../support/domainSamples';
import { addGroup, addRule } from '../support/groups';
import type { Sandbox } from '../support/sandbox';
import { expect, test } from '../support/server';

const START = at('2027-02-10T09:00Z');

async function addFriends(sandbox: Sandbox, timezone = 'UTC') {
  sandbox.setTime(START);
  const [ann, ben] = [await sandbox.addMember({ timezone }), await sandbox.addMember({ displayName: 'Ben' })];
  await sandbox.makePeers(ann, ben);
  return { ann, ben };
}

async function nudge(sandbox: Sandbox, from: Member, to: Member) {
  const item = await sandbox.addCommitment(to, { title: 'Secret title', deadline: sandbox.now() + 5 * DAY });
  await sandbox.command(from, 'nudge', { commitmentId: item.id });
  return item;
}

const lookAtActivity = (sandbox: Sandbox, member: Member) =>
  sandbox.act(member, { kind: 'prefer', payload: { changes: { activitySeenAt: sandbox.now() } } });

const mailsTo = ({ mails }: Sandbox, { email }: Member) => mails.filter(({ to }) => to === email);

test('what is unseen after 10 minutes goes in one mail, which says who and what kind and nothing more', async ({
  sandbox,
}) => {
  const { ann, ben } = await addFriends(sandbox);
  const stranger = await sandbox.addMember({ handle: 'cid', displayName: 'Secret name' });
  await sandbox.command(stranger, 'requestPeer', { personId: ann.id });
  const item = await nudge(sandbox, ben, ann);
  await sandbox.react(ben, item, '🔥');
  await sandbox.comment(ben, item, 'Secret comment');
  const bens = await sandbox.addCommitment(ben, { title: 'Secret too', deadline: START + DAY });
  for (const author of [ann, ben]) await sandbox.comment(author, bens, 'Secret reply');
  await addRule(sandbox, ben, await addGroup(sandbox, ben, [ann]), { title: 'Secret rule' });
  await sandbox.command(ben, 'inviteToGroup', { groupId: await addGroup(sandbox, ben), personId: ann.id });

  await sandbox.runJob(START + 10 * MINUTE - 1);
  expect(sandbox.mails).toEqual([]);
  await Promise.all([1, 2].map(() => sandbox.runJob(START + 10 * MINUTE)));
  await sandbox.runJob(START + 2 * HOUR);

  const [mail, ...more] = mailsTo(sandbox, ann);
  expect(more).toEqual([]);
  expect(mail!.text.match(/^.*\.$/gm)?.sort()).toEqual([
    '@cid asked to be your peer.',
    'Ben added a commitment to your group.',
    'Ben commented on your commitment.',
    'Ben invited you to a group.',
    'Ben nudged you.',
    'Ben replied in a thread that you’re in.',
  ]);
  expect(mail!.subject).toBe('Upheld: 6 things are waiting for you');
  expect(mail!.text).toContain(`${sandbox.services.webUrl}/commitments/${item.id}`);
  expect(mail!.text).not.toContain('Secret');
});

type Scene = { sandbox: Sandbox; ann: Member; ben: Member; item: Awaited<ReturnType<typeof nudge>> };

for (const [reason, cause] of Object.entries<(scene: Scene) => Promise<unknown>>({
  'it has been seen': ({ sandbox, ann }) => lookAtActivity(sandbox, ann),
  'its commitment has been kept': ({ sandbox, item }) => sandbox.complete(item),
  'its sender has been blocked': ({ sandbox, ann, ben }) =>
    sandbox.command(ann, 'block', { personId: ben.id }),
  'its sender has gone': ({ sandbox, ben }) => sandbox.command(ben, 'deleteAccount', { handle: ben.handle }),
  'such mail is turned off': ({ sandbox, ann }) =>
    sandbox.command(ann, 'setReminders', { emailActivity: false }),
})) {
  test(`a nudge that waited for the morning is not mailed once ${reason}`, async ({ sandbox }) => {
    const { ann, ben } = await addFriends(sandbox, 'America/New_York');
    const item = await nudge(sandbox, ben, ann);
    await sandbox.runJob(START + 10 * MINUTE);
    expect(await sandbox.all(outbox)).toMatchObject([{ dueAt: at('2027-02-10T12:00Z') }]);
    await cause({ sandbox, ann, ben, item });
    await sandbox.runJob('2027-02-10T12:00Z');
    expect([sandbox.mails, await sandbox.all(outbox)]).toEqual([[], []]);
  });
}

test('a request that was answered, and an invitation that has lapsed, are not mailed', async ({
  sandbox,
}) => {
  const { ann, ben } = await addFriends(sandbox);
  const groupId = await addGroup(sandbox, ben);
  await sandbox.command(ben, 'inviteToGroup', { groupId, personId: ann.id });
  await sandbox.command(ben, 'leaveGroup', { groupId });
  await sandbox.runJob(START + 10 * MINUTE);
  expect(sandbox.mails).toEqual([]);
});

test('mail comes at most once an hour and four times a day, and never at night', async ({ sandbox }) => {
  const { ann, ben } = await addFriends(sandbox);
  const sentAt: string[] = [];
  const nudges = ['10T15:00', '10T15:20', '10T17:00', '10T18:00', '10T19:00', '11T21:50'];
  const runs = [
    '10T15:10',
    '10T15:30',
    '10T16:09',
    '10T16:10',
    '10T17:10',
    '10T18:10',
    '10T19:10',
    '11T07:00',
    '11T15:10',
    '11T22:00',
    '12T06:59',
    '12T07:00',
  ];
  for (const time of [...nudges, ...runs].sort()) {
    sandbox.setTime(`2027-02-${time}Z`);
    await (nudges.includes(time) ? nudge(sandbox, ben, ann) : sandbox.runJob());
    sentAt.push(...sandbox.mails.splice(0).map(({ text }) => `${time} ${text.match(/nudged/g)?.length}`));
  }
  expect(sentAt).toEqual(
    ['10T15:10', '10T16:10', '10T17:10', '10T18:10', '11T15:10', '12T07:00'].map((time) => `${time} 1`),
  );
});

test('after 30 days unseen a member gets no reminders or news by mail, until they return', async ({
  sandbox,
}) => {
  const { ann, ben } = await addFriends(sandbox);
  await sandbox.command(ann, 'setReminders', { emailReminders: true });
  await sandbox.runJob(START + 27 * DAY);
  expect(sandbox.mails.splice(0)).toMatchObject([{ subject: 'Upheld: It’s been a few days' }]);

  await sandbox.runJob(START + 30 * DAY);
  await nudge(sandbox, ben, ann);
  await sandbox.runJob(sandbox.now() + HOUR);
  expect(sandbox.mails).toEqual([]);

  await lookAtActivity(sandbox, ann);
  sandbox.advance(MINUTE);
  await nudge(sandbox, ben, ann);
  await sandbox.runJob(sandbox.now() + HOUR);
  await sandbox.runJob(sandbox.now() + 3 * DAY);
  expect(mailsTo(sandbox, ann)).toHaveLength(2);
});

test('an unsubscribe link asks when opened, acts on a POST, and serves one member and one kind of mail', async ({
  live,
}) => {
  const [ann, ben] = [await live.addMember(), await live.addMember()];
  await live.command(ann, 'setReminders', { emailReminders: true });
  await live.addCommitment(ann, { deadline: Date.now() + HOUR / 2, warnAt: Date.now() });
  await live.runJob();
  await expect.poll(() => live.mailsTo(ann.email)).not.toEqual([]);
  const [url] = /\S+unsubscribe\?\S+/.exec((await live.mailsTo(ann.email))[0]!.text)!;
  const post = async (address: string) =>
    (
      await fetch(address, {
        method: 'POST',
        redirect: 'manual',
        body: new URLSearchParams('List-Unsubscribe=One-Click'),
      })
    ).status;
  const choices = () => live.get(paths.accounts.doc(ann.id));

  expect(await (await fetch(url)).text()).toContain('Stop e-mail reminders?');
  const altered = [
    url.replace(ann.id, ben.id),
    url.replace('emailReminders', 'emailActivity'),
    url.slice(0, -1),
    url.split('?')[0]!,
  ];
  for (const address of altered) expect(await post(address)).toBe(400);
  expect(await choices()).toMatchObject({ emailReminders: true, emailActivity: true });

  expect([await post(url), await post(url)]).toEqual([200, 200]);
  expect(await choices()).toMatchObject({ emailReminders: false, emailActivity: true });
  await live.command(ann, 'deleteAccount', { handle: ann.handle });
  expect([await post(url), await choices()]).toEqual([200, undefined]);
});
