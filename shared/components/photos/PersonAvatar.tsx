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

/** A large one is sharpened by the whole photo. */
const Portrait = ({ person: { avatarKey, smallAvatar }, size }: Props & { person: Profile }) => (
  <>
    {smallAvatar ? (
      <Picture uri={`data:image/jpeg;base64,${smallAvatar}`} />
    ) : (
      <StoredPortrait photoKey={avatarKey!} detail="small" />
    )}
    {size === 'xl' && <StoredPortrait photoKey={avatarKey!} detail="whole" />}
  </>
);

/** Initials, covered by the person's photo once it has loaded. */
export function PersonAvatar({ person, ...disc }: Props) {
  return (
    <InitialsDisc name={person?.displayName ?? ''} {...disc}>
      {person?.avatarKey && <Portrait person={person} size={disc.size} />}
    </InitialsDisc>
  );
}
