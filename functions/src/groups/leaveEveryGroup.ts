import { groupsSeating } from '@/domain/queries';

import type { ServerContext } from '../context';
import { pagesOf } from '../store/pages';
import { unseat } from './leaving';

/** Gives up all of a person's memberships and invitations, also when their account is no longer active. */
export async function leaveEveryGroup(ctx: ServerContext, uid: string) {
  for await (const groups of pagesOf(ctx.db, groupsSeating(uid))) {
    // One at a time, as each changes the same access document.
    for (const { id } of groups) await unseat(ctx, id, uid);
  }
}
