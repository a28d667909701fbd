import { type Commitment, type Completion, doneFields } from '@/domain/commitment';
import { completionMoment } from '@/domain/completion';
import { withOutcomes } from '@/domain/leaderboard';
import { dateAt, occurrenceOn, parseOccurrenceId } from '@/domain/occurrences';
import { paths } from '@/domain/paths';
import { Refusal } from '@/domain/refusals';

import { activeCaller, type ActiveMember } from '../recurring/members';
import { rulesWithIds } from '../recurring/queries';
import { transact, type Tx } from '../store/transact';
import { countDate } from '../streaks/countDate';
import type { Handler } from '../subject';
import { addToLedger } from '../tallies/ledger';
import { acceptProof, spendProof } from './proof';

/** An occurrence that the member's phone has worked out before the minute job made it. */
async function unmadeOccurrence(tx: Tx, member: ActiveMember, id: string, now: number) {
  const parts = parseOccurrenceId(id);
  if (parts?.memberId !== member.id) return null;
  const [rule] = await tx.list(rulesWithIds([parts.ruleId]));
  return rule && occurrenceOn(parts.date, rule, member, now);
}

/** Someone who has left the group keeps a standing for as long as the group lasts. */
async function recordInStanding(tx: Tx, member: ActiveMember, done: Commitment, now: number) {
  if (done.groupId === null) return;
  const path = paths.standings(done.groupId).doc(member.id);
  const standing = await tx.get(path);
  if (standing || member.groupIds.includes(done.groupId)) {
    tx.set(path, withOutcomes(member.id, standing, [done], now));
  }
}

export const complete: Handler<'complete'> = ({ db, uid, now }, input) =>
  transact(db, async (tx) => {
    const path = paths.commitments.doc(input.commitmentId);
    const [member, stored] = await Promise.all([activeCaller(tx, uid), tx.get(path)]);
    const commitment = stored ?? (await unmadeOccurrence(tx, member, input.commitmentId, now));
    if (commitment?.ownerId !== uid) throw new Refusal('commitment-gone');
    if (commitment.completion?.id === input.completionId) return;
    if (commitment.state === 'done') throw new Refusal('already-done');

    const completedAt = completionMoment(commitment, input.completedAt, now);
    if (completedAt >= commitment.deadline) throw new Refusal('deadline-passed');
    const proof = await acceptProof(tx, commitment, { ...input, completedAt });

    const repairs = commitment.state === 'failed';
    const completion: Completion = {
      id: input.completionId,
      caption: input.caption,
      context: input.context,
      photo: proof.photo,
      focusSessionId: proof.session?.id ?? null,
      focusMinutes: proof.session?.plannedMinutes ?? null,
      completedAt,
      date: dateAt(member, completedAt),
      syncedLate: repairs || now >= commitment.deadline,
    };
    const keptPrivate = input.audience === 'private' && commitment.groupId === null;
    const visibility = keptPrivate ? 'private' : commitment.visibility;
    const done = { ...commitment, ...doneFields(completion), visibility };

    await recordInStanding(tx, member, done, now);
    tx.set(path, done);
    tx.set(paths.completions(done.id).doc(completion.id), completion);
    spendProof(tx, done.id, proof);
    countDate(tx, member, completion.date, now);
    addToLedger(tx, uid, completion.date, 'done', 1);
    if (repairs) addToLedger(tx, uid, dateAt(member, done.deadline), 'failed', -1);
  });
