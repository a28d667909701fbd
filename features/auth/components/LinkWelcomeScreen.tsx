import { QueryClient, useQuery } from '@tanstack/react-query';
import { Redirect, router } from 'expo-router';
import { useEffect, useState } from 'react';

import type { GroupPreview } from '@/domain/groups/groupLink';
import { LinkOffer, LinkTrouble } from '@/features/groups/lazy';
import { PublicLinks } from '@/features/legal';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';
import { useOnline } from '@/shared/services/device/online';
import { callServer } from '@/shared/services/firebase/callServer';
import { useSession } from '@/shared/session/sessionStore';
import { deviceZone } from '@/shared/utils/deviceZone';
import { queryKeys } from '@/shared/utils/queryKeys';

import { openedLink } from '../services/notes';
import { EntryPage, TAGLINE } from './EntryPage';

/** It names the members' route, which shares its address with this one. */
const rememberLink = (token: string) => openedLink.write(`/(app)/join/${encodeURIComponent(token)}`);

function Welcome({ token }: { token: string }) {
  // The app's own query client belongs to an account.
  const [queryClient] = useState(() => new QueryClient());
  const {
    data: preview,
    error,
    refetch,
  } = useQuery(
    {
      queryKey: queryKeys.groupLink(token),
      queryFn: () => callServer<GroupPreview>('previewGroup', { token }),
      enabled: useOnline(),
      retry: false,
      gcTime: 0,
    },
    queryClient,
  );

  // Remembered again, as the page may have lain open for longer than that lasts.
  const onContinue = () => rememberLink(token).then(() => router.navigate('/sign-in'));

  return (
    <EntryPage title="Invitation" tagline={TAGLINE} beneath={<PublicLinks />}>
      {preview ? (
        <LinkOffer preview={preview} invitee={{ timezone: deviceZone() ?? 'UTC' }} level={1} />
      ) : (
        <LinkTrouble error={error} retry={refetch} />
      )}
      {preview?.seatsLeft ? (
        <>
          <Button label="Continue" onPress={onContinue} />
          <Text variant="caption" tone="quiet" className="text-center web:text-balance">
            Next, sign in or make a free account.
          </Text>
        </>
      ) : (
        <Button variant="neutral" label="Go to sign-in" onPress={onContinue} />
      )}
    </EntryPage>
  );
}

/** What a group's link opens on for someone who has yet to sign in or set up their profile. */
export function LinkWelcomeScreen({ token }: { token: string }) {
  const onboarding = useSession(({ stage }) => stage === 'onboarding');
  useEffect(() => void rememberLink(token), [token]);
  return onboarding ? <Redirect href="/onboarding" /> : <Welcome token={token} />;
}
