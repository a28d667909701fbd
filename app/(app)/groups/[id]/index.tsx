import { useLocalSearchParams } from 'expo-router';

import { memberScreen } from '@/features/shell';

const GroupScreen = memberScreen('GroupScreen');

export default function GroupRoute() {
  return <GroupScreen id={useLocalSearchParams().id} />;
}
