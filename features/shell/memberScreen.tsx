import { type ComponentType, useEffect } from 'react';
import { create } from 'zustand';

import { ErrorView } from '@/shared/components/ui/ErrorView';
import { LaunchScreen } from '@/shared/components/ui/LaunchScreen';
import { Page } from '@/shared/components/ui/Page';
import { useSession } from '@/shared/session/sessionStore';

type Screens = typeof import('./memberScreens');

const useScreens = create<{ screens?: Screens; failed?: boolean }>(() => ({}));

export function loadMemberScreens() {
  useScreens.setState({ failed: false });
  import('./memberScreens').then(
    (screens) => useScreens.setState({ screens }),
    () => useScreens.setState({ failed: true }),
  );
}

// After a sign-in, the download runs beside the loading of the account.
useSession.subscribe(({ sync }, before) => sync && !before.sync && loadMemberScreens());

function Loading() {
  const failed = useScreens((state) => state.failed);
  useEffect(loadMemberScreens, []);
  if (!failed) return <LaunchScreen />;
  return (
    <Page title="Loading" header="none" centered>
      <ErrorView onRetry={loadMemberScreens} />
    </Page>
  );
}

/**
 * On the web, the members' screens other than Home are one download. The router's own splitting, route by
 * route, would put everything that two of them share into the first download.
 */
export function memberScreen<Name extends keyof Screens>(name: Name) {
  return function MemberScreen(props: object) {
    const Screen = useScreens((state) => state.screens)?.[name] as ComponentType | undefined;
    return Screen ? <Screen {...props} /> : <Loading />;
  } as Screens[Name];
}
