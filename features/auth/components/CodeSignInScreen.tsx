import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';

import { invitingHandle } from '@/domain/social/inviteLinks';
import { PublicLinks } from '@/features/legal';
import { Callout } from '@/shared/components/ui/Callout';
import { Text } from '@/shared/components/ui/Text';
import { loadFirebase } from '@/shared/services/firebase/callServer';

import { mailedAddress, openedLink } from '../services/notes';
import { AddressStep } from './AddressStep';
import { CodeStep } from './CodeStep';
import { EntryPage, TAGLINE } from './EntryPage';

/** Whose personal link led here, if one did. */
function Inviter() {
  const [handle, setHandle] = useState<string | null>(null);
  useFocusEffect(
    useCallback(() => void openedLink.read().then((path = '') => setHandle(invitingHandle('', path))), []),
  );
  return (
    handle && (
      <Callout
        icon="person-add-outline"
        title={`@${handle} invites you`}
        message="Sign in to see who it is, and add them as a peer."
      />
    )
  );
}

export function CodeSignInScreen() {
  const [{ email, mailed }, setStep] = useState({ email: '', mailed: false });

  useEffect(() => {
    void mailedAddress.read().then((email) => email && setStep({ email, mailed: true }));
    // It arrives while the address is typed. After a failure here, sending the code tries again.
    loadFirebase().catch(() => undefined);
  }, []);

  return (
    <EntryPage
      title="Sign in"
      tagline={TAGLINE}
      beneath={
        <View>
          <Text variant="caption" tone="quiet" className="text-center web:text-balance">
            By continuing you accept the terms and the privacy policy.
          </Text>
          <PublicLinks />
        </View>
      }
    >
      <Inviter />
      {mailed ? (
        <CodeStep email={email} onChangeAddress={() => setStep({ email, mailed: false })} />
      ) : (
        <AddressStep mailedTo={email} onMailed={(email) => setStep({ email, mailed: true })} />
      )}
    </EntryPage>
  );
}
