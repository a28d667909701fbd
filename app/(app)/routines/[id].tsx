import { useLocalSearchParams } from 'expo-router';

import { memberScreen } from '@/features/shell';

const RoutineScreen = memberScreen('RoutineScreen');

export default function RoutineRoute() {
  return <RoutineScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
