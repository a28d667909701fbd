import { latestTerms } from '@/domain/recurring';
import { useSaveDraft } from '@/features/commitments/hooks/useSaveDraft';
import { MissingPage } from '@/features/recurring/components/MissingPage';
import { RuleForm } from '@/features/recurring/components/RuleForm';
import { useHeldRules } from '@/features/recurring/hooks/useHeldRules';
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

  return rule ? (
    <RuleForm
      title="Edit routine"
      terms={latestTerms(rule)}
      notice="Changes hold from tomorrow. What is due today stays as it is."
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
