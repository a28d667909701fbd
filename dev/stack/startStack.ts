import { type Addresses, addressesFrom } from '../addresses';
import { startStandIns } from '../standIns/startStandIns';
import { connectAdmin } from './admin';
import { startEmulators } from './emulators';
import { startFirestoreRelay } from './firestoreRelay';
import type { Lifetime } from './lifetime';
import { bundleServer } from './serverBundle';
import { warmUp } from './warmUp';

/** Starts all that the app talks to: the stand-ins, and the server on the Firebase emulators. */
export async function startStack(lifetime: Lifetime, addresses: Addresses) {
  const { db, auth } = connectAdmin(addresses);
  const serverBundler = await bundleServer(lifetime, addresses);
  await startStandIns(lifetime, addresses, auth);
  await startEmulators(lifetime, addresses);
  await startFirestoreRelay(lifetime, addresses);
  await warmUp(addressesFrom(addresses.ports.web));
  return { db, auth, serverBundler };
}
