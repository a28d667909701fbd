import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { Commitment, Tallied } from '@/domain/commitments/commitment';
import { paths } from '@/domain/store/paths';
import { chunksOf } from '@/domain/store/query';

import type { ServerContext } from '../../platform/context';
import { groupBy } from '../../platform/groupBy';
import { duePages, failingAtEnd, type OnFailure } from '../../platform/jobs';
import type { JobStep } from '../../platform/module';
import { transact } from '../../platform/store';
import { transactAsFound } from '../../platform/transactAsFound';
import { overdueCommitments } from './queries';
import { recordMisses } from './recordMisses';

const OWNERS_AT_ONCE = 100;

const ownerOf = (found: QueryDocumentSnapshot<Tallied>): string => found.get('ownerId');

function failAsFound({ db, now }: ServerContext, found: QueryDocumentSnapshot<Tallied>[]) {
  const overdue = found.map((snapshot) => snapshot.data());
  return transactAsFound(db, { found }, (tx) => recordMisses(tx, overdue, now));
}

/** If this transaction fails too, each half gets its own, down to the document that is at fault. */
async function failAfresh(ctx: ServerContext, ids: string[], onFailure: OnFailure): Promise<void> {
  const isOverdue = (commitment?: Commitment): commitment is Commitment =>
    commitment?.state === 'open' && commitment.deadline <= ctx.now;
  try {
    await transact(ctx.db, async (tx) => {
      const commitments = await tx.getAll(...ids.map(paths.commitments.doc));
      await recordMisses(tx, commitments.filter(isOverdue), ctx.now);
    });
  } catch (error) {
    if (ids.length === 1) return onFailure(paths.commitments.doc(ids[0]!), error);
    for (const half of chunksOf(ids, Math.ceil(ids.length / 2))) await failAfresh(ctx, half, onFailure);
  }
}

function failPage(ctx: ServerContext, page: QueryDocumentSnapshot<Tallied>[], onFailure: OnFailure) {
  // An owner's misses stay together, so no two transactions meet on a ledger or a standing.
  const byOwner = [...groupBy(page, ownerOf).values()];
  const units = chunksOf(byOwner, OWNERS_AT_ONCE).map((owners) => owners.flat());
  const idsOf = (unit: typeof page) => unit.map(({ id }) => id);
  return Promise.all(
    units.map((unit) => failAsFound(ctx, unit).catch(() => failAfresh(ctx, idsOf(unit), onFailure))),
  );
}

/** Each page is read while the one before is being written. */
export const failOverdue: JobStep = (ctx) =>
  failingAtEnd(async (onFailure) => {
    let writing: Promise<unknown> | undefined;
    try {
      for await (const page of duePages(ctx, overdueCommitments(ctx.shard, ctx.now), ownerOf)) {
        await writing;
        writing = failPage(ctx, page, onFailure);
      }
    } finally {
      await writing;
    }
  });
