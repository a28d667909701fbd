import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { setTimeout as delay } from 'node:timers/promises';

import { type Commitment, openCommitment } from '@/domain/commitments/commitment';
import { photoKey } from '@/domain/commitments/photo';
import { paths } from '@/domain/store/paths';
import { DAY, MINUTE, SECOND } from '@/domain/time';
import { jpegSize } from '@/functions/src/modules/photos/jpegSize';
import type { ServerContext } from '@/functions/src/platform/context';
import { outbox, queueMail } from '@/functions/src/platform/outbox';
import { reader, transact } from '@/functions/src/platform/store';
import { withTimeLimit } from '@/shared/services/failures';
import type { Backend } from '@/shared/services/registry';

import { orderDeletion } from '../operator/accounts';
import { type Device, openDevice } from './device';
import { runAppQueries, runServerQueries } from './widestQueries';

export type SmokeOptions = Pick<ServerContext, 'db' | 'auth'> & {
  backend: Backend;
  mailbox: string;
  /** The code that was mailed to this address. */
  readCode(email: string): Promise<string>;
  log(line: string): void;
};

/** Headings of docs/deploying.md. */
export const STEPS = {
  project: '1. The Firebase project',
  mail: '2. Mail',
  server: '3. The server',
  settings: '4. The web app',
  credentials: '5. The smoke test',
};

/** A scheduled job runs each minute, and may start cold. */
const JOB_PATIENCE = 3 * MINUTE;

async function until(isDone: () => Promise<boolean>, complaint: string) {
  const giveUpAt = Date.now() + JOB_PATIENCE;
  while (!(await isDone())) {
    assert(Date.now() < giveUpAt, complaint);
    await delay(2 * SECOND);
  }
}

async function commit(device: Device, title: string) {
  const [id, createdAt] = [randomUUID(), device.now()];
  const terms = {
    title,
    note: '',
    deadline: createdAt + DAY,
    visibility: 'peers',
    requiresProof: false,
  } as const;
  await device.act({ kind: 'create', payload: { commitmentId: id, terms } });
  return openCommitment({ ...terms, id, createdAt, ownerId: device.id });
}

async function sharePhoto(owner: Device, peer: Device) {
  const commitment = await commit(owner, 'Send a photo');
  const bytes = await readFile(`${__dirname}/photo.jpg`);
  const photo = { key: photoKey(owner.id, randomUUID()), ...jpegSize(bytes)! };
  await owner.transferPhoto(photo.key, bytes);
  await owner.act({
    kind: 'complete',
    payload: { commitment, completionId: randomUUID(), caption: '', context: '', photo, session: null },
  });
  assert(bytes.equals(await peer.transferPhoto(photo.key)), 'Other bytes came back.');
  return commitment;
}

function hearReaction(owner: Device, peer: Device, post: Commitment) {
  let stop = () => {};
  const heard = new Promise<void>((resolve, reject) => {
    let sent: Promise<void> | undefined;
    stop = owner.database.listen(paths.commitments.doc(post.id), {
      onDocs([latest]) {
        if (latest?.reactions[peer.id]) resolve();
        // Only once the listener is live, so that the reaction has to be pushed to it.
        sent ??= peer.act({ kind: 'react', payload: { post, emoji: '🔥' } }).catch(reject);
      },
      onBehind() {},
      onError: reject,
    });
  });
  return withTimeLimit(heard, MINUTE).finally(() => stop());
}

async function awaitMinuteJob({ db }: SmokeOptions, device: Device) {
  const path = paths.commitments.doc((await commit(device, 'Miss a deadline')).id);
  await db.doc(path).update({ deadline: device.now() });
  await until(
    async () => (await reader(db).get(path))?.state === 'failed',
    'An overdue commitment is still open.',
  );
}

async function awaitMailJob({ db }: SmokeOptions, device: Device) {
  const mail = {
    id: randomUUID(),
    to: { memberId: device.id },
    subject: 'Upheld: smoke test',
    text: 'The mail job works.',
  };
  await transact(db, async (tx) => queueMail(tx, mail, device.now()));
  await until(async () => !(await reader(db).get(outbox.doc(mail.id))), 'A mail is still in the outbox.');
}

/** After a failure the server may be unable to delete an account now. Its job does so once it runs. */
async function clearUp({ db, auth, log }: SmokeOptions, devices: Device[]) {
  const { users } = await auth.getUsers(devices.map(({ email }) => ({ email })));
  for (const { uid, email } of users) {
    await auth.deleteUser(uid);
    await orderDeletion({ db, auth, now: Date.now(), by: 'smoke test' }, uid, 'It was a throwaway account.');
    log(`Deleted ${email}. The minute job will erase its data.`);
  }
}

/** The app's errors are worded for members, and keep the server's answer as their cause. */
const explain = ({ message, cause }: Error): string => (cause instanceof Error ? explain(cause) : message);

/** Uses a project as two new members would. It rejects at the first failure, with the step to look at. */
export async function runSmoke(options: SmokeOptions) {
  const { db, auth, backend, mailbox, readCode, log } = options;

  async function check<Result>(claim: string, steps: (keyof typeof STEPS)[], work: () => Promise<Result>) {
    const result = await work().catch((error: Error) => {
      const where = steps.map((step) => `"${STEPS[step]}"`).join(' and ');
      throw new Error(`FAILED  ${claim}\n${explain(error)}\nSee ${where} in docs/deploying.md.`);
    });
    log(`ok  ${claim}`);
    return result;
  }

  await check('Your credentials reach the database and Authentication', ['project', 'credentials'], () =>
    Promise.all([reader(db).get(paths.access.doc('nobody')), auth.getUsers([{ uid: 'nobody' }])]),
  );

  const [ann, bo] = [openDevice(backend, mailbox), openDevice(backend, mailbox)];
  const tokens = new Map<Device, string>();
  const onEach = (work: (device: Device) => Promise<unknown>) => async () => {
    for (const device of [ann, bo]) await work(device);
  };

  try {
    await check(
      'The functions start, and the mail server accepts a code',
      ['mail', 'server'],
      onEach(({ call, email }) => call('requestCode', { email })),
    );
    await check(
      'A token is signed',
      ['project'],
      onEach(async (device) => {
        const { call, email } = device;
        const { token } = await call<{ token: string }>('verifyCode', { email, code: await readCode(email) });
        tokens.set(device, token);
      }),
    );
    await check(
      "The app's API key signs in",
      ['project', 'settings'],
      onEach((device) => device.signInWithToken(tokens.get(device)!)),
    );
    await check(
      'Two accounts are made',
      ['server'],
      onEach(({ command, handle }) =>
        command('onboard', { handle, displayName: 'Smoke test', timezone: 'UTC' }),
      ),
    );
    await check("The server's queries run at their widest", ['project', 'server'], () =>
      runServerQueries(db),
    );
    await check("The app's queries run at their widest", ['project', 'server'], () => runAppQueries(db, ann));
    await check('The two become peers', ['server'], async () => {
      await bo.command('requestPeer', { personId: ann.id });
      await ann.command('answerRequest', { personId: bo.id, accept: true });
    });
    const post = await check('A photo goes up and down', ['server'], () => sharePhoto(ann, bo));
    await check("A peer's reaction is heard", ['server'], () => hearReaction(ann, bo, post));
    await check('The minute job runs', ['project', 'server'], () => awaitMinuteJob(options, ann));
    await check('The mail job runs', ['mail', 'server'], () => awaitMailJob(options, ann));
    await check(
      'Both accounts are deleted',
      ['project'],
      onEach(({ command, handle }) => command('deleteAccount', { handle })),
    );
  } finally {
    await Promise.all([ann.close(), bo.close()]);
    await clearUp(options, [ann, bo]);
  }
}
