import { useLocalSearchParams } from 'expo-router';

import { memberScreen } from '@/features/shell';

const NewChallengeScreen = memberScreen('NewChallengeScreen');

export default function NewChallengeRoute() {
  const { id, like } = useLocalSearchParams();
  return <NewChallengeScreen id={id} likeId={like} />;
}
