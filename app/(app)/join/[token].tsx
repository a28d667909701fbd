import { useLocalSearchParams } from 'expo-router';

import { memberScreen } from '@/features/shell';

const JoinScreen = memberScreen('JoinScreen');

export default function JoinRoute() {
  return <JoinScreen token={useLocalSearchParams<{ token: string }>().token} />;
}
