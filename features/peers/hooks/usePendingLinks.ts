import { tieTo } from '@/domain/ties';
import { useLiveList } from '@/shared/data/useLive';
import { useMember } from '@/shared/session/MemberProvider';

import { pendingLinksOf } from '../queries';

/** Unanswered requests, in both directions. */
export const usePendingLinks = () =>
  useLiveList('peers/pending', [pendingLinksOf(useMember().id)], { keep: 'always' });

export const useTie = (personId: string) => tieTo(personId, useMember().access, usePendingLinks().docs);
