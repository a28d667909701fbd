import type { CommandInput } from '@/domain/commands';
import type { Commitment } from '@/domain/commitment';
import { proofRefusal, sessionEnd, sessionProves } from '@/domain/completion';
import type { StoredFocusSession } from '@/domain/focus';
import { paths } from '@/domain/paths';
import type { Photo } from '@/domain/photo';
import { Refusal } from '@/domain/refusals';

import { photoOf } from '../photos/attachUpload';
import type { Reader } from '../store/reader';
import type { Writer } from '../store/transact';
import { lastProofSessionBefore } from './queries';

type Proof = { photo: Photo | null; session: StoredFocusSession | null };

async function freePhoto(read: Reader, key: string, { ownerId }: Commitment): Promise<Photo | null> {
  const record = await read.get(paths.photos.doc(key));
  const free = record?.ownerId === ownerId && (record.use === null || record.use.kind === 'session');
  return free ? photoOf(record) : null;
}

async function provingSession(read: Reader, id: string, commitment: Commitment, completedAt: number) {
  const session = await read.get(paths.focusSessions.doc(id));
  if (!session || !sessionProves(session, commitment, completedAt)) return null;
  // Sessions used as proof never overlap, so only the last to start before this one ends can reach into it.
  const [neighbour] = await read.list(lastProofSessionBefore(session.ownerId, sessionEnd(session)));
  return neighbour && sessionEnd(neighbour) > session.startedAt ? null : session;
}

/** What of the offered proof holds. The rest is left out, and is refused only if the commitment needs it. */
export async function acceptProof(
  read: Reader,
  commitment: Commitment,
  { photoKey, focusSessionId, completedAt }: CommandInput<'complete'>,
): Promise<Proof> {
  const [photo, session] = await Promise.all([
    photoKey ? freePhoto(read, photoKey, commitment) : null,
    focusSessionId ? provingSession(read, focusSessionId, commitment, completedAt) : null,
  ]);
  const refusal = proofRefusal(commitment, {
    hasPhoto: photo !== null,
    sessionMinutes: session?.plannedMinutes ?? null,
  });
  if (!refusal) return { photo, session };
  if (focusSessionId && !session) throw new Refusal('session-unfit');
  throw new Refusal(photoKey && refusal === 'proof-missing' ? 'photo-missing' : refusal);
}

export function spendProof(write: Writer, commitmentId: string, { photo, session }: Proof) {
  if (photo) {
    write.update(paths.photos.doc(photo.key), { use: { kind: 'proof', commitmentId }, expiresAt: null });
  }
  if (session) write.update(paths.focusSessions.doc(session.id), { usedAsProof: true });
}
