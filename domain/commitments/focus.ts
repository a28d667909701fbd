import { z } from 'zod/v3';

import { idField, instantField, uuidField } from '../input/fields';
import { MAX_FOCUS_MINUTES, MIN_FOCUS_MINUTES } from '../input/limits';
import { MINUTE } from '../time';
import type { Commitment } from './commitment';
import type { Photo } from './photo';

const LENGTH_HINT = `Choose ${MIN_FOCUS_MINUTES} to ${MAX_FOCUS_MINUTES} whole minutes.`;

export const focusMinutesField = z
  .number({ message: LENGTH_HINT })
  .int(LENGTH_HINT)
  .min(MIN_FOCUS_MINUTES, LENGTH_HINT)
  .max(MAX_FOCUS_MINUTES, LENGTH_HINT);

export const focusSessionSchema = z.object({
  id: uuidField,
  ownerId: idField,
  commitmentId: idField.nullable(),
  plannedMinutes: focusMinutesField,
  startedAt: instantField,
  /** For a finished session, exactly its planned minutes after the start. */
  endedAt: instantField.nullable(),
  state: z.enum(['running', 'finished', 'interrupted', 'abandoned']),
  /**
   * The commitment whose audience is told of it: the linked one if that was shown as shared, or the friend's
   * that was joined. Only the device keeps this.
   */
  shownOn: idField.optional(),
});

export type FocusSession = z.infer<typeof focusSessionSchema>;

/** With what is added once it has ended. `tallied` says that its minutes are in the ledger. */
export type StoredFocusSession = FocusSession & { photo?: Photo; usedAsProof?: true; tallied?: true };

export const shiftSession = (session: FocusSession, by: number): FocusSession => ({
  ...session,
  startedAt: session.startedAt + by,
  endedAt: session.endedAt === null ? null : session.endedAt + by,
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
