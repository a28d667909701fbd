import { randomUUID } from 'node:crypto';

import { HOUR, MINUTE } from '@/domain/time';
import { codeRecordId, codeRecords } from '@/functions/src/modules/signIn/codeRecords';
import { requestCode } from '@/functions/src/modules/signIn/requestCode';
import { verifyCode } from '@/functions/src/modules/signIn/verifyCode';
import { userWithProvenAddress } from '@/functions/src/platform/authUsers';
import { MailError } from '@/functions/src/platform/smtpMailer';

import { addresses, NETWORK } from '../support/addresses';
import { pathsMentioning } from '../support/mentions';
import type { Sandbox } from '../support/sandbox';
import { expect, test } from '../support/server';
import { verdictCounts, verdictOf } from '../support/verdicts';

const EMAIL = 'name@example.com';

const uidIn = (token: string): string =>
  JSON.parse(Buffer.from(token.split('.')[1] ?? '', 'base64url').toString()).uid;

const otherThan = (code: string, by = 1) => String((Number(code) + by) % 1e6).padStart(6, '0');

async function askForCode(sandbox: Sandbox, email = EMAIL, network = NETWORK) {
  await requestCode(sandbox.context(), { email }, network);
  return sandbox.mails.at(-1)?.text.match(/\d{6}/)?.[0] ?? '';
}

const signIn = async (sandbox: Sandbox, code: string, email = EMAIL, attemptId = randomUUID()) =>
  uidIn((await verifyCode(sandbox.context(), { email, code, attemptId }, NETWORK)).token);

test('a code mailed over SMTP signs in a verified user, once', async ({ live }) => {
  const email = `${randomUUID()}@upheld.test`;
  await live.call('requestCode', { email });
  const code = await live.lastCodeFor(email);

  const { token } = await live.call<{ token: string }>('verifyCode', { email, code });
  expect(await live.auth.getUser(uidIn(token))).toMatchObject({ email, emailVerified: true });
  await expect(live.call('verifyCode', { email, code })).rejects.toThrow('Code invalid or expired.');
});

test('every spelling of an address and of its code reaches one account', async ({ sandbox }) => {
  const first = await signIn(sandbox, await askForCode(sandbox, ' Name@Example.com '), 'NAME@example.com');
  const code = await askForCode(sandbox);

  expect(await signIn(sandbox, ` ${code.slice(0, 3)}-${code.slice(3)} `)).toBe(first);
  expect(sandbox.mails.map(({ to }) => to)).toEqual([EMAIL, EMAIL]);
});

test('no code, address or network is stored, and the hashes depend on the key', async ({ sandbox }) => {
  const code = await askForCode(sandbox);
  expect(await sandbox.all(codeRecords)).toHaveLength(2);
  expect(await pathsMentioning(sandbox.db, [`"${code}"`, 'example.com', NETWORK])).toEqual([]);

  sandbox.services.hashKey = 'another-key';
  expect(await verdictOf(signIn(sandbox, code))).toBe('code-invalid');
});

test('a code lasts ten minutes, and works only for its own address', async ({ sandbox }) => {
  const late = await askForCode(sandbox);
  sandbox.advance(10 * MINUTE);
  expect(await verdictOf(signIn(sandbox, late))).toBe('code-invalid');

  const timely = await askForCode(sandbox);
  sandbox.advance(10 * MINUTE - 1);
  expect(await verdictOf(signIn(sandbox, timely, 'other@example.com'))).toBe('code-invalid');
  expect(await verdictOf(signIn(sandbox, timely))).toBe('ok');
});

test('a code sent by two devices at once works once', async ({ sandbox }) => {
  const code = await askForCode(sandbox);
  expect(await verdictCounts([signIn(sandbox, code), signIn(sandbox, code)])).toEqual({
    ok: 1,
    'code-invalid': 1,
  });
});

test('five wrong codes, over spellings and new codes, lock an address for 15 minutes', async ({
  sandbox,
}) => {
  const first = await askForCode(sandbox);
  for (const [index, spelling] of [EMAIL, ' Name@Example.com ', 'NAME@EXAMPLE.COM'].entries()) {
    expect(await verdictOf(signIn(sandbox, otherThan(first, index + 1), spelling))).toBe('code-invalid');
  }
  const second = await askForCode(sandbox);
  expect(await verdictOf(signIn(sandbox, otherThan(second), 'ｎａｍｅ@example.com'))).toBe('code-invalid');
  await expect(signIn(sandbox, otherThan(second, 2))).rejects.toThrow(
    'Too many wrong codes. Ask for a new one in 15 minutes.',
  );
  sandbox.advance(8 * MINUTE);
  await expect(signIn(sandbox, second)).rejects.toThrow('in 7 minutes.');

  await sandbox.runJob(sandbox.now() + 7 * MINUTE - 1);
  await expect(askForCode(sandbox)).rejects.toThrow('in a minute.');
  sandbox.advance(1);
  const fresh = await askForCode(sandbox);
  expect(await verdictOf(signIn(sandbox, otherThan(fresh)))).toBe('code-invalid');
  expect(await verdictOf(signIn(sandbox, fresh))).toBe('ok');
});

test('of wrong codes that arrive at once, only five are tried', async ({ sandbox }) => {
  const code = await askForCode(sandbox);
  const guesses = Array.from({ length: 8 }, (_, index) => signIn(sandbox, otherThan(code, index + 1)));

  expect(await verdictCounts(guesses)).toEqual({ 'code-invalid': 4, 'code-locked': 4 });
  expect(await verdictOf(signIn(sandbox, code))).toBe('code-locked');
});

test('guesses lock nobody out while no code is live', async ({ sandbox }) => {
  async function guessSixTimes() {
    for (const digit of '123456')
      expect(await verdictOf(signIn(sandbox, digit.repeat(6)))).toBe('code-invalid');
  }
  await guessSixTimes();
  await askForCode(sandbox);
  sandbox.advance(10 * MINUTE);
  await guessSixTimes();
  await signIn(sandbox, await askForCode(sandbox));
  await guessSixTimes();
  expect(await verdictOf(signIn(sandbox, await askForCode(sandbox)))).toBe('ok');
});

test('the same wrong code counts once', async ({ sandbox }) => {
  const code = await askForCode(sandbox);
  for (const by of [1, 1, 2, 2, 3, 3, 4, 4, 1]) {
    expect(await verdictOf(signIn(sandbox, otherThan(code, by)))).toBe('code-invalid');
  }
  expect(await verdictOf(signIn(sandbox, code))).toBe('ok');
});

test('only the device whose reply was lost can repeat its sign-in, and not for long', async ({ sandbox }) => {
  const [code, attemptId] = [await askForCode(sandbox), randomUUID()];
  sandbox.advance(10 * MINUTE - 1);
  const uid = await signIn(sandbox, code, EMAIL, attemptId);

  sandbox.advance(MINUTE);
  expect(await verdictOf(signIn(sandbox, code))).toBe('code-invalid');
  expect(await verdictOf(signIn(sandbox, otherThan(code), EMAIL, attemptId))).toBe('code-invalid');
  expect(await signIn(sandbox, code, EMAIL, attemptId)).toBe(uid);
  sandbox.advance(9 * MINUTE);
  expect(await verdictOf(signIn(sandbox, code, EMAIL, attemptId))).toBe('code-invalid');
});

test('a network gets only so many tries in an hour, and beyond them locks no address', async ({
  sandbox,
}) => {
  sandbox.services.codesPerNetwork = 2;
  const code = await askForCode(sandbox);
  const guesses = Array.from({ length: 7 }, (_, index) => signIn(sandbox, otherThan(code, index + 1)));
  expect(await verdictCounts(guesses)).toEqual({ 'code-invalid': 4, 'too-frequent': 3 });
  expect(await verdictOf(verifyCode(sandbox.context(), { email: EMAIL, code }, '198.51.100.1'))).toBe('ok');

  sandbox.advance(HOUR);
  expect(await verdictOf(signIn(sandbox, await askForCode(sandbox)))).toBe('ok');
});

test('a body nested 10,000 deep is refused', async () => {
  const body = `{"data":${'{"a":['.repeat(5000)}${']}'.repeat(5000)}}`;
  for (const name of ['requestCode', 'verifyCode', 'signInReturn', 'signInReturn/redeem', 'api']) {
    const headers = { 'Content-Type': 'application/json' };
    const { status } = await fetch(`${addresses.functionsUrl}/${name}`, { method: 'POST', headers, body });
    expect(status, name).toBe(name === 'api' ? 401 : 400);
  }
});

test('an address gets five codes in any hour', async ({ sandbox }) => {
  await askForCode(sandbox);
  sandbox.advance(HOUR - 1);
  for (let sent = 1; sent < 4; sent += 1) await askForCode(sandbox);
  expect(await verdictCounts([askForCode(sandbox), askForCode(sandbox)])).toEqual({
    ok: 1,
    'too-many-codes': 1,
  });

  sandbox.advance(1);
  expect(await verdictOf(askForCode(sandbox))).toBe('ok');
  expect(await verdictOf(askForCode(sandbox))).toBe('too-many-codes');
  expect(sandbox.mails).toHaveLength(6);
});

test("a network gets only so many codes in an hour, and beyond them uses up no address's", async ({
  sandbox,
}) => {
  sandbox.services.codesPerNetwork = 3;
  const requests = [...'abcd'].map((name) => askForCode(sandbox, `${name}@example.com`));
  expect(await verdictCounts(requests)).toEqual({ ok: 3, 'too-many-codes': 1 });

  sandbox.advance(HOUR - 1);
  for (let tries = 0; tries < 5; tries += 1) {
    await expect(askForCode(sandbox)).rejects.toThrow('from this network');
  }
  expect(sandbox.mails).toHaveLength(3);
  const code = await askForCode(sandbox, EMAIL, '198.51.100.1');
  expect(await verdictOf(signIn(sandbox, code))).toBe('ok');

  sandbox.advance(1);
  expect(await verdictOf(askForCode(sandbox))).toBe('ok');
});

test('a request counts against the last address that it was forwarded for', async ({ live, sandbox }) => {
  const forwardedFor = ['198.51.100.1', NETWORK];
  await fetch(`${addresses.functionsUrl}/requestCode`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': forwardedFor.join(', ') },
    body: JSON.stringify({ data: { email: `${randomUUID()}@upheld.test` } }),
  });

  const recordOf = (network: string) => live.get(codeRecords.doc(codeRecordId(sandbox.context(), network)));
  expect((await Promise.all(forwardedFor.map(recordOf))).map(Boolean)).toEqual([false, true]);
});

test('a failed send keeps the allowance and the earlier code', async ({ sandbox }) => {
  const code = await askForCode(sandbox);
  const { mailer } = sandbox.services;
  sandbox.services.mailer = { send: () => Promise.reject(new Error('The mail server is down.')) };
  for (let tries = 0; tries < 5; tries += 1) expect(await verdictOf(askForCode(sandbox))).toBe('mail-failed');

  sandbox.services.mailer = mailer;
  expect(await verdictOf(signIn(sandbox, code))).toBe('ok');
  expect(await verdictOf(askForCode(sandbox))).toBe('ok');
});

test("a mail server's fault is named as ours, and only its refusal of the address as the address's", async ({
  sandbox,
}) => {
  for (const [failure, words] of [
    [{ code: 'ESOCKET', command: 'CONN' }, 'The fault is ours'],
    [{ command: 'RCPT TO', responseCode: 451 }, 'The fault is ours'],
    [{ command: 'DATA', responseCode: 554 }, 'The fault is ours'],
    [{ command: 'RCPT TO', responseCode: 550 }, 'Check it'],
  ] as const) {
    sandbox.services.mailer = { send: () => Promise.reject(new MailError(failure)) };
    await expect(askForCode(sandbox)).rejects.toThrow(words);
  }
});

test('replies are the same with and without an account', async ({ sandbox }) => {
  const member = await sandbox.addMember();
  for (const email of [member.email, EMAIL]) {
    expect(await verdictOf(signIn(sandbox, '123456', email))).toBe('code-invalid');
    const code = await askForCode(sandbox, email);
    expect(await verdictOf(signIn(sandbox, otherThan(code), email))).toBe('code-invalid');
  }
  expect((await sandbox.auth.listUsers()).users.map(({ uid }) => uid)).toEqual([member.id]);
});

test('whoever registered an address without proof gets no way into its account', async ({ sandbox }) => {
  const squatter = await sandbox.auth.createUser({ email: EMAIL, password: 'known-to-another' });
  const profile = { handle: 'name', displayName: 'Name', timezone: 'UTC' };
  expect(await verdictOf(sandbox.command({ id: squatter.uid }, 'onboard', profile))).toBe('sign-in-failed');

  const uid = await signIn(sandbox, await askForCode(sandbox));
  expect(uid).not.toBe(squatter.uid);
  expect(await sandbox.auth.getUserByEmail(EMAIL)).toMatchObject({
    uid,
    emailVerified: true,
    providerData: [],
  });
});

test('two first sign-ins at once make one user', async ({ sandbox: { auth } }) => {
  const [one, other] = await Promise.all([
    userWithProvenAddress(auth, EMAIL),
    userWithProvenAddress(auth, EMAIL),
  ]);
  expect(other.uid).toBe(one.uid);
  expect((await auth.listUsers()).users).toHaveLength(1);
});

test('the records of an address and a network are cleared an hour after their last use', async ({
  sandbox,
}) => {
  await askForCode(sandbox);
  await sandbox.runJob(sandbox.now() + HOUR - 1);
  expect(await sandbox.all(codeRecords)).toHaveLength(2);
  await sandbox.runJob(sandbox.now() + 1);
  expect(await sandbox.all(codeRecords)).toEqual([]);
});
