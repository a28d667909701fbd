import { useEffect, useRef } from 'react';

import type { Commitment } from '@/domain/commitments/commitment';
import { useIsLive } from '@/shared/hooks/useList';
import { services } from '@/shared/services/registry';

/** Fetches the pictures of newly listed posts together. After a failure, each card asks for its own. */
export function usePhotosAhead(posts: Commitment[]) {
  const live = useIsLive();
  const asked = useRef(new Set<string>());
  useEffect(() => {
    if (!live) return;
    for (const key of posts.flatMap(({ completion }) => completion?.photo?.key ?? [])) {
      if (asked.current.has(key)) continue;
      asked.current.add(key);
      services()
        .media.urlFor(key, 'small')
        .catch(() => undefined);
    }
  }, [posts, live]);
}
