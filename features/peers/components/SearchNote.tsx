import { router } from 'expo-router';

import { EmptyView } from '@/shared/components/ui/EmptyView';
import { Notice } from '@/shared/components/ui/Notice';
import { SkeletonRows } from '@/shared/components/ui/SkeletonRows';
import { useOnline } from '@/shared/device/connection';
import { failureMessage } from '@/shared/sync/failures';

import type { RosterSearch } from '../hooks/useRoster';

/** Beneath a search's matches: why there are no more. */
export function SearchNote({ search, hasMatches }: { search: RosterSearch; hasMatches: boolean }) {
  const { handle, flaw, error, isOwn, busy, retry } = search;

  if (!useOnline()) {
    const message = 'You’re offline. Finding new people needs a connection.';
    return <Notice tone="quiet" icon="cloud-offline-outline" message={message} />;
  }
  if (error) {
    const action = { label: 'Try again', onPress: retry };
    return <Notice tone="failed" message={failureMessage(error)} action={action} />;
  }
  if (hasMatches) return null;
  if (busy) return <SkeletonRows count={2} />;
  if (flaw) {
    const rule = flaw.code === 'too_small' ? 'Type at least its first 3 characters.' : flaw.message;
    return <Notice tone="quiet" message={`New people are found by their handle. ${rule}`} />;
  }
  return (
    <EmptyView
      icon="search-outline"
      tone="quiet"
      title={isOwn ? 'That’s your own handle' : `No one found for @${handle}`}
      message="Ask your friend for their handle, or send them your invite link."
      action={{ label: 'Invite a friend', variant: 'secondary', onPress: () => router.navigate('/qr') }}
    />
  );
}
