import { useEffect, useState } from 'react';
import { View } from 'react-native';

import type { SignInProvider } from '@/domain/accounts/signIn';
import { showToast } from '@/shared/components/feedback/toast';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';
import { failureMessage } from '@/shared/services/failures';
import { services } from '@/shared/services/registry';

const BUTTONS = {
  apple: { label: 'Continue with Apple', icon: 'logo-apple' },
  google: { label: 'Continue with Google', icon: 'logo-google' },
} as const;

const loadFlow = () => import('../services/signInWith');

export function ProviderButtons() {
  const providers = services().signInProviders;
  const [underWay, setUnderWay] = useState<SignInProvider>();

  useEffect(() => {
    // Ahead of the tap, as a browser blocks a window that opens late. The tap reports a failure.
    if (providers.length > 0) loadFlow().catch(() => undefined);
  }, [providers]);

  function begin(provider: SignInProvider) {
    setUnderWay(provider);
    loadFlow()
      .then(({ signInWith }) => signInWith(provider))
      .catch((error: unknown) => showToast(failureMessage(error), 'error'))
      .finally(() => setUnderWay(undefined));
  }

  if (providers.length === 0) return null;
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-line" />
        <Text variant="caption" tone="quiet">
          or
        </Text>
        <View className="h-px flex-1 bg-line" />
      </View>
      {providers.map((provider) => (
        <Button
          key={provider}
          {...BUTTONS[provider]}
          variant="neutral"
          busy={underWay === provider}
          disabled={underWay !== undefined}
          onPress={() => begin(provider)}
        />
      ))}
    </View>
  );
}
