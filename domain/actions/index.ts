import type { z } from 'zod/v3';

import { asActiveMember } from '../accounts/account';
import { CLOCK_TOLERANCE, SYNC_WINDOW } from '../input/limits';
import { Refusal } from '../input/refusals';
import { type ChangeSet, createChangeSet, type Documents, mergeChangeSet } from '../store/changeSet';
import { type DocPath, paths } from '../store/paths';
import { clamp, DAY, type LocalDate, localDate } from '../time';
import { comment } from './comment';
import { complete } from './complete';
import { create } from './create';
import type { ActionContext, ActionDefinition } from './defineAction';
import { deleteCommitment } from './delete';
import { edit } from './edit';
import { endRoutine } from './endRoutine';
import { focus } from './focus';
import { mute } from './mute';
import { prefer } from './prefer';
import { react } from './react';
import { removePhoto } from './removePhoto';
import { rename } from './rename';
import { saveRoutine } from './saveRoutine';
import { sessionPhoto } from './sessionPhoto';
import { uncomment } from './uncomment';

/** How many actions of each kind a member made on each of the last few days. */
type Usage = { id: string; days: Record<LocalDate, Record<string, number>> };

/** Anything older counts toward the oldest day. */
const DAYS_REMEMBERED = 7;

export const usagePath = (memberId: string): DocPath<Usage> => `accounts/${memberId}/rates/actions`;

/** Counts an action toward the day on which it was made, so that a week offline is not one busy day. */
function spendQuota(
  docs: ChangeSet,
  kind: string,
  [perDay, noun]: ActionDefinition<unknown>['quota'],
  { member: { id, timezone }, madeAt, arrivedAt }: ActionContext,
) {
  const oldest = arrivedAt - DAYS_REMEMBERED * DAY;
  const date = localDate(clamp(madeAt, oldest, arrivedAt), timezone);
  const { days = {} } = docs.get(usagePath(id)) ?? {};
  const used = days[date]?.[kind] ?? 0;
  if (used >= perDay) {
    throw new Refusal('quota-reached', `The limit is ${perDay} ${noun} a day. Try again tomorrow.`);
  }

  const counted = Object.entries({ ...days, [date]: { ...days[date], [kind]: used + 1 } });
  const newest = counted.sort(([a], [b]) => (a < b ? -1 : 1)).slice(-(DAYS_REMEMBERED + 2));
  docs.set(usagePath(id), { id: 'actions', days: Object.fromEntries(newest) });
}

export const ACTIONS = {
  create,
  edit,
  delete: deleteCommitment,
  complete,
  react,
  comment,
  uncomment,
  mute,
  removePhoto,
  focus,
  sessionPhoto,
  saveRoutine,
  endRoutine,
  rename,
  prefer,
};

export type ActionKind = keyof typeof ACTIONS;

export type PayloadOf<Kind extends ActionKind> = z.infer<(typeof ACTIONS)[Kind]['schema']>;

/** What a tap asks for. */
export type Intent<Kind extends ActionKind = ActionKind> = {
  [K in Kind]: { kind: K; payload: PayloadOf<K> };
}[Kind];

/** Something that a member did. */
export type Action<Kind extends ActionKind = ActionKind> = Intent<Kind> & { id: string; madeAt: number };

export const definitionOf = ({ kind }: { kind: ActionKind }) =>
  ACTIONS[kind] as ActionDefinition<Intent['payload']>;

export const subjectOf = (action: Intent, memberId: string) =>
  definitionOf(action).subject(action.payload, memberId);

/** The subjects whose earlier actions this one must not pass. */
export const dependenciesOf = (action: Intent, memberId: string) => [
  subjectOf(action, memberId),
  ...(definitionOf(action).reliesOn?.(action.payload, memberId) ?? []),
];

export const photoOf = (action: Intent) => definitionOf(action).photo?.(action.payload) ?? null;

/** The action with its times corrected, once its clock is known to have been wrong. */
export function shiftAction<Shifted extends Action>(action: Shifted, by: number): Shifted {
  const madeAt = action.madeAt + by;
  const payload = definitionOf(action).shift?.(action.payload, by, madeAt) ?? action.payload;
  return { ...action, madeAt, payload };
}

/** The action, dated no earlier than what it followed. That is the device's to do, like any shift. */
export function inOrder<Dated extends Action>(docs: Documents, action: Dated): Dated {
  const by = definitionOf(action).tooEarlyBy?.(docs, action.payload, action.madeAt) ?? 0;
  return by > 0 ? shiftAction(action, by) : action;
}

/** Runs `apply` on the documents, and throws a Refusal if it would share words that are not allowed. */
export type WordFilter = (docs: ChangeSet, apply: (docs: ChangeSet) => void) => void;

export type Arrival = {
  memberId: string;
  arrivedAt: number;
  committed: Documents;
  /** The server's. On a device the forms have judged the words, so that Home need not load the word list. */
  wordFilter?: WordFilter;
};

/** The one judge of an action, on the device and on the server. Gives its refusal, if it has one. */
export function applyAction(
  docs: ChangeSet,
  action: Action,
  { memberId, arrivedAt, committed, wordFilter }: Arrival,
) {
  const member = asActiveMember(docs.get(paths.access.doc(memberId)), docs.get(paths.accounts.doc(memberId)));
  if (!member) return new Refusal('no-account');
  const madeAt = Math.min(action.madeAt, arrivedAt + CLOCK_TOLERANCE);
  const judgedAt = arrivedAt - madeAt <= SYNC_WINDOW ? Math.min(madeAt, arrivedAt) : arrivedAt;
  const context: ActionContext = { member, madeAt, judgedAt, arrivedAt, committed };

  // A change set of its own, so that an action that throws half-way leaves nothing behind.
  const step = createChangeSet(docs);
  let refusal: Refusal | null = null;
  try {
    spendQuota(step, action.kind, definitionOf(action).quota, context);
    const apply = (target: ChangeSet) => definitionOf(action).apply(target, action.payload, context);
    if (wordFilter) wordFilter(step, apply);
    else apply(step);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    refusal = error;
  }
  // A refusal keeps the spent quota and any change to Private. One that lacks only its photo will be back.
  if (refusal?.code !== 'photo-missing') mergeChangeSet(docs, step);
  return refusal;
}
