import { setTimeout as delay } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { MINUTE } from '@/domain/time';

import { type Addresses, addressesFrom, LOOPBACK } from './addresses';
import { TEST_ACCOUNTS } from './seed/accounts';
import { clockedServer } from './seed/clockedServer';
import { seedCircle } from './seed/seedCircle';
import { standInServices } from './server/services';
import { callFunction } from './stack/callFunction';
import { startMetro } from './stack/expo';
import { runWithLifetime, SetupError } from './stack/lifetime';
import { isOpenToLan, lanAddress } from './stack/network';
import { requireEmulatorTools, requireFreePorts } from './stack/prerequisites';
import { startStack } from './stack/startStack';

const USAGE = 'Usage: npm run dev -- [--lan] [--port 7100]';

function readOptions() {
  try {
    const { values } = parseArgs({
      options: { lan: { type: 'boolean' }, port: { type: 'string', default: '7100' } },
    });
    const port = Number(values.port);
    if (!Number.isInteger(port) || port < 1024 || port > 65_000)
      throw new Error('The port must be 1024 to 65000');
    return { port, lan: values.lan };
  } catch (error) {
    throw new SetupError(`${(error as Error).message}. ${USAGE}`);
  }
}

function welcome(addresses: Addresses) {
  const phone = isOpenToLan(addresses)
    ? `open exp://${addresses.host}:${addresses.ports.web} in Expo Go. Anyone on this network can reach the test data.`
    : 'start again with `npm run dev -- --lan`.';
  const logins = Object.values(TEST_ACCOUNTS).map(
    ({ email, displayName }) => `  ${email.padEnd(20)}${displayName}`,
  );
  return `
Upheld is running at ${addresses.webUrl}
On a phone: ${phone}

Test logins. Choose one in the dev panel below the app, or type any address and read its code there.
${logins.join('\n')}

Ctrl-C stops everything and forgets the data.
`;
}

async function runJobEachMinute({ ports }: Addresses) {
  const url = `${addressesFrom(ports.web).functionsUrl}/runMinuteJob`;
  for (;;) {
    await callFunction(url, null).catch((error) => console.error(`The minute job failed: ${error}`));
    await delay(MINUTE - (Date.now() % MINUTE));
  }
}

runWithLifetime(async (lifetime) => {
  const { port, lan } = readOptions();
  const addresses = addressesFrom(port, lan ? lanAddress() : LOOPBACK);
  requireEmulatorTools();
  await requireFreePorts(addresses, `run \`npm run dev -- --port ${port + 20}\`.`);

  async function startBackend() {
    const { db, auth, serverBundler } = await startStack(lifetime, addresses);
    console.log('Making the test accounts…');
    await seedCircle(clockedServer({ db, auth, services: standInServices({ db, auth }, addresses) }));
    await serverBundler.watch();
  }

  console.log('Starting the Firebase emulators and bundling the app. The first start takes a few minutes.');
  await Promise.all([startBackend(), startMetro(lifetime, addresses)]);
  console.log(welcome(addresses));
  await runJobEachMinute(addresses);
});
