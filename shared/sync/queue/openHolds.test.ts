import type { Commitment } from '@/domain/commitments/commitment';
import { HOUR, MINUTE, SECOND } from '@/domain/time';
import { type Device, NOON, openDevice, wait } from '@/tests/simulation/device';
import { ANN } from '@/tests/simulation/memoryServer';
import { complete, create, rename, unsent } from '@/tests/support/intents';

let ann: Device;
let run: Commitment;
let tickId: string;

const stored = () => ann.server.commitment(run)!;
const holds = (device = ann) => device.sync.queue.holds;

// Each test begins as Ann ticks her run.
beforeEach(async () => {
  jest.useFakeTimers({ now: NOON });
  ann = await openDevice();
  run = unsent(ANN, NOON, { deadline: NOON + 20 * MINUTE });
  await ann.act(create(run));
  await ann.sync.queue.add(complete(run), ann.clock.read(), { held: true });
  tickId = ann.waiting()[0].id;
});
afterEach(() => jest.clearAllTimers());

test('a held completion shows as done, is sent by no tab, and leaves nothing once undone', async () => {
  const second = await openDevice(ann.server, ann.storage);
  await second.act(rename('Annie'));
  await wait(MINUTE);
  expect([ann.shown(run).state, stored().state]).toEqual(['done', 'open']);

  expect(await holds().undo(tickId)).toBe(true);
  await wait(MINUTE);
  expect([ann.shown(run).state, second.shown(run).state, stored().state]).toEqual(['open', 'open', 'open']);
});

test('what another tab has let go can be neither undone nor added to', async () => {
  await holds(await openDevice(ann.server, ann.storage)).release();
  expect(await holds().amend(tickId, complete(run, { caption: 'Late' }))).toBe(false);
  expect(await holds().undo(tickId)).toBe(false);
  await wait(MINUTE);
  expect(stored()).toMatchObject({ state: 'done', completion: { caption: '' } });
});

test('a note that is added after the deadline keeps the time of the tap', async () => {
  await wait(25 * MINUTE);
  expect(await holds().amend(tickId, complete(run, { caption: ' Uphill ' }))).toBe(true);
  await wait(SECOND);
  expect(stored().completion).toMatchObject({ caption: 'Uphill', completedAt: NOON });
});

test('the hold of an app that was killed lapses', async () => {
  await ann.launch();
  expect(ann.queued().filter(holds().isHeldHere)).toEqual([]);
  await wait(10 * SECOND);
  expect(stored().completion).toMatchObject({ completedAt: NOON });
});

test('a form that is left open holds a completion for an hour at most', async () => {
  ann.sleep(HOUR);
  await wait(5 * SECOND);
  expect(stored()).toMatchObject({ state: 'done', completion: { completedAt: NOON } });
});
