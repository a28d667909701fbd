import { randomUUID } from 'node:crypto';

import type { Commitment } from '@/domain/commitments/commitment';
import { sessionEnd, shiftSession } from '@/domain/commitments/focus';
import { paths } from '@/domain/store/paths';
import { DAY, HOUR, MINUTE, SECOND } from '@/domain/time';
import { CARRIERS, type Device, NOON, openDevice, wait } from '@/tests/simulation/device';
import { ANN } from '@/tests/simulation/memoryServer';
import { sampleSession } from '@/tests/support/domainSamples';
import { complete, create, edit, focus, remove, unsent } from '@/tests/support/intents';

let ann: Device;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOON });
  ann = await openDevice();
});
afterEach(() => jest.clearAllTimers());

const PAUSES = {
  runs: (time: number) => jest.setSystemTime(Date.now() + time),
  sleeps: (time: number) => ann.sleep(time),
  async restarts(time: number) {
    ann.sleep(time);
    await ann.launch();
  },
};

const NAMES = Object.keys(PAUSES) as (keyof typeof PAUSES)[];

/** Makes an item that is due in half an hour by the device's time, and completes it. */
async function makeAndComplete() {
  const item = unsent(ANN, 0, { deadline: ann.clock.now() + 30 * MINUTE });
  await ann.act(create(item));
  await ann.act(complete(ann.shown(item)));
  return { id: item.id, state: 'done', createdAt: Date.now(), resolvedAt: Date.now() };
}

test('a clock that is set two days on for four seconds changes nothing', async () => {
  const run = unsent(ANN, NOON);
  await ann.act(create(run));
  await ann.setNetwork(false);
  ann.clockError = 2 * DAY;
  await wait(4 * SECOND);
  await ann.clock.save();
  ann.clockError = 0;
  expect([ann.clock.now(), ann.shown(run).state]).toEqual([Date.now(), 'open']);
  await ann.launch();
  expect([ann.clock.now(), ann.shown(run).state]).toEqual([Date.now(), 'open']);
});

test.each(NAMES)(
  'a session on a clock that was set on and then back keeps its length, if the app %s',
  async (pause) => {
    await ann.checkIn();
    await ann.setNetwork(false);
    PAUSES.runs(MINUTE);
    ann.clockError = 12 * HOUR;
    const session = sampleSession(unsent(ANN, ann.clock.now()), { id: randomUUID() });
    await ann.act(focus({ ...session, state: 'running', endedAt: null }));
    PAUSES.runs(25 * MINUTE);
    await ann.act(focus(session));
    ann.clockError = 0;
    await PAUSES[pause](HOUR);
    await ann.setNetwork(true);
    expect(ann.server.ledger).toMatchObject([{ figure: 'focusMinutes', amount: 25 }]);
  },
);

test('a reply that was on its way while the clock was set dates nothing for good', async () => {
  await ann.checkIn();
  let answer!: () => void;
  ann.requests = (deliver) => new Promise((resolve) => (answer = () => resolve(deliver())));
  const slow = ann.checkIn();
  await wait(0);
  ann.requests = CARRIERS.requestLost;

  ann.clockError = 12 * HOUR;
  const session = sampleSession(unsent(ANN, ann.clock.now()), { id: randomUUID() });
  await ann.act(focus({ ...session, state: 'running', endedAt: null }));
  ann.clockError = 2 * HOUR;
  answer();
  await slow;
  await wait(0);

  PAUSES.runs(25 * MINUTE);
  await ann.act(focus(session));
  ann.requests = CARRIERS.fine;
  await wait(MINUTE);
  expect(ann.notSent()).toEqual([]);
  expect(ann.server.ledger).toMatchObject([{ figure: 'focusMinutes', amount: 25 }]);
});

describe('a session that ran its full length proves its commitment', () => {
  let essay: Commitment;

  async function makeEssay() {
    essay = unsent(ANN, 0, { deadline: ann.clock.now() + DAY, requiresProof: true });
    await ann.act(create(essay));
  }

  /** The timer moves its session with the clock, so an end may name another start than was sent. */
  async function startSession() {
    const session = sampleSession(essay, { id: randomUUID(), startedAt: ann.clock.now() });
    await ann.act(focus({ ...session, state: 'running', endedAt: null }));
    return async function finishAndComplete() {
      const finished = { ...session, startedAt: ann.clock.now() - 25 * MINUTE, endedAt: ann.clock.now() };
      await ann.act(focus(finished), complete(ann.shown(essay), { session: finished }));
    };
  }

  function expectProof() {
    expect(ann.notSent().map(({ verdict }) => verdict.code)).toEqual([]);
    expect(ann.server.commitment(essay)?.completion).toMatchObject({ focusMinutes: 25 });
  }

  beforeEach(async () => {
    await ann.checkIn();
    await ann.setNetwork(false);
    ann.sleep(2 * HOUR);
  });

  test('if its start reached the server three minutes late, once those have passed', async () => {
    await makeEssay();
    ann.clockError = 3 * MINUTE;
    const finishAndComplete = await startSession();
    ann.sleep(10 * MINUTE);
    ann.clockError = 0;
    await ann.setNetwork(true);
    PAUSES.runs(15 * MINUTE);
    await expect(finishAndComplete()).rejects.toMatchObject({ code: 'session-unfit' });
    await wait(4 * MINUTE);
    await ann.act(complete(ann.shown(essay), { session: ann.sessions()[0] }));
    expectProof();
  });

  test.each([
    ['the app restarts', () => ann.launch()],
    ['a tab that never heard how long this one ran sends it', (tab: Device) => void (ann = tab)],
    [
      'a tab that was already open sends it',
      async (tab: Device) => {
        await ann.clock.save();
        await tab.clock.save();
        ann = tab;
      },
    ],
  ])('on a clock that is 3 minutes fast, if then %s', async (_, handOver) => {
    const tab = await openDevice(ann.server, ann.storage, { hasNetwork: false });
    ann.clockError = tab.clockError = 3 * MINUTE;
    await makeEssay();
    const finishAndComplete = await startSession();
    PAUSES.runs(25 * MINUTE);
    await finishAndComplete();
    await handOver(tab);
    await ann.setNetwork(true);
    expectProof();
    expect(ann.server.all(paths.focusSessions).map(sessionEnd)).toEqual([Date.now()]);
  });

  test.each([20 * SECOND, 3 * MINUTE])(
    'on a clock that is %i ms fast, if its start is sent after a restart half-way',
    async (error) => {
      ann.clockError = error;
      await makeEssay();
      const finishAndComplete = await startSession();
      PAUSES.runs(12 * MINUTE);
      await PAUSES.restarts(MINUTE);
      await ann.setNetwork(true);
      PAUSES.runs(12 * MINUTE);
      await finishAndComplete();
      expectProof();
    },
  );

  test('on a fast clock, if a sleep hides that the commitment was made on it too', async () => {
    ann.clockError = 3 * MINUTE;
    await makeEssay();
    ann.sleep(2 * MINUTE);
    const finishAndComplete = await startSession();
    PAUSES.runs(25 * MINUTE);
    await finishAndComplete();
    ann.sleep(2 * MINUTE);
    await ann.setNetwork(true);
    expectProof();
  });

  test('if a slow reply dates its end too early', async () => {
    await makeEssay();
    const finishAndComplete = await startSession();
    await ann.setNetwork(true);
    await ann.setNetwork(false);
    ann.clockError = HOUR;
    PAUSES.runs(25 * MINUTE);
    await finishAndComplete();
    const [learnTime, serverTime] = [ann.clock.expectReply(), Date.now()];
    PAUSES.runs(10 * SECOND);
    learnTime(serverTime);
    await ann.setNetwork(true);
    expectProof();
  });
});

test.each(NAMES)(
  'a session keeps its length if the clock is set back in it and the app then %s',
  async (pause) => {
    await ann.checkIn();
    await ann.setNetwork(false);
    ann.sleep(2 * HOUR);
    const session = sampleSession(unsent(ANN, ann.clock.now()), { id: randomUUID() });
    await ann.act(focus({ ...session, state: 'running', endedAt: null }));
    ann.clockError = -HOUR;
    PAUSES.runs(25 * MINUTE);
    await ann.act(focus(shiftSession(session, -HOUR)));
    await PAUSES[pause](10 * MINUTE);
    await ann.setNetwork(true);
    expect(ann.server.all(paths.focusSessions)).toMatchObject([session]);
  },
);

test.each([
  ['made private', (item: Commitment) => edit(item, { visibility: 'private' })],
  ['deleted', remove],
])('nobody sees an unsent item that was %s on a clock that had fallen behind', async (_, takeBack) => {
  const run = unsent(ANN, NOON);
  await ann.checkIn();
  await ann.setNetwork(false);
  await ann.act(create(run));
  ann.sleep(2 * HOUR + MINUTE);
  ann.clockError = -2 * HOUR;
  await ann.act(takeBack(run));
  await ann.setNetwork(true);
  expect(ann.queued().map(({ verdict }) => verdict?.status)).toEqual(['applied', 'applied']);
  expect(ann.server.seenByPeer()).toEqual([]);
});

describe.each([
  ['7 minutes slow', -7 * MINUTE],
  ['an hour slow', -HOUR],
  ['12 hours fast', 12 * HOUR],
])('a clock that is %s', (_, error) => {
  test.each(NAMES.flatMap((first) => NAMES.map((second) => [first, second] as const)))(
    'and put right offline dates each action truly, if the app %s before that and %s after',
    async (first, second) => {
      ann.clockError = error;
      await ann.checkIn();
      await ann.setNetwork(false);
      await PAUSES[first](5 * MINUTE);
      const before = await makeAndComplete();
      ann.clockError = 0;
      await PAUSES[first](5 * MINUTE);
      const after = await makeAndComplete();
      await PAUSES[second](3 * HOUR);
      await ann.setNetwork(true);
      expect([before, after].map(ann.server.commitment)).toMatchObject([before, after]);
      expect(ann.notSent()).toEqual([]);
    },
  );

  test.each(NAMES)(
    'and put right after a long sleep shifts no earlier action, if the app then %s',
    async (pause) => {
      ann.clockError = error;
      await ann.checkIn();
      await ann.setNetwork(false);
      ann.sleep(14 * HOUR);
      const before = await makeAndComplete();
      await wait(SECOND);
      ann.clockError = 0;
      await wait(SECOND);
      const after = await makeAndComplete();
      await PAUSES[pause](3 * HOUR);
      await ann.setNetwork(true);
      expect([before, after].map(ann.server.commitment)).toMatchObject([before, after]);
    },
  );

  test.each(NAMES)(
    'and put right while the app is closed for a day dates actions truly, if the app then %s',
    async (pause) => {
      ann.clockError = error;
      await ann.checkIn();
      await ann.setNetwork(false);
      ann.clockError = 0;
      await PAUSES.restarts(DAY);
      const made = await makeAndComplete();
      await PAUSES[pause](3 * HOUR);
      await ann.setNetwork(true);
      expect(ann.server.commitment(made)).toMatchObject(made);
    },
  );

  test('and put right online costs no action', async () => {
    ann.clockError = error;
    await ann.checkIn();
    ann.sleep(HOUR);
    ann.clockError = 0;
    const made = await makeAndComplete();
    expect(ann.server.commitment(made)).toMatchObject(made);
  });

  test.each(NAMES)('without the app knowing dates its actions truly, if the app %s', async (pause) => {
    await ann.checkIn();
    await ann.setNetwork(false);
    ann.clockError = error;
    const made = await makeAndComplete();
    await PAUSES[pause](3 * HOUR);
    await ann.setNetwork(true);
    expect(ann.server.commitment(made)).toMatchObject(made);
  });
});
