import { useLocalSearchParams } from 'expo-router';

import { memberScreen } from '@/features/shell';

const RoutineScreen = memberScreen('RoutineScreen');

export default function RoutineRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RoutineScreen id={id} />;
}
