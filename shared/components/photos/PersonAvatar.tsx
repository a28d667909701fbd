import type { Profile } from '@/domain/social/people';
import type { PhotoDetail } from '@/shared/services/registry';

import { type DiscSize, InitialsDisc } from '../ui/InitialsDisc';
import { Picture } from './Picture';
import { usePhotoSource } from './usePhotoSource';

type Props = { person: Profile | null | undefined; size?: DiscSize; className?: string };

function StoredPortrait({ photoKey, detail }: { photoKey: string; detail: PhotoDetail }) {
  const { uri, onError } = usePhotoSource(photoKey, detail);
  return uri ? <Picture uri={uri} onError={onError} /> : null;
}

function Portrait({ person: { avatarKey, smallAvatar }, size }: Props & { person: Profile }) {
  const detail = size === 'xl' ? 'whole' : 'small';
  if (smallAvatar && detail === 'small') return <Picture uri={`data:image/jpeg;base64,${smallAvatar}`} />;
  return <StoredPortrait photoKey={avatarKey!} detail={detail} />;
}

/** Initials, covered by the person's photo once it has loaded. */
export function PersonAvatar({ person, ...disc }: Props) {
  return (
    <InitialsDisc name={person?.displayName ?? ''} {...disc}>
      {person?.avatarKey && <Portrait person={person} size={disc.size} />}
    </InitialsDisc>
  );
}
