import fc from 'fast-check';

import type { Action } from '@/domain/actions';
import { openCommitment } from '@/domain/commitment';
import { Refusal } from '@/domain/refusals';
import { HOUR, MINUTE, SECOND } from '@/domain/time';
import { shelf } from '@/shared/device/shelf';
import { memoryStorage } from '@/tests/support/memoryStorage';

import { openQueue, type QueueOptions } from './openQueue';

const commitment = openCommitment({
  id: 'run',
  ownerId: 'ann',
  createdAt: 0,
  title: 'Run',
  note: '',
  deadline: 9 * HOUR,
  visibility: 'peers',
  requiresProof: false,
});
const create: Action = { kind: 'create', payload: { commitment } };
const rename = (displayName: string): Action => ({ kind: 'rename', payload: { displayName } });
const wait = (time = 0) => jest.advanceTimersByTimeAsync(time);

let nextId = 0;

async function start(options: Partial<QueueOptions> = {}, storage = memoryStorage()) {
  const sent: Action[] = [];
  const toasts: string[] = [];
  const queue = await openQueue({
    shelf: shelf(storage, 'queue'),
    now: Date.now,
    newId: () => `action-${nextId++}`,
    deliver: async (action) => void sent.push(action),
    onRefusal: ({ message }) => toasts.push(message),
    onGone() {},
    onStorageFault() {},
    caughtUp: () => true,
    ...options,
  });
  return { queue, storage, sent, toasts, held: () => queue.store.getState().actions };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.clearAllTimers());

test('a fault is retried after 2, 4, 8, 16 and then every 32 seconds, and at once on reconnecting', async () => {
  const tries: number[] = [];
  const { queue } = await start({
    async deliver() {
      tries.push(Date.now() / SECOND);
      throw new Error('internal');
    },
  });
  queue.setOnline(true);
  await queue.add(create);
  await wait(100 * SECOND);
  queue.setOnline(false);
  queue.setOnline(true);
  await wait();
  expect(tries).toEqual([0, 2, 6, 14, 30, 62, 94, 100]);
});

test('a refusal drops its action with a message, and the next one goes', async () => {
  const deliver = jest.fn().mockRejectedValueOnce(new Refusal('deadline-passed'));
  const { queue, toasts, held } = await start({ deliver });
  await queue.add(create);
  await queue.add(rename('Ann'));
  queue.setOnline(true);
  await wait();
  expect(toasts).toEqual(['Deadline passed — outcome is final.']);
  expect(held()).toMatchObject([{ kind: 'rename', delivered: true }]);
});

test('being told to slow down loses nothing', async () => {
  const deliver = jest.fn().mockRejectedValueOnce(new Refusal('too-frequent'));
  const { queue, toasts, held } = await start({ deliver });
  queue.setOnline(true);
  await queue.add(create);
  await wait(2 * SECOND);
  expect(toasts).toEqual([]);
  expect(held()).toMatchObject([{ delivered: true }]);
});

test('a delivered action stays on screen until the listeners have caught up', async () => {
  let caughtUp = false;
  const { queue, held, storage } = await start({ caughtUp: () => caughtUp });
  queue.setOnline(true);
  await queue.add(create);
  await wait(MINUTE);
  expect(held()).toHaveLength(1);
  caughtUp = true;
  await wait(10 * SECOND);
  expect(held()).toEqual([]);
  expect(storage.items.size).toBe(0);
});

test('an action that storage refuses is neither shown nor sent', async () => {
  const { queue, held, sent, storage } = await start();
  queue.setOnline(true);
  storage.full = true;
  await expect(queue.add(create)).rejects.toThrow('full');
  await wait(MINUTE);
  expect([...held(), ...sent]).toEqual([]);
});

test('an edit and a delete fold into a create that was never sent', async () => {
  const { queue, held, storage } = await start();
  await queue.add(create);
  await queue.add({ kind: 'edit', payload: { commitment, changes: { deadline: 5 * HOUR } } });
  expect(held()).toMatchObject([
    { kind: 'create', payload: { commitment: { deadline: 5 * HOUR, warnAt: 2 * HOUR } } },
  ]);

  await queue.add({ kind: 'react', payload: { commitmentId: 'run', emoji: '💪' } });
  await queue.add({ kind: 'delete', payload: { commitment } });
  expect(held()).toEqual([]);
  expect(storage.items.size).toBe(0);
});

test('a delete queues behind a create that may have arrived', async () => {
  const { queue, held } = await start({ deliver: () => Promise.reject(new Error('reply lost')) });
  queue.setOnline(true);
  await queue.add(create);
  await queue.add({ kind: 'delete', payload: { commitment } });
  expect(held().map(({ kind }) => kind)).toEqual(['create', 'delete']);
});

test('a tab sends what a closed tab left waiting', async () => {
  const staying = await start();
  const closing = await start({}, staying.storage);
  await closing.queue.add(create);
  closing.queue.close();
  staying.queue.setOnline(true);
  await wait();
  expect(staying.sent).toMatchObject([create]);
});

test.each([
  ['made private', 'edit', [{ payload: { commitment: { visibility: 'private' } } }]],
  ['deleted', 'delete', []],
] as const)('a tab does not publish what another tab has %s', async (_, kind, expected) => {
  const first = await start();
  await first.queue.add(create);
  const second = await start({}, first.storage);
  await first.queue.add({ kind, payload: { commitment, changes: { visibility: 'private' } } });
  second.queue.setOnline(true);
  await wait();
  expect(second.sent).toMatchObject(expected);
});

test("a delete in one tab does not take another tab's completion with it", async () => {
  const first = await start();
  await first.queue.add(create);
  const second = await start({}, first.storage);
  await first.queue.add({ kind: 'complete', payload: { commitment, completion: { id: 'done' } as never } });
  await second.queue.add({ kind: 'delete', payload: { commitment } });
  expect(second.held().map(({ kind }) => kind)).toEqual(['create', 'complete', 'delete']);
});

test('two tabs keep one order, and neither repeats what the other has delivered', async () => {
  const first = await start();
  const second = await start({}, first.storage);
  await first.queue.add(rename('Ann'));
  await second.queue.add(rename('Anna'));
  for (const { queue } of [second, first]) {
    queue.setOnline(true);
    await wait();
  }
  expect([...second.sent, ...first.sent]).toMatchObject([rename('Ann'), rename('Anna')]);
});

test('what was delivered while storage was full is not taken for unsent after a restart', async () => {
  const { queue, storage, sent } = await start();
  await queue.add(create);
  storage.full = true;
  queue.setOnline(true);
  await wait();
  queue.close();
  expect(sent).toMatchObject([create]);

  storage.full = false;
  const restarted = await start({}, storage);
  await restarted.queue.add({ kind: 'delete', payload: { commitment } });
  expect(restarted.held()).toMatchObject([{ kind: 'delete' }]);
});

test('a delete is still sent when a restart may have hidden an attempt at its create', async () => {
  const { queue, storage } = await start({ deliver: () => Promise.reject(new Error('reply lost')) });
  await queue.add(create);
  storage.full = true;
  queue.setOnline(true);
  await wait();
  queue.close();

  storage.full = false;
  const restarted = await start({}, storage);
  await restarted.queue.add({ kind: 'edit', payload: { commitment, changes: { visibility: 'private' } } });
  expect(restarted.held()).toMatchObject([
    { kind: 'create', payload: { folded: { visibility: 'private' } } },
  ]);
  await restarted.queue.add({ kind: 'delete', payload: { commitment } });
  expect(restarted.held()).toMatchObject([{ kind: 'delete' }]);
});

test('a queue in the first format opens whole beside a damaged entry', async () => {
  const storage = memoryStorage();
  storage.items.set('upheld/queue/a', '{"version":1,"val');
  storage.items.set(
    'upheld/queue/b',
    '{"version":1,"value":{"kind":"rename","payload":{"displayName":"Ann"},"id":"b","createdAt":5,"attempts":2,"delivered":false}}',
  );
  const { queue, sent } = await start({}, storage);
  queue.setOnline(true);
  await wait();
  expect(sent).toMatchObject([rename('Ann')]);
});

test('under any mix of faults and restarts, each action takes effect in order or is refused aloud', async () => {
  const steps = fc.array(fc.constantFrom('add', 'addRefused', 'restart', 'offline', 'online', 'wait'), {
    maxLength: 40,
    size: 'max',
  });
  const fates = fc.array(fc.constantFrom('fine', 'fault', 'replyLost', 'slowReply'), {
    maxLength: 30,
    size: 'max',
  });

  await fc.assert(
    fc.asyncProperty(steps, fates, async (script, [...luck]) => {
      const storage = memoryStorage();
      const [wanted, unwanted, applied, refused]: string[][] = [[], [], [], []];
      const options: Partial<QueueOptions> = {
        onRefusal: ({ message }) => refused.push(message),
        async deliver({ payload }) {
          const name = (payload as { displayName: string }).displayName;
          const fate = luck.shift();
          if (fate === 'fault') throw new Error(fate);
          // Only a repeat of the latest is harmless: an older one would undo what followed it.
          if (wanted.includes(name) && applied.at(-1) !== name) applied.push(name);
          if (fate === 'replyLost') throw new Error(fate);
          if (fate === 'slowReply') await new Promise((resolve) => setTimeout(resolve, 10 * SECOND));
          if (unwanted.includes(name)) throw new Refusal('not-allowed', name);
        },
      };

      let device = await start(options, storage);
      for (const [index, step] of script.entries()) {
        if (step === 'add' || step === 'addRefused') {
          (step === 'add' ? wanted : unwanted).push(`name ${index}`);
          await device.queue.add(rename(`name ${index}`));
        } else if (step === 'restart') {
          device.queue.close();
          device = await start(options, storage);
        } else if (step !== 'wait') {
          device.queue.setOnline(step === 'online');
        }
        await wait(step === 'wait' ? 5 * SECOND : 0);
      }
      device.queue.setOnline(true);
      await wait(20 * MINUTE);
      device.queue.close();

      expect(applied).toEqual(wanted);
      expect(refused).toEqual(unwanted);
      expect(storage.items.size).toBe(0);
    }),
    { seed: 20270107, numRuns: 100 },
  );
}, 60_000);
