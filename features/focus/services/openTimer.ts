import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { type FocusSession, shiftSession } from '@/domain/commitments/focus';
import { abandoned, BREAK_LENGTH, OWN_DIALOG_LIMIT, sessionAsOf } from '@/domain/commitments/focusTimer';
import { SECOND } from '@/domain/time';
import type { ScopedStorage } from '@/shared/services/storage';
import { createMutex } from '@/shared/utils/mutex';

export type Rest = { endsAt: number; over: boolean };

export type SessionPlan = Omit<FocusSession, 'startedAt' | 'endedAt' | 'state'> & { startedAt?: number };

/** This device's session, from its start until the member has seen how it ended. */
type TimerState = {
  session: FocusSession;
  /** The last moment at which the member counts as being in the app. */
  presentUntil: number;
  /** Whether the queue has been given the session in this state. */
  queued: boolean;
  /** Another device ended it, by starting one of its own. */
  takenOver?: boolean;
  /** The break that follows it. */
  rest?: Rest;
};

type Shown = Pick<TimerState, 'takenOver' | 'rest'> & {
  restored: boolean;
  present: boolean;
  session: FocusSession | null;
};

type Options = {
  storage: ScopedStorage<TimerState>;
  now(): number;
  /** A time that nobody can set. */
  steady(): number;
  /** Whether the app is in front as the timer opens. */
  present: boolean;
  /** Resolves to false if the device could not store the action. */
  enqueue(session: FocusSession): Promise<boolean>;
};

const KEY = 'sitting';

/** Leaving is noted when it happens. This is for a crash, which gives no warning. */
const NOTE_EVERY = 3 * SECOND;

/**
 * Runs one account's focus session on one device. Each step starts from what is on disk, so the session
 * survives a killed process, and two browser tabs share it.
 */
export function openTimer({ storage, now, steady, present, enqueue }: Options) {
  const store = createStore<Shown>(() => ({ restored: false, present, session: null }));
  const exclusively = createMutex();
  let current: TimerState | undefined;
  /** The disk refused the last write, so memory knows better. */
  let unsaved = false;
  /** The member has been in the app since the last step. */
  let stayed = false;
  /** While the member stays: when the session began, by the steady clock. */
  let steadyStart: number | undefined;
  let clockGap = now() - steady();
  let closed = false;

  async function save(next: TimerState | undefined) {
    current = next;
    if (closed) return;
    unsaved = await (next ? storage.put(KEY, next) : storage.remove(KEY)).then(
      () => false,
      () => true,
    );
  }

  async function record(session: FocusSession, presentUntil: number) {
    const changed = session.state !== current?.session.state;
    if (changed || session.state === 'running') {
      await save({ session, presentUntil, queued: !changed && current?.queued === true });
    }
  }

  /** Moves the session with a clock that has jumped, so that the time left stays what it was. */
  async function followClock(instant: number, steadyInstant: number) {
    if (!current || !running() || steadyStart === undefined) return;
    const jump = instant - current.session.startedAt - (steadyInstant - steadyStart);
    if (Math.abs(jump) < SECOND) return;
    await save({ ...current, session: shiftSession(current.session, jump), presentUntil: instant });
  }

  async function catchUp(instant: number, steadyInstant: number, here: boolean) {
    const followedId = current?.session.id;
    if (!unsaved) current = await storage.get(KEY).catch(() => current);
    if (current?.session.id === followedId) await followClock(instant, steadyInstant);
    if (current) {
      const presentUntil = stayed ? instant : current.presentUntil;
      const session = sessionAsOf(current.session, presentUntil, instant);
      // Nothing is noted while away, so a hidden tab never writes over a visible one.
      const due = here !== stayed || (here && Math.abs(instant - current.presentUntil) >= NOTE_EVERY);
      if (due || session !== current.session) await record(session, instant);
    }
    if (current?.rest?.over === false && instant >= current.rest.endsAt) {
      await save({ ...current, rest: { ...current.rest, over: true } });
    }
    stayed = here;
  }

  function step(change?: (instant: number) => Promise<unknown>) {
    const [instant, steadyInstant] = [now(), steady()];
    const here = store.getState().present;
    return exclusively(async () => {
      if (closed) return;
      await catchUp(instant, steadyInstant, here);
      await change?.(instant);
      steadyStart = here && current ? steadyInstant - (instant - current.session.startedAt) : undefined;
      if (current && !current.queued && (await enqueue(current.session)))
        await save({ ...current, queued: true });

      const { session = null, takenOver, rest } = current ?? {};
      store.setState((shown) =>
        replaceEqualDeep(shown, { ...shown, restored: true, session, takenOver, rest }),
      );
    });
  }

  const running = () => (current?.session.state === 'running' ? current.session : undefined);

  return {
    store,
    needsTicks: () => running() !== undefined || current?.queued === false || current?.rest?.over === false,
    async tick() {
      const lastGap = clockGap;
      clockGap = now() - steady();
      // A hidden tab would take a jump of the clock for an absence, so it lets a visible one go first.
      if (store.getState().present || Math.abs(clockGap - lastGap) < SECOND) await step();
    },
    arrive() {
      store.setState({ present: true });
      return step();
    },
    leave({ forOwnDialog }: { forOwnDialog: boolean }) {
      if (!store.getState().present) return step();
      store.setState({ present: false });
      return step(async (instant) => {
        const session = running();
        if (session && forOwnDialog) await record(session, instant + OWN_DIALOG_LIMIT);
      });
    },
    /** Does nothing while another session runs, or if the device can't store it. */
    start: (plan: SessionPlan) =>
      step(async (instant) => {
        if (running() || current?.queued === false) return;
        const session = { startedAt: instant, ...plan, endedAt: null, state: 'running' } as const;
        if (await enqueue(session)) await save({ session, presentUntil: instant, queued: true });
      }),
    abandon: () => step(async (instant) => current && record(abandoned(current.session, instant), instant)),
    /** Takes on the end that the server holds, which may have come from another device. */
    adopt: (ended: FocusSession) =>
      step(async () => {
        if (current?.session.id !== ended.id) return;
        const takenOver =
          current.takenOver || (ended.state === 'abandoned' && current.session.state !== ended.state);
        await save({ ...current, session: ended, queued: true, takenOver });
      }),
    /** The member has seen how that session ended. A break goes on. */
    dismiss: (id: string) =>
      step(
        async () =>
          current?.session.id === id && current.queued && !running() && !current.rest && save(undefined),
      ),
    takeBreak: () =>
      step(async (instant) => {
        if (current?.session.state !== 'finished' || current.rest) return;
        await save({ ...current, rest: { endsAt: instant + BREAK_LENGTH, over: false } });
      }),
    endBreak: () => step(async () => current?.rest && current.queued && save(undefined)),
    close() {
      closed = true;
    },
  };
}

export type Timer = ReturnType<typeof openTimer>;
