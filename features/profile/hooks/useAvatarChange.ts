import { useMutation } from '@tanstack/react-query';

import { photoKey } from '@/domain/photo';
import { useOnline } from '@/shared/device/connection';
import { newId } from '@/shared/device/newId';
import { showToast } from '@/shared/feedback/toast';
import { sendCommand } from '@/shared/firebase/callServer';
import { failureMessage, OfflineError } from '@/shared/sync/failures';
import { dropWorkingCopy } from '@/shared/media/photoFolder';
import { services } from '@/shared/services/current';
import { useMember } from '@/shared/session/MemberProvider';

/** Takes the address of a photo on this device, or null to go back to initials. */
export function useAvatarChange() {
  const { id } = useMember();
  return useMutation({
    async mutationFn(uri: string | null) {
      if (!useOnline.getState()) throw new OfflineError();
      const key = uri && (await services().media.upload(uri, photoKey(id, newId())));
      await sendCommand('setAvatar', { photoKey: key });
    },
    onError: (error) => showToast(failureMessage(error), 'error'),
    onSettled: (_result, _error, uri) => uri && dropWorkingCopy(uri),
  });
}
