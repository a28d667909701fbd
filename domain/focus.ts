import { z } from 'zod/v3';

import { MAX_FOCUS_MINUTES, MIN_FOCUS_MINUTES } from './limits';
import type { Photo } from './photo';

export type FocusSession = {
  id: string;
  ownerId: string;
  commitmentId: string | null;
  plannedMinutes: number;
  startedAt: number;
  /** For a finished session, exactly its planned minutes after the start. */
  endedAt: number | null;
  state: 'running' | 'finished' | 'interrupted' | 'abandoned';
};

/** With the fields that only the server adds. */
export type StoredFocusSession = FocusSession & { photo?: Photo; usedAsProof?: true; tallied?: true };

const LENGTH_HINT = `Choose ${MIN_FOCUS_MINUTES} to ${MAX_FOCUS_MINUTES} whole minutes.`;

export const focusMinutesField = z
  .number({ message: LENGTH_HINT })
  .int(LENGTH_HINT)
  .min(MIN_FOCUS_MINUTES, LENGTH_HINT)
  .max(MAX_FOCUS_MINUTES, LENGTH_HINT);
