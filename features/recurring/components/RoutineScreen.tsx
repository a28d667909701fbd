import { latestTerms } from '@/domain/recurrence/rule';
import { RuleForm, useSaveDraft } from '@/features/commitments/lazy';
import { clock } from '@/shared/services/clock/clock';

import { useChangeRoutine } from '../hooks/useChangeRoutine';
import { useCurrentRules, useWhatChangesToday } from '../hooks/useCurrentRules';
import { MissingPage } from './MissingPage';

function NewRoutine() {
  const saveDraft = useSaveDraft();
  return (
    <RuleForm
      title="New routine"
      save={(terms) => saveDraft({ repeats: true, terms, savedAt: clock.now() })}
    />
  );
}

function SavedRoutine({ id }: { id: string }) {
  const list = useCurrentRules(null);
  const { save } = useChangeRoutine(id);
  const rule = list.rules.find((routine) => routine.id === id);
  const today = useWhatChangesToday(rule);

  return rule ? (
    <RuleForm
      title="Edit routine"
      terms={latestTerms(rule)}
      hint={`Changes hold from tomorrow. ${today} A switch to Private always holds at once.`}
      save={save}
    />
  ) : (
    <MissingPage
      title="Routine"
      list={list}
      message="It has ended. Its outcomes stay in your history."
      exit={{ label: 'Your routines', href: '/routines' }}
    />
  );
}

export const RoutineScreen = ({ id }: { id: string }) =>
  id === 'new' ? <NewRoutine /> : <SavedRoutine key={id} id={id} />;
