import type { ActionKind } from '@/domain/actions';
import { Refusal } from '@/domain/input/refusals';
import { DAY, HOUR, MINUTE, SECOND } from '@/domain/time';

import { type Dice, diceFrom } from '../soak/dice';
import { type Carrier, CARRIERS, type Device, NOON, openDevice, settle } from './device';
import { type MemoryServer, memoryServer } from './memoryServer';
import { watchPromises } from './promises';
import { tapper } from './taps';

/** Short stories are quick to play, and can be read when one fails. */
const ACTIONS_IN_A_STORY = 40;

const EVENTS = {
  tap: 60,
  moment: 12,
  minutes: 8,
  hours: 3,
  days: 1,
  network: 9,
  deaf: 3,
  restart: 2,
  clock: 2,
};

const CLOCK_ERRORS = [-7 * MINUTE, -HOUR, 12 * HOUR, 2 * DAY, -2 * DAY];

async function run(time: number) {
  jest.advanceTimersByTime(time);
  await settle();
}

function unreliable({ weighted, between }: Dice): Carrier {
  const delay = () => new Promise((resolve) => setTimeout(resolve, between(1, 40) * SECOND));
  const carriers: Record<string, Carrier> = {
    ...CARRIERS,
    slowRequest: (deliver) => delay().then(deliver),
    slowReply: (deliver) => CARRIERS.fine(deliver).then((reply) => delay().then(() => reply)),
    repeated(deliver) {
      void delay().then(deliver);
      return CARRIERS.fine(deliver);
    },
  };
  const odds = {
    fine: 12,
    requestLost: 2,
    replyLost: 2,
    hangs: 1,
    slowRequest: 1,
    slowReply: 1,
    repeated: 1,
  };
  return (deliver) => carriers[weighted(odds)]!(deliver);
}

/** A new account, two devices and some days of bad luck. Then the network mends and both sync. */
async function playStory(seed: string, makeServer: () => MemoryServer) {
  const dice = diceFrom(seed);
  jest.clearAllTimers();
  jest.setSystemTime(NOON + dice.between(0, 365 * DAY));
  const server = makeServer();
  const promises = watchPromises(server);
  const devices = [await openDevice(server), await openDevice(server)];
  const nextTap = tapper(dice);
  const kinds: ActionKind[] = [];
  const log: unknown[][] = [];
  for (const device of devices) device.requests = device.uploads = unreliable(dice);

  async function skip(time: number) {
    jest.setSystemTime(Date.now() + time);
    for (const device of devices) if (dice.chance(0.5)) device.slept(time);
    server.runMinuteJob();
    await run(SECOND);
  }

  const events: Record<keyof typeof EVENTS, (device: Device) => unknown> = {
    async tap(device) {
      const intent = nextTap(device);
      if (!intent) return;
      try {
        await promises.tap(device, intent);
        kinds.push(intent.kind);
        return intent;
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
    },
    moment: () => run(dice.between(1, 3) * SECOND),
    minutes: () => skip(dice.between(MINUTE, 20 * MINUTE)),
    hours: () => skip(dice.between(HOUR, 14 * HOUR)),
    days: () => skip(dice.between(DAY, 4 * DAY)),
    network: (device) => device.setNetwork(!device.hasNetwork).then(() => device.hasNetwork),
    deaf(device) {
      device.deaf = !device.deaf;
      // A listener is not always told that its line is dead.
      if (!device.deaf || dice.chance(0.5)) device.hear();
      return device.deaf;
    },
    restart: (device) => device.launch(),
    async clock(device) {
      device.clockError = device.clockError ? 0 : dice.pick(CLOCK_ERRORS);
      await run(SECOND);
      return device.clockError;
    },
  };

  while (kinds.length < ACTIONS_IN_A_STORY) {
    const [event, index] = [dice.weighted(EVENTS), dice.between(0, 1)];
    log.push([new Date(), `device ${index}`, event, await events[event](devices[index]!)]);
    await settle();
    await run(100);
  }

  for (const device of devices) {
    await device.setNetwork(false);
    Object.assign(device, { requests: CARRIERS.fine, uploads: CARRIERS.fine, deaf: false });
    await device.setNetwork(true);
  }
  for (let round = 0; round < 15; round++) await run(4 * SECOND);
  await Promise.all(devices.map((device) => device.checkIn()));
  server.runMinuteJob();

  const broken = promises.broken(devices);
  const notSent = devices.flatMap((device) => device.notSent()).length;
  devices.forEach((device) => device.sync.close());
  return { kinds, notSent, broken, log };
}

/** Plays stories until that many actions are made, or one breaks a promise. It needs Jest's fake timers. */
export async function simulate(seed: string, actions: number, makeServer = memoryServer) {
  const tally = { made: 0, notSent: 0, kinds: new Set<ActionKind>() };
  for (let index = 0; tally.made < actions; index++) {
    // The first story has the seed itself, so that a failed story's seed plays it again at once.
    const storySeed = index === 0 ? seed : `${seed}/${index}`;
    const { kinds, notSent, broken, log } = await playStory(storySeed, makeServer);
    tally.made += kinds.length;
    tally.notSent += notSent;
    kinds.forEach((kind) => tally.kinds.add(kind));
    if (broken.length > 0) {
      const story = log.map((entry) => JSON.stringify(entry));
      return { ...tally, failure: [...broken, `UPHELD_SEED=${storySeed}`, ...story].join('\n') };
    }
  }
  return { ...tally, failure: undefined };
}
