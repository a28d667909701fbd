import { MINUTE } from '@/domain/time';
import type { Database, Remote } from '@/shared/sync/remote';

import type { Client } from './createClient';
import { withTimeLimit } from './timeLimit';

/** How long a request that has had no answer may still arrive. */
const REQUEST_LIFETIME = 2 * MINUTE;

/** Usable at once, while Firebase is still loading. Nothing passes once someone else is signed in. */
export function connectAs(memberId: string, load: () => Promise<[Client, Database]>): Remote {
  async function signedIn() {
    const [client, database] = await load();
    await client.auth.authStateReady();
    if (client.auth.currentUser?.uid !== memberId) throw new Error('The member has signed out.');
    return { client, database };
  }

  /** A device that has just lost its sign-in is denied everything, which is no verdict on what it asked. */
  const rejectAsMember = (error: unknown) => signedIn().then(() => Promise.reject(error));

  const unanswered = new Map<string, Promise<unknown>>();

  const write: Database['write'] = (path, decide) => {
    const earlier = unanswered.get(path);
    const writing = signedIn().then(({ database }) =>
      database.write(path, async (stored) => {
        const change = await decide(stored);
        // A create that is still on its way would find the document missing again, and bring it back.
        if (change === 'delete') await earlier;
        return change;
      }),
    );
    const all = Promise.allSettled([earlier, withTimeLimit(writing, REQUEST_LIFETIME)]);
    unanswered.set(path, all);
    void all.then(() => unanswered.get(path) === all && unanswered.delete(path));
    return withTimeLimit(writing.catch(rejectAsMember));
  };

  return {
    listen(target, observer) {
      const onError = (error: Error) => void rejectAsMember(error).catch(observer.onError);
      const listening = signedIn().then(
        ({ database }) => database.listen(target, { ...observer, onError }),
        observer.onError,
      );
      return () => void listening.then((stop) => stop?.());
    },
    read: (target) => withTimeLimit(signedIn().then(({ database }) => database.read(target))),
    write,
    reconnect: () => signedIn().then(({ database }) => database.reconnect()),
    command: (name, input) =>
      withTimeLimit(signedIn().then(({ client }) => client.call('command', { name, input }))),
  };
}
