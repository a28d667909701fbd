import { unsharded } from '../../platform/jobs';
import type { ServerModule } from '../../platform/module';
import { clearAbandonedPhotos, clearExpiredUploads } from './clearPhotos';
import { setAvatar } from './setAvatar';

export const photosModule = {
  commands: { setAvatar },
  hourlySteps: {
    clearExpiredUploads: unsharded(clearExpiredUploads),
    clearAbandonedPhotos: unsharded(clearAbandonedPhotos),
  },
} satisfies ServerModule;
