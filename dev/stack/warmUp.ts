import type { Addresses } from '../addresses';
import { PRODUCTION_PREFIX } from '../server/names';
import { SetupError } from './lifetime';

type EmulatedFunction = { name: string; httpsTrigger?: object };

async function listFunctions({ functionsUrl }: Addresses): Promise<EmulatedFunction[]> {
  const { backends } = await (await fetch(new URL('/backends', functionsUrl))).json();
  return backends[0].functionTriggers;
}

/**
 * The emulators report ready even when no function loaded, and each function takes seconds over its
 * first call. This checks the one and pays for the other.
 */
export async function warmUp(addresses: Addresses) {
  const functions = await listFunctions(addresses);
  if (functions.length === 0) throw new SetupError('The emulator could not load the server.');

  await Promise.all(
    functions
      .filter(({ name, httpsTrigger }) => httpsTrigger && !name.startsWith(PRODUCTION_PREFIX))
      .map(({ name }) =>
        fetch(`${addresses.functionsUrl}/${name}`, { method: 'OPTIONS', redirect: 'manual' }),
      ),
  );
}
