import { FieldValue } from 'firebase-admin/firestore';

import type { ReminderChoices } from '@/domain/accounts/account';
import { editedFields } from '@/domain/commitments/commitment';
import { paths } from '@/domain/store/paths';
import { DAY, HOUR, MINUTE } from '@/domain/time';
import { morningReminders } from '@/functions/src/modules/reminders/steps';
import { runSteps } from '@/functions/src/platform/jobs';
import manifest from '@/package.json';

import { at } from '../support/domainSamples';
import { addRule } from '../support/groups';
import { create, remove, unsent } from '../support/intents';
import { CLOCK_CHANGES, reminderLine } from '../support/reminders';
import type { Sandbox } from '../support/sandbox';
import { expect, test } from '../support/server';

const EVENING = at('2027-02-10T18:00Z');

async function annFrom(
  sandbox: Sandbox,
  start: number | string,
  choices: Partial<ReminderChoices> = {},
  timezone = 'UTC',
) {
  sandbox.setTime(start);
  const ann = await sandbox.addMember({ timezone });
  await sandbox.command(ann, 'setReminders', choices);
  return ann;
}

/** Every call of the push service, repeats included. */
const sent = ({ notices }: Sandbox) =>
  notices.map(({ notice }) => reminderLine(notice.kind, notice.createdAt));

/** Times such as '10T08:00', in February. */
async function runAt(sandbox: Sandbox, ...times: string[]) {
  for (const time of times) await sandbox.runJob(`2027-02-${time}Z`);
}

test('an open item gets one morning reminder and one warning, and a finished or deleted one gets none', async ({
  sandbox,
}) => {
  const inTokyo = async () =>
    sandbox.addCommitment(await annFrom(sandbox, '2027-02-10T22:30Z', {}, 'Asia/Tokyo'), {
      deadline: at('2027-02-11T09:00Z'),
    });
  const [open, done, deleted] = [await inTokyo(), await inTokyo(), await inTokyo()];
  await sandbox.complete(done);
  await sandbox.act({ id: deleted.ownerId }, remove(deleted));

  await runAt(sandbox, '10T22:59', '10T23:00', '10T23:00', '10T23:10', '11T06:00', '11T07:59');
  await runAt(sandbox, '11T08:00', '11T08:00', '11T08:10', '11T09:00', '11T23:00');
  expect(sent(sandbox)).toEqual(['morning 02-10T23:00', 'deadline 02-11T08:00']);
  expect(await sandbox.all(paths.inbox(open.ownerId))).toMatchObject([
    { title: 'Due at 18:00', body: open.title, commitmentId: open.id },
    { title: '1 commitment due today', body: open.title },
  ]);
  expect(sandbox.mails).toEqual([]);
});

for (const [timezone, reminderTime, due, rings] of CLOCK_CHANGES) {
  test(`as the clocks change in ${timezone}, ${reminderTime} is sent once`, async ({ sandbox }) => {
    const ann = await annFrom(sandbox, at(rings) - 12 * HOUR, { reminderTime }, timezone);
    await sandbox.addCommitment(ann, { deadline: at(due) });
    for (const minutes of [-60, -30, -1, 0, 1, 30, 60, 61])
      await sandbox.runJob(at(rings) + minutes * MINUTE);
    expect(sent(sandbox)).toEqual([reminderLine('morning', at(rings))]);
  });
}

test('overlapping late runs send and mail each reminder once, in words that are still true', async ({
  sandbox,
}) => {
  const ann = await annFrom(sandbox, '2027-02-01T12:00Z', { emailReminders: true });
  await sandbox.addCommitment(ann, { deadline: EVENING });
  await sandbox.addCommitment(ann, { deadline: EVENING - HOUR, title: 'Already over' });
  await Promise.all([1, 2, 3].map(() => runAt(sandbox, '10T17:20')));
  await runAt(sandbox, '10T17:30');

  expect(sent(sandbox).sort()).toEqual([
    'deadline 02-10T17:20',
    'inactivity 02-10T17:20',
    'morning 02-10T17:20',
  ]);
  expect(sandbox.mails.map(({ subject }) => subject).sort()).toEqual([
    'Upheld: 1 commitment due today',
    'Upheld: Due at 18:00',
    'Upheld: It’s been a few days',
  ]);
});

test('a run that dies while sending leaves the reminder to a later one, unless the item is finished by then', async ({
  sandbox,
}) => {
  const ann = await annFrom(sandbox, '2027-02-10T09:00Z');
  const open = await sandbox.addCommitment(ann, { deadline: EVENING });
  const finished = await sandbox.addCommitment(ann, { deadline: EVENING });
  const { push } = sandbox.services;
  sandbox.services.push = { send: () => Promise.reject(new Error('Killed')) };
  await expect(runAt(sandbox, '10T17:00')).rejects.toThrow('deadlineWarnings');
  sandbox.services.push = push;
  await sandbox.complete(finished);

  await runAt(sandbox, '10T17:05', '10T17:10');
  expect(sandbox.notices).toMatchObject([{ notice: { kind: 'deadline', commitmentId: open.id } }]);
});

test('a run that is killed between the inbox and the mail leaves the mail to a later one', async ({
  sandbox,
}) => {
  const ann = await annFrom(sandbox, '2027-02-10T09:00Z', { emailReminders: true });
  await sandbox.addCommitment(ann, { deadline: EVENING });
  const { mailer } = sandbox.services;
  const { send } = mailer;
  await new Promise((killed) => {
    mailer.send = () => new Promise(killed);
    void runAt(sandbox, '10T17:00');
  });
  mailer.send = send;

  await runAt(sandbox, '10T17:04');
  expect(sandbox.mails).toEqual([]);
  await runAt(sandbox, '10T17:05', '10T17:10');
  expect(sandbox.mails).toMatchObject([{ to: ann.email }]);
  expect(await sandbox.all(paths.inbox(ann.id))).toMatchObject([{ createdAt: EVENING - HOUR }]);
});

test('the morning reminder counts today’s occurrences before they are made, but not a finished one', async ({
  sandbox,
}) => {
  const ann = await annFrom(sandbox, '2027-02-09T20:00Z');
  await addRule(sandbox, ann, null, { title: 'Read' });
  const stretch = await addRule(sandbox, ann, null, { title: 'Stretch' });
  sandbox.setTime('2027-02-10T08:00Z');
  await sandbox.complete(stretch.on('2027-02-10'));

  await runSteps({ morningReminders }, sandbox.context());
  expect(sandbox.notices).toMatchObject([{ notice: { title: '1 commitment due today', body: 'Read' } }]);
});

for (const [outcome, made, lead, changed, expected] of [
  ['comes 3 hours ahead once that is chosen in time', '09:00', 60, '14:00', ['15:00']],
  ['comes 1 hour ahead once that is chosen in time', '09:00', 180, '14:00', ['17:00']],
  ['is not repeated for a lead made shorter', '09:00', 180, '16:00', ['15:00']],
  ['is not lost to a lead made longer too late', '09:00', 60, '16:00', ['17:00']],
  ['that fell back to 1 hour comes once for a lead made shorter', '15:30', 180, '16:00', ['17:00']],
  ['comes 1 hour ahead if 3 hours ahead had passed at creation', '15:30', 180, null, ['17:00']],
  ['is skipped if 1 hour ahead had passed at creation', '17:10', 60, null, []],
] as const) {
  test(`a warning ${outcome}`, async ({ sandbox }) => {
    const ann = await annFrom(sandbox, `2027-02-10T${made}Z`, { warnLeadMinutes: lead });
    await sandbox.act(ann, create({ ...unsent(ann, sandbox.now()), deadline: EVENING }));
    for (const time of ['14:00', '15:00', '16:00', '17:00', '17:10'].filter((time) => time >= made)) {
      await runAt(sandbox, `10T${time}`);
      if (time === changed)
        await sandbox.command(ann, 'setReminders', { warnLeadMinutes: lead === 60 ? 180 : 60 });
    }
    expect(sent(sandbox)).toEqual(expected.map((time) => `deadline 02-10T${time}`));
  });
}

test('a deadline that is edited while its warning goes out gets a warning of its own', async ({
  sandbox,
}) => {
  const { id } = await sandbox.addCommitment(await annFrom(sandbox, '2027-02-10T16:30Z'), {
    deadline: EVENING,
  });
  const { push } = sandbox.services;
  sandbox.services.push = {
    async send(...call) {
      sandbox.services.push = push;
      await sandbox.update(
        paths.commitments.doc(id),
        editedFields({ deadline: EVENING + 4 * HOUR }, 60, sandbox.now()),
      );
      await push.send(...call);
    },
  };
  await runAt(sandbox, '10T17:00', '10T19:00', '10T21:00');
  expect(sent(sandbox)).toEqual(['deadline 02-10T17:00', 'deadline 02-10T21:00']);
  expect(new Set(sandbox.notices.map(({ notice }) => notice.id)).size).toBe(2);
});

test('a day has one morning reminder, also when its time is then moved later', async ({ sandbox }) => {
  const ann = await annFrom(sandbox, '2027-02-10T07:00Z', { emailReminders: true });
  await sandbox.addCommitment(ann, { deadline: EVENING });
  await runAt(sandbox, '10T08:00');
  await sandbox.command(ann, 'setReminders', { reminderTime: '09:00' });
  await runAt(sandbox, '10T09:00');
  expect([(await sandbox.all(paths.inbox(ann.id))).length, sandbox.mails.length]).toEqual([1, 1]);
});

test('what is due at the midnight that ends a day is in that day’s morning reminder', async ({ sandbox }) => {
  await sandbox.addCommitment(await annFrom(sandbox, '2027-02-10T07:00Z'), {
    deadline: at('2027-02-11T00:00Z'),
  });
  await runAt(sandbox, '10T08:00');
  expect(sent(sandbox)).toEqual(['morning 02-10T08:00']);
});

test('a switch to a zone where the morning has passed still brings that day’s reminder, once', async ({
  sandbox,
}) => {
  const ann = await annFrom(sandbox, '2027-02-10T07:00Z', {}, 'America/New_York');
  await sandbox.addCommitment(ann, { deadline: EVENING });
  await runAt(sandbox, '10T08:30');
  await sandbox.command(ann, 'setTimezone', { timezone: 'Europe/London' });
  await runAt(sandbox, '10T08:31', '10T13:00');
  expect(sent(sandbox)).toEqual(['morning 02-10T08:31']);
});

test('a reminder time that is moved into the past still brings that day’s reminder, once', async ({
  sandbox,
}) => {
  const ann = await annFrom(sandbox, '2027-02-10T07:30Z');
  await sandbox.addCommitment(ann, { deadline: EVENING });
  await sandbox.command(ann, 'setReminders', { reminderTime: '07:00' });
  await runAt(sandbox, '10T07:31');
  await sandbox.command(ann, 'setReminders', { reminderTime: '06:00' });
  await runAt(sandbox, '10T07:32', '10T08:00');
  expect(sent(sandbox)).toEqual(['morning 02-10T07:31']);
});

test('with a lead of 3 hours, a routine due at 02:30 gets the 1-hour warning', async ({ sandbox }) => {
  const ann = await annFrom(sandbox, '2027-02-09T20:00Z', { warnLeadMinutes: 180 });
  for (const dueTime of ['02:30', '07:00']) await addRule(sandbox, ann, null, { dueTime });
  await runAt(sandbox, '09T23:30', '10T00:00', '10T01:29', '10T01:30', '10T04:00', '10T06:00');
  expect(sent(sandbox)).toEqual(['deadline 02-10T01:30', 'deadline 02-10T04:00']);
});

test('a warning that format 1 stored 3 hours ahead comes at the chosen hour', async ({ sandbox }) => {
  const ann = await annFrom(sandbox, '2027-02-10T09:00Z');
  await sandbox.addCommitment(ann, { deadline: EVENING, warnAt: EVENING - 3 * HOUR });
  await runAt(sandbox, '10T15:00', '10T17:00', '10T17:10');
  expect(sent(sandbox)).toEqual(['deadline 02-10T17:00']);
});

async function withStreak(sandbox: Sandbox, choices?: Partial<ReminderChoices>) {
  const member = await annFrom(sandbox, '2027-02-09T12:00Z', choices);
  await sandbox.complete(await sandbox.addCommitment(member));
  return member;
}

test('the evening reminder comes once, to those whose streak is alive and not yet counted', async ({
  sandbox,
}) => {
  const atRisk = await withStreak(sandbox);
  const later = await withStreak(sandbox, { eveningTime: '21:30' });
  const counted = await withStreak(sandbox);
  await withStreak(sandbox, { eveningOn: false });
  await sandbox.addMember();

  await runAt(sandbox, '09T21:30', '10T19:59');
  await sandbox.complete(await sandbox.addCommitment(counted));
  await runAt(sandbox, '10T20:00', '10T20:10', '10T21:30', '11T21:30');
  expect(sent(sandbox)).toEqual(['evening 02-10T20:00', 'evening 02-10T21:30', 'evening 02-11T21:30']);
  expect(sandbox.notices).toMatchObject([
    { userId: atRisk.id, notice: { title: 'Your 1-day streak ends at midnight' } },
    { userId: later.id },
    { userId: counted.id, notice: { title: 'Your 2-day streak ends at midnight' } },
  ]);
});

test('an account of format 1 has the evening reminder from its next morning on', async ({ sandbox }) => {
  const { id } = await withStreak(sandbox);
  const gone = FieldValue.delete();
  await sandbox.db
    .doc(paths.accounts.doc(id))
    .update({ eveningOn: gone, eveningTime: gone, eveningDueAt: gone });
  await runAt(sandbox, '10T08:00', '10T20:00');
  expect(sent(sandbox)).toEqual(['evening 02-10T20:00']);
});

test('any command from an open app is a visit, and none from the background is', async ({ live }) => {
  const ann = await live.addMember();
  const [path, lastSeenAt] = [paths.accounts.doc(ann.id), Date.now() - 2 * DAY];
  await live.update(path, { lastSeenAt });
  const input = { actions: [], deviceTime: Date.now() };

  await live.call(
    'api',
    { appVersion: manifest.version, name: 'sendActions', input, inBackground: true },
    ann,
  );
  expect(await live.get(path)).toMatchObject({ lastSeenAt });
  await live.command(ann, 'sendActions', input);
  expect((await live.get(path))?.lastSeenAt).toBeGreaterThanOrEqual(input.deviceTime);
});

test('silence is answered every three days, counted from the last visit, until that is turned off', async ({
  sandbox,
}) => {
  const ann = await annFrom(sandbox, '2027-02-01T12:00Z');
  await runAt(sandbox, '04T11:59', '04T12:01', '05T12:01', '07T12:00', '07T12:01', '09T12:00');
  await sandbox.command(ann, 'checkIn', {});
  await runAt(sandbox, '10T12:01', '12T12:01');
  await sandbox.command(ann, 'setReminders', { inactivityOn: false });
  await runAt(sandbox, '20T12:00');
  expect(sent(sandbox)).toEqual([
    'inactivity 02-04T12:01',
    'inactivity 02-07T12:01',
    'inactivity 02-12T12:01',
  ]);
  expect(await sandbox.all(paths.inbox(ann.id))).toHaveLength(3);
});

test('an inbox keeps its entries for 30 days', async ({ sandbox }) => {
  const ann = await annFrom(sandbox, EVENING);
  for (const days of [29, 31]) {
    const createdAt = EVENING - days * DAY;
    await sandbox.services.push.send(ann.id, {
      id: `${days} days`,
      kind: 'peerAccepted',
      actorId: 'ben',
      createdAt,
    });
  }
  await sandbox.runJob();
  expect(await sandbox.all(paths.inbox(ann.id))).toMatchObject([{ id: '29 days' }]);
});
