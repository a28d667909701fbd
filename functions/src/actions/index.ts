import { logger } from 'firebase-functions/logger';

import { applyBatch, firstReadsOf, parseBatch } from '@/domain/actions/batch';
import { CLOCK_TOLERANCE } from '@/domain/limits';

import { sweepDropped } from '../outcomes/sweepThread';
import { runDraft } from '../store/runDraft';
import { transact } from '../store/transact';
import type { Handler, Subject } from '../subject';

/** One transaction takes the whole batch, so nobody glimpses a state between its actions. */
const sendActions: Handler<'sendActions'> = async (ctx, { actions, deviceTime }) => {
  const { db, uid: memberId, now: arrivedAt } = ctx;
  // The reply tells the device the time. It corrects its stamps and sends them again.
  if (Math.abs(deviceTime - arrivedAt) > CLOCK_TOLERANCE) return actions.map(() => ({ status: 'deferred' }));

  const batch = parseBatch(actions);
  const { result, changes } = await transact(db, (tx) =>
    runDraft(
      tx,
      (docs, held) => applyBatch(docs, batch, { memberId, arrivedAt, held }),
      firstReadsOf(batch, memberId),
    ),
  );
  for (const error of result.errors) logger.error('An action could not be applied', error);
  await sweepDropped(ctx, changes);
  return result.results;
};

export const actionsSubject = { commands: { sendActions } } satisfies Subject;
