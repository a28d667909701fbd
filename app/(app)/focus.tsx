import { useLocalSearchParams } from 'expo-router';

import { FocusScreen } from '@/features/focus/components/FocusScreen';

export default function FocusRoute() {
  return <FocusScreen commitmentId={useLocalSearchParams().commitment} />;
}
