import { useState } from 'react';
import { View } from 'react-native';

import { PhotoChooser } from '@/features/proof/components/PhotoChooser';
import { Icon } from '@/shared/components/ui/Icon';
import { Spinner } from '@/shared/components/ui/Spinner';
import { Tappable } from '@/shared/components/ui/Tappable';
import { useOnline } from '@/shared/device/connection';
import { showToast } from '@/shared/feedback/toast';
import { useMember } from '@/shared/session/MemberProvider';

import { useAvatarChange } from '../hooks/useAvatarChange';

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
