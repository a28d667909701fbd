import { useLocalSearchParams } from 'expo-router';

import { GroupSettingsScreen } from '@/features/groups/components/GroupSettingsScreen';

export default function GroupSettingsRoute() {
  return <GroupSettingsScreen id={useLocalSearchParams().id} />;
}
