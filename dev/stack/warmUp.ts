import type { Firestore } from 'firebase-admin/firestore';

import type { Addresses } from '../addresses';
import { PRODUCTION_PREFIX } from '../server/names';
import { SetupError } from './lifetime';

type EmulatedFunction = {
  name: string;
  httpsTrigger?: object;
  eventTrigger?: { eventFilterPathPatterns?: { document?: string } };
};

async function listFunctions({ functionsUrl }: Addresses): Promise<EmulatedFunction[]> {
  const { backends } = await (await fetch(new URL('/backends', functionsUrl))).json();
  return backends[0].functionTriggers;
}

async function fireTrigger(db: Firestore, documentPattern: string) {
  const document = db.doc(documentPattern.replace(/\{.+?\}/g, 'warm-up'));
  await document.set({});
  await document.delete();
}

/**
 * The emulators report ready even when no function loaded, and each function takes seconds over its
 * first call. This checks the one and pays for the other.
 */
export async function warmUp(addresses: Addresses, db: Firestore) {
  const functions = await listFunctions(addresses);
  if (functions.length === 0) throw new SetupError('The emulator could not load the server.');

  await Promise.all(
    functions.map(async ({ name, httpsTrigger, eventTrigger }) => {
      const documentPattern = eventTrigger?.eventFilterPathPatterns?.document;
      if (documentPattern) await fireTrigger(db, documentPattern);
      if (httpsTrigger && !name.startsWith(PRODUCTION_PREFIX)) {
        await fetch(`${addresses.functionsUrl}/${name}`, { method: 'OPTIONS', redirect: 'manual' });
      }
    }),
  );
}
