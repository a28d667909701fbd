import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { setTimeout as delay } from 'node:timers/promises';

import { LOOPBACK } from '@/dev/addresses';

import type { Dice } from './dice';

export type Fate = 'fine' | 'lost request' | 'lost reply' | 'late request' | 'late commit';

type LineOptions = {
  firestorePort: number;
  dice: Dice;
  fates: Partial<Record<Fate, number>>;
  note(fault: string): void;
  /** Resolves when a request may leave. */
  clear(): Promise<void>;
};

/** One device's connection. Firestore passes through a socket of its own, so a cut reaches the listeners too. */
export async function openLine({ firestorePort, dice, fates, note, clear }: LineOptions) {
  const sockets = new Set<Socket>();
  const requests: Promise<unknown>[] = [];
  let up = true;

  const relay = createServer({ noDelay: true }, (socket) => {
    if (!up) return socket.destroy();
    sockets.add(socket);
    const onward = connect({ host: LOOPBACK, port: firestorePort, noDelay: true });
    pipeline(socket, onward, socket, () => sockets.delete(socket));
  }).listen(0, LOOPBACK);
  await once(relay, 'listening');
  const closed = once(relay, 'close');

  function setUp(isUp: boolean) {
    up = isUp;
    if (!up) sockets.forEach((socket) => socket.destroy());
  }

  async function travel<Result>(fate: Fate, send: (beforeCommit: () => unknown) => Promise<Result>) {
    const lag = fate.startsWith('late') && Promise.race([delay(dice.between(15_200, 17_000)), closed]);
    if (fate === 'late request') await lag;
    await clear();
    if (!up || fate === 'lost request') throw new Error('The request was lost.');
    const sending = send(() => lag);
    await Promise.allSettled([sending]);
    if (!up || fate === 'lost reply') throw new Error('The reply was lost.');
    return sending;
  }

  return {
    firestoreHost: `${LOOPBACK}:${(relay.address() as AddressInfo).port}`,
    isUp: () => up,
    setUp,
    /** A late request outlasts the app's time limit, and arrives after the app has moved on. */
    carry<Result>(send: (beforeCommit: () => unknown) => Promise<Result>) {
      const fate = up ? dice.weighted(fates as Record<Fate, number>) : 'fine';
      if (fate !== 'fine') note(fate);
      const request = travel(fate, send);
      requests.push(request);
      return request;
    },
    quiet: () => Promise.allSettled(requests),
    close() {
      setUp(false);
      relay.close();
    },
  };
}
