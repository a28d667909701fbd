import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import type { Commitment } from '@/domain/commitments/commitment';
import { DAY } from '@/domain/time';
import { FocusingFriends } from '@/features/focus/lazy';
import { NudgeButton } from '@/features/thread/lazy';
import { PersonAvatar } from '@/shared/components/photos/PersonAvatar';
import { Button } from '@/shared/components/ui/Button';
import { Card } from '@/shared/components/ui/Card';
import { Icon } from '@/shared/components/ui/Icon';
import { Row } from '@/shared/components/ui/Row';
import { Text } from '@/shared/components/ui/Text';
import { useClock } from '@/shared/hooks/useClock';
import { useCommitments } from '@/shared/hooks/useCommitments';
import { useMember } from '@/shared/hooks/useMember';
import { nameOf, usePerson } from '@/shared/hooks/usePeople';
import { dueSoonList } from '@/shared/sync/queries/posts';
import { formatCountdown } from '@/shared/utils/format/durations';

/** The first `wanted` of what peers and group mates have due in the next 24 hours, soonest first. */
function useDueSoon(wanted: number) {
  const member = useMember();
  const { docs, hasMore, loadMore } = useCommitments(dueSoonList(member));
  const inWindow = useClock((now) => docs.filter(({ deadline }) => deadline <= now + DAY).length);
  const due = docs.slice(0, inWindow).filter(({ ownerId }) => ownerId !== member.id);

  // The member's own and blocked people's commitments take up room in a group's page.
  const short = hasMore && inWindow === docs.length && due.length <= wanted;
  useEffect(() => {
    if (short) loadMore();
  }, [short, docs, loadMore]);

  return { loaded: docs, due: due.slice(0, wanted), hasMore: due.length > wanted || short };
}

function DueSoonRow({ commitment }: { commitment: Commitment }) {
  const { id: commitmentId, ownerId, title, deadline } = commitment;
  const owner = usePerson(ownerId);
  const left = useClock((now) => formatCountdown(deadline, now));

  return (
    <Row
      title={title}
      subtitle={`${left} · ${nameOf(owner)}`}
      lines={2}
      leading={<PersonAvatar person={owner} size="sm" />}
      onPress={() => router.navigate(`/commitments/${commitmentId}`)}
      trailing={<NudgeButton compact commitment={commitment} />}
    />
  );
}

const AT_FIRST = 2;
const MORE = 6;

/** What friends have due in the next 24 hours, while a nudge can still help. */
export function DueSoon() {
  const [wanted, setWanted] = useState(AT_FIRST);
  const { loaded, due, hasMore } = useDueSoon(wanted);
  const focusing = <FocusingFriends among={loaded} className="mb-3" />;
  if (due.length === 0) return focusing;

  const expanded = due.length > AT_FIRST;
  const more = hasMore && (
    <Button compact variant="quiet" label="Show more" onPress={() => setWanted(due.length + MORE)} />
  );

  return (
    <>
      {focusing}
      <Card role="region" aria-label="Due soon" className="mb-3 p-0 pb-1">
        <View className="min-h-11 flex-row items-center gap-1.5 pl-4">
          <Icon name="hourglass-outline" size={16} tone="calm" />
          <Text variant="label" tone="calm" level={2} maxFontSizeMultiplier={1.5} className="flex-1">
            Due soon
          </Text>
          {expanded ? (
            <Button compact variant="quiet" label="Show less" onPress={() => setWanted(AT_FIRST)} />
          ) : (
            more
          )}
        </View>
        {due.map((commitment) => (
          <DueSoonRow key={commitment.id} commitment={commitment} />
        ))}
        {expanded && more}
      </Card>
    </>
  );
}
