import type { Subject } from '../subject';
import { clearAbandonedPhotos, clearExpiredUploads } from './clearPhotos';
import { setAvatar } from './setAvatar';

export const photosSubject = {
  commands: { setAvatar },
  chores: { clearExpiredUploads, clearAbandonedPhotos },
} satisfies Subject;
