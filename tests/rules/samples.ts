import { randomUUID } from 'node:crypto';

import { type Commitment, openCommitment } from '@/domain/commitment';
import type { FocusSession } from '@/domain/focus';
import type { Comment } from '@/domain/thread';
import { DAY, HOUR } from '@/domain/time';

// Documents as the owner's device writes them.

export function sampleCommitment(fields: Partial<Parameters<typeof openCommitment>[0]> = {}): Commitment {
  const { createdAt = Date.now() } = fields;
  return openCommitment({
    id: randomUUID(),
    ownerId: 'owner',
    title: 'Read a chapter',
    note: '',
    visibility: 'peers',
    requiresProof: false,
    createdAt,
    deadline: createdAt + DAY,
    ...fields,
  });
}

export const sampleComment = (commitmentId: string, fields?: Partial<Comment>): Comment => ({
  id: randomUUID(),
  commitmentId,
  userId: 'owner',
  body: 'Well done',
  createdAt: Date.now(),
  ...fields,
});

export const sampleSession = (fields?: Partial<FocusSession>): FocusSession => ({
  id: randomUUID(),
  ownerId: 'owner',
  commitmentId: null,
  plannedMinutes: 25,
  startedAt: Date.now() - HOUR,
  endedAt: null,
  state: 'running',
  ...fields,
});
