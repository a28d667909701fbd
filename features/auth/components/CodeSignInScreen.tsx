import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { PublicLinks } from '@/features/legal';
import { Text } from '@/shared/components/ui/Text';

import { mailedAddress } from '../services/notes';
import { AddressStep } from './AddressStep';
import { CodeStep } from './CodeStep';
import { EntryPage } from './EntryPage';

export function CodeSignInScreen() {
  const [{ email, mailed }, setStep] = useState({ email: '', mailed: false });

  useEffect(() => {
    void mailedAddress.read().then((email) => email && setStep({ email, mailed: true }));
  }, []);

  return (
    <EntryPage
      title="Sign in"
      tagline="Keep your word. Friends hold you up."
      beneath={
        <View>
          <Text variant="caption" tone="quiet" className="text-center web:text-balance">
            By continuing you accept the terms and the privacy policy.
          </Text>
          <PublicLinks />
        </View>
      }
    >
      {mailed ? (
        <CodeStep email={email} onChangeAddress={() => setStep({ email, mailed: false })} />
      ) : (
        <AddressStep mailedTo={email} onMailed={(email) => setStep({ email, mailed: true })} />
      )}
    </EntryPage>
  );
}
