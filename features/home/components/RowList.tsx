import { useState } from 'react';

import type { Commitment } from '@/domain/commitments/commitment';
import { CommitmentRow } from '@/features/commitments';
import { Button } from '@/shared/components/ui/Button';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import type { LiveList } from '@/shared/hooks/useList';
import { useOnline } from '@/shared/services/device/online';

const STEP = 30;

type Props = {
  title?: string;
  commitments: Commitment[];
  shownAtFirst: number;
  /** How many of its rows are to be drawn as yet. */
  room: number;
  /** For a list that may go on beyond what has been loaded. */
  paging?: Pick<LiveList<Commitment>, 'hasMore' | 'loadMore' | 'loadingMore'>;
};

/** One part of Home. A long one starts folded, so that it neither buries the next nor slows the launch. */
export function RowList({ title, commitments, shownAtFirst, room, paging }: Props) {
  const [limit, setLimit] = useState(shownAtFirst);
  const online = useOnline();
  const folded = commitments.length > limit;
  if (room <= 0 || (commitments.length === 0 && !paging?.hasMore)) return null;

  function showMore() {
    setLimit(limit + STEP);
    if (limit + STEP > commitments.length) paging?.loadMore();
  }

  return (
    <>
      {title !== undefined && <SectionHeading title={title} />}
      {commitments.slice(0, Math.min(limit, room)).map((commitment) => (
        <CommitmentRow key={commitment.id} commitment={commitment} />
      ))}
      {(folded || paging?.hasMore) && (
        <Button
          compact
          variant="quiet"
          label={folded || online ? 'Show more' : 'Reconnect to see more'}
          busy={paging?.loadingMore}
          disabled={!folded && !online}
          onPress={showMore}
        />
      )}
    </>
  );
}
