import { randomUUID } from 'node:crypto';

import type { Intent } from '@/domain/actions';
import { type Commitment, type CommitmentTerms, openCommitment } from '@/domain/commitments/commitment';
import type { FocusSession } from '@/domain/commitments/focus';
import type { RuleTerms } from '@/domain/recurrence/rule';
import type { Emoji } from '@/domain/social/thread';
import { HOUR } from '@/domain/time';

import { sampleCommitment, sampleTerms } from './domainSamples';

// What a device sends for each tap. Each takes its subject as that device showed it.

/** A commitment that only its owner's device has so far. It is due in an hour. */
export const unsent = (owner: { id: string }, createdAt: number, fields?: Partial<Commitment>) =>
  openCommitment(
    sampleCommitment({
      id: randomUUID(),
      ownerId: owner.id,
      createdAt,
      deadline: createdAt + HOUR,
      ...fields,
    }),
  );

export const create = (commitment: Commitment): Intent<'create'> & { madeAt: number } => ({
  kind: 'create',
  payload: { commitmentId: commitment.id, terms: commitment as CommitmentTerms },
  madeAt: commitment.createdAt,
});

export const edit = (commitment: Commitment, changes: Partial<CommitmentTerms>): Intent<'edit'> => ({
  kind: 'edit',
  payload: { commitment, changes },
});

export const remove = ({ id }: { id: string }): Intent<'delete'> => ({
  kind: 'delete',
  payload: { commitment: sampleCommitment({ id }) },
});

export const complete = (
  commitment: Commitment,
  fields?: Partial<Intent<'complete'>['payload']>,
): Intent<'complete'> => ({
  kind: 'complete',
  payload: {
    commitment,
    completionId: randomUUID(),
    caption: '',
    context: '',
    photo: null,
    session: null,
    ...fields,
  },
});

export const react = (post: Commitment, emoji: Emoji | null): Intent<'react'> => ({
  kind: 'react',
  payload: { post, emoji },
});

export const comment = (
  post: Commitment,
  body = 'Go!',
  commentId: string = randomUUID(),
): Intent<'comment'> => ({
  kind: 'comment',
  payload: { post, commentId, body },
});

export const uncomment = (post: Commitment, commentId: string): Intent<'uncomment'> => ({
  kind: 'uncomment',
  payload: { post, commentId },
});

export const mute = (post: Commitment, muted = true): Intent<'mute'> => ({
  kind: 'mute',
  payload: { post, muted },
});

export const removePhoto = (post: Commitment, photoKey: string): Intent<'removePhoto'> => ({
  kind: 'removePhoto',
  payload: { post, photoKey },
});

export const startedSession = (owner: { id: string }, startedAt: number, fields?: object): FocusSession => ({
  id: randomUUID(),
  ownerId: owner.id,
  commitmentId: null,
  plannedMinutes: 25,
  startedAt,
  endedAt: null,
  state: 'running',
  ...fields,
});

export const focus = (session: FocusSession): Intent<'focus'> => ({ kind: 'focus', payload: { session } });

export const photoAt = (key: string) => ({ key, width: 1, height: 1 });

export const sessionPhoto = (sessionId: string, key: string): Intent<'sessionPhoto'> => ({
  kind: 'sessionPhoto',
  payload: { sessionId, photo: photoAt(key) },
});

/** A change to a rule, from a form that opened on the sample terms with `shown` over them. */
export const ruleEdit = (ruleId: string, changes: Partial<RuleTerms>, shown?: Partial<RuleTerms>) => ({
  ruleId,
  versionId: randomUUID(),
  shown: sampleTerms(shown),
  terms: sampleTerms({ ...shown, ...changes }),
});

export const changeRoutine = (...change: Parameters<typeof ruleEdit>): Intent<'saveRoutine'> => ({
  kind: 'saveRoutine',
  payload: ruleEdit(...change),
});

export const rename = (displayName: string): Intent<'rename'> => ({
  kind: 'rename',
  payload: { displayName },
});

export const madeAt = <Made extends Intent>(instant: number, intent: Made) => ({
  ...intent,
  madeAt: instant,
});

/** The intent with fields in its payload that the app would never put there. */
export const forged = (intent: Intent, fields: object) =>
  ({ ...intent, payload: { ...intent.payload, ...fields } }) as Intent;
