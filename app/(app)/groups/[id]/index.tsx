import { useLocalSearchParams } from 'expo-router';

import { GroupScreen } from '@/features/groups/components/GroupScreen';

export default function GroupRoute() {
  return <GroupScreen id={useLocalSearchParams().id} />;
}
