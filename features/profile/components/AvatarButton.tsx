import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { photoKey } from '@/domain/commitments/photo';
import { PhotoChooser } from '@/features/proof/lazy';
import { showToast } from '@/shared/components/feedback/toast';
import { Icon } from '@/shared/components/ui/Icon';
import { Spinner } from '@/shared/components/ui/Spinner';
import { Tappable } from '@/shared/components/ui/Tappable';
import { useMember } from '@/shared/hooks/useMember';
import { useOnline } from '@/shared/services/device/online';
import { failureMessage, OfflineError } from '@/shared/services/failures';
import { sendCommand } from '@/shared/services/firebase/callServer';
import { dropWorkingCopy } from '@/shared/services/media/photoFolder';
import { services } from '@/shared/services/registry';
import { newId } from '@/shared/utils/newId';

/** Takes the address of a photo on this device, or null to go back to initials. */
function useAvatarChange() {
  const { id } = useMember();
  return useMutation({
    async mutationFn(uri: string | null) {
      if (!useOnline.getState()) throw new OfflineError();
      const key = uri && (await services().media.upload(uri, photoKey(id, newId()), 'avatar'));
      await sendCommand('setAvatar', { photoKey: key });
    },
    onError: (error) => showToast(failureMessage(error), 'error'),
    onSettled: (_result, _error, uri) => uri && dropWorkingCopy(uri),
  });
}

export function AvatarButton() {
  const { avatarKey } = useMember().profile;
  const online = useOnline();
  const { mutate, isPending } = useAvatarChange();
  const [choosing, setChoosing] = useState(false);

  return (
    <>
      <Tappable
        aria-label={avatarKey ? 'Change photo' : 'Add photo'}
        aria-busy={isPending}
        disabled={isPending}
        onPress={() =>
          online ? setChoosing(true) : showToast('You’re offline. Changing your photo needs a connection.')
        }
        className="h-11 w-11 items-start justify-end rounded-full"
      >
        <View className="h-[34px] w-[34px] items-center justify-center rounded-full border-[3px] border-card bg-flame">
          {isPending ? <Spinner tone="on-flame" /> : <Icon name="camera" size={16} tone="on-flame" />}
        </View>
      </Tappable>
      <PhotoChooser
        square
        visible={choosing}
        onClose={() => setChoosing(false)}
        onChosen={({ uri }) => mutate(uri)}
        onRemove={avatarKey ? () => mutate(null) : undefined}
      />
    </>
  );
}
