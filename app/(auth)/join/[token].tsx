import { useLocalSearchParams } from 'expo-router';

import { memberScreen } from '@/features/shell';

const LinkWelcomeScreen = memberScreen('LinkWelcomeScreen');

export default function LinkWelcomeRoute() {
  return <LinkWelcomeScreen token={useLocalSearchParams<{ token: string }>().token} />;
}
