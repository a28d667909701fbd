import { logger } from 'firebase-functions/logger';

import type { Commitment } from '@/domain/commitment';
import { paths } from '@/domain/paths';
import { chunksOf } from '@/domain/query';

import type { ServerContext } from '../context';
import { pagesOf } from '../store/pages';
import { transact } from '../store/transact';
import type { JobStep } from '../subject';
import { groupBy } from './groupBy';
import { overdueCommitments } from './queries';
import { recordMisses } from './recordMisses';

const OWNERS_AT_ONCE = 50;

/** One transaction for all. If it fails, each half gets its own, down to the document that is at fault. */
async function failTogether(ctx: ServerContext, ids: string[]): Promise<void> {
  const isOverdue = (commitment?: Commitment): commitment is Commitment =>
    commitment?.state === 'open' && commitment.deadline <= ctx.now;
  try {
    await transact(ctx.db, async (tx) => {
      const commitments = await tx.getAll(...ids.map(paths.commitments.doc));
      await recordMisses(tx, commitments.filter(isOverdue), ctx.now);
    });
  } catch (error) {
    if (ids.length === 1) return logger.error(`The minute job could not fail commitment ${ids[0]}`, error);
    for (const half of chunksOf(ids, Math.ceil(ids.length / 2))) await failTogether(ctx, half);
  }
}

export const failOverdue: JobStep = async (ctx) => {
  for await (const page of pagesOf(ctx.db, overdueCommitments(ctx.now))) {
    // An owner's misses stay together, so no two transactions meet on a ledger or a standing.
    const byOwner = [...groupBy(page, (snapshot) => snapshot.get('ownerId')).values()];
    await Promise.all(
      chunksOf(byOwner, OWNERS_AT_ONCE).map((owners) =>
        failTogether(
          ctx,
          owners.flat().map(({ id }) => id),
        ),
      ),
    );
  }
};
