import type { CommandInput, CommandName } from '@/domain/api/commands';
import { afterFirstFrame } from '@/shared/utils/afterLaunch';

import { useOnline } from '../device/online';
import { OfflineError, withTimeLimit } from '../failures';
import type { Client } from './createClient';

/**
 * The first screen draws without Firebase. It comes as one download, since Expo would put what its parts share
 * into the first.
 */
export const loadFirebase = () => afterFirstFrame().then(() => import('./appClient'));

export const loadClient = async () => (await loadFirebase()).appClient;

async function askNow<Result>(ask: (client: Client) => Promise<Result>) {
  if (!useOnline.getState()) throw new OfflineError();
  return withTimeLimit(loadClient().then(ask));
}

export const callServer = <Result>(functionName: string, input: unknown) =>
  askNow((client) => client.call<Result>(functionName, input));

/** For what needs an answer now. What can wait goes through the queue. */
export const sendCommand = <Name extends CommandName>(name: Name, input: CommandInput<Name>) =>
  askNow((client) => client.command(name, input));
