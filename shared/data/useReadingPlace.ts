import { useMemo } from 'react';

import { useSync } from '@/shared/session/MemberProvider';

/** Props for a list that is keyed by id, so that its listeners don't pile up as it scrolls. */
export function useReadingPlace(listKey: string) {
  const { watches } = useSync();
  return useMemo(
    () => ({
      viewabilityConfig: { minimumViewTime: 0 },
      onViewableItemsChanged: ({ viewableItems: [first] }: { viewableItems: { key: string }[] }) =>
        first && watches.readAt(listKey, first.key),
    }),
    [watches, listKey],
  );
}
