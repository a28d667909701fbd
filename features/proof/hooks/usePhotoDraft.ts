import { useEffect, useState } from 'react';

import { type Photo, photoKey } from '@/domain/commitments/photo';
import { showToast } from '@/shared/components/feedback/toast';
import { useSync } from '@/shared/hooks/useMember';
import { dropWorkingCopy } from '@/shared/services/media/photoFolder';
import { queuedPhotos } from '@/shared/services/media/queuedPhotos';
import { services } from '@/shared/services/registry';
import { newId } from '@/shared/utils/newId';

import type { LocalPhoto } from '../services/deviceImages';
import { usePhotoIntake } from './usePhotoIntake';

/** The photo of a form that has not been sent yet. `PhotoField` shows it. */
export function usePhotoDraft() {
  const { memberId } = useSync();
  const [photo, setPhoto] = useState<(LocalPhoto & Photo) | null>(null);
  const [problem, setProblem] = useState<string>();

  function show(chosen: LocalPhoto | null) {
    setPhoto(chosen && { ...chosen, key: photoKey(memberId, newId()) });
    setProblem(undefined);
  }

  const intake = usePhotoIntake({ onPhoto: show, onProblem: setProblem });
  useEffect(() => (photo ? () => dropWorkingCopy(photo.uri) : undefined), [photo]);

  return {
    ...intake,
    photo,
    hasPhoto: photo !== null,
    problem,
    remove: () => show(null),
    /** Stores the photo, then queues the action that names it. After false the member has been told. */
    async queueWith(queue: (photo: Photo | null) => Promise<boolean>) {
      if (!photo) return queue(null);
      const { uri, ...stored } = photo;
      try {
        await queuedPhotos.keep(uri, stored.key);
      } catch {
        showToast('This device couldn’t save the photo. Free up some space and try again.', 'error');
        return false;
      }
      const queued = await queue(stored);
      if (!queued) await queuedPhotos.release(stored.key).catch(services().crashes.report);
      return queued;
    },
  };
}

export type PhotoDraft = ReturnType<typeof usePhotoDraft>;
