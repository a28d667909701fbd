import { Refusal } from '@/domain/input/refusals';
import { type Access, canSee } from '@/domain/social/access';
import { paths } from '@/domain/store/paths';

import type { Handler } from '../../platform/module';
import { type Reader, transact } from '../../platform/store';
import { mailReport } from './mailReport';
import { type Report, reports } from './reports';

type Reported = Pick<Report, 'reportedId' | 'personIds' | 'content'>;

async function readTarget(tx: Reader, access: Access, target: Report['target']): Promise<Reported> {
  if (target.kind === 'person') {
    const profile = await tx.get(paths.profiles.doc(target.personId));
    if (!profile) throw new Refusal('person-gone');
    const { id, handle, displayName, avatarKey } = profile;
    return { reportedId: id, personIds: [id], content: { handle, displayName, avatarKey } };
  }

  const commitment = await tx.get(paths.commitments.doc(target.commitmentId));
  if (!commitment || !canSee(access, commitment)) throw new Refusal('commitment-gone');
  const { id, ownerId, title, note, completion } = commitment;
  if (target.kind === 'post') {
    const { caption = null, context = null, photo = null } = completion ?? {};
    const content = { title, note, caption, context, photoKey: photo && photo.key };
    return { reportedId: ownerId, personIds: [ownerId], content };
  }

  const comment = await tx.get(paths.comments(id).doc(target.commentId));
  if (!comment) throw new Refusal('commitment-gone', 'That comment has been deleted.');
  return {
    reportedId: comment.userId,
    personIds: [comment.userId, ownerId],
    content: { comment: comment.body },
  };
}

export const report: Handler<'report'> = async (ctx, { reportId, ...complaint }) => {
  const { db, uid, access, now } = ctx;
  const id = `${uid}_${reportId}`;
  await transact(db, async (tx) => {
    if (await tx.get(reports.doc(id))) return;
    const reported = await readTarget(tx, access, complaint.target);
    if (reported.reportedId === uid) throw new Refusal('own-handle');
    const stored: Report = {
      id,
      ...complaint,
      ...reported,
      reporterId: uid,
      personIds: [uid, ...reported.personIds],
      createdAt: now,
    };
    tx.set(reports.doc(id), stored);
    mailReport(tx, ctx, stored);
  });
};
