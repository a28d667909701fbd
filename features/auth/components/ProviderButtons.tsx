import { useEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';

import { SIGN_IN_PROVIDERS, type SignInProvider } from '@/domain/accounts/signIn';
import { showToast } from '@/shared/components/feedback/toast';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';
import { failureMessage } from '@/shared/services/failures';
import { services } from '@/shared/services/registry';
import { afterFirstFrame } from '@/shared/utils/afterLaunch';

import { AppleButton, type ProviderButtonProps } from './AppleButton';

const GoogleButton = (props: ProviderButtonProps) => (
  <Button label="Continue with Google" icon="logo-google" variant="neutral" {...props} />
);

const BUTTONS = { apple: AppleButton, google: GoogleButton };

async function prepare(provider: SignInProvider) {
  await afterFirstFrame();
  return (await import('../services/signInWith')).prepareSignIn(provider);
}

export function ProviderButtons() {
  const providers = services().signInProviders;
  const [underWay, setUnderWay] = useState<SignInProvider>();
  const prepared = useRef(new Map<SignInProvider, () => Promise<void>>());

  useEffect(() => {
    if (underWay) return;
    for (const provider of providers) {
      // After a failure here, the tap tries again and reports it.
      prepare(provider).then(
        (signIn) => prepared.current.set(provider, signIn),
        () => undefined,
      );
    }
  }, [providers, underWay]);

  async function begin(provider: SignInProvider) {
    setUnderWay(provider);
    try {
      const signIn = prepared.current.get(provider) ?? (await prepare(provider));
      prepared.current.delete(provider);
      await signIn();
    } catch (error) {
      showToast(failureMessage(error), 'error');
    }
    setUnderWay(undefined);
  }

  // The App Store allows another company's sign-in only beside Apple's.
  if (Platform.OS === 'ios' ? !providers.includes('apple') : providers.length === 0) return null;
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-line" />
        <Text variant="caption" tone="quiet">
          or
        </Text>
        <View className="h-px flex-1 bg-line" />
      </View>
      {SIGN_IN_PROVIDERS.filter((provider) => providers.includes(provider)).map((provider) => {
        const ProviderButton = BUTTONS[provider];
        return (
          <ProviderButton
            key={provider}
            busy={underWay === provider}
            disabled={underWay !== undefined}
            onPress={() => begin(provider)}
          />
        );
      })}
    </View>
  );
}
