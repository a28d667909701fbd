import { CLOCK_TOLERANCE } from '@/domain/input/limits';
import { clamp, SECOND } from '@/domain/time';

import { type DeviceStorage, scopedStorage } from '../storage';

/** `floor` is the server's last known time, plus how long the app has run since. It is 0 until one is known. */
type ClockState = { offset: number; floor: number };

type SavedState = ClockState & {
  /** How far the wall clock was seen to be set right. Readings leave that out, so offsets hold. */
  putRightBy?: number;
  /** What the steady clocks of the last few launches would read, had they gone on whenever the app ran. */
  launches?: [launch: number, steady: number][];
};

const LAUNCHES_REMEMBERED = 20;

/** Format 1 took its floor from the wall clock, which may have been wrong. */
const MIGRATIONS = [({ offset }: ClockState): ClockState => ({ offset, floor: 0 })];

/** The steady clock can't be set. It starts again with each launch, and may stop while the device sleeps. */
type TimeSource = { wall(): number; steady(): number };

const DEVICE: TimeSource = { wall: () => Date.now(), steady: () => Math.floor(performance.now()) };

/** All that was known of the time at one moment, by which that moment can be dated again later. */
export type ClockReading = ClockState & { wall: number; steady: number; launch: number };

export const timeOf = ({ wall, offset, floor }: ClockReading) => Math.max(wall + offset, floor);

/** How far the wall clock jumped, either way, between two readings of one launch. */
export const jumpBetween = (before: ClockReading, after: ClockReading) =>
  Math.abs(after.wall - before.wall - (after.steady - before.steady));

/** Times this close are the same time. */
const PRECISION = 2 * SECOND;

/** The server's time as best the device knows it. */
export function createClock(storage: DeviceStorage, time = DEVICE) {
  const saved = scopedStorage<SavedState>(storage, 'clock', MIGRATIONS);
  const launch = Math.random();
  /** How far each launch's steady clock is ahead of this one's. */
  const leads = new Map([[launch, 0]]);
  const listeners = new Set<() => void>();
  let offset = 0;
  let anchor = { floor: 0, steady: time.steady() };
  let putRightBy = 0;
  let lastGap = time.wall() - time.steady();

  /** A jump may be sleep or a wrong setting. One that cancels the known error, to a hundredth, is a repair. */
  function noteJump(gap: number) {
    const [jump, behindBy] = [gap - lastGap, offset - putRightBy];
    if (Math.abs(jump - behindBy) < Math.abs(behindBy) / 100) putRightBy = offset;
    lastGap = gap;
  }

  function read(): ClockReading {
    const [wall, steady] = [time.wall(), time.steady()];
    noteJump(wall - steady);
    const floor = anchor.floor && anchor.floor + steady - anchor.steady;
    return { wall: wall - putRightBy, offset, floor, steady, launch };
  }

  const now = () => timeOf(read());

  /**
   * A reading was right under its own offset if the wall clock was set after it, and is right under today's
   * if the clock was set before. What is known of the time since then rules out one or both, as a rule.
   */
  function trueTimeOf(reading: ClockReading) {
    const lead = leads.get(reading.launch);
    const latest = now() - (lead === undefined ? 0 : Math.max(0, time.steady() + lead - reading.steady));
    const candidates = [reading.wall + offset, reading.wall + reading.offset];
    // If the app has run unbroken since, the running time says which it is.
    const measured = candidates.find((candidate) => Math.abs(candidate - latest) <= PRECISION);
    if (measured !== undefined) return measured;

    const possible = candidates.filter(
      (candidate) => candidate >= reading.floor - PRECISION && candidate <= latest + PRECISION,
    );
    // Clocks are right far more often than wrong, so of two, the one nearer to the wall clock is likelier.
    const errorIf = (candidate: number) => Math.abs(candidate - reading.wall - putRightBy);
    // But one that had never been checked was most likely as wrong then as now.
    const wasChecked = reading.floor !== 0 || reading.offset !== 0;
    const [likeliest] = wasChecked ? possible.sort((a, b) => errorIf(a) - errorIf(b)) : possible;
    if (likeliest !== undefined) return likeliest;
    // The clock was set both before and after it. The app may have been closed for long since, so there the
    // floor is nearer the truth, unless the clock was only nudged.
    const isNear = reading.launch === launch || timeOf(reading) - latest <= CLOCK_TOLERANCE;
    return isNear ? clamp(timeOf(reading), reading.floor, latest) : reading.floor || latest;
  }

  /** The saved state also tells of earlier launches, and of other tabs. */
  async function load() {
    const stored = await saved.get('state');
    for (const [other, steady] of stored?.launches ?? []) {
      if (!leads.has(other)) leads.set(other, steady - time.steady());
    }
    return stored;
  }

  return {
    now,
    read,
    steady: time.steady,
    /** A reading also shows how long its launch ran, which that one may have had no chance to save. */
    learnFrom({ launch: other, steady }: ClockReading) {
      leads.set(other, Math.max(leads.get(other) ?? -Infinity, steady - time.steady()));
    },
    /** How far a reading was behind the true time, provided that the clock is right now. */
    correctionFor(reading: ClockReading) {
      const correction = Math.round(trueTimeOf(reading) - timeOf(reading));
      return Math.abs(correction) > PRECISION ? correction : 0;
    },
    async save() {
      await load();
      const { floor, steady } = read();
      const newest = [...leads].sort(([, a], [, b]) => a - b).slice(0, LAUNCHES_REMEMBERED);
      const launches: SavedState['launches'] = newest.map(([other, lead]) => [other, steady + lead]);
      await saved.put('state', { offset, floor, putRightBy, launches });
    },
    async restore() {
      const stored = await load();
      offset = stored?.offset ?? 0;
      putRightBy = stored?.putRightBy ?? 0;
      anchor = { floor: stored?.floor ?? 0, steady: time.steady() };
    },
    /** Call before a request, and give the returned function the time in its reply. */
    expectReply() {
      const sent = read();
      return (serverTime: number) => {
        const answered = read();
        const { wall, steady } = answered;
        // A slow reply says little, so an offset that agrees with it is kept.
        if (serverTime < sent.wall + offset || serverTime > wall + offset) offset = serverTime - wall;
        anchor = { floor: serverTime, steady };
        // If the clock jumped meanwhile, the reply can't tell whether it is right now.
        if (jumpBetween(sent, answered) <= PRECISION) listeners.forEach((listener) => listener());
      };
    },
    onServerTime(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export type Clock = ReturnType<typeof createClock>;
