import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { mock } from 'node:test';
import { inspect } from 'node:util';

import { logger } from 'firebase-functions/logger';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

import { LOOPBACK } from '@/dev/addresses';
import { paths } from '@/domain/store/paths';
import { DAY, HOUR, MINUTE } from '@/domain/time';
import { requestCode } from '@/functions/src/modules/signIn/requestCode';
import { outbox, queueMail } from '@/functions/src/platform/outbox';
import { smtpServices } from '@/functions/src/platform/smtpMailer';
import { transact } from '@/functions/src/platform/store';
import { runMailJob, runMinuteJob } from '@/functions/src/registry';

import { NETWORK } from '../support/addresses';
import { at } from '../support/domainSamples';
import type { Sandbox } from '../support/sandbox';
import { expect, test as base } from '../support/server';

const DEADLINE = at('2027-02-10T18:00Z');
const WARNING = DEADLINE - HOUR;

/** Starts a real SMTP server, points the sandbox's production mailer at it, and gives what it accepts. */
type StartSmtp = (behaviour?: SMTPServerOptions) => Promise<(ParsedMail & { recipient: string })[]>;

const test = base.extend<{ startSmtp: StartSmtp }>({
  startSmtp: async ({ sandbox }, use) => {
    const servers: SMTPServer[] = [];
    await use(async (behaviour) => {
      const accepted: Awaited<ReturnType<StartSmtp>> = [];
      const smtp = new SMTPServer({
        authOptional: true,
        logger: false,
        disableReverseLookup: true,
        closeTimeout: 100,
        onData(stream, { envelope }, done) {
          simpleParser(stream).then((mail) => {
            accepted.push({ ...mail, recipient: envelope.rcptTo[0]!.address });
            done();
          }, done);
        },
        ...behaviour,
      });
      // A client that gives up resets its connection.
      servers.push(smtp.on('error', () => undefined));
      await once(smtp.listen(0, LOOPBACK), 'listening');
      const { port } = smtp.server.address() as AddressInfo;
      const transport = { host: LOOPBACK, port, requireTLS: true, tls: { rejectUnauthorized: false } };
      Object.assign(sandbox.services, smtpServices(transport, 'Upheld <hello@upheld.test>'));
      return accepted;
    });
    await Promise.all(servers.map((smtp) => new Promise<void>((closed) => smtp.close(closed))));
  },
});

test.beforeEach(({ sandbox }) => sandbox.setTime('2027-02-10T09:00Z'));
test.afterEach(() => mock.restoreAll());

async function addSubscriber(sandbox: Sandbox, warnings = 1) {
  const member = await sandbox.addMember();
  await sandbox.command(member, 'setReminders', { emailReminders: true });
  const items = await Promise.all(
    Array.from({ length: warnings }, () => sandbox.addCommitment(member, { deadline: DEADLINE })),
  );
  return { ...member, items };
}

/** Runs the jobs each minute from the warnings' time, until the outbox is empty. */
async function drain(sandbox: Sandbox) {
  for (let minute = 0; minute < 10; minute++) {
    await sandbox.runJob(WARNING + minute * MINUTE);
    if ((await sandbox.all(outbox)).length === 0) return;
  }
}

const reply = (responseCode: number, message: string) => Object.assign(new Error(message), { responseCode });

test('all of 300 reminders go, once each, through a server that takes 10 connections', async ({
  sandbox,
  startSmtp,
}) => {
  test.slow();
  const accepted = await startSmtp({ maxClients: 10 });
  await Promise.all(Array.from({ length: 30 }, () => addSubscriber(sandbox, 10)));
  await drain(sandbox);
  expect([accepted.length, new Set(accepted.map(({ text }) => text)).size]).toEqual([300, 300]);
});

test('a server that takes fewer connections than the pool has still gets every mail', async ({
  sandbox,
  startSmtp,
}) => {
  const open = new Set<string>();
  const accepted = await startSmtp({
    onConnect: ({ id }, done) => done(open.size < 2 ? void open.add(id) : reply(421, 'Too many connections')),
    onClose: ({ id }) => open.delete(id),
  });
  await Promise.all(Array.from({ length: 12 }, () => addSubscriber(sandbox)));
  await drain(sandbox);
  expect([accepted.length, new Set(accepted.map(({ recipient }) => recipient)).size]).toEqual([12, 12]);
});

test('a server that hangs holds up no deadline and no sign-in code, and loses no mail', async ({
  sandbox,
  startSmtp,
}) => {
  let hanging = 0;
  const codes = await startSmtp({
    maxClients: 10,
    onRcptTo: ({ address }, _, done) => (address === 'new@upheld.test' ? done() : void hanging++),
  });
  const members = await Promise.all(Array.from({ length: 12 }, () => addSubscriber(sandbox)));
  const soon = await sandbox.addCommitment(members[0]!, { deadline: WARNING + MINUTE, warnAt: null });
  sandbox.setTime(WARNING);
  await runMinuteJob(sandbox.context());
  expect(hanging).toBe(0);

  const mailRun = expect(runMailJob(sandbox.context())).rejects.toThrow('sendOutbox');
  await expect.poll(() => hanging).toBe(5);
  await requestCode(sandbox.context(), { email: 'new@upheld.test' }, NETWORK);
  expect(codes).toHaveLength(1);
  sandbox.advance(MINUTE);
  await runMinuteJob(sandbox.context());
  expect(await sandbox.get(paths.commitments.doc(soon.id))).toMatchObject({ state: 'failed' });
  await mailRun;
  expect(hanging).toBe(5);

  const accepted = await startSmtp();
  await sandbox.runJob();
  expect(accepted).toHaveLength(12);
});

test('a refused address stops no other mail, is tried again only if that may help, and reaches no log', async ({
  sandbox,
  startSmtp,
}) => {
  const logs = [mock.method(logger, 'warn', () => undefined), mock.method(logger, 'error', () => undefined)];
  const [unknown, full, fine] = [
    await addSubscriber(sandbox),
    await addSubscriber(sandbox),
    await addSubscriber(sandbox),
  ];
  const refusals = new Map([
    [unknown.email, 550],
    [full.email, 452],
  ]);
  const accepted = await startSmtp({
    onRcptTo: ({ address }, _, done) =>
      done(refusals.has(address) ? reply(refusals.get(address)!, `<${address}> is refused`) : undefined),
  });
  await sandbox.runJob(WARNING);
  await expect(requestCode(sandbox.context(), { email: unknown.email }, NETWORK)).rejects.toThrow();
  refusals.clear();
  await sandbox.runJob(WARNING + MINUTE);

  expect(accepted.map(({ recipient }) => recipient)).toEqual([fine.email, full.email]);
  const logged = inspect(
    logs.map((log) => log.mock.calls.map((call) => call.arguments)),
    { depth: null },
  );
  expect(logged).toContain('550');
  expect(logged).not.toContain('@upheld.test');
});

test('after an outage, a reminder goes only if it is still true and wanted, and a letter goes days later', async ({
  sandbox,
  startSmtp,
}) => {
  const refuseAll = () => startSmtp({ onConnect: (_, done) => done(reply(554, 'No service')) });
  const [waiting, finished, unsubscribed] = [
    await addSubscriber(sandbox),
    await addSubscriber(sandbox),
    await addSubscriber(sandbox),
  ];
  await refuseAll();
  await expect(sandbox.runJob(WARNING)).rejects.toThrow('sendOutbox');
  await sandbox.complete(finished.items[0]!);
  await sandbox.command(unsubscribed, 'setReminders', { emailReminders: false });
  const reminders = await startSmtp();
  await sandbox.runJob(WARNING + 10 * MINUTE);
  expect(reminders).toMatchObject([{ recipient: waiting.email, subject: 'Upheld: Due at 18:00' }]);

  await refuseAll();
  await sandbox.addCommitment(waiting, { deadline: DEADLINE + HOUR });
  const letter = { id: 'letter', to: { memberId: waiting.id }, subject: 'About your account', text: 'Hello' };
  await transact(sandbox.db, async (tx) => queueMail(tx, letter, sandbox.now()));
  await expect(sandbox.runJob(DEADLINE)).rejects.toThrow('sendOutbox');
  const letters = await startSmtp();
  await sandbox.runJob(DEADLINE + 2 * DAY);
  expect(letters).toMatchObject([{ recipient: waiting.email, subject: letter.subject }]);
  expect(await sandbox.all(outbox)).toEqual([]);
});

test('a reminder’s mail opens its commitment, and carries the headers of one-click unsubscribe', async ({
  sandbox,
  startSmtp,
}) => {
  const [accepted, ann] = [await startSmtp(), await addSubscriber(sandbox)];
  await sandbox.runJob(WARNING);
  const { text = '', headerLines } = accepted[0]!;
  expect(text).toContain(`${sandbox.services.webUrl}/commitments/${ann.items[0]!.id}`);
  expect(headerLines.map(({ line }) => line.replace(/\s+/g, ' '))).toEqual(
    expect.arrayContaining([
      `List-Unsubscribe: <${/\S+unsubscribe\?\S+/.exec(text)}>`,
      'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
    ]),
  );
});
