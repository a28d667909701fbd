import { router } from 'expo-router';

import { MAX_ROUTINES } from '@/domain/input/limits';
import type { RecurringRule } from '@/domain/recurrence/rule';
import { Button } from '@/shared/components/ui/Button';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { NotReadyView } from '@/shared/components/ui/NotReadyView';
import { Page } from '@/shared/components/ui/Page';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { Text } from '@/shared/components/ui/Text';

import { useChangeRoutine } from '../hooks/useChangeRoutine';
import { useCurrentRules } from '../hooks/useCurrentRules';
import { AwayRow } from './AwayScreen';
import { SavedRuleRow } from './SavedRuleRow';

function RoutineRow({ rule }: { rule: RecurringRule }) {
  const open = () => router.navigate(`/routines/${rule.id}`);
  return <SavedRuleRow rule={rule} controls={useChangeRoutine(rule.id)} onPress={open} />;
}

export function RoutinesScreen() {
  const { rules, status, retry, addAt } = useCurrentRules(null);
  const hasRules = rules.length > 0;

  return (
    <Page
      title="Routines"
      subtitle={hasRules ? `${rules.length} of ${MAX_ROUTINES}` : undefined}
      centered={!hasRules && status === 'ready'}
      footer={<Button label="New routine" icon="add" onPress={() => addAt('/routines/new')} />}
    >
      {hasRules && (
        <>
          <RowGroup>
            {rules.map((rule) => (
              <RoutineRow key={rule.id} rule={rule} />
            ))}
          </RowGroup>
          <Text variant="caption" tone="quiet" className="px-4">
            Each appears on Home at the start of its day. A change or a pause holds from tomorrow.
          </Text>
          <RowGroup>
            <AwayRow />
          </RowGroup>
        </>
      )}
      {status !== 'ready' && <NotReadyView status={status} retry={retry} />}
      {status === 'ready' && !hasRules && (
        <EmptyView
          icon="repeat"
          title="Say it once, keep it daily"
          message="A routine puts the same commitment on Home every day, on the days you choose, or so many times a week."
        />
      )}
    </Page>
  );
}
