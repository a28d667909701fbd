import { z } from 'zod/v3';

import { photoId, photoKeyField } from '../commitments/photo';
import { Refusal } from '../input/refusals';
import type { ChangeSet } from '../store/changeSet';
import { paths } from '../store/paths';
import { defineAction } from './defineAction';
import { withdrawPhoto } from './effects';
import { onPost, postField } from './lookups';
import { announceTakeDown } from './takeDowns';

/** Takes a post's photo down if it has one, and tells the devices that may hold a copy. The outcome stands. */
export function takePhotoDown(docs: ChangeSet, commitmentId: string, now: number) {
  const path = paths.commitments.doc(commitmentId);
  const commitment = docs.get(path);
  if (!commitment?.completion?.photo) return;

  const completion = { ...commitment.completion, photo: null, photoRemoved: true as const };
  docs.update(path, { completion });
  docs.set(paths.completions(commitmentId).doc(completion.id), completion);
  withdrawPhoto(docs, commitment.completion.photo.key, now);
  announceTakeDown(docs, commitment, now);
}

export const removePhoto = defineAction({
  // It names the photo, since the completion that stands may turn out to be another device's.
  schema: z.object({ post: postField, photoKey: photoKeyField }),
  quota: [50, 'removed photos'],
  ...onPost,

  apply(docs, { post, photoKey }, { member, arrivedAt }) {
    // Its completion may have landed elsewhere than the device showed, such as on a later turn of the week.
    const use = docs.get(paths.photos.doc(photoKey))?.use;
    const id = use?.kind === 'proof' ? use.commitmentId : post.id;
    const commitment = docs.get(paths.commitments.doc(id));
    if (commitment?.ownerId !== member.id) throw new Refusal('commitment-gone');
    if (commitment.completion?.photo?.key !== photoKey) return;
    takePhotoDown(docs, id, arrivedAt);
    // A second upload of it may still be on its way, from another tab or from the background.
    docs.set(paths.tombstones(member.id).doc(photoId(photoKey)), { id: photoId(photoKey) });
  },
});
