import { FEED_KEY } from '@/features/feed/sources';
import { useInvitationCount } from '@/features/groups/hooks/useInvitationCount';
import { useIncomingRequestCount } from '@/features/peers/hooks/useIncomingRequestCount';
import { TabShell } from '@/shared/components/shell/TabShell';
import { useSync } from '@/shared/session/MemberProvider';

export function MainTabs() {
  const badges = { peers: useIncomingRequestCount(), groups: useInvitationCount() };
  const hasSavedPosts = Boolean(useSync().cache.get(FEED_KEY)?.docs.length);
  return <TabShell badges={badges} drawAhead={hasSavedPosts ? 'feed' : undefined} />;
}
