import { router } from 'expo-router';
import { View } from 'react-native';

import { type Challenge, lengthOf } from '@/domain/groups/challenge';
import type { Group } from '@/domain/groups/group';
import { clamp } from '@/domain/time';
import { Card } from '@/shared/components/ui/Card';
import { Icon } from '@/shared/components/ui/Icon';
import { ProgressBar } from '@/shared/components/ui/ProgressBar';
import { Row } from '@/shared/components/ui/Row';
import { RowSummary } from '@/shared/components/ui/RowSummary';
import { useMember } from '@/shared/hooks/useMember';

import { useRace } from '../hooks/useRace';
import { dayNumber, describeOwnPlace, describeProgress, describeStake } from '../services/challengeWords';

/** The group's challenge in brief, above its day. */
export function ChallengeCard({ group, challenge }: { group: Group; challenge: Challenge }) {
  const { id, today } = useMember();
  const { runners, status } = useRace(group, challenge);
  const place = status === 'ready' ? describeOwnPlace(runners, id) : null;

  return (
    <Card onPress={() => router.navigate(`/groups/${group.id}/challenge`)} className="gap-3">
      <View className="flex-row items-center gap-3">
        <RowSummary
          icon="trophy-outline"
          tone="calm"
          title={`Challenge · ${describeProgress(challenge, today)}`}
          subtitle={place ?? describeStake(challenge)}
        />
        <Icon name="chevron-forward" size={18} tone="edge" />
      </View>
      <ProgressBar
        tone="calm"
        label="Days gone"
        value={clamp(dayNumber(challenge, today) / lengthOf(challenge), 0, 1)}
      />
    </Card>
  );
}

/** Inside a RowGroup, while the group has no challenge. */
export function ChallengesRow({ group: { id, lastResult } }: { group: Group }) {
  return lastResult ? (
    <Row
      icon="trophy-outline"
      title="Challenges"
      subtitle="Past results, and a rematch"
      onPress={() => router.navigate(`/groups/${id}/challenge`)}
    />
  ) : (
    <Row
      icon="trophy-outline"
      title="Set a challenge"
      subtitle="Pick the dates and a stake"
      onPress={() => router.navigate(`/groups/${id}/challenge/new`)}
    />
  );
}
