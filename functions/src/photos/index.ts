import type { Subject } from '../subject';
import { attachSessionPhoto } from './attachSessionPhoto';
import { clearAbandonedPhotos, clearExpiredUploads } from './clearPhotos';
import { setAvatar } from './setAvatar';

export const photosSubject = {
  commands: { setAvatar, attachSessionPhoto },
  chores: { clearExpiredUploads, clearAbandonedPhotos },
} satisfies Subject;
