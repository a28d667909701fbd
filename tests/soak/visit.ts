import { setTimeout as delay } from 'node:timers/promises';

import { HOUR, MINUTE, SECOND } from '@/domain/time';

import { type App, launch } from './app';
import { knownLeaksOn } from './checkDevice';
import type { Dice } from './dice';
import { nextMove } from './moves';
import type { Device, World } from './world';

const CLOCK_ERRORS = [3 * MINUTE, -7 * MINUTE, -HOUR, 2 * HOUR, 12 * HOUR, -30 * HOUR];

/** Resolves to whether it came true in time. */
export async function until(limit: number, isTrue: () => boolean | Promise<boolean>, every = 50) {
  const end = Date.now() + limit;
  while (!(await isTrue())) {
    if (Date.now() > end) return false;
    await delay(every);
  }
  return true;
}

/** Cuts the backoff short, as a return to the app does. */
export const sendAll = (app: App, limit: number) =>
  until(limit, () => {
    app.sync.queue.sendNow();
    return app.waiting().length === 0;
  });

function setClock({ note }: World, device: Device, dice: Dice) {
  device.clockError = device.clockError !== 0 && dice.chance(0.7) ? 0 : dice.pick(CLOCK_ERRORS);
  device.clockWasSet = true;
  note(device.clockError === 0 ? 'clock put right' : 'clock set wrong');
}

function mishap(world: World, { device, line, sync, checkIn }: App, dice: Dice) {
  if (dice.chance(line.isUp() ? 0.06 : 0.2)) {
    const state = line.isUp() ? dice.pick(['cut', 'dead'] as const) : 'up';
    if (state !== 'up') world.note(`${state} connection`);
    line.setState(state);
    // To the system, a dead connection is a working one.
    sync.setNetwork(state !== 'cut');
  }
  if (dice.chance(0.03)) {
    setClock(world, device, dice);
    checkIn();
  }
  device.storage.full = dice.chance(0.02);
  if (device.storage.full) world.note('full storage');
}

/** The app is opened on a device, used for some actions, and killed, often with some of them unsent. */
export async function visit(world: World, device: Device, dice: Dice, wantsMore: () => boolean) {
  const online = dice.chance(0.85);
  if (dice.chance(0.15)) setClock(world, device, dice);
  const tabs = [await launch(world, device, dice, { online })];
  world.note(online ? 'restart' : 'restart offline');
  const keepsLooking = dice.chance(0.08);
  async function glance({ line, screens }: App) {
    if (!line.isUp()) return;
    screens.look();
    screens.browse(dice);
    await until(2 * SECOND, screens.areLive, 10);
    if (!keepsLooking) screens.lookAway();
  }
  if (online) tabs[0].checkIn();
  await glance(tabs[0]);

  for (let moves = dice.between(5, world.movesAVisit); moves > 0 && wantsMore(); moves--) {
    if (tabs.length === 1 && dice.chance(0.005)) {
      world.note('second tab');
      tabs.push(await launch(world, device, dice, { online: tabs[0].line.isUp() }));
    }
    const app = dice.pick(tabs);
    if (dice.chance(0.03)) await glance(app);
    mishap(world, app, dice);
    for (const tap of nextMove(world, app, dice)) {
      if (!(await app.act(tap))) break;
    }
    await delay(dice.between(0, 30));
  }
  device.storage.full = false;

  const connected = tabs.filter(({ line }) => line.isUp());
  const ending = dice.weighted({ patient: 70, abrupt: 25, signedOut: 5 });
  if (ending === 'patient')
    await Promise.all(connected.map((app) => sendAll(app, 20 * SECOND).then(app.line.quiet)));
  if (ending === 'signedOut') {
    world.note('sign-in lost in mid-send');
    await Promise.all(connected.map((app) => app.signOutOfFirebase().then(() => sendAll(app, 300))));
  }
  world.leaks.push(...tabs.flatMap((app) => knownLeaksOn(app, world.deeds)));
  await Promise.all(tabs.map((app) => app.kill()));
}
