import { changeRefusal } from '@/domain/commitment';
import { parseOccurrenceId } from '@/domain/occurrences';
import { paths } from '@/domain/paths';
import { Refusal } from '@/domain/refusals';

import { transact } from '../store/transact';
import type { Handler } from '../subject';
import { dropCommitment, sweepThread } from './dropCommitment';

export const deleteCommitment: Handler<'deleteCommitment'> = async (ctx, { commitmentId: id }) => {
  const { db, uid, now } = ctx;
  if (parseOccurrenceId(id)) throw new Refusal('occurrence-fixed');

  const dropped = await transact(db, async (tx) => {
    const [access, commitment] = await tx.getAll(paths.access.doc(uid), paths.commitments.doc(id));
    if (!access?.active) throw new Refusal('no-account');
    if (commitment) {
      const refusal = commitment.ownerId === uid ? changeRefusal(commitment, now) : 'commitment-gone';
      if (refusal) throw new Refusal(refusal);
      dropCommitment(tx, commitment, now);
    }
    // Also when it isn't there: a create that timed out may still be on its way.
    tx.set(paths.tombstones(uid).doc(id), { id });
    return commitment;
  });
  if (dropped) await sweepThread(ctx, dropped);
};
