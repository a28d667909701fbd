import type { Action, PendingAction } from '@/domain/actions';
import { Refusal } from '@/domain/refusals';
import { SECOND } from '@/domain/time';

import { type JournalOptions, openJournal } from './openJournal';

export type QueueOptions = JournalOptions & {
  /** `isDue` turns false once the attempt is given up, or the action is discarded or sent by another tab. */
  deliver(action: Action, isDue: () => Promise<boolean>): Promise<void>;
  onRefusal(refusal: Refusal, action: PendingAction): void;
  /** Whether the listeners are hearing from the server. */
  caughtUp(): boolean;
};

/** 2, 4, 8 and 16 seconds, then 32. */
const backoff = (attempts: number) => 2 ** Math.min(attempts, 5) * SECOND;

/** Time for a delivered action to come back through the listeners. */
const ECHO_TIME = 4 * SECOND;

/** Sends the pending actions one at a time, in order. Only a refusal or the member takes one out unsent. */
export async function openQueue({ deliver, onRefusal, caughtUp, ...journalOptions }: QueueOptions) {
  const journal = await openJournal(journalOptions);
  const actions = () => journal.store.getState().actions;
  let online = false;
  let closed = false;
  let sending = false;
  let hurried = false;
  let pause: ReturnType<typeof setTimeout> | undefined;

  async function attempt({ id, attempts }: PendingAction) {
    let action: PendingAction | undefined;
    let ended = false;
    const isDue = async () => (await journal.latest(id))?.delivered === false && !ended && !closed;
    hurried = false;
    try {
      action = await journal.update(id, (held) => ({ ...held, attempts: held.attempts + 1 }));
      if (!action || action.delivered) return;
      await deliver(action, isDue);
      if (!closed) await journal.update(id, (held) => ({ ...held, delivered: true }));
    } catch (error) {
      if (closed) return;
      if (action && error instanceof Refusal && error.code !== 'too-frequent') {
        onRefusal(error, action);
        await journal.remove(id);
      } else if (!hurried) {
        pause = setTimeout(sendNow, backoff(attempts + 1));
      }
    } finally {
      ended = true;
    }
  }

  async function drain() {
    const next = actions().find(({ delivered }) => !delivered);
    if (!next || sending || pause || closed || !online) return;
    sending = true;
    await attempt(next);
    sending = false;
    void drain();
  }

  function sendNow() {
    clearTimeout(pause);
    pause = undefined;
    hurried = true;
    void journal.catchUp().then(drain);
  }

  let echoing: string[] = [];
  const sweeper = setInterval(() => {
    const hearing = online && caughtUp();
    if (hearing && echoing.length > 0) void journal.remove(...echoing);
    const delivered = actions().filter((action) => action.delivered && !echoing.includes(action.id));
    echoing = hearing ? delivered.map(({ id }) => id) : [];
  }, ECHO_TIME);

  return {
    store: journal.store,
    add: (action: Action) => journal.add(action).then(() => void drain()),
    sendNow,
    /** Changes a waiting action and keeps its place. */
    replace: (id: string, action: Action) =>
      journal.update(id, (held) => ({ ...held, ...action })).then(sendNow),
    discard: (id: string) => journal.remove(id).then(sendNow),
    setOnline(isOnline: boolean) {
      online = isOnline;
      if (online) sendNow();
    },
    close() {
      closed = true;
      clearTimeout(pause);
      clearInterval(sweeper);
    },
  };
}
