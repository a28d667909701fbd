import { absenceChoiceSchema } from '@/domain/accounts/schemas';
import type { Account } from '@/domain/accounts/account';
import { chooseAbsence, openDueDays } from '@/domain/actions/openDays';
import { parseInput } from '@/domain/input/parse';
import { parseOccurrenceId } from '@/domain/recurrence/occurrences';
import { paths } from '@/domain/store/paths';
import { rulesOf } from '@/domain/store/queries';
import { localDate } from '@/domain/time';

import type { ServerContext } from '../../platform/context';
import { activeCaller, activeMember } from '../../platform/members';
import type { Handler } from '../../platform/module';
import { runChangeSet } from '../../platform/runChangeSet';
import { transact, type Tx } from '../../platform/store';
import { transactAsFound } from '../../platform/transactAsFound';
import type { Found } from '../../platform/updateAsFound';
import { sweepDropped } from '../outcomes/sweepThread';

async function openDaysIn(tx: Tx, uid: string, now: number) {
  const member = await activeMember(tx, uid);
  if (!member || member.dayDueAt === null || member.dayDueAt > now) return;
  const rules = await tx.list(rulesOf(uid, member.groupIds));
  const { result } = await runChangeSet(tx, (docs) => openDueDays(docs, member, rules, now));
  tx.update(paths.accounts.doc(uid), result);
}

export const openDays = ({ db, now }: ServerContext, uid: string) =>
  transact(db, (tx) => openDaysIn(tx, uid, now));

/** A day that is yet to be opened seldom has one stored. A week's turns usually are. */
function isDayOccurrence(path: string) {
  const id = path.slice(path.lastIndexOf('/') + 1);
  const parts = path === paths.commitments.doc(id) && parseOccurrenceId(id);
  return Boolean(parts && !parts.turn);
}

export function openDaysAsFound(ctx: ServerContext, account: Found<Account>) {
  const { id } = account.ref;
  const presumed = { found: [account], isNew: isDayOccurrence };
  return transactAsFound(ctx.db, presumed, (tx) => openDaysIn(tx, id, ctx.now)).catch(() =>
    openDays(ctx, id),
  );
}

export const setAway: Handler<'setAway'> = async (ctx, { absence }) => {
  const { db, uid, now } = ctx;
  await openDays(ctx, uid);
  const { changes } = await transact(db, async (tx) => {
    const member = await activeCaller(tx, uid);
    const chosen = absence && parseInput(absenceChoiceSchema(localDate(now, member.timezone)), absence);
    const rules = await tx.list(rulesOf(uid, member.groupIds));
    return runChangeSet(tx, (docs) => chooseAbsence(docs, member, { rules, chosen, now }));
  });
  await sweepDropped(ctx, changes);
};
