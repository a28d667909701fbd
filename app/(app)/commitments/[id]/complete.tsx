import { useLocalSearchParams } from 'expo-router';

import { memberScreen } from '@/features/shell';

const CompleteScreen = memberScreen('CompleteScreen');

export default function CompleteRoute() {
  return <CompleteScreen id={useLocalSearchParams().id} />;
}
