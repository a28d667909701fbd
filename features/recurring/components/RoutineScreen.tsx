import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { latestTerms, type RecurringRule } from '@/domain/recurrence/rule';
import { RuleForm, useSaveDraft } from '@/features/commitments/lazy';
import { IconButton } from '@/shared/components/ui/IconButton';
import { Page } from '@/shared/components/ui/Page';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { clock } from '@/shared/services/clock/clock';

import { useChangeRoutine } from '../hooks/useChangeRoutine';
import { useCurrentRules, useWhatChangesToday } from '../hooks/useCurrentRules';
import { MissingPage } from './MissingPage';
import { SavedRuleRow } from './SavedRuleRow';
import { TrackRecordView } from './TrackRecordView';

function RoutineGate({ id, children }: { id: string; children(rule: RecurringRule): ReactNode }) {
  const list = useCurrentRules(null);
  const rule = list.rules.find((routine) => routine.id === id);
  if (rule) return children(rule);
  return (
    <MissingPage
      title="Routine"
      list={list}
      message="It has ended. Its outcomes stay in your history."
      exit={{ label: 'Your routines', href: '/routines' }}
    />
  );
}

function RoutinePage({ rule }: { rule: RecurringRule }) {
  const controls = useChangeRoutine(rule.id);
  const end = async () => (await controls.end()) && router.dismissTo('/');
  return (
    <Page
      title="Routine"
      actions={<IconButton variant="card" icon="create-outline" label="Edit" onPress={controls.edit} />}
    >
      <RowGroup>
        <SavedRuleRow rule={rule} controls={{ ...controls, end }} />
      </RowGroup>
      <TrackRecordView rule={rule} ownerId={rule.holderId} />
    </Page>
  );
}

export const RoutineScreen = ({ id }: { id: string }) => (
  <RoutineGate id={id}>{(rule) => <RoutinePage key={id} rule={rule} />}</RoutineGate>
);

function RoutineEditor({ rule }: { rule: RecurringRule }) {
  const { save } = useChangeRoutine(rule.id);
  const today = useWhatChangesToday(rule);
  return (
    <RuleForm
      title="Edit routine"
      terms={latestTerms(rule)}
      hint={`Changes hold from tomorrow. ${today} A switch to Private always holds at once.`}
      save={save}
    />
  );
}

export const EditRoutineScreen = ({ id }: { id: string }) => (
  <RoutineGate id={id}>{(rule) => <RoutineEditor key={id} rule={rule} />}</RoutineGate>
);

export function NewRoutineScreen() {
  const saveDraft = useSaveDraft();
  return (
    <RuleForm
      title="New routine"
      save={(terms) => saveDraft({ repeats: true, terms, savedAt: clock.now() })}
    />
  );
}
