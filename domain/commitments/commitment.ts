import type { z } from 'zod/v3';

import { EDIT_WINDOW, MAX_DEADLINE_LEAD, MIN_DEADLINE_LEAD } from '../input/limits';
import type { RefusalCode } from '../input/refusals';
import { type Access, hasBlocked, type Visibility } from '../social/access';
import type { Emoji } from '../social/thread';
import { type LocalDate, MINUTE } from '../time';
import type { Photo } from './photo';
import type { commitmentTermsSchema, shownCommitmentSchema } from './schemas';

/** A completion. The server keeps a copy on its commitment, so a feed card costs one read. */
export type Completion = {
  id: string;
  caption: string;
  context: string;
  photo: Photo | null;
  /** It had a photo, which was taken down. */
  photoRemoved?: true;
  focusSessionId: string | null;
  focusMinutes: number | null;
  completedAt: number;
  /** The day that it counts for. */
  date: LocalDate;
  /** Made in time, but received after the deadline. */
  syncedLate: boolean;
};

/** Where a weekly target stands. */
export type Week = {
  target: number;
  /** The dates that have counted, up to and including this occurrence's own. */
  keptOn: LocalDate[];
  /** The dates that the member has for it: not those before joining, paused or away. */
  days: LocalDate[];
};

export type Commitment = {
  id: string;
  ownerId: string;
  title: string;
  note: string;
  deadline: number;
  visibility: Visibility;
  requiresProof: boolean;
  state: 'open' | 'done' | 'failed';
  createdAt: number;
  /** The moment of completion, or the deadline that was missed. */
  resolvedAt: number | null;
  /** When its deadline warning is due. Null once it has gone, or if there is to be none. */
  warnAt: number | null;

  groupId: string | null;
  recurringId: string | null;
  /** For an occurrence: the end of its owner's day. */
  dayEndsAt: number | null;
  /** For a session-based occurrence: the shortest focus session that completes it. */
  focusMinutes: number | null;
  /** For an occurrence of a weekly target. */
  week?: Week;
  /** For an occurrence: when its rule was made, which orders those that are due together. */
  ruleCreatedAt?: number;

  completion: Completion | null;
  reactions: Record<string, Emoji>;
  commentCount: number;
  /** Each comment's author, by the comment's id. Comments stored in format 1 are counted but not listed. */
  commentAuthors?: Record<string, string>;
  nudgerIds: string[];

  /** When its owner's focus session on it ends, from that session's start until word of its end arrives. */
  focusUntil?: number | null;
  /** The friends who are focusing along. */
  joinerIds?: string[];
};

/** What the owner chooses in the editor. */
export type CommitmentTerms = z.infer<typeof commitmentTermsSchema>;

export type ShownCommitment = z.infer<typeof shownCommitmentSchema>;

const SHORTEST_LEAD_MINUTES = 60;

/** The chosen lead if it is still ahead at `now`, failing that the shortest, and failing that no warning. */
export const warningTime = (deadline: number, leadMinutes: number, now: number) =>
  [leadMinutes, SHORTEST_LEAD_MINUTES].map((lead) => deadline - lead * MINUTE).find((at) => at > now) ?? null;

export function openCommitment(
  fields: Pick<Commitment, 'id' | 'ownerId' | 'createdAt' | keyof CommitmentTerms>,
  warnLeadMinutes = SHORTEST_LEAD_MINUTES,
): Commitment {
  const { id, ownerId, createdAt, title, note, deadline, visibility, requiresProof } = fields;
  return {
    id,
    ownerId,
    createdAt,
    title,
    note,
    deadline,
    visibility,
    requiresProof,
    state: 'open',
    resolvedAt: null,
    warnAt: warningTime(deadline, warnLeadMinutes, createdAt),
    groupId: null,
    recurringId: null,
    dayEndsAt: null,
    focusMinutes: null,
    completion: null,
    reactions: {},
    commentCount: 0,
    nudgerIds: [],
  };
}

export const editedFields = (changes: Partial<CommitmentTerms>, warnLeadMinutes: number, now: number) =>
  changes.deadline === undefined
    ? changes
    : { ...changes, warnAt: warningTime(changes.deadline, warnLeadMinutes, now) };

/** All that a ledger, a standing and a track record need of a commitment, beside its outcome. */
export const TALLIED_FIELDS = ['id', 'ownerId', 'groupId', 'recurringId', 'deadline', 'week'] as const;

export type Tallied = Pick<Commitment, (typeof TALLIED_FIELDS)[number]>;

export type TalliedOutcome = Tallied &
  Pick<Commitment, 'state' | 'resolvedAt'> &
  Partial<Pick<Commitment, 'completion'>>;

export const failedFields = ({ deadline }: Pick<Commitment, 'deadline'>) =>
  ({ state: 'failed', resolvedAt: deadline, warnAt: null }) as const;

export const doneFields = (completion: Completion) =>
  ({ state: 'done', resolvedAt: completion.completedAt, warnAt: null, completion }) as const;

/** From its deadline on a commitment is failed, whether or not the minute job has said so yet. */
export const asOf = (commitment: Commitment, now: number): Commitment =>
  commitment.state === 'open' && now >= commitment.deadline
    ? { ...commitment, ...failedFields(commitment) }
    : commitment;

const firstMade = ({ ruleCreatedAt, createdAt }: Commitment) => ruleCreatedAt ?? createdAt;

/** Soonest first. Those that are due together keep the order in which they, or their rules, were made. */
export const byDeadline = (a: Commitment, b: Commitment) =>
  a.deadline - b.deadline || firstMade(a) - firstMade(b) || (a.id < b.id ? -1 : 1);

export function deadlineRefusal(deadline: number, now: number): RefusalCode | null {
  if (deadline - now <= MIN_DEADLINE_LEAD) return 'deadline-too-soon';
  return deadline - now > MAX_DEADLINE_LEAD ? 'deadline-too-far' : null;
}

/** A deadline that was chosen on a wrong clock stands if it can, and else moves with the clock. */
export function shiftDeadline<Terms extends { deadline?: number }>(terms: Terms, by: number, madeAt: number) {
  const { deadline } = terms;
  return deadline !== undefined && deadlineRefusal(deadline, madeAt)
    ? { ...terms, deadline: deadline + by }
    : terms;
}

/** Why the commitment can be neither edited nor deleted. */
export function changeRefusal(commitment: Commitment, now: number): RefusalCode | null {
  const { state, recurringId } = asOf(commitment, now);
  if (state !== 'open') return state === 'done' ? 'already-done' : 'deadline-passed';
  return recurringId ? 'occurrence-fixed' : null;
}

export const inEditWindow = ({ createdAt }: Commitment, now: number) => now - createdAt <= EDIT_WINDOW;

/** Whether deleting it tells those who nudged, reacted or commented. */
export const deletionIsTold = (commitment: Commitment, now: number) =>
  commitment.visibility === 'peers' && !inEditWindow(commitment, now);

/** False for a thread with comments from format 1, whose authors only the comments themselves name. */
export const listsEveryComment = ({ commentAuthors = {}, commentCount }: Commitment) =>
  Object.keys(commentAuthors).length >= commentCount;

/** How many comments its thread shows to a member. Undefined where only reading them can tell. */
export function commentCountFor(access: Access, commitment: Commitment) {
  if (access.blockedIds.length > 0 && !listsEveryComment(commitment)) return undefined;
  const hidden = Object.values(commitment.commentAuthors ?? {}).filter((id) => hasBlocked(access, id));
  return commitment.commentCount - hidden.length;
}

/** Those of the terms that differ from the commitment's. */
export const changedTerms = (
  commitment: Commitment,
  terms: Partial<CommitmentTerms>,
): Partial<CommitmentTerms> =>
  Object.fromEntries(
    Object.entries(terms).filter(([name, value]) => commitment[name as keyof CommitmentTerms] !== value),
  );

export function editRefusal(
  commitment: Commitment,
  changes: Partial<CommitmentTerms>,
  now: number,
): RefusalCode | null {
  const refusal = changeRefusal(commitment, now);
  if (refusal) return refusal;
  if (!inEditWindow(commitment, now) && Object.keys(changes).some((name) => name !== 'note')) {
    return 'edit-window-closed';
  }
  return changes.deadline === undefined ? null : deadlineRefusal(changes.deadline, now);
}

export function proofRefusal(
  { requiresProof, focusMinutes }: Pick<Commitment, 'requiresProof' | 'focusMinutes'>,
  proof: { hasPhoto: boolean; sessionMinutes: number | null },
): RefusalCode | null {
  if (focusMinutes !== null && (proof.sessionMinutes ?? 0) < focusMinutes) return 'session-missing';
  return requiresProof && !proof.hasPhoto && proof.sessionMinutes === null ? 'proof-missing' : null;
}
