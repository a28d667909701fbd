import { logger } from 'firebase-functions/logger';

import { applyBatch, firstReadsOf, parseBatch } from '@/domain/actions/batch';
import { payloadsOf } from '@/domain/actions/payloadsOf';
import { filterActionWords } from '@/domain/api/sharedWords';
import { CLOCK_TOLERANCE } from '@/domain/input/limits';
import { Refusal } from '@/domain/input/refusals';

import type { Handler, ServerModule } from '../../platform/module';
import { runChangeSet } from '../../platform/runChangeSet';
import { transact } from '../../platform/store';
import { sweepDropped } from '../outcomes/sweepThread';
import { finishRemovals } from '../photos/loosePhotos';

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
  // By the actions and not the changes, so that a repeat finishes what an earlier attempt left undone.
  const wellFormed = batch.flatMap((action) => (action instanceof Refusal ? [] : action));
  const removedKeys = payloadsOf(wellFormed, 'removePhoto').map(({ photoKey }) => photoKey);
  await Promise.all([sweepDropped(ctx, changes), finishRemovals(ctx, removedKeys)]);
  return result.results;
};

export const actionsModule = { commands: { sendActions } } satisfies ServerModule;
