import { useLocalSearchParams } from 'expo-router';

import { PersonScreen } from '@/features/peers/components/PersonScreen';

export default function PersonRoute() {
  return <PersonScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
