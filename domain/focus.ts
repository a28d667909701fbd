import { z } from 'zod/v3';

import { idField, instantField, uuidField } from './fields';
import { MAX_FOCUS_MINUTES, MIN_FOCUS_MINUTES } from './limits';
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
});

export type FocusSession = z.infer<typeof focusSessionSchema>;

/** With what is added once it has ended. `tallied` says that its minutes are in the ledger. */
export type StoredFocusSession = FocusSession & { photo?: Photo; usedAsProof?: true; tallied?: true };

export const shiftSession = (session: FocusSession, by: number): FocusSession => ({
  ...session,
  startedAt: session.startedAt + by,
  endedAt: session.endedAt === null ? null : session.endedAt + by,
});
