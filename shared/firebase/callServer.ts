import type { CommandInput, CommandName, CommandResult } from '@/domain/commands';
import { Refusal } from '@/domain/refusals';
import { afterFirstFrame } from '@/shared/device/afterLaunch';
import { OfflineError, useOnline } from '@/shared/device/connection';

import { TimeLimitError, withTimeLimit } from './timeLimit';

/** Firebase loads on first use: the first screen draws without it. */
export async function loadClient() {
  await afterFirstFrame();
  return (await import('./appClient')).appClient;
}

export async function callServer<Result>(functionName: string, input: unknown): Promise<Result> {
  if (!useOnline.getState()) throw new OfflineError();
  return withTimeLimit(loadClient().then((client) => client.call<Result>(functionName, input)));
}

/** For what needs an answer now. What can wait goes through the queue. */
export const sendCommand = <Name extends CommandName>(name: Name, input: CommandInput<Name>) =>
  callServer<CommandResult<Name>>('command', { name, input });

export const failureMessage = (error: unknown) =>
  error instanceof Refusal || error instanceof OfflineError || error instanceof TimeLimitError
    ? error.message
    : "We couldn't reach Upheld. Try again.";
