import type { CommandInput, CommandName } from '@/domain/api/commands';
import { afterFirstFrame } from '@/shared/utils/afterLaunch';

import { useOnline } from '../device/online';
import { OfflineError, withTimeLimit } from '../failures';
import type { Client } from './createClient';

/** Firebase loads on first use: the first screen draws without it. */
export async function loadClient() {
  await afterFirstFrame();
  return (await import('./appClient')).appClient;
}

async function askNow<Result>(ask: (client: Client) => Promise<Result>) {
  if (!useOnline.getState()) throw new OfflineError();
  return withTimeLimit(loadClient().then(ask));
}

export const callServer = <Result>(functionName: string, input: unknown) =>
  askNow((client) => client.call<Result>(functionName, input));

/** For what needs an answer now. What can wait goes through the queue. */
export const sendCommand = <Name extends CommandName>(name: Name, input: CommandInput<Name>) =>
  askNow((client) => client.command(name, input));
