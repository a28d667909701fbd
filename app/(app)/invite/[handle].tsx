import { useLocalSearchParams } from 'expo-router';

import { memberScreen } from '@/features/shell';

const InviteScreen = memberScreen('InviteScreen');

export default function InviteRoute() {
  return <InviteScreen linkedHandle={useLocalSearchParams<{ handle: string }>().handle} />;
}
