import { useLocalSearchParams } from 'expo-router';

import { memberScreen } from '@/features/shell';

const NewCommitmentScreen = memberScreen('NewCommitmentScreen');

export default function NewCommitmentRoute() {
  return <NewCommitmentScreen fromId={useLocalSearchParams().from} />;
}
