import { type IncomingMessage, request as httpRequest, type ServerResponse } from 'node:http';
import { pipeline } from 'node:stream';
import { text } from 'node:stream/consumers';

import { type Addresses, LOOPBACK } from '../addresses';
import type { Lifetime } from './lifetime';
import { followListenChannels, LISTEN_PATH } from './listenChannels';
import { listen } from './network';

/** Passes the app's requests on to the Firestore emulator unchanged, and lets listenChannels.ts see them. */
export function startFirestoreRelay(lifetime: Lifetime, addresses: Addresses) {
  const emulatorUrl = `http://${LOOPBACK}:${addresses.ports.firestore}`;
  const channels = followListenChannels(emulatorUrl);

  async function relay(request: IncomingMessage, response: ServerResponse) {
    const { method, headers, url: path = '/' } = request;
    const { pathname, searchParams: query } = new URL(path, emulatorUrl);
    const body = await text(request);
    const channel =
      pathname === LISTEN_PATH && method !== 'OPTIONS' && (await channels.onRequest(query, body));

    // No pooled socket, which the emulator may have just closed.
    const onward = httpRequest(emulatorUrl, { method, headers, path, agent: false }, (reply) => {
      response.writeHead(reply.statusCode ?? 502, reply.headers).flushHeaders();
      if (channel) reply.on('data', (chunk) => channel.onReply(String(chunk)));
      pipeline(reply, response, () => {});
    });
    onward.on('error', () => response.destroy()).end(body);
    if (channel) response.on('close', channel.onRequestEnd);
  }

  return listen(
    lifetime,
    (request, response) => relay(request, response).catch(() => response.destroy()),
    addresses,
    'firestoreRelay',
  );
}
