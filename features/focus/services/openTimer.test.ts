import type { FocusSession } from '@/domain/commitments/focus';
import { HOUR, MINUTE, SECOND } from '@/domain/time';
import { scopedStorage } from '@/shared/services/storage';
import { memoryStorage } from '@/tests/support/memoryStorage';

import { openTimer, type Timer } from './openTimer';

const PLAN = { id: 'first', ownerId: 'ann', commitmentId: null, plannedMinutes: 25 };

const stateOf = (timer: Timer) => timer.store.getState().session?.state;

/** A device on which a 25-minute session has run for five minutes. */
async function fiveMinutesIn() {
  const storage = memoryStorage();
  const queued: FocusSession['state'][] = [];
  let now = HOUR;
  let clockError = 0;
  const wait = (duration: number) => (now += duration);
  const moveClock = (by: number) => (clockError += by);

  async function launch(present = true) {
    const timer = openTimer({
      storage: scopedStorage(storage, 'focus'),
      now: () => now + clockError,
      steady: () => now,
      present,
      enqueue: async ({ state }) => !storage.full && queued.push(state) > 0,
    });
    await timer.tick();
    return timer;
  }

  const timer = await launch();
  await timer.start(PLAN);
  wait(5 * MINUTE);
  await timer.tick();
  return { timer, storage, queued, wait, moveClock, launch };
}

test.each([
  [60 * SECOND, 'running'],
  [61 * SECOND, 'interrupted'],
  [HOUR, 'interrupted'],
])('after a crash and %i ms away, the session is %s', async (away, state) => {
  const { wait, launch, queued } = await fiveMinutesIn();
  wait(away);
  expect(stateOf(await launch())).toBe(state);
  expect(queued.at(-1)).toBe(state);
});

test.each([20 * MINUTE, 12 * HOUR, -30 * MINUTE])(
  'moving the clock by %i ms neither shortens nor lengthens a session, in either of two tabs',
  async (jump) => {
    const { timer, wait, moveClock, launch, queued } = await fiveMinutesIn();
    const tabs = [timer, await launch()];
    async function statesAfter(time: number) {
      wait(time);
      for (const tab of tabs) await tab.tick();
      return tabs.map(stateOf);
    }
    moveClock(jump);
    expect(await statesAfter(SECOND)).toEqual(['running', 'running']);
    expect(await statesAfter(20 * MINUTE - 2 * SECOND)).toEqual(['running', 'running']);
    expect(await statesAfter(SECOND)).toEqual(['finished', 'finished']);
    expect(queued).toEqual(['running', 'finished']);
  },
);

test('a hidden tab that is first to see the clock move does not end the session', async () => {
  const { timer, wait, moveClock, launch, queued } = await fiveMinutesIn();
  const hidden = await launch(false);
  moveClock(20 * MINUTE);
  for (const tab of [hidden, timer, hidden]) {
    wait(SECOND);
    await tab.tick();
  }
  expect(queued).toEqual(['running']);
});

test('short absences do not add up', async () => {
  const { timer, wait } = await fiveMinutesIn();
  for (let trip = 0; trip < 3; trip++) {
    await timer.leave({ forOwnDialog: false });
    wait(50 * SECOND);
    await timer.arrive();
  }
  expect(stateOf(timer)).toBe('running');
});

test('a session that ends within a minute of the app being killed is finished, and is queued once', async () => {
  const { timer, wait, launch, queued } = await fiveMinutesIn();
  wait(19.5 * MINUTE);
  await timer.leave({ forOwnDialog: false });
  wait(HOUR);
  await launch();
  const reopened = await launch();
  expect(stateOf(reopened)).toBe('finished');
  expect(queued).toEqual(['running', 'finished']);

  await reopened.dismiss(PLAN.id);
  expect(stateOf(await launch())).toBeUndefined();
});

test.each([
  [8 * MINUTE, 'running'],
  [HOUR, 'interrupted'],
])('killed behind its own picker and reopened after %i ms, it is %s', async (away, state) => {
  const { timer, wait, launch } = await fiveMinutesIn();
  await timer.leave({ forOwnDialog: true });
  wait(away);
  expect(stateOf(await launch())).toBe(state);
});

test('a picker excuses no later absence', async () => {
  const { timer, wait, launch } = await fiveMinutesIn();
  await timer.leave({ forOwnDialog: true });
  await timer.arrive();
  wait(2 * MINUTE);
  expect(stateOf(await launch())).toBe('interrupted');
});

test('a hidden tab does not interrupt a session that a visible one is showing', async () => {
  const { timer, wait, launch, queued } = await fiveMinutesIn();
  const hidden = await launch(false);
  for (let minute = 0; minute < 20; minute++) {
    wait(MINUTE);
    await hidden.tick();
    await timer.tick();
  }
  expect([stateOf(timer), stateOf(hidden)]).toEqual(['finished', 'finished']);
  expect(queued).toEqual(['running', 'finished']);
});

test('a running session can be neither replaced nor dismissed', async () => {
  const { timer, queued } = await fiveMinutesIn();
  await Promise.all([timer.dismiss(PLAN.id), timer.start({ ...PLAN, id: 'second' })]);
  expect(timer.store.getState().session).toMatchObject({ id: 'first', state: 'running' });
  expect(queued).toEqual(['running']);
});

test('ending it after its time is up leaves it finished', async () => {
  const { timer, wait } = await fiveMinutesIn();
  wait(20 * MINUTE);
  await timer.abandon();
  expect(stateOf(timer)).toBe('finished');
});

test('a full disk neither interrupts a session nor loses its end', async () => {
  const { timer, storage, wait, queued } = await fiveMinutesIn();
  storage.full = true;
  wait(19.5 * MINUTE);
  await timer.leave({ forOwnDialog: false });
  wait(40 * SECOND);
  await timer.arrive();
  await timer.dismiss(PLAN.id);
  expect(timer.needsTicks()).toBe(true);

  storage.full = false;
  await timer.tick();
  expect(queued).toEqual(['running', 'finished']);
  expect(timer.needsTicks()).toBe(false);
});

test('nothing is written after signing out', async () => {
  const { timer, storage, wait } = await fiveMinutesIn();
  wait(MINUTE);
  const ticking = timer.tick();
  timer.close();
  storage.items.clear();
  await ticking;
  expect(storage.items.size).toBe(0);
});
