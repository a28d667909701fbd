import { dateAt } from '@/domain/accounts/account';
import { trackOutcome } from '@/domain/actions/occurrenceChanges';
import { failedFields, type Tallied } from '@/domain/commitments/commitment';
import { missCount } from '@/domain/commitments/week';
import { withOutcomes } from '@/domain/groups/leaderboard';
import { paths } from '@/domain/store/paths';

import { groupBy } from '../../platform/groupBy';
import { activeMembers } from '../../platform/members';
import { addToLedger, runChangeSet } from '../../platform/runChangeSet';
import type { Tx } from '../../platform/store';

/** Fails open commitments, with their owners' ledgers, standings and track records. It makes its transaction's last read. */
export async function recordMisses(tx: Tx, overdue: Tallied[], now: number) {
  const failed = overdue.map((commitment) => ({ ...commitment, ...failedFields(commitment) }));
  const byOwner = groupBy(failed, ({ ownerId }) => ownerId);
  const owners = (await activeMembers(tx, [...byOwner.keys()])).map((owner) => ({
    owner,
    misses: byOwner.get(owner.id) ?? [],
  }));
  const seats = owners.flatMap(({ owner, misses }) =>
    [...groupBy(misses, ({ groupId }) => groupId)].flatMap(([groupId, inGroup]) =>
      groupId ? [{ memberId: owner.id, path: paths.standings(groupId).doc(owner.id), inGroup }] : [],
    ),
  );
  const standings = await tx.getAll(...seats.map(({ path }) => path));
  const counted = owners.flatMap(({ misses }) => misses);
  await runChangeSet(tx, (docs) => counted.forEach((miss) => trackOutcome(docs, miss)));

  seats.forEach(({ memberId, path, inGroup }, index) =>
    tx.set(path, withOutcomes(memberId, standings[index], inGroup, now)),
  );
  for (const { owner, misses } of owners) {
    for (const miss of misses) tx.update(paths.commitments.doc(miss.id), failedFields(miss));
    for (const [date, onDate] of groupBy(misses, ({ deadline }) => dateAt(owner, deadline))) {
      const amount = onDate.reduce((sum, miss) => sum + missCount(miss), 0);
      addToLedger(tx, { memberId: owner.id, date, figure: 'failed', amount });
    }
  }
}
