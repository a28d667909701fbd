import { paths } from '@/domain/paths';
import type { Profile } from '@/domain/people';
import type { QuerySpec } from '@/domain/query';

export const peerProfiles = (peerIds: string[]): QuerySpec<Profile> => ({
  from: paths.profiles,
  where: [['id', 'in', peerIds]],
  limit: 30,
});
