import { type Href, Redirect, router, useFocusEffect, usePathname } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { openedLink } from '@/features/auth';

import { memberScreen } from '../memberScreen';

const HOME = '/';

const LinkWelcomeScreen = memberScreen('LinkWelcomeScreen');

const groupTokenIn = (path: string) => /^\/join\/([^/]+)/.exec(path)?.[1];

const goToSignIn = () => router.dismissTo('/sign-in');

/**
 * With `comeBack`, the link that was opened is remembered through sign-in and onboarding. A group's link
 * first shows what it invites to.
 */
export function SendToSignIn({ comeBack }: { comeBack: boolean }) {
  const latest = usePathname();
  const [path, setPath] = useState(latest);
  if (latest !== path && groupTokenIn(latest)) setPath(latest);
  const token = comeBack ? groupTokenIn(path) : undefined;

  useFocusEffect(
    useCallback(() => {
      // When the app is already open, the router gives the new address only after this effect.
      const timer = setTimeout(() => {
        // A plain launch must not displace an invitation that is still waiting.
        if (comeBack && path !== HOME) void openedLink.write(path);
        if (!token) goToSignIn();
      });
      return () => clearTimeout(timer);
    }, [comeBack, path, token]),
  );
  // Written again, as the page may have lain open for longer than a link is remembered.
  const proceed = () => openedLink.write(path).then(goToSignIn);
  return token && <LinkWelcomeScreen token={token} onContinue={proceed} />;
}

export function ReturnFromSignIn() {
  const [destination, setDestination] = useState<string>();

  useEffect(() => {
    void openedLink.read().then((path = HOME) => {
      setDestination(path);
      return openedLink.erase();
    });
  }, []);

  // A phone's back gesture needs the tabs beneath the link. On the web, asking for them mars the address.
  const withAnchor = destination !== HOME && Platform.OS !== 'web';
  return destination && <Redirect href={destination as Href} withAnchor={withAnchor} />;
}
