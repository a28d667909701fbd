import { useLocalSearchParams } from 'expo-router';

import { CommitmentScreen } from '@/features/commitments/components/CommitmentScreen';

export default function CommitmentRoute() {
  return <CommitmentScreen id={useLocalSearchParams().id} />;
}
