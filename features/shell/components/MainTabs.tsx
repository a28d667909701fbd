import { useInvitationCount } from '@/features/groups/hooks/useInvitationCount';
import { useIncomingRequestCount } from '@/features/peers/hooks/useIncomingRequestCount';
import { TabShell } from '@/shared/components/shell/TabShell';

export function MainTabs() {
  return <TabShell badges={{ peers: useIncomingRequestCount(), groups: useInvitationCount() }} />;
}
