import { useLocalSearchParams } from 'expo-router';

import { RoutineScreen } from '@/features/routines/components/RoutineScreen';

export default function RoutineRoute() {
  return <RoutineScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
