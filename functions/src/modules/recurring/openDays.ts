import { absenceChoiceSchema } from '@/domain/accounts/absence';
import { chooseAbsence, openDueDays } from '@/domain/actions/openDays';
import { parseInput } from '@/domain/input/parse';
import { paths } from '@/domain/store/paths';
import { rulesOf } from '@/domain/store/queries';
import { localDate } from '@/domain/time';

import type { ServerContext } from '../../platform/context';
import { activeCaller, activeMember } from '../../platform/members';
import type { Handler } from '../../platform/module';
import { runChangeSet } from '../../platform/runChangeSet';
import { transact } from '../../platform/store';
import { sweepDropped } from '../outcomes/sweepThread';

export const openDays = ({ db, now }: ServerContext, uid: string) =>
  transact(db, async (tx) => {
    const member = await activeMember(tx, uid);
    if (!member || member.dayDueAt === null || member.dayDueAt > now) return;
    const rules = await tx.list(rulesOf(uid, member.groupIds));
    const { result } = await runChangeSet(tx, (docs) => openDueDays(docs, member, rules, now));
    tx.update(paths.accounts.doc(uid), result);
  });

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
