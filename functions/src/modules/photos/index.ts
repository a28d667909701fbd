import type { ServerModule } from '../../platform/module';
import { clearAbandonedPhotos, clearExpiredUploads } from './clearPhotos';
import { setAvatar } from './setAvatar';

export const photosModule = {
  commands: { setAvatar },
  hourlySteps: { clearExpiredUploads, clearAbandonedPhotos },
} satisfies ServerModule;
