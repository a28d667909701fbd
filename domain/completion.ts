import { z } from 'zod/v3';

import type { Commitment } from './commitment';
import { optionalText } from './fields';
import type { FocusSession } from './focus';
import { SYNC_WINDOW, TEXT_LIMITS } from './limits';
import type { RefusalCode } from './refusals';
import { MINUTE } from './time';

export const completionWordsSchema = z.object({
  caption: optionalText('caption', TEXT_LIMITS.caption),
  context: optionalText('context', TEXT_LIMITS.context),
});

/** When a completion happened. The commitment is done if this is before its deadline. */
export function completionMoment({ createdAt }: Commitment, deviceTime: number, arrival: number): number {
  const claimed = arrival - deviceTime <= SYNC_WINDOW ? deviceTime : arrival;
  return Math.min(Math.max(claimed, createdAt), arrival);
}

export const sessionEnd = ({
  startedAt,
  plannedMinutes,
}: Pick<FocusSession, 'startedAt' | 'plannedMinutes'>) => startedAt + plannedMinutes * MINUTE;

/** The server also checks that it overlaps no other session used as proof. */
export const sessionProves = (session: FocusSession, commitment: Commitment, completedAt: number) =>
  session.state === 'finished' &&
  session.ownerId === commitment.ownerId &&
  session.commitmentId === commitment.id &&
  session.startedAt >= commitment.createdAt &&
  sessionEnd(session) <= completedAt;

export function proofRefusal(
  { requiresProof, focusMinutes }: Commitment,
  proof: { hasPhoto: boolean; sessionMinutes: number | null },
): RefusalCode | null {
  if (focusMinutes !== null && (proof.sessionMinutes ?? 0) < focusMinutes) return 'session-missing';
  return requiresProof && !proof.hasPhoto && proof.sessionMinutes === null ? 'proof-missing' : null;
}
