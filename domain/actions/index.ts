import type { z } from 'zod/v3';

import { asActiveMember } from '../account';
import { createDraft, type Documents, type Draft, mergeDraft } from '../draft';
import { CLOCK_TOLERANCE, SYNC_WINDOW } from '../limits';
import { paths } from '../paths';
import { Refusal } from '../refusals';
import { comment } from './comment';
import { complete } from './complete';
import { create } from './create';
import type { ActionContext, ActionDefinition } from './defineAction';
import { deleteCommitment } from './delete';
import { edit } from './edit';
import { endRoutine } from './endRoutine';
import { focus } from './focus';
import { prefer } from './prefer';
import { spendQuota } from './quotas';
import { react } from './react';
import { rename } from './rename';
import { saveRoutine } from './saveRoutine';
import { sessionPhoto } from './sessionPhoto';
import { uncomment } from './uncomment';

export const ACTIONS = {
  create,
  edit,
  delete: deleteCommitment,
  complete,
  react,
  comment,
  uncomment,
  focus,
  sessionPhoto,
  saveRoutine,
  endRoutine,
  rename,
  prefer,
};

export type ActionKind = keyof typeof ACTIONS;

type PayloadOf<Kind extends ActionKind> = z.infer<(typeof ACTIONS)[Kind]['schema']>;

/** What a tap asks for. */
export type Intent<Kind extends ActionKind = ActionKind> = {
  [K in Kind]: { kind: K; payload: PayloadOf<K> };
}[Kind];

/** Something that a member did. */
export type Action<Kind extends ActionKind = ActionKind> = Intent<Kind> & { id: string; madeAt: number };

export const definitionOf = ({ kind }: { kind: ActionKind }) =>
  ACTIONS[kind] as ActionDefinition<Intent['payload']>;

export const payloadsOf = <Kind extends ActionKind>(actions: Intent[], kind: Kind) =>
  actions.filter((action) => action.kind === kind).map(({ payload }) => payload as PayloadOf<Kind>);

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

export type Arrival = { memberId: string; arrivedAt: number; held: Documents };

/** The one judge of an action, on the device and on the server. Gives its refusal, if it has one. */
export function applyAction(docs: Draft, action: Action, { memberId, arrivedAt, held }: Arrival) {
  const member = asActiveMember(docs.get(paths.access.doc(memberId)), docs.get(paths.accounts.doc(memberId)));
  if (!member) return new Refusal('no-account');
  const madeAt = Math.min(action.madeAt, arrivedAt + CLOCK_TOLERANCE);
  const judgedAt = arrivedAt - madeAt <= SYNC_WINDOW ? Math.min(madeAt, arrivedAt) : arrivedAt;
  const context: ActionContext = { member, madeAt, judgedAt, arrivedAt, held };

  // A draft of its own, so that an action that throws half-way leaves nothing behind.
  const step = createDraft(docs);
  let refusal: Refusal | null = null;
  try {
    spendQuota(step, action.kind, definitionOf(action).quota, context);
    definitionOf(action).apply(step, action.payload, context);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    refusal = error;
  }
  // A refusal keeps the spent quota and any change to Private. One that lacks only its photo will be back.
  if (refusal?.code !== 'photo-missing') mergeDraft(docs, step);
  return refusal;
}
