import { z } from 'zod/v3';

import type { Commitment } from './commitment';
import { optionalText } from './fields';
import type { FocusSession } from './focus';
import { TEXT_LIMITS } from './limits';
import type { RefusalCode } from './refusals';
import { MINUTE } from './time';

export const completionWordsSchema = z.object({
  caption: optionalText('caption', TEXT_LIMITS.caption),
  context: optionalText('context', TEXT_LIMITS.context),
});

export const sessionEnd = ({
  startedAt,
  plannedMinutes,
}: Pick<FocusSession, 'startedAt' | 'plannedMinutes'>) => startedAt + plannedMinutes * MINUTE;

/** It must also overlap no other session used as proof. */
export const sessionProves = (session: FocusSession, commitment: Commitment, completedAt: number) =>
  session.state === 'finished' &&
  session.ownerId === commitment.ownerId &&
  session.commitmentId === commitment.id &&
  session.startedAt >= commitment.createdAt &&
  sessionEnd(session) <= completedAt;

export const sessionsOverlap = (one: FocusSession, other: FocusSession) =>
  one.startedAt < sessionEnd(other) && other.startedAt < sessionEnd(one);

export function proofRefusal(
  { requiresProof, focusMinutes }: Pick<Commitment, 'requiresProof' | 'focusMinutes'>,
  proof: { hasPhoto: boolean; sessionMinutes: number | null },
): RefusalCode | null {
  if (focusMinutes !== null && (proof.sessionMinutes ?? 0) < focusMinutes) return 'session-missing';
  return requiresProof && !proof.hasPhoto && proof.sessionMinutes === null ? 'proof-missing' : null;
}
