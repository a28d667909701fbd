import { useLocalSearchParams } from 'expo-router';

import { CompleteScreen } from '@/features/commitments/components/CompleteScreen';

export default function CompleteRoute() {
  return <CompleteScreen id={useLocalSearchParams().id} />;
}
