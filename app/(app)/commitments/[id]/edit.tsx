import { useLocalSearchParams } from 'expo-router';

import { memberScreen } from '@/features/shell';

const EditCommitmentScreen = memberScreen('EditCommitmentScreen');

export default function EditCommitmentRoute() {
  return <EditCommitmentScreen id={useLocalSearchParams().id} />;
}
