import { useLocalSearchParams } from 'expo-router';

import { NewCommitmentScreen } from '@/features/commitments/components/NewCommitmentScreen';

export default function NewCommitmentRoute() {
  return <NewCommitmentScreen fromId={useLocalSearchParams().from} />;
}
