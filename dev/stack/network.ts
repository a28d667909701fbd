import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { networkInterfaces } from 'node:os';

import { type Addresses, LOOPBACK } from '../addresses';
import { type Lifetime, SetupError } from './lifetime';

export const isOpenToLan = ({ host }: Addresses) => host !== LOOPBACK;

export const bindHostOf = (addresses: Addresses) => (isOpenToLan(addresses) ? '0.0.0.0' : LOOPBACK);

export function lanAddress() {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!found) throw new SetupError('This computer is on no local network. Join one, or leave out --lan.');
  return found.address;
}

export async function listen(
  lifetime: Lifetime,
  handler: RequestListener,
  addresses: Addresses,
  port: keyof Addresses['ports'],
) {
  const server = createServer(handler).listen(addresses.ports[port], bindHostOf(addresses));
  await once(server, 'listening');
  lifetime.onEnd(() => server.close().closeAllConnections());
}
