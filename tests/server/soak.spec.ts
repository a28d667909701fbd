import { randomUUID } from 'node:crypto';

import type { Action } from '@/domain/actions';
import { outcomesModule } from '@/functions/src/modules/outcomes';
import { recurringModule } from '@/functions/src/modules/recurring';
import type { ServerContext } from '@/functions/src/platform/context';
import { runSteps } from '@/functions/src/platform/jobs';
import type { Remote } from '@/shared/services/firebase/remote';

import { soak } from '../soak/soak';
import { addresses } from '../support/addresses';
import { expect, test } from '../support/server';

const SHORT_RUN = {
  addresses,
  seed: 'short',
  members: 3,
  daysOfHistory: 1,
  actions: 60,
  troubles: 1,
  movesAVisit: 15,
  // The whole job would also work through the reminders of every other test's members.
  job: (ctx: ServerContext) =>
    runSteps({ ...recurringModule.minuteSteps, deadlines: outcomesModule.minuteSteps.deadlines }, ctx),
};

// A run opens the app on each device several times, and waits for its queue to empty.
test.slow();

/** Changes each action on its way to the server. */
const rewriting =
  (rewrite: (action: Action) => object) =>
  (remote: Remote): Remote => ({
    ...remote,
    command: (name, input) =>
      remote.command(name, 'actions' in input ? { ...input, actions: input.actions.map(rewrite) } : input),
  });

/** What is sent a second time goes under new ids, so the server cannot tell that it is the same. */
function withoutIdempotency() {
  const sent = new Set<string>();
  return rewriting((action) => {
    const isRepeat = sent.has(action.id);
    sent.add(action.id);
    if (!isRepeat) return action;
    const id = randomUUID();
    const newIds = { commitmentId: id, commentId: id, completionId: id, versionId: id };
    return { ...action, id, payload: { ...action.payload, ...newIds } };
  });
}

/** No action says that it was written as private, and an edit is judged as of its arrival. */
const withoutShownAudience = rewriting((action) => {
  if (action.kind !== 'edit' && action.kind !== 'complete') return action;
  const commitment = { ...action.payload.commitment, visibility: 'peers' };
  const madeAt = action.kind === 'edit' ? Date.now() : action.madeAt;
  return { ...action, madeAt, payload: { ...action.payload, commitment } };
});

test('under faults every action takes effect once, the counts are right and nothing leaks', async ({
  live: { db, auth },
}) => {
  const run = await soak({
    ...SHORT_RUN,
    db,
    auth,
    fates: { fine: 80, 'lost request': 5, 'lost reply': 15 },
  });

  expect(run.problems).toEqual([]);
  expect(Object.keys(run.faults)).toEqual(expect.arrayContaining(['lost reply', 'restart', 'killed job']));
  expect(run.actions.complete).toBeGreaterThan(0);
});

test('the soak fails when sending twice is not the same as sending once', async ({ live: { db, auth } }) => {
  const run = await soak({
    ...SHORT_RUN,
    db,
    auth,
    members: 2,
    actions: 40,
    troubles: 0,
    fates: { fine: 1, 'lost reply': 1 },
    tamper: withoutIdempotency(),
  });

  expect(run.problems).toContainEqual(
    expect.stringMatching(/^Copies of .*: found (1, expected 0|[2-9], expected 1)$/),
  );
});

test('the soak fails when a late switch to Private is refused and what follows it is shared', async ({
  live: { db, auth },
}) => {
  const run = await soak({
    ...SHORT_RUN,
    db,
    auth,
    members: 2,
    actions: 16,
    troubles: 0,
    fates: { fine: 1 },
    moves: { hideEarlier: 1 },
    tamper: withoutShownAudience,
  });

  expect(run.problems).toContainEqual(
    expect.stringMatching(/^The audience of .* in complete .*: found "shared"/),
  );
  expect(run.problems).toContainEqual(expect.stringMatching(/^Cause for "edit-window-closed"/));
});
