import { useMember } from '@/shared/session/MemberProvider';

import { groupsWithSeatFor } from './queries';
import { useLiveList } from './useLive';

/** The groups that the member is in or is invited to. */
export const useGroups = () => useLiveList('groups', [groupsWithSeatFor(useMember().id)], { keep: 'always' });
