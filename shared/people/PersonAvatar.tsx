import type { Profile } from '@/domain/people';
import { type DiscSize, InitialsDisc } from '@/shared/components/ui/InitialsDisc';

type Props = { person: Profile | null | undefined; size?: DiscSize; className?: string };

export function PersonAvatar({ person, ...disc }: Props) {
  return <InitialsDisc name={person?.displayName ?? ''} {...disc} />;
}
