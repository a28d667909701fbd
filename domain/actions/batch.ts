import { z } from 'zod/v3';

import { uuidField } from '../input/fields';
import { parseInput } from '../input/parse';
import { Refusal, type RefusalCode } from '../input/refusals';
import type { ChangeSet } from '../store/changeSet';
import { collectionAt, paths } from '../store/paths';
import { DAY } from '../time';
import {
  type Action,
  type ActionKind,
  ACTIONS,
  applyAction,
  type Arrival,
  definitionOf,
  dependenciesOf,
  subjectOf,
  usagePath,
} from '.';
import { announceHiddenPosts } from './takeDowns';

// One call's worth of actions: which the device sends together, and how the server answers each.

/** A batch grows past this size only to keep the actions on one subject together. */
const BATCH_SIZE = 50;
export const MAX_BATCH_SIZE = 150;

/** As JSON. It has room for a full batch of the longest actions. */
export const MAX_BATCH_LENGTH = MAX_BATCH_SIZE * 10_000;

/** Each action's payload is checked by itself, so that a bad one costs no other. */
export const batchSchema = z.object({
  deviceTime: z.number(),
  actions: z
    .array(z.object({ id: uuidField, madeAt: z.number().int(), kind: z.string(), payload: z.unknown() }))
    .max(MAX_BATCH_SIZE, `Send at most ${MAX_BATCH_SIZE} actions at once.`),
});

type Unchecked = z.infer<typeof batchSchema>['actions'][number];

/** The server's last word on an action. */
export type Verdict =
  { status: 'applied'; arrivedAt: number } | { status: 'refused'; code: RefusalCode; message: string };

/** Without a verdict, the action is to be sent again: after its photo, after another action, or later. */
export type ActionResult = Verdict | { status: 'needsPhoto' | 'deferred' | 'failed' };

/** Makes sending twice the same as sending once. Firestore's TTL policy clears it, and that needs a Date. */
type Receipt = { id: string; verdict: Verdict; expiresAt: Date };

const RECEIPT_LIFETIME = 30 * DAY;

const receipts = (memberId: string) => collectionAt<Receipt>(`accounts/${memberId}/receipts`);

/** The waiting actions to send next, in order. None passes an action that it depends on. */
export function nextBatch<Waiting extends Action>(
  waiting: Waiting[],
  memberId: string,
  isReady: (action: Waiting) => boolean,
) {
  const batch: Waiting[] = [];
  const taken = new Set<string>();
  const leftBehind = new Set<string>();
  const counts = new Map<string, number>();
  for (const subject of waiting.map((action) => subjectOf(action, memberId))) {
    counts.set(subject, (counts.get(subject) ?? 0) + 1);
  }
  // A subject's first action takes the room for all of them.
  let reserved = 0;
  const hasRoomFor = (count: number) =>
    reserved === 0 || (reserved < BATCH_SIZE && reserved + count <= MAX_BATCH_SIZE);

  for (const action of waiting) {
    const subject = subjectOf(action, memberId);
    const fits = taken.has(subject) ? batch.length < MAX_BATCH_SIZE : hasRoomFor(counts.get(subject)!);
    const goes =
      fits && isReady(action) && !dependenciesOf(action, memberId).some((on) => leftBehind.has(on));
    if (goes && !taken.has(subject)) reserved += counts.get(subject)!;
    (goes ? taken : leftBehind).add(subject);
    if (goes) batch.push(action);
  }
  return batch;
}

/** The action with its payload cleaned and checked. Throws a Refusal that names what is wrong. */
export function parseAction({ id, madeAt, ...unchecked }: Unchecked) {
  const kind = parseInput(z.enum(Object.keys(ACTIONS) as [ActionKind]), unchecked.kind);
  return {
    id,
    madeAt,
    kind,
    payload: parseInput(definitionOf({ kind }).schema, unchecked.payload),
  } as Action;
}

export const parseBatch = (actions: Unchecked[]) =>
  actions.map((action) => {
    try {
      return parseAction(action);
    } catch (error) {
      if (error instanceof Refusal) return error;
      throw error;
    }
  });

type Batch = ReturnType<typeof parseBatch>;

/** What a batch is sure to read, so that the server can fetch it in one go. */
export const firstReadsOf = (batch: Batch, memberId: string) => [
  paths.access.doc(memberId),
  paths.accounts.doc(memberId),
  usagePath(memberId),
  ...batch.flatMap((action) =>
    action instanceof Refusal ? [] : [receipts(memberId).doc(action.id), subjectOf(action, memberId)],
  ),
];

export const refusedFor = ({ code, message }: Refusal): Verdict => ({ status: 'refused', code, message });

function judgeOnce(docs: ChangeSet, action: Action, arrival: Arrival): ActionResult {
  const { memberId, arrivedAt } = arrival;
  const path = receipts(memberId).doc(action.id);
  const receipt = docs.get(path);
  if (receipt) return receipt.verdict;

  const refusal = applyAction(docs, action, arrival);
  if (refusal?.code === 'photo-missing') return { status: 'needsPhoto' };
  const verdict: Verdict = refusal ? refusedFor(refusal) : { status: 'applied', arrivedAt };
  // Past a quota nothing is written, or the quota would not bound the writes.
  if (refusal?.code !== 'quota-reached') {
    docs.set(path, { id: action.id, verdict, expiresAt: new Date(arrivedAt + RECEIPT_LIFETIME) });
  }
  return verdict;
}

/** Applies a batch in order. An action with no verdict holds back only those that depend on it. */
export function applyBatch(docs: ChangeSet, batch: Batch, arrival: Arrival) {
  const { memberId } = arrival;
  if (!docs.get(paths.access.doc(memberId))?.active) throw new Refusal('no-account');
  const unsettled = new Set<string>();
  const errors: unknown[] = [];

  function resultOf(action: Action): ActionResult {
    if (dependenciesOf(action, memberId).some((on) => unsettled.has(on))) return { status: 'deferred' };
    try {
      return judgeOnce(docs, action, arrival);
    } catch (error) {
      errors.push(error);
      return { status: 'failed' };
    }
  }

  const results = batch.map((action): ActionResult => {
    if (action instanceof Refusal) return refusedFor(action);
    const result = resultOf(action);
    if (result.status !== 'applied' && result.status !== 'refused')
      unsettled.add(subjectOf(action, memberId));
    return result;
  });
  announceHiddenPosts(docs, arrival.committed, arrival.arrivedAt);
  return { results, errors };
}
