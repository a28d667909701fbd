import { latestTerms } from '@/domain/recurring';
import { useSaveDraft } from '@/features/commitments/hooks/useSaveDraft';
import { MissingPage } from '@/features/recurring/components/MissingPage';
import { RuleForm } from '@/features/recurring/components/RuleForm';
import { useHeldRules } from '@/features/recurring/hooks/useHeldRules';
import { useWhatChangesToday } from '@/features/recurring/hooks/useWhatChangesToday';
import { clock } from '@/shared/clock/clock';

import { useChangeRoutine } from '../hooks/useChangeRoutine';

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
  const list = useHeldRules(null);
  const { save } = useChangeRoutine(id);
  const rule = list.rules.find((held) => held.id === id);
  const today = useWhatChangesToday(rule);

  return rule ? (
    <RuleForm
      title="Edit routine"
      terms={latestTerms(rule)}
      notice={`Changes hold from tomorrow. ${today} A switch to Private always holds at once.`}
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
