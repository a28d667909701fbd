import { useEffect, useState } from 'react';

import { type Photo, photoKey } from '@/domain/commitments/photo';
import { showToast } from '@/shared/components/feedback/toast';
import { useDraft, wasLeftOnPurpose } from '@/shared/hooks/useDraft';
import { useSync } from '@/shared/hooks/useMember';
import { dropWorkingCopy } from '@/shared/services/media/photoFolder';
import { draftPhotos, queuedPhotos } from '@/shared/services/media/queuedPhotos';
import { services } from '@/shared/services/registry';
import { DRAFT_LIFETIME } from '@/shared/sync/openDrafts';
import { newId } from '@/shared/utils/newId';

import type { LocalPhoto } from '@/shared/services/media/deviceImages';
import { usePhotoIntake } from './usePhotoIntake';

const NO_ROOM = 'This device couldn’t save the photo. Free up some space and try again.';

/** The photo of a form that has not been sent yet, kept as a draft under the form's name. `PhotoField` shows it. */
export function usePhotoDraft(formName: string) {
  const { memberId } = useSync();
  const [chosen, choose] = useDraft<Photo | null>(`${formName}/photo`, null);
  const [found, setFound] = useState<(LocalPhoto & Photo) | null>(null);
  const [problem, setProblem] = useState<string>();
  const photo = found?.key === chosen?.key ? found : null;

  async function keep({ uri, ...size }: LocalPhoto) {
    const key = photoKey(memberId, newId());
    try {
      await draftPhotos.releaseOlderThan(DRAFT_LIFETIME);
      await draftPhotos.keep(uri, key);
      choose({ key, ...size });
      setProblem(undefined);
    } catch {
      setProblem(NO_ROOM);
    }
    dropWorkingCopy(uri);
  }

  const intake = usePhotoIntake({ onPhoto: keep, onProblem: setProblem });

  useEffect(() => {
    if (!chosen) return;
    draftPhotos.uriOf(chosen.key).then(
      (uri) => setFound({ ...chosen, uri }),
      () => choose((latest) => (latest === chosen ? null : latest)),
    );
    return () => {
      if (wasLeftOnPurpose()) draftPhotos.release(chosen.key).catch(services().crashes.report);
    };
  }, [chosen, choose]);

  return {
    ...intake,
    busy: intake.busy || (chosen !== null && photo === null),
    photo,
    hasPhoto: chosen !== null,
    problem,
    remove() {
      choose(null);
      setProblem(undefined);
    },
    /** Stores the photo, then queues the action that names it. After false the member has been told. */
    async queueWith(queue: (photo: Photo | null) => Promise<boolean>) {
      if (!photo) return queue(null);
      const { uri, ...stored } = photo;
      try {
        await queuedPhotos.keep(uri, stored.key);
      } catch {
        showToast(NO_ROOM, 'error');
        return false;
      }
      const queued = await queue(stored);
      if (!queued) await queuedPhotos.release(stored.key).catch(services().crashes.report);
      return queued;
    },
  };
}

export type PhotoDraft = ReturnType<typeof usePhotoDraft>;
