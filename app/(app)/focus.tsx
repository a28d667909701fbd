import { useLocalSearchParams } from 'expo-router';

import { memberScreen } from '@/features/shell';

const FocusScreen = memberScreen('FocusScreen');

export default function FocusRoute() {
  return <FocusScreen commitmentId={useLocalSearchParams().commitment} />;
}
