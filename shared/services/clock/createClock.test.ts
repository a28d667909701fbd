import { DAY, HOUR, MINUTE, SECOND } from '@/domain/time';
import { memoryStorage } from '@/tests/support/memoryStorage';

import { createClock } from './createClock';

const NOON = Date.parse('2027-02-10T12:00Z');

function phone(wall: number) {
  const storage = memoryStorage();
  const device = {
    wall,
    steady: 0,
    pass(time: number) {
      device.wall += time;
      device.steady += time;
    },
    async launch() {
      device.steady = 0;
      const clock = createClock(storage, {
        wall: () => device.wall,
        steady: () => device.steady,
      });
      await clock.restore();
      return clock;
    },
  };
  return device;
}

test.each([3 * HOUR, -2 * DAY])(
  'a clock that is off by %i ms follows the server, also after a restart',
  async (error) => {
    const device = phone(NOON + error);
    const clock = await device.launch();
    clock.now();
    clock.expectReply()(NOON);
    await clock.save();
    device.pass(HOUR);
    expect(clock.now()).toBe(NOON + HOUR);
    expect((await device.launch()).now()).toBe(NOON + HOUR);
  },
);

test.each([-7 * MINUTE, -HOUR, 12 * HOUR])(
  'putting right a clock that was off by %i ms does not move the time, also after a restart',
  async (error) => {
    const device = phone(NOON + error);
    const clock = await device.launch();
    clock.expectReply()(NOON);
    device.wall += DAY;
    expect(clock.now()).toBe(NOON + DAY);
    device.wall -= error;
    expect(clock.now()).toBe(NOON + DAY);
    await clock.save();
    expect((await device.launch()).now()).toBe(NOON + DAY);
  },
);

test('setting the clock back offline does not turn time back or stop it', async () => {
  const device = phone(NOON);
  const first = await device.launch();
  first.expectReply()(NOON);
  await first.save();
  device.wall -= 5 * HOUR;
  const clock = await device.launch();
  device.pass(MINUTE);
  expect(clock.now()).toBe(NOON + MINUTE);

  device.wall += 5 * HOUR;
  expect(clock.now()).toBe(NOON + MINUTE);
});

test('a reply that waited while the app was suspended does not move the clock', async () => {
  const device = phone(NOON);
  const clock = await device.launch();
  const learnTime = clock.expectReply();
  device.pass(HOUR);
  learnTime(NOON + 200);
  expect(clock.now()).toBe(NOON + HOUR);
});

test('a stamp from a fast clock that had never heard the server is dated at the first reply', async () => {
  const device = phone(NOON + 12 * HOUR);
  const first = await device.launch();
  device.pass(MINUTE);
  const stamp = first.read();
  device.wall -= 12 * HOUR;
  const clock = await device.launch();
  clock.expectReply()(NOON + MINUTE);
  expect(clock.correctionFor(stamp)).toBe(-12 * HOUR);
});

test('a clock that is nudged back a few seconds moves a stamp by no more, also after a restart', async () => {
  const device = phone(NOON);
  const first = await device.launch();
  first.expectReply()(NOON);
  device.wall += 5 * HOUR + 4 * SECOND;
  const stamp = first.read();
  device.wall -= 4 * SECOND;
  device.pass(HOUR);
  await first.save();
  const clock = await device.launch();
  clock.expectReply()(NOON + 6 * HOUR);
  expect(clock.correctionFor(stamp)).toBe(-4 * SECOND);
});

test('a stamp from a slow clock that had never heard the server takes the first offset', async () => {
  const device = phone(NOON - 2 * DAY);
  const stamp = (await device.launch()).read();
  device.pass(HOUR);
  const clock = await device.launch();
  clock.expectReply()(NOON + HOUR);
  expect(clock.correctionFor(stamp)).toBe(2 * DAY);
});
