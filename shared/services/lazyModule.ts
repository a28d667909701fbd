import { useEffect } from 'react';
import { create } from 'zustand';

import { afterFirstFrame } from '@/shared/utils/afterLaunch';

import { useOnline } from './device/online';

/** A hook that gives the module once it has arrived. `lazy` would crash a browser that went offline before then. */
export function lazyModule<Module>(load: () => Promise<Module>) {
  const useLoaded = create<{ loaded?: Module }>(() => ({}));

  const attempt = () =>
    void afterFirstFrame()
      .then(load)
      .then(
        (loaded) => useLoaded.setState({ loaded }),
        () => undefined,
      );

  return function useModule(wanted = true) {
    const loaded = useLoaded((state) => state.loaded);
    const isAwaited = wanted && !loaded;
    useEffect(() => {
      if (!isAwaited) return;
      attempt();
      return useOnline.subscribe(attempt);
    }, [isAwaited]);
    return loaded;
  };
}
