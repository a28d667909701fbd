import { useLocalSearchParams } from 'expo-router';

import { EditCommitmentScreen } from '@/features/commitments/components/EditCommitmentScreen';

export default function EditCommitmentRoute() {
  return <EditCommitmentScreen id={useLocalSearchParams().id} />;
}
