import { logger } from 'firebase-functions/logger';

import { applyBatch, firstReadsOf, parseBatch } from '@/domain/actions/batch';
import { filterActionWords } from '@/domain/api/sharedWords';
import { CLOCK_TOLERANCE } from '@/domain/input/limits';

import type { Handler, ServerModule } from '../../platform/module';
import { runChangeSet } from '../../platform/runChangeSet';
import { transact } from '../../platform/store';
import { sweepDropped } from '../outcomes/sweepThread';
import { removeWithdrawn } from '../photos/loosePhotos';

/** One transaction takes the whole batch, so nobody glimpses a state between its actions. */
const sendActions: Handler<'sendActions'> = async (ctx, { actions, deviceTime }) => {
  const { db, uid: memberId, now: arrivedAt } = ctx;
  // The reply tells the device the time. It corrects its stamps and sends them again.
  if (Math.abs(deviceTime - arrivedAt) > CLOCK_TOLERANCE) return actions.map(() => ({ status: 'deferred' }));

  const batch = parseBatch(actions);
  const { result, changes } = await transact(db, (tx) =>
    runChangeSet(
      tx,
      (docs, committed) =>
        applyBatch(docs, batch, { memberId, arrivedAt, committed, wordFilter: filterActionWords }),
      firstReadsOf(batch, memberId),
    ),
  );
  for (const error of result.errors) logger.error('An action could not be applied', error);
  await Promise.all([sweepDropped(ctx, changes), removeWithdrawn(ctx, changes)]);
  return result.results;
};

export const actionsModule = { commands: { sendActions } } satisfies ServerModule;
