import type { Preferences } from '@/domain/accounts/account';
import type { Intent } from '@/domain/actions';
import type { Commitment, CommitmentTerms, Completion } from '@/domain/commitments/commitment';
import type { FocusSession } from '@/domain/commitments/focus';
import type { Photo } from '@/domain/commitments/photo';
import type { RuleVersion } from '@/domain/recurrence/rule';
import type { Comment, Emoji } from '@/domain/social/thread';
import { MINUTE } from '@/domain/time';

import type { QueuedAction } from './queuedAction';

type Format1Payloads = {
  create: { commitment: Commitment & CommitmentTerms };
  edit: { commitment: Commitment; changes: Partial<CommitmentTerms> };
  delete: { commitment: Commitment };
  complete: { commitment: Commitment; completion: Completion };
  react: { commitmentId: string; ownerId?: string; emoji: Emoji | null };
  comment: { commitmentId: string; comment: Comment };
  uncomment: { commitmentId: string; commentId: string };
  focus: { session: FocusSession };
  sessionPhoto: { sessionId: string; photo: Photo };
  saveRoutine: { ruleId: string; version: RuleVersion };
  endRoutine: { ruleId: string };
  rename: { displayName: string };
  prefer: { changes: Partial<Preferences> };
};

type Format1Action = { id: string; createdAt: number; attempts: number; delivered: boolean } & {
  [Kind in keyof Format1Payloads]: { kind: Kind; payload: Format1Payloads[Kind] };
}[keyof Format1Payloads];

const postOf = (id: string, ownerId: string | null = null) => ({ id, ownerId, visibility: 'peers' as const });

/** Format 1 names a session by its id and length. The server reads only the id. */
function sessionOf({ id: commitmentId, ownerId }: Commitment, completion: Completion): FocusSession | null {
  const { focusSessionId: id, focusMinutes: plannedMinutes, completedAt: endedAt } = completion;
  if (!id || !plannedMinutes) return null;
  const startedAt = endedAt - plannedMinutes * MINUTE;
  return { id, ownerId, commitmentId, plannedMinutes, startedAt, endedAt, state: 'finished' };
}

function intentOf(action: Format1Action): Intent & { madeAt?: number } {
  const { kind, payload } = action;
  switch (kind) {
    case 'create': {
      const { id, createdAt, title, note, deadline, visibility, requiresProof } = payload.commitment;
      const terms = { title, note, deadline, visibility, requiresProof };
      return { kind, payload: { commitmentId: id, terms }, madeAt: createdAt };
    }
    case 'complete': {
      const { commitment, completion } = payload;
      const { id: completionId, caption, context, photo, completedAt } = completion;
      const session = sessionOf(commitment, completion);
      return {
        kind,
        payload: { commitment, completionId, caption, context, photo, session },
        madeAt: completedAt,
      };
    }
    case 'react':
      return { kind, payload: { post: postOf(payload.commitmentId, payload.ownerId), emoji: payload.emoji } };
    case 'comment': {
      const { id: commentId, body } = payload.comment;
      return { kind, payload: { post: postOf(payload.commitmentId), commentId, body } };
    }
    case 'uncomment':
      return { kind, payload: { post: postOf(payload.commitmentId), commentId: payload.commentId } };
    case 'saveRoutine': {
      const { id: versionId, savedAt, ...terms } = payload.version;
      return { kind, payload: { ruleId: payload.ruleId, versionId, shown: null, terms }, madeAt: savedAt };
    }
    default:
      return { kind, payload } as Intent;
  }
}

function fromFormat1(action: Format1Action): QueuedAction {
  const { id, createdAt, attempts, delivered } = action;
  return {
    id,
    madeAt: createdAt,
    ...intentOf(action),
    position: createdAt,
    sent: attempts > 0,
    ...(delivered && { verdict: { status: 'applied', arrivedAt: createdAt } }),
  };
}

export const QUEUE_MIGRATIONS = [fromFormat1];
