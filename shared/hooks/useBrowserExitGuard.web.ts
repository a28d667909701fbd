import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** The navigator is not asked about the browser's own Back, nor about reloading or closing the page. */
export function useBrowserExitGuard(active: boolean, mayLeave: () => Promise<boolean>) {
  useFocusEffect(
    useCallback(() => {
      if (!active) return;
      const listening = new AbortController();
      const options = { signal: listening.signal };

      async function askBeforeTraversal(event: NavigateEvent) {
        if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
        event.preventDefault();
        if (await mayLeave()) window.navigation.traverseTo(event.destination.key);
      }

      window.addEventListener('beforeunload', (event) => event.preventDefault(), options);
      window.navigation?.addEventListener('navigate', askBeforeTraversal, options);
      return () => listening.abort();
    }, [active, mayLeave]),
  );
}
