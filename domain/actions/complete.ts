import type { z } from 'zod/v3';

import { dateAt } from '../accounts/account';
import {
  type Commitment,
  type Completion,
  doneFields,
  failedFields,
  openCommitment,
  proofRefusal,
  type ShownCommitment,
} from '../commitments/commitment';
import { completionWordsSchema, shownCommitmentSchema } from '../commitments/schemas';
import { focusSessionSchema, sessionEnd, sessionProves, sessionsOverlap } from '../commitments/focus';
import { photoSchema } from '../commitments/photo';
import { isKeptOn } from '../commitments/week';
import { withOutcomes } from '../groups/leaderboard';
import { uuidField } from '../input/fields';
import { CLOCK_TOLERANCE, MAX_DEADLINE_LEAD } from '../input/limits';
import { Refusal } from '../input/refusals';
import { occurrenceOn, parseOccurrenceId, turnAfter } from '../recurrence/occurrences';
import type { ChangeSet } from '../store/changeSet';
import { paths } from '../store/paths';
import { proofSessionsBefore } from '../store/queries';
import { isCounted, sharedStreak, withCountedDate } from '../streaks/streak';
import { clamp, dayEnd, type LocalDate, localDate } from '../time';
import { type ActionContext, defineAction } from './defineAction';
import { attachPhoto, hastenSweep, withThreadOf } from './effects';
import {
  findCommitment,
  findOrigin,
  mayBeTold,
  originsOf,
  storedTurns,
  substituteId,
  wasDeleted,
} from './lookups';
import { trackOutcome } from './occurrenceChanges';

const schema = completionWordsSchema.extend({
  commitment: shownCommitmentSchema,
  completionId: uuidField,
  photo: photoSchema.nullable(),
  session: focusSessionSchema.nullable(),
});

type Payload = z.infer<typeof schema>;

const asksTheSame = (one: ShownCommitment, other: ShownCommitment) =>
  one.deadline === other.deadline &&
  one.requiresProof === other.requiresProof &&
  one.focusMinutes === other.focusMinutes;

/** An occurrence on the terms that the device showed, if its rule gave those before a later change. */
function onShownTerms(docs: ChangeSet, stored: Commitment, shown: ShownCommitment, context: ActionContext) {
  const origin = !asksTheSame(stored, shown) && findOrigin(docs, stored.id, context.member.id);
  if (!origin) return stored;
  const { rule, date } = origin;
  // They may have left the group since the occurrence was made.
  const member = { ...context.member, joinedAt: { [rule.holderId]: stored.createdAt } };
  const earlier = rule.versions
    .map((_, index) => ({ ...rule, versions: rule.versions.slice(0, index + 1) }))
    .map((asItWas) => occurrenceOn(date, asItWas, member, context.arrivedAt))
    .find((occurrence) => occurrence && asksTheSame(occurrence, shown));
  if (!earlier) return stored;
  const { deadline, requiresProof, focusMinutes } = earlier;
  return { ...stored, deadline, requiresProof, focusMinutes };
}

/**
 * Keeps the work that was done for a commitment that the server lacks: a one-off whose create was refused,
 * or an occurrence whose rule no longer asks for it. The occurrence becomes a private one-off.
 */
function fromShown(docs: ChangeSet, { commitment: shown, completionId }: Payload, context: ActionContext) {
  const { member, judgedAt, arrivedAt, committed } = context;
  const occurrence = parseOccurrenceId(shown.id);
  const isOwn = occurrence ? occurrence.memberId === member.id : uuidField.safeParse(shown.id).success;
  if (!isOwn) throw new Refusal('commitment-gone');
  if (!occurrence && wasDeleted(docs, shown.id, member.id)) throw new Refusal('commitment-deleted');
  if (shown.deadline - arrivedAt > MAX_DEADLINE_LEAD) throw new Refusal('deadline-too-far');

  // A wrong clock can show a later day's occurrence, whose id must stay free for that day. So must a week's.
  const isReserved = occurrence && (occurrence.turn || occurrence.date > dateAt(member, arrivedAt));
  const id = isReserved ? substituteId(shown.id, completionId) : shown.id;
  const visibility = occurrence || shown.visibility !== 'peers' ? 'private' : 'peers';
  const createdAt = Math.max(Math.min(shown.createdAt, judgedAt), member.createdAt);
  const made = openCommitment({ ...shown, id, ownerId: member.id, visibility, createdAt });
  const path = paths.commitments.doc(id);
  hastenSweep(docs, id, arrivedAt);
  return docs.get(path) ?? withThreadOf(committed.get(path), made);
}

/** A weekly target's completion goes to whichever occurrence is next, as another device may have kept a day. */
function findNext(docs: ChangeSet, { commitment: shown, completionId }: Payload, context: ActionContext) {
  const named = docs.get(paths.commitments.doc(shown.id));
  if (named && named.state !== 'done') return named;
  const turns = storedTurns(docs, shown.id);
  return (
    turns.find(({ completion }) => completion?.id === completionId) ??
    turns.find(({ state }) => state !== 'done') ??
    findCommitment(docs, shown.id, context.member, context.arrivedAt)
  );
}

function findProof(docs: ChangeSet, offered: Payload, commitment: Commitment, completedAt: number) {
  const session = offered.session && docs.get(paths.focusSessions.doc(offered.session.id));
  if (!session) return null;
  // An unspent session follows its completion to another occurrence of the week.
  const id = session.usedAsProof ? commitment.id : offered.commitment.id;
  if (!sessionProves(session, { ...commitment, id }, completedAt)) return null;
  // Sessions used as proof never overlap, so only the last to start before this one ends can reach into it.
  const [neighbour] = docs.list(proofSessionsBefore(session.ownerId, sessionEnd(session), 1));
  return neighbour && neighbour.id !== session.id && sessionsOverlap(neighbour, session) ? null : session;
}

/** Spends the offered proof. A session that doesn't hold is left out, and refused only if it is needed. */
function spendProof(docs: ChangeSet, commitment: Commitment, offered: Payload, completedAt: number) {
  const session = findProof(docs, offered, commitment, completedAt);
  const focusMinutes = session?.plannedMinutes ?? null;
  const refusal = proofRefusal(commitment, {
    hasPhoto: offered.photo !== null,
    sessionMinutes: focusMinutes,
  });
  if (refusal) throw new Refusal(offered.session && !session ? 'session-unfit' : refusal);

  // The photo is the last thing asked for, so that none is uploaded for a completion that is refused.
  const use = { kind: 'proof', commitmentId: commitment.id } as const;
  const photo =
    offered.photo && attachPhoto(docs, commitment.ownerId, offered.photo.key, use, commitment.groupId);
  if (session) docs.update(paths.focusSessions.doc(session.id), { usedAsProof: true });
  return { photo, focusSessionId: session?.id ?? null, focusMinutes };
}

function countDate(docs: ChangeSet, date: LocalDate, { member, arrivedAt }: ActionContext) {
  const { id, timezone } = member;
  if (isCounted(member.streak, date)) return;
  const streak = withCountedDate(member.streak, date);
  docs.update(paths.accounts.doc(id), { streak });
  docs.set(paths.streaks.doc(id), sharedStreak(id, streak, localDate(arrivedAt, timezone), timezone));
}

/** Someone who has left the group keeps a standing for as long as the group lasts. */
function recordInStanding(docs: ChangeSet, done: Commitment, { member, arrivedAt }: ActionContext) {
  if (done.groupId === null) return;
  const path = paths.standings(done.groupId).doc(member.id);
  const standing = docs.get(path);
  if (standing || member.groupIds.includes(done.groupId)) {
    docs.set(path, withOutcomes(member.id, standing, [done], arrivedAt));
  }
}

function tellNudgers(docs: ChangeSet, done: Commitment, createdAt: number) {
  const { id: commitmentId, ownerId: actorId } = done;
  const id = `kept_${commitmentId}`;
  for (const nudgerId of done.nudgerIds) {
    if (!mayBeTold(docs, nudgerId, done, actorId)) continue;
    docs.set(paths.inbox(nudgerId).doc(id), { id, kind: 'kept', actorId, commitmentId, createdAt });
  }
}

/** A weekly target's occurrence belongs to the day that it was kept on. */
const weekFields = ({ week }: Commitment, date: LocalDate, zone: string) =>
  week && { week: { ...week, keptOn: [...week.keptOn, date] }, dayEndsAt: dayEnd(date, zone) };

/** Hands what is left of a week to its next occurrence, which has failed if the week already had. */
function passWeekOn(docs: ChangeSet, stored: Commitment, done: Commitment) {
  const next = done.week && turnAfter(done.week.keptOn, stored);
  if (!next || docs.get(paths.commitments.doc(next.id))) return;
  const rest = stored.state === 'failed' ? { ...next, ...failedFields(next) } : next;
  docs.set(paths.commitments.doc(rest.id), rest);
  trackOutcome(docs, rest);
}

export const complete = defineAction({
  schema,
  quota: [500, 'completions'],
  subject: ({ commitment }) => paths.commitments.doc(commitment.id),
  reliesOn: ({ commitment, session }, memberId) => [
    ...originsOf(commitment.id, memberId),
    ...(session ? [paths.focusSessions.doc(session.id)] : []),
  ],
  photo: ({ photo }) => photo,
  assumes: ({ session }) => (session ? [[paths.focusSessions.doc(session.id), session]] : []),

  tooEarlyBy(docs, { commitment, photo, session }, madeAt) {
    const isNeeded = proofRefusal(commitment, { hasPhoto: photo !== null, sessionMinutes: null }) !== null;
    const proof = isNeeded && session && docs.get(paths.focusSessions.doc(session.id));
    return proof && proof.state === 'finished' ? sessionEnd(proof) - madeAt : 0;
  },

  apply(docs, payload, context) {
    const { commitment: shown, completionId, caption } = payload;
    const { member, madeAt, judgedAt, arrivedAt } = context;
    const found = findNext(docs, payload, context);
    const isForLater = found?.recurringId && found.createdAt > arrivedAt + CLOCK_TOLERANCE;
    const stored = found && !isForLater ? found : fromShown(docs, payload, context);
    if (stored.ownerId !== member.id) throw new Refusal('commitment-gone');
    // A device can hear of its completion a moment before it hears of the streak.
    if (stored.completion?.id === completionId) return countDate(docs, stored.completion.date, context);
    if (stored.state === 'done') throw new Refusal('already-done');

    const commitment = onShownTerms(docs, stored, shown, context);
    const completedAt = clamp(judgedAt, commitment.createdAt, arrivedAt);
    if (completedAt >= commitment.deadline) throw new Refusal('deadline-passed');
    if (isKeptOn(commitment, dateAt(member, completedAt))) throw new Refusal('day-counted');

    const completion: Completion = {
      id: completionId,
      caption,
      context: payload.context,
      ...spendProof(docs, commitment, payload, Math.max(completedAt, madeAt)),
      completedAt,
      date: dateAt(member, completedAt),
      syncedLate: stored.state === 'failed' || arrivedAt >= commitment.deadline,
    };
    const writtenAsPrivate = shown.visibility === 'private' && commitment.groupId === null;
    const visibility = writtenAsPrivate ? 'private' : commitment.visibility;
    const inWeek = weekFields(commitment, completion.date, member.timezone);
    const done = { ...commitment, ...doneFields(completion), ...inWeek, visibility };

    docs.set(paths.commitments.doc(done.id), done);
    docs.set(paths.completions(done.id).doc(completionId), completion);
    countDate(docs, completion.date, context);
    trackOutcome(docs, done);
    passWeekOn(docs, stored, done);
    recordInStanding(docs, done, context);
    tellNudgers(docs, done, arrivedAt);
    docs.addToLedger({ memberId: member.id, date: completion.date, figure: 'done', amount: 1 });
    if (stored.state === 'failed') {
      const date = dateAt(member, stored.deadline);
      docs.addToLedger({ memberId: member.id, date, figure: 'failed', amount: -1 });
    }
  },
});
