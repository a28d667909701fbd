import { applyAction, definitionOf, dependenciesOf, inOrder, photoOf, subjectOf } from '@/domain/actions';
import { MAX_DEADLINE_LEAD } from '@/domain/input/limits';
import type { Refusal } from '@/domain/input/refusals';
import { type ChangeSet, createChangeSet, type Documents } from '@/domain/store/changeSet';
import { type Doc, type DocPath, paths } from '@/domain/store/paths';

import { isWaiting, type QueuedAction } from './queuedAction';

/** A device's knowledge: whose it is, and what its cache holds. */
export type Knowledge = { memberId: string; cached: Documents; onError(error: unknown): void };

/** The cache, with what the actions take as given. Their photos will be uploaded before they are judged. */
function withAssumptions(cached: Documents, actions: QueuedAction[], memberId: string): Documents {
  const assumed = new Map<string, Doc>();
  const subjects = new Set(actions.map((action) => subjectOf(action, memberId)));
  for (const action of actions) {
    for (const [path, doc] of definitionOf(action).assumes?.(action.payload) ?? []) {
      // What the queue itself makes may have been dated again since it was shown.
      if (!subjects.has(path)) assumed.set(path, doc);
    }
    const photo = photoOf(action);
    if (photo) assumed.set(paths.photos.doc(photo.key), { ...photo, id: photo.key });
  }
  return {
    ...cached,
    get: <T>(path: DocPath<T>) => cached.get(path) ?? (assumed.get(path) as T | undefined),
  };
}

/** What the server will make of the queue if it arrives at `arrivedAt`, by the server's own function. */
export function forecast(
  { memberId, cached, onError }: Knowledge,
  actions: QueuedAction[],
  arrivedAt: number,
) {
  function apply(docs: ChangeSet, action: QueuedAction, committed: Documents, arrival: number) {
    try {
      return applyAction(docs, action, { memberId, committed, arrivedAt: arrival });
    } catch (error) {
      onError(error);
      return null;
    }
  }

  const known = withAssumptions(cached, actions, memberId);
  const applied = createChangeSet(known);
  for (const action of actions) {
    if (action.verdict?.status !== 'applied') continue;
    // The server took it, so a refusal now means that the cache is already further on.
    const cacheIsAhead = apply(applied, inOrder(applied, action), known, action.verdict.arrivedAt) !== null;
    if (cacheIsAhead) applied.changes.delete(subjectOf(action, memberId));
  }

  const expected = createChangeSet(applied);
  const refusals = new Map<string, Refusal>();
  /** The waiting actions, dated as they are to be sent. */
  const outgoing = new Map<string, QueuedAction>();
  for (const stamped of actions.filter(isWaiting)) {
    const action = inOrder(expected, stamped);
    outgoing.set(action.id, action);
    const refusal = apply(expected, action, applied, arrivedAt);
    if (refusal) refusals.set(action.id, refusal);
  }
  return { applied, expected, refusals, outgoing };
}

/** The first instant at which `holds` is false, given that it never turns true again. */
function firstFailure(holds: (instant: number) => boolean, from: number, until: number) {
  if (!holds(from) || holds(until)) return null;
  let [good, bad] = [from, until];
  while (bad - good > 1) {
    const middle = Math.floor((good + bad) / 2);
    if (holds(middle)) good = middle;
    else bad = middle;
  }
  return bad;
}

/** The moment from which the server would refuse a waiting action as late. Null if it can wait for ever. */
export function syncBy(knowledge: Knowledge, queue: QueuedAction[], action: QueuedAction) {
  const dependencies = dependenciesOf(action, knowledge.memberId);
  const earlier = queue.filter(
    (other) =>
      other.position < action.position && dependencies.includes(subjectOf(other, knowledge.memberId)),
  );
  // Those that have left the device may have arrived, up to any one of them.
  const ifArrivedUpTo = (last: QueuedAction) =>
    earlier.map((other): QueuedAction =>
      isWaiting(other) && other.position <= last.position
        ? { ...other, verdict: { status: 'applied', arrivedAt: other.madeAt } }
        : other,
    );
  const histories = [
    earlier,
    ...earlier.filter((other) => other.sent && isWaiting(other)).map(ifArrivedUpTo),
  ];
  const isAccepted = (arrivedAt: number) =>
    histories.every((before) => !forecast(knowledge, [...before, action], arrivedAt).refusals.has(action.id));
  return firstFailure(isAccepted, action.madeAt, action.madeAt + 2 * MAX_DEADLINE_LEAD);
}
