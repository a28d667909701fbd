import { useLocalSearchParams } from 'expo-router';

import { memberScreen } from '@/features/shell';

const CommitmentScreen = memberScreen('CommitmentScreen');

export default function CommitmentRoute() {
  const { id, comment } = useLocalSearchParams();
  return <CommitmentScreen id={id} commentId={comment} />;
}
