import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import type { Challenge, ChallengeResult } from '@/domain/groups/challenge';
import type { Group } from '@/domain/groups/group';
import { askToConfirm } from '@/shared/components/feedback/confirm';
import { Button } from '@/shared/components/ui/Button';
import { Callout } from '@/shared/components/ui/Callout';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { NotReadyView } from '@/shared/components/ui/NotReadyView';
import { Page } from '@/shared/components/ui/Page';
import { Row } from '@/shared/components/ui/Row';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { Text } from '@/shared/components/ui/Text';
import { useMinute } from '@/shared/hooks/useClock';
import { useCommand } from '@/shared/hooks/useCommand';
import { useList } from '@/shared/hooks/useList';
import { useMember } from '@/shared/hooks/useMember';
import { nameOf, usePeople } from '@/shared/hooks/usePeople';
import { resultsList } from '@/shared/sync/queries/groups';
import { formatDeadline } from '@/shared/utils/format/dates';

import { describeDates, describeProgress, describeStake, describeWinners } from '../services/challengeWords';
import { GroupGate } from './GroupGate';
import { NewPodium, Podium } from './Podium';
import { Race } from './Race';

function CurrentChallenge({ group, challenge }: { group: Group; challenge: Challenge }) {
  const { id, today, zone } = useMember();
  const now = useMinute();
  const { mutate, isPending } = useCommand('callOffChallenge');
  const over = today > challenge.lastDate;

  async function callOff() {
    const confirmed = await askToConfirm({
      title: 'Call off the challenge?',
      message: 'It leaves no result, and the others are told. The group’s commitments go on.',
      confirmLabel: 'Call off',
      destructive: true,
    });
    if (confirmed) mutate({ groupId: group.id, challengeId: challenge.id });
  }

  return (
    <>
      <View className="gap-0.5">
        <Text variant="label" tone="flame">
          {describeDates(challenge, today)}
        </Text>
        <Text variant="title">{describeProgress(challenge, today)}</Text>
        <Text tone="quiet">{describeStake(challenge)}</Text>
      </View>
      {over && (
        <Callout
          icon="hourglass-outline"
          title={`Final: ${formatDeadline(group.challengeDueAt ?? now, now, zone)}`}
          message="That is a day after the last member’s last day, so that what was done offline can still sync."
        />
      )}
      <Race group={group} challenge={challenge} />
      <Text variant="caption" tone="quiet" className="px-4 text-center web:text-balance">
        Whoever keeps the most of the group’s commitments due on these dates wins. The higher share breaks a
        tie.
      </Text>
      {id === group.creatorId && !over && (
        <Button
          compact
          variant="danger"
          label="Call it off"
          busy={isPending}
          onPress={callOff}
          className="self-center"
        />
      )}
    </>
  );
}

function PastResults({ group }: { group: Group }) {
  const member = useMember();
  const {
    docs: results,
    status,
    retry,
    hasMore,
    loadingMore,
    loadMore,
  } = useList(resultsList(member, group.id));
  const people = usePeople(results.flatMap(({ memberIds }) => memberIds));
  const [opened, setOpened] = useState<ChallengeResult | null>(null);
  if (status !== 'ready') return <NotReadyView status={status} retry={retry} />;

  return (
    <View className="gap-3">
      <SectionHeading title="Past results" />
      <RowGroup>
        {results.map((result) => (
          <Row
            key={result.id}
            icon="trophy-outline"
            title={describeWinners(result, member.id, (id) => nameOf(people.get(id)))}
            subtitle={describeDates(result, member.today)}
            onPress={() => setOpened(result)}
          />
        ))}
      </RowGroup>
      {hasMore && (
        <Button compact variant="quiet" label="Show earlier ones" busy={loadingMore} onPress={loadMore} />
      )}
      {opened && <Podium group={group} result={opened} onClose={() => setOpened(null)} />}
    </View>
  );
}

function ChallengePage({ group }: { group: Group }) {
  const { challenge, lastResult } = group;
  const canSet = useMember().id === group.creatorId && !challenge;
  const empty = !challenge && !lastResult;
  const openForm = () => router.navigate(`/groups/${group.id}/challenge/new`);

  return (
    <Page
      title="Challenge"
      subtitle={group.name}
      centered={empty}
      footer={canSet && <Button label="Set a challenge" icon="add" onPress={openForm} />}
    >
      {challenge && <CurrentChallenge group={group} challenge={challenge} />}
      {lastResult && <PastResults group={group} />}
      {empty && (
        <EmptyView
          icon="trophy-outline"
          title="No challenge is set"
          message="The group’s creator picks the dates and a stake. Whoever keeps the most wins."
        />
      )}
      <NewPodium group={group} />
    </Page>
  );
}

export const ChallengeScreen = ({ id }: { id: unknown }) => (
  <GroupGate id={id}>{(group) => <ChallengePage key={group.id} group={group} />}</GroupGate>
);
