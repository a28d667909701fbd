import { router } from 'expo-router';
import { useController, useForm } from 'react-hook-form';

import { type Absence, latestDeparture, nextAbsence } from '@/domain/accounts/absence';
import { absenceChoiceSchema } from '@/domain/accounts/schemas';
import { MAX_AWAY_DAYS } from '@/domain/input/limits';
import { latestTerms } from '@/domain/recurrence/rule';
import { addDays, daysBetween, type LocalDate } from '@/domain/time';
import { showToast } from '@/shared/components/feedback/toast';
import { Button } from '@/shared/components/ui/Button';
import { Callout } from '@/shared/components/ui/Callout';
import { ChipRow } from '@/shared/components/ui/ChipRow';
import { DateField } from '@/shared/components/ui/DateField';
import { Page } from '@/shared/components/ui/Page';
import { Row } from '@/shared/components/ui/Row';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { SwitchRow } from '@/shared/components/ui/SwitchRow';
import { Text } from '@/shared/components/ui/Text';
import { useCommand } from '@/shared/hooks/useCommand';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { useGroups } from '@/shared/hooks/useGroups';
import { useMember } from '@/shared/hooks/useMember';
import { nameDay } from '@/shared/utils/format/dates';
import { plural } from '@/shared/utils/format/words';
import { zodResolver } from '@/shared/utils/zodResolver';

import { useCurrentRules } from '../hooks/useCurrentRules';

/** The member's time away in a line, and the part of it that can still change. */
function useOwnAbsence() {
  const { account, today } = useMember();
  const isAway = account.absences?.some(({ from, until }) => from <= today && today <= until) ?? false;
  const planned = nextAbsence(addDays(today, 1), account.absences);
  if (!planned) return { isAway, planned, summary: isAway ? 'Away today, back tomorrow' : undefined };
  const from = isAway ? '' : ` from ${nameDay(planned.from, today)}`;
  return { isAway, planned, summary: `Away${from} until ${nameDay(planned.until, today)}` };
}

export const AwayRow = () => (
  <Row
    icon="airplane-outline"
    tone="calm"
    title="Time away"
    subtitle={useOwnAbsence().summary}
    onPress={() => router.navigate('/away')}
  />
);

const SCOPES = [
  { value: true, label: 'Everything' },
  { value: false, label: 'Only some' },
];

type ScopeProps = { value: Absence['only']; onChange(only: Absence['only']): void; error?: string };

function ScopeField({ value, onChange, error }: ScopeProps) {
  const member = useMember();
  const groups = useGroups().docs.filter(({ memberIds }) => memberIds.includes(member.id));
  const { rules } = useCurrentRules(null);
  const choices = [
    ...groups.map(({ id, name }) => ({ id, title: name, icon: 'people-outline' as const })),
    ...rules.map((rule) => ({ id: rule.id, title: latestTerms(rule).title, icon: 'repeat' as const })),
  ];
  if (choices.length === 0 && !value) return null;

  return (
    <>
      <ChipRow
        label="Away from"
        options={SCOPES}
        value={value === null}
        error={error}
        onChange={(everything) => onChange(everything ? null : (value ?? []))}
      />
      {value && (
        <RowGroup>
          {choices.map(({ id, ...look }) => (
            <SwitchRow
              key={id}
              {...look}
              value={value.includes(id)}
              onChange={(chosen) => onChange(chosen ? [...value, id] : value.filter((other) => other !== id))}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

export function AwayScreen() {
  const { today } = useMember();
  const tomorrow = addDays(today, 1);
  const { isAway, planned, summary } = useOwnAbsence();
  const { mutate, isPending, variables } = useCommand('setAway');
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(absenceChoiceSchema(today)),
    defaultValues: planned
      ? { ...planned, from: planned.from > today ? planned.from : tomorrow }
      : { from: tomorrow, until: addDays(today, 7), only: null },
  });
  const leave = useDiscardGuard(formState.isDirty);
  const from = useController({ control, name: 'from' }).field;
  const until = useController({ control, name: 'until' }).field;
  const only = useController({ control, name: 'only' }).field;
  const days = daysBetween(from.value, until.value) + 1;

  function moveFirstDay(date: LocalDate) {
    from.onChange(date);
    if (date > until.value) until.onChange(date);
  }

  function save(absence: Absence | null, told: string) {
    const onSuccess = () => {
      showToast(told, 'success');
      leave();
    };
    mutate({ absence }, { onSuccess });
  }

  const ending = planned && {
    label: isAway ? 'Come back tomorrow' : 'Cancel time away',
    busy: isPending && !variables.absence,
    onPress: () => save(null, isAway ? 'You’re back from tomorrow.' : 'Your time away is cancelled.'),
  };
  const footer = (
    <Button
      label="Save"
      busy={isPending && variables.absence !== null}
      onPress={handleSubmit((absence) => save(absence, 'Your time away is saved.'))}
    />
  );

  return (
    <Page title="Time away" footer={footer}>
      {summary !== undefined && <Callout icon="airplane-outline" message={`${summary}.`} action={ending} />}
      <Callout
        tone="flame"
        icon="flame"
        title="Your streak isn’t frozen"
        message="It still needs one completion a day, and one-off deadlines stand."
      />
      <DateField
        label="First day away"
        value={from.value}
        min={tomorrow}
        max={latestDeparture(today)}
        error={formState.errors.from?.message}
        onChange={moveFirstDay}
      />
      <DateField
        label="Last day away"
        hint={days > 0 ? plural(days, 'day') : undefined}
        value={until.value}
        min={from.value}
        max={addDays(from.value, MAX_AWAY_DAYS - 1)}
        error={formState.errors.until?.message}
        onChange={until.onChange}
      />
      <ScopeField value={only.value} onChange={only.onChange} error={formState.errors.only?.message} />
      <Text variant="caption" tone="quiet">
        Nothing repeats on those days. A weekly target shrinks to fit your other days, and is still due on
        Sunday. Your peers and group mates see that you’re away, and can’t nudge you.
      </Text>
    </Page>
  );
}
