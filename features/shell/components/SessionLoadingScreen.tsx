import { useState } from 'react';

import { SECOND } from '@/domain/time';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { LaunchScreen } from '@/shared/components/ui/LaunchScreen';
import { Page } from '@/shared/components/ui/Page';
import { useClock } from '@/shared/hooks/useClock';
import { clock } from '@/shared/services/clock/clock';
import { useOnline } from '@/shared/services/device/online';
import { signOut } from '@/shared/session/signIn';

const PATIENCE = 15 * SECOND;

/** Signed in, on a device that holds nothing of the account yet. */
export function SessionLoadingScreen() {
  const [since] = useState(clock.now);
  const patient = useClock((now) => now - since < PATIENCE);
  if (useOnline() && patient) return <LaunchScreen />;

  return (
    <Page title="Connecting" header="none" centered>
      <EmptyView
        icon="cloud-offline-outline"
        tone="quiet"
        title="Waiting for a connection"
        message="Upheld needs the network once to load your account on this device."
        action={{ label: 'Sign out', variant: 'quiet', onPress: () => void signOut() }}
      />
    </Page>
  );
}
