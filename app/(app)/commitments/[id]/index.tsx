import { useLocalSearchParams } from 'expo-router';

import { memberScreen } from '@/features/shell';

const CommitmentScreen = memberScreen('CommitmentScreen');

export default function CommitmentRoute() {
  return <CommitmentScreen id={useLocalSearchParams().id} />;
}
