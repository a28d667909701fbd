import { useCallback, useEffect, useState } from 'react';

type Finder = typeof import('../services/findZones');

/** The zone list is large, so it loads when a picker first opens. */
export function useZoneFinder() {
  const [finder, setFinder] = useState<Partial<Finder> & { failed?: true }>({});
  const load = useCallback(
    () => void import('../services/findZones').then(setFinder, () => setFinder({ failed: true })),
    [],
  );
  useEffect(load, [load]);
  return { findZones: finder.findZones, failed: finder.failed, retry: load };
}
