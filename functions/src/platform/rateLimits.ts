import type { CommandName } from '@/domain/api/commands';
import { Refusal } from '@/domain/input/refusals';
import { collectionAt } from '@/domain/store/paths';
import { DAY, HOUR, MINUTE } from '@/domain/time';

import type { ServerContext } from './context';
import { transact, type Tx } from './store';

/** `weight` is how many calls this one counts as. */
export type Rate = { calls: number; per: number; weight?: number };

const counters = (uid: string) =>
  collectionAt<{ id: string; calls: number; resetsAt: number }>(`accounts/${uid}/rates`);

/** Counts one call, if the rate has room for it. It makes its transaction's last read. */
export async function spendRate(
  tx: Tx,
  uid: string,
  id: string,
  { calls, per, weight = 1 }: Rate,
  now: number,
) {
  const stored = await tx.get(counters(uid).doc(id));
  const counter = stored && now < stored.resetsAt ? stored : { id, calls: 0, resetsAt: now + per };
  if (counter.calls + weight > calls) return false;
  tx.set(counters(uid).doc(id), { ...counter, calls: counter.calls + weight });
  return true;
}

export async function limitRate({ db, now }: ServerContext, uid: string, id: string, rate: Rate) {
  if (await transact(db, (tx) => spendRate(tx, uid, id, rate, now))) return;
  throw new Refusal(rate.per < DAY ? 'too-frequent' : 'quota-reached');
}

const USUAL_RATE: Rate = { calls: 120, per: MINUTE };

/** Tighter where a command reaches other people or grows a document. */
const RATES: Partial<Record<CommandName, Rate>> = {
  requestPeer: { calls: 100, per: HOUR },
  inviteToGroup: { calls: 100, per: HOUR },
  joinByLink: { calls: 40, per: HOUR },
  setChallenge: { calls: 40, per: HOUR },
  createGroup: { calls: 40, per: HOUR },
  report: { calls: 20, per: HOUR },
  setTimezone: { calls: 10, per: HOUR },
  // Each action counts, since each is read for. A long-offline queue arrives in a burst.
  sendActions: { calls: 1000, per: MINUTE },
  // A page holds 300 records, so this is several exports of a very long history.
  exportPage: { calls: 600, per: DAY },
};

export const limitCommandRate = (ctx: ServerContext, uid: string, name: CommandName, weight: number) =>
  limitRate(ctx, uid, name, { ...(RATES[name] ?? USUAL_RATE), weight });
