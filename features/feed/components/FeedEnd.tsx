import { router } from 'expo-router';

import { Button } from '@/shared/components/ui/Button';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { Text } from '@/shared/components/ui/Text';
import { useMember } from '@/shared/hooks/useMember';
import { useOnline } from '@/shared/services/device/online';

const LastLine = ({ children }: { children: string }) => (
  <Text variant="caption" tone="quiet" className="pt-6 text-center">
    {children}
  </Text>
);

type Props = { empty: boolean; hasMore: boolean; loadMore(): void };

/** What follows the last card, or stands in for the cards when there are none. */
export function FeedEnd({ empty, hasMore, loadMore }: Props) {
  const { peerIds, groupIds } = useMember().access;
  const online = useOnline();

  if (hasMore) {
    // Scrolling asks for more only once, which may have been while offline.
    return online ? (
      <Button compact variant="quiet" label="Show older posts" className="mt-3" onPress={loadMore} />
    ) : (
      <LastLine>Older posts need a connection.</LastLine>
    );
  }
  if (peerIds.length === 0 && (empty || groupIds.length === 0)) {
    return (
      <EmptyView
        icon="people-outline"
        title="Add peers to see their progress."
        message="What your friends keep and miss shows up here, ready for a cheer."
        action={{ label: 'Find peers', icon: 'search', onPress: () => router.navigate('/peers') }}
      />
    );
  }
  if (!empty) return <LastLine>That’s everything so far.</LastLine>;
  return (
    <EmptyView
      icon="sparkles-outline"
      title="Nothing to cheer yet"
      message="When you or a peer keeps or misses a commitment, it shows up here. You could go first."
      action={{ label: 'New commitment', icon: 'add', onPress: () => router.navigate('/commitments/new') }}
    />
  );
}
