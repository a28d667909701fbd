import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  type ChallengeTerms,
  challengeTermsSchema,
  latestFirstDate,
  lengthOf,
  MAX_CHALLENGE_DAYS,
  MIN_CHALLENGE_DAYS,
} from '@/domain/groups/challenge';
import type { Group } from '@/domain/groups/group';
import { TEXT_LIMITS } from '@/domain/input/limits';
import { filterWords } from '@/domain/input/wordFilter';
import { isTarget, latestTerms } from '@/domain/recurrence/rule';
import { addDays, isLocalDate, type LocalDate } from '@/domain/time';
import { useCurrentRules } from '@/features/recurring/lazy';
import { Button } from '@/shared/components/ui/Button';
import { Callout } from '@/shared/components/ui/Callout';
import { ChipRow } from '@/shared/components/ui/ChipRow';
import { DateField } from '@/shared/components/ui/DateField';
import { FormTextField } from '@/shared/components/ui/FormTextField';
import { NotReadyView } from '@/shared/components/ui/NotReadyView';
import { Page } from '@/shared/components/ui/Page';
import { useCommand } from '@/shared/hooks/useCommand';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { useList } from '@/shared/hooks/useList';
import { useMember } from '@/shared/hooks/useMember';
import { resultsList } from '@/shared/sync/queries/groups';
import { newId } from '@/shared/utils/newId';
import { zodResolver } from '@/shared/utils/zodResolver';

import { GroupGate } from './GroupGate';

const TITLE = 'New challenge';
const USUAL_LENGTH = 30;
const LENGTHS = [7, 14, USUAL_LENGTH].map((days) => ({ value: days, label: `${days} days` }));

const lastOf = (firstDate: LocalDate, days: number) => addDays(firstDate, days - 1);

/** A rematch is as long as the challenge that it is `like`, and has its stake. */
function ChallengeForm({ group, like }: { group: Group; like?: ChallengeTerms }) {
  const { today } = useMember();
  const [challengeId] = useState(newId);
  const tomorrow = addDays(today, 1);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(challengeTermsSchema(today).superRefine(filterWords('stake'))),
    defaultValues: {
      firstDate: tomorrow,
      lastDate: lastOf(tomorrow, like ? lengthOf(like) : USUAL_LENGTH),
      stake: like?.stake ?? '',
    },
  });
  const [firstDate, lastDate] = useWatch({ control, name: ['firstDate', 'lastDate'] });
  const length = lengthOf({ firstDate, lastDate });
  const { mutate, isPending } = useCommand('setChallenge');
  const leave = useDiscardGuard(formState.isDirty);
  const { rules, status } = useCurrentRules(group.id);
  const hasTarget = rules.map(latestTerms).some(isTarget);

  // A browser lets a year be typed that is far outside the limits.
  const pick = (name: 'firstDate' | 'lastDate', date: string) =>
    isLocalDate(date) && setValue(name, date, { shouldDirty: true, shouldValidate: true });

  function moveStart(date: string) {
    pick('firstDate', date);
    if (isLocalDate(date)) pick('lastDate', lastOf(date, length));
  }

  const openChallenge = () => leave(() => router.dismissTo(`/groups/${group.id}/challenge`));
  const save = handleSubmit((terms) =>
    mutate({ ...terms, groupId: group.id, challengeId }, { onSuccess: openChallenge }),
  );

  return (
    <Page
      title={TITLE}
      subtitle={group.name}
      header="close"
      footer={<Button label="Set the challenge" busy={isPending} onPress={save} />}
    >
      <DateField
        label="First day"
        value={firstDate}
        min={today}
        max={latestFirstDate(today)}
        onChange={moveStart}
        error={formState.errors.firstDate?.message}
      />
      <ChipRow
        fill
        label="Length"
        options={LENGTHS}
        value={length}
        onChange={(days) => pick('lastDate', lastOf(firstDate, days))}
      />
      <DateField
        label="Last day"
        hint={`${length} days, on each member’s own calendar.${hasTarget ? ' A weekly target counts if its Sunday is among them.' : ''}`}
        value={lastDate}
        min={lastOf(firstDate, MIN_CHALLENGE_DAYS)}
        max={lastOf(firstDate, MAX_CHALLENGE_DAYS)}
        onChange={(date) => pick('lastDate', date)}
        error={formState.errors.lastDate?.message}
      />
      <FormTextField
        control={control}
        name="stake"
        label="Stake (optional)"
        placeholder="Loser buys brunch"
        limit={TEXT_LIMITS.stake}
        autoComplete="off"
        enterKeyHint="done"
      />
      <Callout
        icon="trophy-outline"
        title={status === 'ready' && rules.length === 0 ? 'This group has no commitments yet' : undefined}
        message="Whoever keeps the most of the group’s commitments due on these dates wins. The dates and the stake can’t be changed later."
      />
    </Page>
  );
}

function RematchForm({ group, likeId }: { group: Group; likeId: unknown }) {
  const { docs, status, retry } = useList(resultsList(useMember(), group.id));
  const like = docs.find(({ id }) => id === likeId);
  if (status === 'ready') return <ChallengeForm key={like?.id} group={group} like={like} />;
  return (
    <Page title={TITLE} header="close">
      <NotReadyView status={status} retry={retry} />
    </Page>
  );
}

export function NewChallengeScreen({ id, likeId }: { id: unknown; likeId: unknown }) {
  const member = useMember();
  return (
    <GroupGate id={id}>
      {(group) => {
        if (group.creatorId !== member.id) return <Redirect href={`/groups/${group.id}/challenge`} />;
        return likeId ? <RematchForm group={group} likeId={likeId} /> : <ChallengeForm group={group} />;
      }}
    </GroupGate>
  );
}
