import { randomUUID } from 'node:crypto';
import { dirname } from 'node:path/posix';

import type { ServerContext } from '@/functions/src/context';
import { outcomesSubject } from '@/functions/src/outcomes';
import { recurringSubject } from '@/functions/src/recurring';
import type { Remote } from '@/shared/sync/remote';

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
  async job(ctx: ServerContext) {
    await recurringSubject.steps.occurrences(ctx);
    await outcomesSubject.steps.deadlines(ctx);
  },
};

// The audit alone may wait two minutes for the triggers before it says what is wrong.
test.slow();

/** What is sent a second time goes under a new id, so the server cannot tell that it is the same. */
function withoutIdempotency() {
  const sent = new Set<string>();
  const isRepeat = (id: string) => sent.has(id) || !sent.add(id);

  return (remote: Remote): Remote => ({
    ...remote,
    command(name, input) {
      const field = ['completionId', 'versionId'].find((id) => id in input && isRepeat(input[id]));
      return remote.command(name, field ? { ...input, [field]: randomUUID() } : input);
    },
    write(path, decide) {
      if (!/(commitments|comments)$/.test(dirname(path)) || !isRepeat(path))
        return remote.write(path, decide);
      return remote.write(path, async (stored) => {
        const id = randomUUID();
        const asIfNew = await Promise.resolve(undefined)
          .then(decide)
          .catch(() => null);
        if (!stored || !asIfNew?.set) return decide(stored);
        await remote.write(`${dirname(path)}/${id}`, () => ({ set: { ...asIfNew.set, id } }));
        return null;
      });
    },
  });
}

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
