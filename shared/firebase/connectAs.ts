import { rejectAsUnanswered, RequestError, withTimeLimit } from '@/shared/sync/failures';
import type { Database, Remote } from '@/shared/sync/remote';

import type { Client } from './createClient';

/** Usable at once, while Firebase is still loading. Nothing passes once someone else is signed in. */
export function connectAs(memberId: string, load: () => Promise<[Client, Database]>): Remote {
  async function signedIn() {
    const [client, database] = await load().catch(rejectAsUnanswered);
    await client.auth.authStateReady();
    if (client.auth.currentUser?.uid !== memberId) throw new RequestError('You have been signed out.');
    return { client, database };
  }

  /** A device that has just lost its sign-in is denied everything, which is no verdict on what it asked. */
  const rejectAsMember = (error: unknown) => signedIn().then(() => Promise.reject(error));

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
    reconnect: () => signedIn().then(({ database }) => database.reconnect()),
    command: (name, input) => withTimeLimit(signedIn().then(({ client }) => client.command(name, input))),
  };
}
