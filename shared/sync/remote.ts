import type { CommandInput, CommandName, CommandResult } from '@/domain/commands';
import type { Doc, DocPath } from '@/domain/paths';
import type { QueryPage } from '@/domain/query';

/** A path yields one document or none. */
export type Target<T extends Doc> = DocPath<T> | QueryPage<T>;

export type Observer<T> = {
  onDocs(docs: T[]): void;
  /** The connection is down, so the last documents may be out of date. */
  onBehind(): void;
  /** The listener has ended. The rules' denial arrives as a Refusal. */
  onError(error: Error): void;
};

export type Database = {
  listen<T extends Doc>(target: Target<T>, observer: Observer<T>): () => void;
  read<T extends Doc>(target: Target<T>): Promise<T[]>;
  /** Cuts short the SDK's wait after an outage, which can last 90 seconds. */
  reconnect(): Promise<void>;
};

/** The server, as one member's device reaches it. */
export type Remote = Database & {
  command<Name extends CommandName>(name: Name, input: CommandInput<Name>): Promise<CommandResult<Name>>;
};
