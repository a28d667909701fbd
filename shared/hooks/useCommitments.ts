import { useMemo } from 'react';

import { byDeadline, type Commitment } from '@/domain/commitments/commitment';
import { canSee } from '@/domain/social/access';
import { paths } from '@/domain/store/paths';
import { selectLocally } from '@/domain/store/query';
import type { ListDescriptor } from '@/shared/sync/queries/descriptor';

import { useDocument, useList, useSameData } from './useList';
import { useMember, useSync } from './useMember';
import { useAsShown, useOwnCommitments } from './useOwnCommitments';

/** Any list of commitments as the member should see it, with what they have done since the server last spoke. */
export function useCommitments(descriptor: ListDescriptor<Commitment>) {
  const list = useList(descriptor);
  const own = useOwnCommitments().all;
  const candidates = useAsShown(useMemo(() => [...list.docs, ...own], [list.docs, own]));
  const queries = useSameData(descriptor.queries);
  const horizon = list.hasMore ? list.allDocs.at(-1) : undefined;
  const docs = useMemo(() => {
    const selected = selectLocally(candidates, queries, horizon);
    return queries[0]?.orderBy?.[0] === 'deadline' ? selected.sort(byDeadline) : selected;
  }, [candidates, queries, horizon]);
  return { ...list, docs };
}

/** One commitment, drawn from any cached list until the server answers. Its thread can be read once it is `onServer`. */
export function useCommitment(id: string) {
  const { cache } = useSync();
  const { access } = useMember();
  const { doc, status, retry } = useDocument(paths.commitments.doc(id));
  const own = useOwnCommitments().all.find((commitment) => commitment.id === id);
  const answered = status === 'ready';

  const stored = useMemo(() => {
    const listed = answered ? [] : cache.entries().flatMap(({ entry }) => entry.docs as Commitment[]);
    return doc ?? listed.find((candidate) => candidate.id === id);
  }, [doc, answered, cache, id]);
  const found = own ?? stored;
  // The server's answer is mostly what the list had.
  const known = useSameData(found && canSee(access, found) ? [found] : []);
  const commitment = useAsShown(known).find((shown) => shown.id === id);

  return {
    commitment,
    status: commitment ? ('ready' as const) : status,
    retry,
    onServer: stored !== undefined,
  };
}
