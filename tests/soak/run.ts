import { addressesFrom, LOOPBACK, PROJECT_ID } from '@/dev/addresses';
import { runWithLifetime, SetupError } from '@/dev/stack/lifetime';
import { requireEmulatorTools, requireFreePorts } from '@/dev/stack/prerequisites';
import { startStack } from '@/dev/stack/startStack';
import { MINUTE, SECOND } from '@/domain/time';
import { withTimeLimit } from '@/shared/firebase/timeLimit';

import { soak } from './soak';

const FULL_RUN = {
  members: 20,
  daysOfHistory: 4,
  actions: 5000,
  troubles: 10,
  movesAVisit: 60,
  fates: { fine: 920, 'lost request': 25, 'lost reply': 52, 'late request': 2, 'late commit': 2 },
};

const addresses = addressesFrom(Number(process.env.UPHELD_SOAK_PORT ?? 7600));
const seeds = process.argv.length > 2 ? process.argv.slice(2) : ['1', '2', '3'];

/** With the triggers off, or each deleted comment and reaction would fire one. */
async function emptyDatabase() {
  const { hub, firestore } = addresses.ports;
  const turnTriggers = (how: string) =>
    fetch(`http://${LOOPBACK}:${hub}/functions/${how}BackgroundTriggers`, { method: 'PUT' });
  await turnTriggers('disable');
  const documents = `projects/${PROJECT_ID}/databases/(default)/documents`;
  await fetch(`http://${LOOPBACK}:${firestore}/emulator/v1/${documents}`, { method: 'DELETE' });
  await turnTriggers('enable');
}

runWithLifetime(async (lifetime) => {
  requireEmulatorTools();
  await requireFreePorts(addresses, `set UPHELD_SOAK_PORT=${addresses.ports.web + 20}.`);
  const { db, auth } = await startStack(lifetime, addresses);

  for (const [index, seed] of seeds.entries()) {
    if (index > 0) await emptyDatabase();
    console.log(`Seed ${seed}: ${FULL_RUN.members} members, ${FULL_RUN.actions} actions…`);
    const began = Date.now();
    const running = soak({ ...FULL_RUN, db, auth, addresses, seed });
    const { problems, ...counts } = await withTimeLimit(running, 30 * MINUTE);
    console.log(counts);
    if (problems.length > 0) {
      throw new SetupError(
        [...problems.slice(0, 30), `Seed ${seed}: ${problems.length} problems.`].join('\n'),
      );
    }
    console.log(`Seed ${seed} passed in ${Math.round((Date.now() - began) / SECOND)} s.`);
  }
});
