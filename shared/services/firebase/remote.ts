import type { CommandInput, CommandName, CommandResult } from '@/domain/api/commands';
import type { Doc, DocPath } from '@/domain/store/paths';
import type { QueryPage } from '@/domain/store/query';

import { rejectAsUnanswered, RequestError, withTimeLimit } from '../failures';
import type { Client } from './createClient';

/** A path yields one document or none. */
export type Target<T extends Doc> = DocPath<T> | QueryPage<T>;

export type Observer<T> = {
  onDocs(docs: T[]): void;
  /** The connection is down, so the last documents may be out of date. */
  onBehind(): void;
  /** The listener has ended. The security rules' denial arrives as a Refusal. */
  onError(error: Error): void;
};

export type Database = {
  listen<T extends Doc>(target: Target<T>, observer: Observer<T>): () => void;
  read<T extends Doc>(target: Target<T>): Promise<T[]>;
  /** Costs one read for each thousand counted, up to the page's limit. */
  count<T extends Doc>(page: QueryPage<T>): Promise<number>;
  /** Cuts short the SDK's wait after an outage, which can last 90 seconds. */
  reconnect(): Promise<void>;
};

/** The server, as one member's device reaches it. */
export type Remote = Database & {
  command<Name extends CommandName>(name: Name, input: CommandInput<Name>): Promise<CommandResult<Name>>;
};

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
    count: (page) => withTimeLimit(signedIn().then(({ database }) => database.count(page))),
    reconnect: () => signedIn().then(({ database }) => database.reconnect()),
    command: (name, input) => withTimeLimit(signedIn().then(({ client }) => client.command(name, input))),
  };
}
