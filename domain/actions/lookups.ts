import { z } from 'zod/v3';

import type { ActiveMember } from '../accounts/account';
import { type Commitment, listsEveryComment } from '../commitments/commitment';
import { visibilityField } from '../commitments/schemas';
import { idField, UUID_PATTERN } from '../input/fields';
import { MAX_COMMENTS } from '../input/limits';
import { Refusal } from '../input/refusals';
import { occurrenceOn, parseOccurrenceId, turnIds } from '../recurrence/occurrences';
import { EARLIEST_STORED } from '../recurrence/rule';
import { canSee, hasBlocked } from '../social/access';
import type { Documents } from '../store/changeSet';
import { paths } from '../store/paths';
import { rulesWithIds } from '../store/queries';
import type { ActionContext } from './defineAction';

/** For an occurrence of the member's, its rule and its date. */
export function findOrigin(docs: Documents, commitmentId: string, memberId: string) {
  const parts = parseOccurrenceId(commitmentId);
  if (parts?.memberId !== memberId) return undefined;
  const [rule] = docs.list(rulesWithIds([parts.ruleId]));
  return rule && { rule, date: parts.date };
}

/** A stored commitment, or an occurrence that the member's device worked out before the minute job made it. */
export function findCommitment(docs: Documents, id: string, member: ActiveMember, appearedBy: number) {
  const stored = docs.get(paths.commitments.doc(id));
  if (stored) return stored;
  const origin = findOrigin(docs, id, member.id);
  const unmade = origin && occurrenceOn(origin.date, origin.rule, member, appearedBy);
  return unmade?.id === id ? unmade : undefined;
}

/** What is stored of a weekly occurrence's week, in order. Any other commitment is its own only turn. */
export function storedTurns(docs: Documents, id: string) {
  const parts = parseOccurrenceId(id);
  const ids = parts?.turn ? turnIds(parts.ruleId, parts.memberId, parts.date) : [id];
  return ids.flatMap((turnId) => docs.get(paths.commitments.doc(turnId)) ?? []);
}

/** For a completion that can't take the id of the occurrence that it was made for. */
export const substituteId = (occurrenceId: string, completionId: string) => `${occurrenceId}-${completionId}`;

const SUBSTITUTE_ID = new RegExp(`^(.+)-${UUID_PATTERN}$`);

/** The paths of what a commitment may follow from: its routine, its week's earlier turns, or what it stands in for. */
export function originsOf(commitmentId: string, holderId: string) {
  const [, replacedId] = SUBSTITUTE_ID.exec(commitmentId) ?? [];
  if (replacedId) return [paths.commitments.doc(replacedId)];
  const parts = parseOccurrenceId(commitmentId);
  if (!parts) return [];
  const { ruleId, memberId, date, turn = 1 } = parts;
  const earlier = turnIds(ruleId, memberId, date).slice(0, Number(turn) - 1);
  return [paths.recurring({ holderId, groupId: null }).doc(ruleId), ...earlier.map(paths.commitments.doc)];
}

/** Nothing may be made under such an id. Whoever took another's could read what is left of its thread. */
export const wasDeleted = (docs: Documents, commitmentId: string, memberId: string) =>
  [
    docs.get(paths.tombstones(memberId).doc(commitmentId)),
    docs.get(paths.threadSweeps.doc(commitmentId)),
  ].some(Boolean);

/** The commitment that a thread hangs from. The queue outlasts a removed peer, so this holds none of its words. */
export const postField = z.object({ id: idField, ownerId: idField.nullable(), visibility: visibilityField });

type OnPost = { post: z.infer<typeof postField> };

export const onPost = {
  subject: ({ post }: OnPost) => paths.commitments.doc(post.id),
  reliesOn: ({ post }: OnPost, memberId: string) => originsOf(post.id, memberId),
};

/** A commitment that the member may see. Any other is refused as gone. */
export function findVisible(docs: Documents, id: string, context: ActionContext): Commitment {
  const commitment = findCommitment(docs, id, context.member, context.arrivedAt + EARLIEST_STORED);
  if (!commitment || !canSee(context.member, commitment)) throw new Refusal('commitment-gone');
  return commitment;
}

/** A commitment that the member may comment on and react to. */
export function findOpenThread(docs: Documents, id: string, context: ActionContext): Commitment {
  const commitment = findVisible(docs, id, context);

  // Only the server has this document. One refusal serves every cause, so that none gives a block away.
  const owner = docs.get(paths.access.doc(commitment.ownerId));
  if (!owner) return commitment;
  const hasLeft = commitment.groupId !== null && !owner.groupIds.includes(commitment.groupId);
  if (!owner.active || hasLeft || owner.blockedIds.includes(context.member.id)) {
    throw new Refusal('thread-closed');
  }
  return commitment;
}

/** Everyone who has a comment on it. */
export function commentersOn(docs: Documents, commitment: Commitment) {
  const ids = listsEveryComment(commitment)
    ? Object.values(commitment.commentAuthors ?? {})
    : docs.list({ from: paths.comments(commitment.id), limit: MAX_COMMENTS }).map(({ userId }) => userId);
  return [...new Set(ids)];
}

/** Whether someone can still see a commitment, and is willing to hear from the one who acted on it. */
export function mayBeTold(docs: Documents, personId: string, commitment: Commitment, actorId: string) {
  const access = docs.get(paths.access.doc(personId));
  return access !== undefined && canSee(access, commitment) && !hasBlocked(access, actorId);
}
