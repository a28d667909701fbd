import type { Database, Remote } from '@/shared/sync/remote';

import type { Client } from './createClient';
import { withTimeLimit } from './timeLimit';

/** Usable at once, while Firebase is still loading. Nothing passes once someone else is signed in. */
export function connectAs(memberId: string, load: () => Promise<[Client, Database]>): Remote {
  async function signedIn() {
    const [client, database] = await load();
    await client.auth.authStateReady();
    if (client.auth.currentUser?.uid !== memberId) throw new Error('The member has signed out.');
    return { client, database };
  }

  return {
    listen(target, observer) {
      const listening = signedIn().then(
        ({ database }) => database.listen(target, observer),
        observer.onError,
      );
      return () => void listening.then((stop) => stop?.());
    },
    read: (target) => withTimeLimit(signedIn().then(({ database }) => database.read(target))),
    write: (path, change) => withTimeLimit(signedIn().then(({ database }) => database.write(path, change))),
    reconnect: () => signedIn().then(({ database }) => database.reconnect()),
    command: (name, input) =>
      withTimeLimit(signedIn().then(({ client }) => client.call('command', { name, input }))),
  };
}
