import { useLocalSearchParams } from 'expo-router';

import { memberScreen } from '@/features/shell';

const ChallengeScreen = memberScreen('ChallengeScreen');

export default function ChallengeRoute() {
  return <ChallengeScreen id={useLocalSearchParams().id} />;
}
