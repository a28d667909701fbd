import { useMemo } from 'react';

import { canSee } from '@/domain/access';
import type { Commitment } from '@/domain/commitment';
import { paths } from '@/domain/paths';
import { type QuerySpec, selectLocally } from '@/domain/query';
import type { Retention } from '@/shared/cache/entry';
import { useMember, useSync } from '@/shared/session/MemberProvider';

import { useOwnCommitments } from './OwnCommitmentsProvider';
import { useAsShown } from './useAsShown';
import { useLiveDoc, useLiveList, useSameData } from './useLive';

/** Any list of commitments as the member should see it, with what they have done since the server last spoke. */
export function useCommitments(key: string, specs: QuerySpec<Commitment>[], retention?: Retention) {
  const list = useLiveList(key, specs, retention);
  const own = useOwnCommitments().all;
  const candidates = useAsShown(useMemo(() => [...list.docs, ...own], [list.docs, own]));
  const sameSpecs = useSameData(specs);
  const horizon = list.hasMore ? list.docs.at(-1) : undefined;
  const docs = useMemo(() => selectLocally(candidates, sameSpecs, horizon), [candidates, sameSpecs, horizon]);
  return { ...list, docs };
}

/** One commitment, drawn from any cached list until the server answers. Its thread can be read once it is `onServer`. */
export function useCommitment(id: string) {
  const { cache } = useSync();
  const { access } = useMember();
  const { doc, status, retry } = useLiveDoc(paths.commitments.doc(id));
  const own = useOwnCommitments().all.find((commitment) => commitment.id === id);
  const answered = status === 'ready';

  const known = useMemo(() => {
    const listed = answered ? [] : cache.entries().flatMap(({ entry }) => entry.docs as Commitment[]);
    const found = own ?? doc ?? listed.find((candidate) => candidate.id === id);
    return found && canSee(access, found) ? [found] : [];
  }, [own, doc, answered, cache, id, access]);
  const commitment = useAsShown(known).find((shown) => shown.id === id);

  return { commitment, status: commitment ? ('ready' as const) : status, retry, onServer: doc !== undefined };
}
