import type { Commitment } from '@/domain/commitments/commitment';
import { DAY, HOUR, MINUTE, SECOND } from '@/domain/time';
import { CARRIERS, type Device, NOON, openDevice, wait } from '@/tests/simulation/device';
import { ANN } from '@/tests/simulation/memoryServer';
import { complete, create, edit, remove, rename, unsent } from '@/tests/support/intents';

let ann: Device;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOON });
  ann = await openDevice();
});
afterEach(() => jest.clearAllTimers());

/** An item that is due in an hour, on a device that is then offline. */
async function itemThat(fate: 'arrived' | 'arrivedUnanswered' | 'waits', fields?: Partial<Commitment>) {
  const item = unsent(ANN, NOON, fields);
  if (fate === 'arrivedUnanswered') Object.assign(ann, { requests: CARRIERS.replyLost, deaf: true });
  await ann.setNetwork(fate !== 'waits');
  await ann.act(create(item));
  await ann.setNetwork(false);
  return item;
}

async function moveDeadlineAndComplete(item: Commitment) {
  await ann.act(edit(item, { deadline: NOON + 3 * DAY }));
  ann.sleep(30 * MINUTE);
  await ann.act(complete(ann.shown(item)));
}

const STORIES: [name: string, hours: number, play: () => Promise<unknown>][] = [
  ['a completion', 24, async () => ann.act(complete(await itemThat('arrived')))],
  [
    'a completion long before its deadline',
    72,
    async () => ann.act(complete(await itemThat('arrived', { deadline: NOON + 3 * DAY }))),
  ],
  ['a deletion', 1, async () => ann.act(remove(await itemThat('arrived')))],
  [
    'a deletion of what may have arrived',
    1,
    async () => ann.act(remove(await itemThat('arrivedUnanswered'))),
  ],
  ['a new deadline', 1, async () => ann.act(edit(await itemThat('arrived'), { deadline: NOON + DAY }))],
  [
    'a completion after proof was turned off',
    24,
    async () => {
      const item = await itemThat('arrived', { requiresProof: true });
      await ann.act(edit(item, { requiresProof: false }));
      ann.sleep(30 * MINUTE);
      await ann.act(complete(ann.shown(item)));
    },
  ],
  ['a completion after a new deadline', 24.5, async () => moveDeadlineAndComplete(await itemThat('arrived'))],
  [
    'a completion after a new deadline that comes with its item',
    72,
    async () => moveDeadlineAndComplete(await itemThat('waits')),
  ],
  [
    'a completion after a new deadline that was lost, on an item that was not',
    24.5,
    async () => {
      await moveDeadlineAndComplete(await itemThat('arrivedUnanswered'));
      ann.requests = CARRIERS.requestLost;
      await ann.setNetwork(true);
      await ann.setNetwork(false);
    },
  ],
];

describe.each(STORIES)('%s must sync within %d hours', (_, hours, play) => {
  test.each([
    ['just before', 'applied', -1],
    ['at that moment', 'refused', 0],
  ])('%s, it is %s', async (_, status, margin) => {
    await play();
    const syncBy = ann.sync.queue.syncBy(ann.waiting().at(-1)!)!;
    expect((syncBy - NOON) / HOUR).toBeCloseTo(hours, 5);
    ann.sleep(syncBy + margin - Date.now());
    ann.requests = CARRIERS.fine;
    await ann.setNetwork(true);
    expect(ann.queued().at(-1)!.verdict).toMatchObject({ status });
  });
});

test('what can wait for ever has no time to sync by', async () => {
  const [stored, unseen] = [await itemThat('arrived'), await itemThat('waits')];
  for (const intent of [rename('Anna'), edit(stored, { visibility: 'private' }), remove(unseen)]) {
    expect(ann.sync.queue.preview(intent)).toEqual({ refusal: null, syncBy: null });
  }
});

test('once a new deadline can no longer arrive in time, the device shows the miss', async () => {
  const item = await itemThat('arrived');
  await ann.act(edit(item, { deadline: NOON + DAY }));
  ann.sleep(HOUR - 2 * SECOND);
  await wait(SECOND);
  expect(ann.shown(item)).toMatchObject({ state: 'open', deadline: NOON + DAY });
  await wait(SECOND);
  expect(ann.shown(item)).toMatchObject({ state: 'failed', deadline: NOON + HOUR });
});
