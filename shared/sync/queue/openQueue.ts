import { type Action, dependenciesOf, type Intent, photoOf, shiftAction, subjectOf } from '@/domain/actions';
import { type ActionResult, nextBatch, parseAction, refusedFor } from '@/domain/actions/batch';
import { SECOND } from '@/domain/time';
import { type Clock, type ClockReading, timeOf } from '@/shared/services/clock/createClock';
import { RequestError } from '@/shared/services/failures';

import { forecast, type Knowledge, syncBy } from './forecast';
import { type AttemptOptions, openAttempts } from './openAttempts';
import { openHolds } from './openHolds';
import { type JournalOptions, openJournal } from './openJournal';
import { isApplied, isWaiting, type QueuedAction } from './queuedAction';

export type QueueOptions = JournalOptions &
  AttemptOptions &
  Knowledge & {
    clock: Clock;
    newId(): string;
    send(actions: Action[]): Promise<ActionResult[]>;
    /** Whether the listeners are hearing from the server. */
    caughtUp(): boolean;
  };

const TOO_EARLY = 'Your clock was fast when the session began. It will go in a few minutes.';

/** Time for an applied action to come back through the listeners. */
const ECHO_TIME = 4 * SECOND;

/**
 * Sends the waiting actions in batches, in order. One that has failed an attempt is passed by those that
 * don't depend on it. Only the server's verdict or the member takes one out unsent.
 */
export async function openQueue(options: QueueOptions) {
  const { memberId, clock, newId, send, caughtUp } = options;
  const journal = await openJournal(options);
  const holds = openHolds(journal, clock.now, () => void drain());
  const actions = () => journal.store.getState().actions;
  const attempts = openAttempts(actions, options, () => void drain());
  const { isReady, backOff } = attempts;
  let online = false;
  let closed = false;
  let draining = false;
  let wasAllDeferred = false;

  const dueBatch = () => nextBatch(actions().filter(isWaiting), memberId, isReady);

  /** Refuses here what has not left the device, and stood only with the help of actions that have now fallen. */
  async function judgeAgain(before: QueuedAction[], fallen: QueuedAction[]) {
    if (fallen.length === 0) return;
    const [was, is] = [before, actions()].map((queue) => forecast(options, queue, clock.now()).refusals);
    await journal.update((action) => {
      const refusal = !action.sent && !was!.has(action.id) && is!.get(action.id);
      if (!refusal) return action;
      // A completion also stands in for a commitment that has only left the cache. The server knows if it is gone.
      const causes = fallen.filter(({ kind }) => kind !== 'complete' || refusal.code !== 'commitment-gone');
      const dependencies = dependenciesOf(action, memberId);
      const relied = causes.some((cause) => dependencies.includes(subjectOf(cause, memberId)));
      return relied ? { ...action, verdict: refusedFor(refusal) } : action;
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
    attempts.needPhotos(
      actions().filter((action) => resultOf.get(action.id)?.status === 'needsPhoto' && photoOf(action)),
    );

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
      attempts.startUploads();
      if (dueBatch().length === 0) break;
      await sendBatch();
    }
    draining = false;
  }

  const sendNow = () => attempts.retry();

  async function forget(ids: string[]) {
    await journal.remove(ids);
    attempts.forget(ids);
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
    progress: attempts.progress,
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
      attempts.uploadAll(actions().filter((action) => photoOf(action) && !refusals.has(action.id)));
    },
    /** Begins an action again, also one whose upload hangs. */
    retry: attempts.retry,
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
      if (reconnected) attempts.abandonUploads();
      if (online) sendNow();
    },
    close() {
      closed = true;
      attempts.close();
      stopCorrecting();
      holds.close();
      clearInterval(sweeper);
    },
  };
}

export type Queue = Awaited<ReturnType<typeof openQueue>>;
