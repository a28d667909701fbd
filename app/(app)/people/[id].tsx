import { useLocalSearchParams } from 'expo-router';

import { memberScreen } from '@/features/shell';

const PersonScreen = memberScreen('PersonScreen');

export default function PersonRoute() {
  return <PersonScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
