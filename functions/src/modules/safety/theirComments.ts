import { removeComment } from '@/domain/actions/uncomment';
import { paths } from '@/domain/store/paths';

import type { Handler, MemberContext } from '../../platform/module';
import { runChangeSet } from '../../platform/runChangeSet';
import { pagesOf, reader, transact } from '../../platform/store';
import { commentsBetween, oldestCommentsBy } from './queries';

/** A person's comments on the caller's posts, a page at a time. No page is empty. */
async function* commentsBy({ db, uid }: MemberContext, personId: string) {
  for await (const page of pagesOf(db, commentsBetween(personId, uid))) yield page.map((doc) => doc.data());

  // Those from format 1 don't name the post's owner, and are the person's oldest.
  for await (const page of pagesOf(db, oldestCommentsBy(personId))) {
    const unnamed = page.map((doc) => doc.data()).filter(({ postOwnerId }) => !postOwnerId);
    if (unnamed.length === 0) return;
    const posts = await reader(db).getAll(
      ...unnamed.map(({ commitmentId }) => paths.commitments.doc(commitmentId)),
    );
    const found = unnamed.filter((_, index) => posts[index]?.ownerId === uid);
    if (found.length > 0) yield found;
  }
}

export const hasCommentsBy = async (ctx: MemberContext, personId: string) =>
  !(await commentsBy(ctx, personId).next()).done;

export const removeCommentsBy: Handler<'removeCommentsBy'> = async (ctx, { personId }) => {
  for await (const comments of commentsBy(ctx, personId)) {
    await transact(ctx.db, (tx) =>
      runChangeSet(tx, (docs) =>
        comments.forEach(({ commitmentId, id }) => removeComment(docs, commitmentId, id)),
      ),
    );
  }
};
