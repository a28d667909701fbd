import { Stack } from 'expo-router';

import { ReturnFromSignIn, SessionLoadingScreen } from '@/features/shell';
import { useSession } from '@/shared/session/sessionStore';

export default function EntryLayout() {
  const stage = useSession((session) => session.stage);
  if (stage === 'loading') return <SessionLoadingScreen />;
  if (stage === 'ready') return <ReturnFromSignIn />;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={stage === 'signedOut'}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'onboarding'}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}
