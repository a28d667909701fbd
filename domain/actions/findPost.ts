import { z } from 'zod/v3';

import { canSee } from '../access';
import { type Commitment, visibilityField } from '../commitment';
import type { Documents } from '../draft';
import { idField } from '../fields';
import { paths } from '../paths';
import { EARLIEST_STORED } from '../recurring';
import { Refusal } from '../refusals';
import type { ActionContext } from './defineAction';
import { findCommitment, routineBehind } from './findCommitment';

/** The commitment that a thread hangs from. The queue outlasts a removed peer, so this holds none of its words. */
export const postField = z.object({ id: idField, ownerId: idField.nullable(), visibility: visibilityField });

type OnPost = { post: z.infer<typeof postField> };

export const onPost = {
  subject: ({ post }: OnPost) => paths.commitments.doc(post.id),
  reliesOn: ({ post }: OnPost, memberId: string) => routineBehind(post.id, memberId),
};

/** A commitment that the member may comment on and react to. */
export function findOpenThread(docs: Documents, id: string, context: ActionContext): Commitment {
  const commitment = findCommitment(docs, id, context.member, context.arrivedAt + EARLIEST_STORED);
  if (!commitment || !canSee(context.member, commitment)) throw new Refusal('commitment-gone');

  // Only the server has this document. One refusal serves every cause, so that none gives a block away.
  const owner = docs.get(paths.access.doc(commitment.ownerId));
  if (!owner) return commitment;
  const hasLeft = commitment.groupId !== null && !owner.groupIds.includes(commitment.groupId);
  if (!owner.active || hasLeft || owner.blockedIds.includes(context.member.id)) {
    throw new Refusal('thread-closed');
  }
  return commitment;
}
