import { setTimeout as delay } from 'node:timers/promises';

import { addressesFrom, LOOPBACK, PROJECT_ID } from '@/dev/addresses';
import { type Lifetime, runWithLifetime, SetupError } from '@/dev/stack/lifetime';
import { requireEmulatorTools, requireFreePorts } from '@/dev/stack/prerequisites';
import { runToEnd } from '@/dev/stack/processes';
import { startStack } from '@/dev/stack/startStack';
import { MINUTE, SECOND } from '@/domain/time';
import { withTimeLimit } from '@/shared/services/failures';

import { soak } from './soak';

const FULL_RUN = {
  members: 20,
  daysOfHistory: 4,
  actions: 5000,
  troubles: 10,
  movesAVisit: 60,
  fates: { fine: 920, 'lost request': 25, 'lost reply': 52, 'late request': 4 },
};

const SIMULATED_ACTIONS = 100_000;

const addresses = addressesFrom(Number(process.env.UPHELD_SOAK_PORT ?? 7600));
const seeds = process.argv.length > 2 ? process.argv.slice(2) : ['1', '2', '3'];

async function emptyDatabase() {
  const documents = `projects/${PROJECT_ID}/databases/(default)/documents`;
  const url = `http://${LOOPBACK}:${addresses.ports.firestore}/emulator/v1/${documents}`;
  // A job that was killed half-way holds its locks until they time out.
  while (!(await fetch(url, { method: 'DELETE' })).ok) await delay(SECOND);
}

const simulate = (lifetime: Lifetime, seed: string) =>
  runToEnd(lifetime, {
    name: `The simulation of seed ${seed}`,
    command: process.execPath,
    args: [
      require.resolve('jest/bin/jest'),
      '--selectProjects',
      'logic',
      '--testPathPattern',
      'tests/simulation',
    ],
    cwd: process.cwd(),
    env: { UPHELD_SIMULATED_ACTIONS: String(SIMULATED_ACTIONS), UPHELD_SEED: seed },
    onLine: console.log,
  });

runWithLifetime(async (lifetime) => {
  requireEmulatorTools();
  await requireFreePorts(addresses, `set UPHELD_SOAK_PORT=${addresses.ports.web + 20}.`);
  console.log(`Seed ${seeds[0]}: ${SIMULATED_ACTIONS} simulated actions…`);
  await simulate(lifetime, seeds[0]);

  const { db, auth } = await startStack(lifetime, addresses);

  for (const [index, seed] of seeds.entries()) {
    if (index > 0) await withTimeLimit(emptyDatabase(), 5 * MINUTE);
    console.log(`Seed ${seed}: ${FULL_RUN.members} members, ${FULL_RUN.actions} actions…`);
    const began = Date.now();
    const running = soak({ ...FULL_RUN, db, auth, addresses, seed });
    const { problems, history, ...counts } = await withTimeLimit(running, 30 * MINUTE);
    console.log(counts);
    if (problems.length > 0) {
      throw new SetupError(
        [
          ...history.slice(0, 100),
          ...problems.slice(0, 30),
          `Seed ${seed}: ${problems.length} problems.`,
        ].join('\n'),
      );
    }
    console.log(`Seed ${seed} passed in ${Math.round((Date.now() - began) / SECOND)} s.`);
  }
});
