import { useLocalSearchParams } from 'expo-router';

import { memberScreen } from '@/features/shell';

const GroupSettingsScreen = memberScreen('GroupSettingsScreen');

export default function GroupSettingsRoute() {
  return <GroupSettingsScreen id={useLocalSearchParams().id} />;
}
