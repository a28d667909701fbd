import { EventEmitter, once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline, Transform } from 'node:stream';
import { setTimeout as delay } from 'node:timers/promises';

import { LOOPBACK } from '@/dev/addresses';
import { RequestError } from '@/shared/services/failures';

import type { Dice } from './dice';

export type Fate = 'fine' | 'lost request' | 'lost reply' | 'late request';

/** A cut line fails at once. A dead one takes everything and answers nothing. */
export type LineState = 'up' | 'cut' | 'dead';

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
  const changes = new EventEmitter().setMaxListeners(0);
  let state: LineState = 'up';
  const isUp = () => state === 'up';

  const whileUp = () =>
    new Transform({ transform: (chunk, _, pass) => pass(null, isUp() ? chunk : undefined) });
  const relay = createServer({ noDelay: true }, (socket) => {
    if (state === 'cut') return socket.destroy();
    sockets.add(socket);
    const onward = connect({ host: LOOPBACK, port: firestorePort, noDelay: true });
    pipeline(socket, whileUp(), onward, whileUp(), socket, () => sockets.delete(socket));
  }).listen(0, LOOPBACK);
  await once(relay, 'listening');
  const closed = once(relay, 'close');

  function setState(next: LineState) {
    if (next === state) return;
    state = next;
    if (state !== 'dead') sockets.forEach((socket) => socket.destroy());
    changes.emit('change');
  }

  async function cross(isLost: boolean) {
    if (isUp() && !isLost) return;
    if (state === 'dead') await once(changes, 'change');
    throw new RequestError();
  }

  async function travel<Result>(fate: Fate, send: () => Promise<Result>) {
    if (fate === 'late request') await Promise.race([delay(dice.between(15_200, 17_000)), closed]);
    await clear();
    await cross(fate === 'lost request');
    const sending = send();
    await Promise.allSettled([sending]);
    await cross(fate === 'lost reply');
    return sending;
  }

  return {
    firestoreHost: `${LOOPBACK}:${(relay.address() as AddressInfo).port}`,
    isUp,
    setState,
    /** A late request outlasts the app's time limit, and arrives after the app has moved on. */
    carry<Result>(send: () => Promise<Result>) {
      const fate = isUp() ? dice.weighted(fates as Record<Fate, number>) : 'fine';
      if (fate !== 'fine') note(fate);
      const request = travel(fate, send);
      requests.push(request);
      return request;
    },
    quiet: () => Promise.allSettled(requests),
    close() {
      setState('cut');
      relay.close();
    },
  };
}
