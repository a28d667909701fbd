import { useLocalSearchParams } from 'expo-router';

import { InviteScreen } from '@/features/invites/components/InviteScreen';

export default function InviteRoute() {
  return <InviteScreen linkedHandle={useLocalSearchParams<{ handle: string }>().handle} />;
}
