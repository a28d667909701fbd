import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

import { connectAuthEmulator } from 'firebase/auth';

import { LOOPBACK, PROJECT_ID } from '@/dev/addresses';
import { fromRoot } from '@/dev/stack/paths';
import { paths } from '@/domain/store/paths';
import { SECOND } from '@/domain/time';
import { runSmoke, STEPS } from '@/ops/smoke/runSmoke';
import manifest from '@/package.json';

import { addresses } from '../support/addresses';
import { storedCommitments } from '../support/commitments';
import type { Live } from '../support/live';
import { productionFunctions } from '../support/passTo';
import { expect, test } from '../support/server';
import { verdictOf } from '../support/verdicts';

/** Runs the smoke test on the local stack, with the test as its scheduler and its reader of mail. */
async function smokeTest(live: Live, brokenFunction?: string) {
  const functions = createServer((request, response) =>
    request.url!.startsWith(`/${brokenFunction}`)
      ? response.writeHead(500).end()
      : productionFunctions(request, response),
  );
  await once(functions.listen(0, LOOPBACK), 'listening');
  const [lines, emails]: string[][] = [[], []];
  let accounts: Promise<{ uid: string }[]> | undefined;

  const outcome = runSmoke({
    db: live.db,
    auth: live.auth,
    backend: {
      options: { projectId: PROJECT_ID, apiKey: 'demo-key' },
      functionsUrl: `http://${LOOPBACK}:${(functions.address() as AddressInfo).port}`,
      appVersion: manifest.version,
      firestoreSettings: { host: `${LOOPBACK}:${addresses.ports.firestore}`, ssl: false },
      prepareAuth: (auth) => connectAuthEmulator(auth, addresses.authUrl, { disableWarnings: true }),
    },
    mailbox: 'operator@upheld.test',
    readCode: (email) => (emails.push(email), live.lastCodeFor(email)),
    log(line) {
      lines.push(line);
      if (line.endsWith('accounts are made'))
        accounts = Promise.all(emails.map((to) => live.auth.getUserByEmail(to)));
    },
  }).then(
    () => 'passed',
    (error: Error) => error.message,
  );
  while (!(await Promise.race([outcome, delay(SECOND)]))) {
    if (/is heard|minute job runs/.test(lines.at(-1) ?? '')) await live.runJob();
  }
  functions.close().closeAllConnections();
  return { outcome: await outcome, lines, ids: (await accounts)?.map(({ uid }) => uid) ?? [] };
}

async function expectDeleted(live: Live, ids: string[]) {
  expect(ids).toHaveLength(2);
  for (const id of ids) {
    expect(await verdictOf(live.auth.getUser(id))).toBe('auth/user-not-found');
    expect(await live.get(paths.profiles.doc(id))).toBeUndefined();
    expect(await storedCommitments(live, { id })).toEqual([]);
  }
}

test.slow();

test('the smoke test passes on the production services, and deletes its accounts', async ({ live }) => {
  const { outcome, lines, ids } = await smokeTest(live);
  expect(outcome).toBe('passed');
  expect(lines.at(-1)).toBe('ok  Both accounts are deleted');
  await expectDeleted(live, ids);
});

test('a failure names its check and the step to look at, and leaves no account', async ({ live }) => {
  const { outcome, ids } = await smokeTest(live, 'media');
  expect(outcome.split('\n')).toEqual([
    'FAILED  A photo goes up and down',
    'The server answered with error 500.',
    'See "3. The server" in docs/deploying.md.',
  ]);
  await live.runJob();
  await expectDeleted(live, ids);
});

test('every step that a failure can point to is a heading of the page', async () => {
  const page = await readFile(fromRoot('docs/deploying.md'), 'utf8');
  for (const step of Object.values(STEPS)) expect(page).toContain(`\n## ${step}\n`);
});
