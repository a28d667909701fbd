import { z } from 'zod/v3';

import { photoSchema } from '../commitments/photo';
import { uuidField } from '../input/fields';
import { Refusal } from '../input/refusals';
import { paths } from '../store/paths';
import { defineAction } from './defineAction';
import { attachPhoto } from './effects';

export const sessionPhoto = defineAction({
  schema: z.object({ sessionId: uuidField, photo: photoSchema }),
  quota: [300, 'focus photos'],
  // Not the session: a completion that the session proves must not wait for this upload.
  subject: ({ photo }) => paths.photos.doc(photo.key),
  reliesOn: ({ sessionId }) => [paths.focusSessions.doc(sessionId)],
  photo: ({ photo }) => photo,

  apply(docs, { sessionId, photo: { key } }, { member }) {
    const path = paths.focusSessions.doc(sessionId);
    const session = docs.get(path);
    if (session?.ownerId !== member.id || session.state !== 'finished') {
      throw new Refusal('not-allowed', 'Only a focus session that you finished can have a photo.');
    }
    if (session.photo?.key === key) return;
    if (session.photo) throw new Refusal('not-allowed', 'That focus session already has a photo.');
    docs.update(path, { photo: attachPhoto(docs, member.id, key, { kind: 'session' }) });
  },
});
