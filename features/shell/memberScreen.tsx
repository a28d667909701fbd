import { type ComponentType, useEffect } from 'react';
import { create } from 'zustand';

import { LaunchScreen } from '@/shared/components/shell/LaunchScreen';
import { ErrorView } from '@/shared/components/ui/ErrorView';
import { Page } from '@/shared/components/ui/Page';
import { useSession } from '@/shared/session/sessionStore';

type Screens = typeof import('./memberScreens');

const useScreens = create<{ screens?: Screens; failed?: boolean }>(() => ({}));

function loadMemberScreens() {
  useScreens.setState({ failed: false });
  import('./memberScreens').then(
    (screens) => useScreens.setState({ screens }),
    () => useScreens.setState({ failed: true }),
  );
}

// The download runs beside the router's start, or beside the loading of the account after a sign-in.
if (useSession.getState().sync) loadMemberScreens();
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
 * All screens behind sign-in are one download on the web. The router's own splitting, route by route,
 * would put everything that two of them share into the first download.
 */
export function memberScreen<Name extends keyof Screens>(name: Name) {
  return function MemberScreen(props: object) {
    const Screen = useScreens((state) => state.screens)?.[name] as ComponentType | undefined;
    return Screen ? <Screen {...props} /> : <Loading />;
  } as Screens[Name];
}
