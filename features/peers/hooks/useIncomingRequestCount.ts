import { useMember } from '@/shared/session/MemberProvider';

import { usePendingLinks } from './usePendingLinks';

export function useIncomingRequestCount() {
  const { id } = useMember();
  return usePendingLinks().docs.filter(({ addresseeId }) => addresseeId === id).length;
}
