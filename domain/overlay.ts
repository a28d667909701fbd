import { type Action, commitmentIdOf, payloadsOf } from './actions';
import { type Commitment, doneFields, editedFields } from './commitment';
import { newRule, type RecurringRule, withVersion } from './recurring';
import { type StreakRecord, withCountedDate } from './streak';
import type { Comment } from './thread';

// What a screen shows is the last server data with the pending actions laid over it.

function commitmentAfter(held: Commitment | undefined, { kind, payload }: Action, memberId: string) {
  if (kind === 'create') return held ?? payload.commitment;
  if (kind === 'complete') {
    return held?.state === 'done'
      ? held
      : { ...(held ?? payload.commitment), ...doneFields(payload.completion) };
  }
  if (!held || kind === 'delete') return undefined;
  switch (kind) {
    case 'edit':
      return { ...held, ...editedFields(payload.changes) };
    case 'react': {
      const reactions = { ...held.reactions };
      if (payload.emoji) reactions[memberId] = payload.emoji;
      else delete reactions[memberId];
      return { ...held, reactions };
    }
    case 'comment':
      return { ...held, commentCount: Math.max(held.commentCount, payload.countAfter) };
    case 'uncomment':
      return { ...held, commentCount: Math.min(held.commentCount, payload.countAfter) };
    default:
      return held;
  }
}

/** Of two with one id the later stands. Whatever the actions create or complete is added. */
export function overlayCommitments(
  commitments: Commitment[],
  actions: Action[],
  memberId: string,
): Commitment[] {
  const byId = new Map(commitments.map((commitment) => [commitment.id, commitment]));
  for (const action of actions) {
    const id = commitmentIdOf(action);
    if (id === null) continue;
    const commitment = commitmentAfter(byId.get(id), action, memberId);
    if (commitment) byId.set(id, commitment);
    else byId.delete(id);
  }
  return [...byId.values()];
}

/** One commitment's comments, oldest first. */
export function overlayComments(comments: Comment[], actions: Action[], commitmentId: string): Comment[] {
  const byId = new Map(comments.map((comment) => [comment.id, comment]));
  for (const { kind, payload } of actions.filter((action) => commitmentIdOf(action) === commitmentId)) {
    if (kind === 'comment') byId.set(payload.comment.id, payload.comment);
    if (kind === 'uncomment') byId.delete(payload.commentId);
  }
  return [...byId.values()].sort((a, b) => a.createdAt - b.createdAt);
}

/**
 * The server dates a change to a routine from its arrival, so a waiting one must not hide an occurrence
 * that the server will still make. `todayEndsAt` keeps it in the future.
 */
export function overlayRules(
  rules: RecurringRule[],
  actions: Action[],
  memberId: string,
  todayEndsAt: number,
) {
  const byId = new Map(rules.map((rule) => [rule.id, rule]));
  for (const { kind, payload } of actions) {
    if (kind !== 'saveRoutine' && kind !== 'endRoutine') continue;
    const id = payload.ruleId;
    const held = byId.get(id);
    if (kind === 'endRoutine') {
      if (held) byId.set(id, { ...held, endedAt: held.endedAt ?? todayEndsAt });
    } else if (held) {
      byId.set(id, withVersion(held, { ...payload.version, savedAt: todayEndsAt }));
    } else {
      byId.set(id, newRule({ id, holderId: memberId, groupId: null }, payload.version));
    }
  }
  return [...byId.values()];
}

export const overlayStreak = (record: StreakRecord, actions: Action[]) =>
  payloadsOf(actions, 'complete').reduce(
    (held, { completion }) => withCountedDate(held, completion.date),
    record,
  );
