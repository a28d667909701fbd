import { paths } from '@/domain/paths';
import { Refusal } from '@/domain/refusals';

import { transact } from '../store/transact';
import type { Handler } from '../subject';
import { attachUpload, photoOf } from './attachUpload';

export const attachSessionPhoto: Handler<'attachSessionPhoto'> = ({ db, uid }, { sessionId, photoKey }) =>
  transact(db, async (tx) => {
    const sessionPath = paths.focusSessions.doc(sessionId);
    const [session, record] = await tx.getAll(sessionPath, paths.photos.doc(photoKey));
    if (session?.ownerId !== uid || session.state !== 'finished') {
      throw new Refusal('not-allowed', 'Only a focus session that you finished can have a photo.');
    }
    if (session.photo?.key === photoKey) return;
    if (session.photo) throw new Refusal('not-allowed', 'That focus session already has a photo.');

    // The photo that proves the session's commitment stays a proof, and keeps that audience.
    const provesItsCommitment =
      record?.ownerId === uid &&
      record.use?.kind === 'proof' &&
      record.use.commitmentId === session.commitmentId;
    const photo = provesItsCommitment ? photoOf(record) : attachUpload(tx, uid, record, { kind: 'session' });
    tx.update(sessionPath, { photo });
  });
