import { logger } from 'firebase-functions/logger';

import { paths } from '@/domain/store/paths';
import { HOUR, MINUTE } from '@/domain/time';

import { removeAuthUser } from '../../platform/authUsers';
import type { ServerContext } from '../../platform/context';
import { forEachDue } from '../../platform/jobs';
import type { JobStep } from '../../platform/module';
import { reader, transact } from '../../platform/store';
import { leaveEveryGroup } from '../groups/leaving';
import { revokeAppleGrant } from '../openId/appleGrants';
import { deletions } from './deletions';
import { endAccess } from './endAccess';
import { dueDeletions } from './queries';
import { clearTraces } from './traces';

/**
 * A token lasts an hour. Until then the inactive access document turns it away and tells the member's
 * other devices, and a last pass then clears whatever a call in flight wrote.
 */
const LAST_PASS_AFTER = HOUR + 10 * MINUTE;

const DOCUMENTS_PER_RUN = 2000;

/** Apple being out of reach must not hold up the purge. The next pass asks again. */
async function revokeAppleSignIn(ctx: ServerContext, uid: string) {
  const appleToken = (await reader(ctx.db).get(deletions.doc(uid)))?.appleToken;
  if (!appleToken) return;
  await revokeAppleGrant(ctx, appleToken).then(
    () => ctx.db.doc(deletions.doc(uid)).update({ appleToken: null }),
    (error: unknown) => logger.error('An Apple sign-in was not revoked', error),
  );
}

/** Stops after about `budget` documents, and leaves the deletion due. */
export async function purge(ctx: ServerContext, uid: string, budget: number) {
  await leaveEveryGroup(ctx, uid);
  await revokeAppleSignIn(ctx, uid);
  let cleared = 0;
  for await (const count of clearTraces(ctx, uid)) {
    cleared += count;
    if (cleared >= budget) return;
  }

  await transact(ctx.db, async (tx) => {
    const deletion = await tx.get(deletions.doc(uid));
    if (!deletion) return;
    const lastPassAt = deletion.deletedAt + LAST_PASS_AFTER;
    if (ctx.now < lastPassAt) return tx.update(deletions.doc(uid), { dueAt: lastPassAt });
    tx.remove(paths.access.doc(uid));
    tx.remove(deletions.doc(uid));
  });
}

export const resumePurges: JobStep = (ctx) =>
  forEachDue(ctx, dueDeletions(ctx.now), async ({ id }) => {
    // A deletion that the operator has ordered begins here.
    await endAccess(ctx, id);
    await removeAuthUser(ctx.auth, id);
    await purge(ctx, id, DOCUMENTS_PER_RUN);
  });
