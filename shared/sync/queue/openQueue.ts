import { createStore } from 'zustand/vanilla';

import { type Action, dependenciesOf, type Intent, photoOf, shiftAction, subjectOf } from '@/domain/actions';
import { type ActionResult, nextBatch, parseAction, refusedFor } from '@/domain/actions/batch';
import { SECOND } from '@/domain/time';
import { type Clock, type ClockReading, timeOf } from '@/shared/services/clock/createClock';
import { backoff, failureMessage, isExpected, RequestError } from '@/shared/services/failures';

import { forecast, type Knowledge, syncBy } from './forecast';
import { openHolds } from './openHolds';
import { type JournalOptions, openJournal } from './openJournal';
import { isApplied, isHeld, isWaiting, type QueuedAction } from './queuedAction';

export type QueueOptions = JournalOptions &
  Knowledge & {
    clock: Clock;
    newId(): string;
    send(actions: Action[]): Promise<ActionResult[]>;
    uploadPhoto(key: string): Promise<unknown>;
    /** Whether the listeners are hearing from the server. */
    caughtUp(): boolean;
  };

/** How a waiting action is getting on, since the app was opened. */
export type Progress = {
  stage: 'ready' | 'backingOff' | 'needsPhoto' | 'uploading' | 'uploaded';
  failures: number;
  /** Why its last attempt failed. */
  problem?: { step: 'send' | 'upload'; message: string };
};

const UNTRIED: Progress = { stage: 'ready', failures: 0 };

const TOO_EARLY = 'Your clock was fast when the session began. It will go in a few minutes.';

/** More than one, so that an upload that hangs holds up no other. */
const UPLOADS_AT_ONCE = 3;

/** Time for an applied action to come back through the listeners. */
const ECHO_TIME = 4 * SECOND;

/**
 * Sends the waiting actions in batches, in order. One that has failed an attempt is passed by those that
 * don't depend on it. Only the server's verdict or the member takes one out unsent.
 */
export async function openQueue(options: QueueOptions) {
  const { memberId, clock, newId, send, uploadPhoto, caughtUp, onError } = options;
  const journal = await openJournal(options);
  const holds = openHolds(journal, clock.now, () => void drain());
  const progress = createStore<Record<string, Progress>>(() => ({}));
  const backoffs = new Set<ReturnType<typeof setTimeout>>();
  const uploads = new Map<string, Promise<unknown>>();
  let online = false;
  let closed = false;
  let draining = false;
  let wasAllDeferred = false;

  const actions = () => journal.store.getState().actions;
  const progressOf = (id: string) => progress.getState()[id] ?? UNTRIED;
  const isAt =
    (...stages: Progress['stage'][]) =>
    (action: QueuedAction) =>
      isWaiting(action) && !isHeld(action) && stages.includes(progressOf(action.id).stage);
  const isReady = isAt('ready', 'uploaded');
  const dueBatch = () => nextBatch(actions().filter(isWaiting), memberId, isReady);

  function setProgress(some: Pick<Action, 'id'>[], change: Partial<Progress>) {
    if (some.length === 0) return;
    progress.setState(Object.fromEntries(some.map(({ id }) => [id, { ...progressOf(id), ...change }])));
  }

  function makeReady(some: QueuedAction[]) {
    some.forEach(({ id }) => uploads.delete(id));
    setProgress(some, { stage: 'ready' });
    void drain();
  }

  function backOff(failed: QueuedAction[], step: 'send' | 'upload', error: unknown) {
    if (closed || failed.length === 0) return;
    const failures = 1 + Math.max(...failed.map(({ id }) => progressOf(id).failures));
    if (!isExpected(error)) onError(error);
    setProgress(failed, { stage: 'backingOff', failures, problem: { step, message: failureMessage(error) } });
    const timer = setTimeout(() => {
      backoffs.delete(timer);
      makeReady(failed.filter(isAt('backingOff')));
    }, backoff(failures));
    backoffs.add(timer);
  }

  async function upload(action: QueuedAction) {
    setProgress([action], { stage: 'uploading' });
    const attempt = Promise.allSettled([uploadPhoto(photoOf(action)!.key)]);
    uploads.set(action.id, attempt);
    const [outcome] = await attempt;
    // The member may have begun again in the meantime.
    if (uploads.get(action.id) !== attempt) return;
    uploads.delete(action.id);
    if (outcome.status === 'rejected') backOff([action], 'upload', outcome.reason);
    else setProgress([action], { stage: 'uploaded' });
    void drain();
  }

  function startUploads() {
    const room = Math.max(0, UPLOADS_AT_ONCE - actions().filter(isAt('uploading')).length);
    for (const action of actions().filter(isAt('needsPhoto')).slice(0, room)) void upload(action);
  }

  /** Refuses here what has not left the device, and stood only with the help of actions that have now fallen. */
  async function judgeAgain(before: QueuedAction[], fallen: QueuedAction[]) {
    if (fallen.length === 0) return;
    const subjects = fallen.map((action) => subjectOf(action, memberId));
    const [was, is] = [before, actions()].map((queue) => forecast(options, queue, clock.now()).refusals);
    await journal.update((action) => {
      const refusal = !action.sent && !was!.has(action.id) && is!.get(action.id);
      const relied = dependenciesOf(action, memberId).some((subject) => subjects.includes(subject));
      return refusal && relied ? { ...action, verdict: refusedFor(refusal) } : action;
    });
  }

  async function takeResults(batch: QueuedAction[], results: ActionResult[]) {
    const resultOf = new Map(batch.map(({ id }, index) => [id, results[index]!]));
    const answered = (status: ActionResult['status']) =>
      batch.filter(({ id }) => resultOf.get(id)!.status === status);

    const before = actions();
    await journal.update((action) => {
      const result = resultOf.get(action.id);
      return result?.status === 'applied' || result?.status === 'refused'
        ? { ...action, verdict: result }
        : action;
    });
    await judgeAgain(before, answered('refused'));
    backOff(answered('failed'), 'send', new Error('The server could not apply an action.'));

    // The server asks for a photo only when nothing else stands in the action's way.
    const lacking = actions().filter(
      (action) => resultOf.get(action.id)?.status === 'needsPhoto' && photoOf(action),
    );
    backOff(lacking.filter(isAt('uploaded')), 'upload', new RequestError("It didn't reach the server."));
    setProgress(lacking.filter(isAt('ready')), { stage: 'needsPhoto' });

    // A wrong clock defers a whole batch. The reply has put the clock right, so only a second time is a failure.
    const allDeferred = answered('deferred').length === batch.length;
    if (allDeferred && wasAllDeferred) backOff(batch, 'send', new RequestError());
    wasAllDeferred = allDeferred;
  }

  function withTrueTime(action: QueuedAction): QueuedAction {
    const correction = action.reading && isWaiting(action) ? clock.correctionFor(action.reading) : 0;
    return correction ? shiftAction({ ...action, reading: undefined }, correction) : action;
  }

  async function sendBatch() {
    const ids = new Set(dueBatch().map(({ id }) => id));
    await journal.update((action) =>
      ids.has(action.id) && !action.sent ? { ...action, sent: true } : action,
    );
    // The server takes a batch only if the clock is right now. The corrections are kept once it has said so.
    const { outgoing, refusals } = forecast(options, actions().map(withTrueTime), clock.now());
    const batch = dueBatch().map(({ id }) => outgoing.get(id)!);
    // What was added meanwhile, here or in another tab, goes with these in the next round.
    if (batch.length === 0 || batch.some(({ id }) => !ids.has(id)) || closed) return;
    // An end whose own time needed no correction is early because a fast clock dated its start. It can wait.
    const early = batch.filter(
      ({ id, reading }) => reading && refusals.get(id)?.code === 'session-unfinished',
    );
    if (early.length > 0) return backOff(early, 'send', new RequestError(TOO_EARLY));
    try {
      const results = await send(
        batch.map(({ id, kind, payload, madeAt }) => ({ id, kind, payload, madeAt }) as Action),
      );
      if (!closed) await takeResults(batch, results);
    } catch (error) {
      backOff(batch, 'send', error);
    }
  }

  async function drain() {
    if (draining || !online || closed) return;
    draining = true;
    await journal.catchUp();
    while (online && !closed && actions().some(isWaiting)) {
      startUploads();
      if (dueBatch().length === 0) break;
      await sendBatch();
    }
    draining = false;
  }

  function stopBackoffs() {
    backoffs.forEach(clearTimeout);
    backoffs.clear();
  }

  function sendNow() {
    stopBackoffs();
    makeReady(actions().filter(isAt('backingOff')));
  }

  /** The others go with it, or a create would arrive without the edit that made it private. */
  function retry(id: string) {
    stopBackoffs();
    makeReady(actions().filter((action) => action.id === id || isAt('backingOff')(action)));
  }

  async function forget(ids: string[]) {
    await journal.remove(ids);
    const kept = Object.entries(progress.getState()).filter(([id]) => !ids.includes(id));
    progress.setState(Object.fromEntries(kept), true);
  }

  let echoing: string[] = [];
  const sweeper = setInterval(() => {
    const hearing = online && caughtUp();
    if (hearing && echoing.length > 0) void forget(echoing);
    const applied = actions().filter((action) => isApplied(action) && !echoing.includes(action.id));
    echoing = hearing ? applied.map(({ id }) => id) : [];
  }, ECHO_TIME);
  const teachClock = () => actions().forEach(({ reading }) => reading && clock.learnFrom(reading));
  teachClock();
  journal.store.subscribe(teachClock);
  const stopCorrecting = clock.onServerTime(
    () => actions().some(isWaiting) && void journal.update(withTrueTime),
  );

  const queued = (intent: Intent, reading: ClockReading, position: number): QueuedAction => ({
    ...parseAction({ ...intent, id: newId(), madeAt: timeOf(reading) }),
    position,
    reading,
    sent: false,
  });
  const refusalOf = (action: QueuedAction) =>
    forecast(options, [...actions(), action], clock.now()).refusals.get(action.id) ?? null;

  return {
    store: journal.store,
    progress,
    holds,
    /** Rejects with the Refusal that the server would give, or with the fault of a full disk. */
    add: (intent: Intent, reading = clock.read(), { held = false } = {}) =>
      journal
        .add((position) => {
          const action = queued(intent, reading, position);
          // A session has happened, whatever is made of it.
          const refusal = action.kind !== 'focus' && refusalOf(action);
          if (refusal) throw refusal;
          return held ? holds.hold(action) : action;
        })
        .then(() => void drain()),
    /** What would become of an action that was made now. */
    preview(intent: Intent) {
      const action = queued(intent, clock.read(), Infinity);
      return { refusal: refusalOf(action), syncBy: syncBy(options, actions(), action) };
    },
    syncBy: (action: QueuedAction) => syncBy(options, actions(), action),
    sendNow,
    /** For an app that is about to be suspended: an upload goes on in the background only if it has begun. */
    uploadNow() {
      if (!online) return;
      const { refusals } = forecast(options, actions(), clock.now());
      const withPhotos = actions().filter((action) => photoOf(action) && !refusals.has(action.id));
      for (const action of withPhotos.filter(isAt('ready', 'needsPhoto', 'backingOff'))) void upload(action);
    },
    /** Begins an action again, also one whose upload hangs. */
    retry,
    /** Changes a waiting action, and keeps its place and time. It gets a new id, by which other tabs notice. */
    async replace(id: string, intent: Intent) {
      await journal.replace(id, (action) => ({ ...action, ...intent, id: newId(), madeAt: action.madeAt }));
      sendNow();
    },
    /** Takes actions out for good, at the member's wish. */
    async discard(...ids: string[]) {
      const before = actions();
      await forget(ids);
      await judgeAgain(
        before,
        before.filter((action) => ids.includes(action.id) && isWaiting(action)),
      );
      void drain();
    },
    setOnline(isOnline: boolean) {
      const reconnected = isOnline && !online;
      online = isOnline;
      // An upload that was under way when the connection went may never end.
      if (reconnected) makeReady(actions().filter(isAt('uploading')));
      if (online) sendNow();
    },
    close() {
      closed = true;
      stopBackoffs();
      stopCorrecting();
      holds.close();
      clearInterval(sweeper);
    },
  };
}

export type Queue = Awaited<ReturnType<typeof openQueue>>;
