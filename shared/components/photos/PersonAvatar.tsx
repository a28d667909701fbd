import type { Profile } from '@/domain/social/people';

import { type DiscSize, InitialsDisc } from '../ui/InitialsDisc';
import { Picture } from './Picture';
import { usePhotoSource } from './usePhotoSource';

type Props = { person: Profile | null | undefined; size?: DiscSize; className?: string };

function Portrait({ photoKey }: { photoKey: string }) {
  const { uri, onError } = usePhotoSource(photoKey);
  return uri ? <Picture uri={uri} onError={onError} /> : null;
}

/** Initials, covered by the person's photo once it has loaded. */
export function PersonAvatar({ person, ...disc }: Props) {
  return (
    <InitialsDisc name={person?.displayName ?? ''} {...disc}>
      {person?.avatarKey && <Portrait photoKey={person.avatarKey} />}
    </InitialsDisc>
  );
}
