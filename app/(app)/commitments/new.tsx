import { useLocalSearchParams } from 'expo-router';

import { memberScreen } from '@/features/shell';

const NewCommitmentScreen = memberScreen('NewCommitmentScreen');

export default function NewCommitmentRoute() {
  const { from, title } = useLocalSearchParams();
  return <NewCommitmentScreen fromId={from} title={title} />;
}
