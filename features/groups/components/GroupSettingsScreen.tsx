import { router } from 'expo-router';

import type { Group } from '@/domain/groups/group';
import type { RecurringRule } from '@/domain/recurrence/rule';
import { AwayRow, SavedRuleRow, useCurrentRules } from '@/features/recurring/lazy';
import { NotReadyView } from '@/shared/components/ui/NotReadyView';
import { Page } from '@/shared/components/ui/Page';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { useMember } from '@/shared/hooks/useMember';

import { useChangeGroupRule } from '../hooks/useChangeGroupRule';
import { RulesSection } from './EditorSections';
import { GroupGate } from './GroupGate';
import { LeaveButton } from './LeaveButton';
import { NameRow } from './NameRow';
import { Seats } from './Seats';

function GroupRuleRow({ rule, editable }: { rule: RecurringRule; editable: boolean }) {
  const changes = useChangeGroupRule(rule.holderId, rule.id);
  const open = () => router.navigate(`/groups/${rule.holderId}/rules/${rule.id}`);
  return <SavedRuleRow rule={rule} controls={editable ? changes : undefined} onPress={open} />;
}

/** The creator changes things here, each at once. The others read it, and can leave. */
function GroupSettings({ group }: { group: Group }) {
  const isCreator = useMember().id === group.creatorId;
  const { rules, status, retry, addAt } = useCurrentRules(group.id);

  return (
    <Page title="Group settings" subtitle={isCreator ? undefined : group.name}>
      {isCreator && <NameRow group={group} />}
      <Seats group={group} />
      {status === 'ready' ? (
        <RulesSection onAdd={isCreator ? () => addAt(`/groups/${group.id}/rules/new`) : undefined}>
          {rules.map((rule) => (
            <GroupRuleRow key={rule.id} rule={rule} editable={isCreator} />
          ))}
        </RulesSection>
      ) : (
        <NotReadyView status={status} retry={retry} />
      )}
      <RowGroup>
        <AwayRow />
      </RowGroup>
      <LeaveButton group={group} />
    </Page>
  );
}

export const GroupSettingsScreen = ({ id }: { id: unknown }) => (
  <GroupGate id={id}>{(group) => <GroupSettings key={group.id} group={group} />}</GroupGate>
);
