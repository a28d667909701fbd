import { type ActiveMember, dateAt } from '../accounts/account';
import type { Commitment, TalliedOutcome } from '../commitments/commitment';
import { missCount } from '../commitments/week';
import { MIN_DEADLINE_LEAD } from '../input/limits';
import {
  dayOccurrence,
  occurrenceOn,
  occurrencesBetween,
  parseOccurrenceId,
  sundayOf,
  turnAfter,
  weekOccurrence,
} from '../recurrence/occurrences';
import { EARLIEST_STORED, type RecurringRule } from '../recurrence/rule';
import {
  emptyTrackRecord,
  type Keeper,
  type TrackRecord,
  trackRecordId,
  withMark,
  withOutcome,
  withOutcomesOf,
} from '../recurrence/trackRecord';
import type { ChangeSet, Documents } from '../store/changeSet';
import { paths } from '../store/paths';
import { occurrencesOf } from '../store/queries';
import { datesFrom, dayEnd, daysBetween, localDate } from '../time';
import { dropCommitment, hastenSweep, withThreadOf } from './effects';
import { storedTurns } from './lookups';

// How a member's stored occurrences, and their track record, are kept as their rules would have them.

/** The instant from which a change counts, and the present. */
export type Span = {
  since: number;
  now: number;
  /** What was stored before the changes that came with this one, which may have withdrawn an occurrence. */
  committed?: Documents;
};

export const nextMidnight = ({ timezone }: ActiveMember, now: number) =>
  dayEnd(localDate(now, timezone), timezone);

/** The job may have opened a member's next day while a request was on its way. */
const openedThrough = ({ dayDueAt }: ActiveMember, now: number) => Math.max(now, (dayDueAt ?? now) - 1);

/** The member's dates from an instant to the last that may have occurrences. */
export function datesSince(member: ActiveMember, since: number, now: number) {
  // A switch of zone can make the later instant the earlier date.
  const [first, last] = [since, now + EARLIEST_STORED].map((instant) => dateAt(member, instant)).sort();
  return datesFrom(first!, daysBetween(first!, last!) + 1);
}

export function changeTrackRecord(
  docs: ChangeSet,
  keeper: Keeper,
  change: (was: TrackRecord) => TrackRecord,
) {
  const path = paths.trackRecords.doc(trackRecordId(keeper));
  const record =
    docs.get(path) ??
    withOutcomesOf(
      emptyTrackRecord(keeper),
      docs.list(occurrencesOf(keeper.ruleId, keeper.ownerId, keeper.groupId)),
    );
  docs.set(path, change(record));
}

/** A one-off has no track record. */
export function trackOutcome(docs: ChangeSet, outcome: TalliedOutcome) {
  const { recurringId: ruleId, ownerId, groupId } = outcome;
  if (ruleId) changeTrackRecord(docs, { ruleId, ownerId, groupId }, (was) => withOutcome(was, outcome));
}

/** Leaves a failed occurrence counted as only so many misses. */
function reduceMisses(docs: ChangeSet, member: ActiveMember, failed: Commitment, to: number) {
  const { ruleId, date } = parseOccurrenceId(failed.id)!;
  const amount = to - missCount(failed);
  docs.addToLedger({ memberId: member.id, date: dateAt(member, failed.deadline), figure: 'failed', amount });
  changeTrackRecord(docs, { ...failed, ruleId }, (was) => withMark(was, date, 'missed', to));
}

function withTermsOf(revised: Commitment, stored: Commitment): Commitment {
  const { title, note, deadline, requiresProof, visibility, focusMinutes, week } = revised;
  const { warnAt } = deadline === stored.deadline ? stored : revised;
  const terms = { title, note, deadline, warnAt, requiresProof, visibility, focusMinutes };
  return withThreadOf(stored, { ...stored, ...terms, ...(week && { week }) });
}

/** What a rule gave for a day or a week, and what it gives now. */
type Revision = [before: Commitment | null, after: Commitment | null];

/** Brings what is stored of one day or week into line. What is done stays. */
function mend(docs: ChangeSet, member: ActiveMember, [before, after]: Revision, span: Span) {
  if (JSON.stringify(before) === JSON.stringify(after)) return;
  const { since, now, committed } = span;
  const pathOf = ({ id }: Commitment) => paths.commitments.doc(id);
  function make(made: Commitment) {
    // One that was withdrawn a moment ago may have left private comments, which this one would take over.
    const isPrivate = docs.get(paths.threadSweeps.doc(made.id))?.isPrivate;
    const occurrence = withThreadOf(committed?.get(pathOf(made)), made);
    docs.set(pathOf(made), isPrivate ? { ...occurrence, visibility: 'private' } : occurrence);
    hastenSweep(docs, made.id, now);
  }

  const stored = storedTurns(docs, (after ?? before)!.id).at(-1);
  if (!stored) {
    if (after && !before && after.createdAt <= openedThrough(member, now)) make(after);
    return;
  }
  if (stored.deadline <= since) return;

  const owed = after && stored.week ? turnAfter(stored.week.keptOn, after) : after;
  if (stored.state === 'done') {
    // A target that had been met has grown again.
    if (owed?.week && owed.deadline - now > MIN_DEADLINE_LEAD) make(owed);
  } else if (!owed) {
    dropCommitment(docs, stored, now);
    if (stored.state === 'failed') reduceMisses(docs, member, stored, 0);
  } else if (stored.state === 'open') {
    docs.set(pathOf(stored), withTermsOf(owed, stored));
  } else if (missCount(owed) < missCount(stored)) {
    docs.update(pathOf(stored), { week: owed.week });
    reduceMisses(docs, member, stored, missCount(owed));
  }
}

type Situation = { rule: RecurringRule; member: ActiveMember };

/** Mends a member's occurrences after a change to a rule, or to their own time away. */
export function mendOccurrences(docs: ChangeSet, before: Situation, after: Situation, span: Span) {
  const dates = datesSince(after.member, span.since, span.now);
  const through = openedThrough(after.member, span.now);
  const compare = (give: (situation: Situation) => Commitment | null) =>
    mend(docs, after.member, [give(before), give(after)], span);

  for (const date of dates) compare(({ rule, member }) => dayOccurrence(date, rule, member));
  for (const sunday of new Set(dates.map(sundayOf))) {
    compare(({ rule, member }) => weekOccurrence(sunday, rule, member, through));
  }
}

/** Stores the occurrences that have appeared in a span, and gives a week under way the terms of its new day. */
export function makeOccurrences(docs: ChangeSet, rule: RecurringRule, member: ActiveMember, span: Span) {
  for (const occurrence of occurrencesBetween([rule], member, span.since, openedThrough(member, span.now))) {
    const path = paths.commitments.doc(occurrence.id);
    if (occurrence.week) {
      const earlier = occurrenceOn(occurrence.week.days.at(-1)!, rule, member, span.since - 1);
      mend(docs, member, [earlier, occurrence], span);
    } else if (!docs.get(path)) {
      docs.set(path, occurrence);
    }
  }
}
