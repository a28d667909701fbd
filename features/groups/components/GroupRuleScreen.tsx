import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { Group } from '@/domain/groups/group';
import { latestTerms, type RecurringRule } from '@/domain/recurrence/rule';
import { withoutBlocked } from '@/domain/social/access';
import { RuleForm } from '@/features/commitments/lazy';
import {
  MissingPage,
  SavedRuleRow,
  TrackRecordView,
  useCurrentRules,
  useWhatChangesToday,
} from '@/features/recurring/lazy';
import { ChipRow } from '@/shared/components/ui/ChipRow';
import { IconButton } from '@/shared/components/ui/IconButton';
import { Page } from '@/shared/components/ui/Page';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { useMember } from '@/shared/hooks/useMember';
import { nameOf, usePeople } from '@/shared/hooks/usePeople';
import { newId } from '@/shared/utils/newId';

import { useChangeGroupRule } from '../hooks/useChangeGroupRule';
import { GroupGate } from './GroupGate';

const TITLE = 'Group commitment';

function NewRule({ groupId }: { groupId: string }) {
  const [ruleId] = useState(newId);
  return (
    <RuleForm
      forGroup
      title={TITLE}
      hint="The due time is on each member’s own clock. It starts today for those who still have time."
      save={useChangeGroupRule(groupId, ruleId).save}
    />
  );
}

const ToSettings = ({ group }: { group: Group }) => <Redirect href={`/groups/${group.id}/edit`} />;

export function NewGroupRuleScreen({ id }: { id: unknown }) {
  const member = useMember();
  return (
    <GroupGate id={id}>
      {(group) =>
        group.creatorId === member.id ? <NewRule groupId={group.id} /> : <ToSettings group={group} />
      }
    </GroupGate>
  );
}

type Found = { group: Group; rule: RecurringRule; isCreator: boolean };

function RuleGate({
  group,
  ruleId,
  children,
}: {
  group: Group;
  ruleId: string;
  children(found: Found): ReactNode;
}) {
  const isCreator = useMember().id === group.creatorId;
  const list = useCurrentRules(group.id);
  const rule = list.rules.find(({ id }) => id === ruleId);
  if (rule) return children({ group, rule, isCreator });
  return (
    <MissingPage
      title={TITLE}
      list={list}
      message="It has ended. Its outcomes stay in the group’s feed."
      exit={{ label: 'Open the group', href: `/groups/${group.id}` }}
    />
  );
}

/** A screen for the rule that the address names. */
const ruleScreen = (Screen: (found: Found) => ReactNode) =>
  function RuleScreen({ id, ruleId }: { id: unknown; ruleId: string }) {
    return (
      <GroupGate id={id}>
        {(group) => (
          <RuleGate group={group} ruleId={ruleId}>
            {(found) => <Screen key={ruleId} {...found} />}
          </RuleGate>
        )}
      </GroupGate>
    );
  };

function RulePage({ group, rule, isCreator }: Found) {
  const { id, access } = useMember();
  const { edit } = useChangeGroupRule(group.id, rule.id);
  const mateIds = withoutBlocked(access, group.memberIds, (mateId) => mateId).filter(
    (mateId) => mateId !== id,
  );
  const people = usePeople(mateIds);
  const [chosenId, setChosenId] = useState(id);
  const ownerId = mateIds.includes(chosenId) ? chosenId : id;
  const options = [
    { value: id, label: 'You' },
    ...mateIds.map((value) => ({ value, label: nameOf(people.get(value)) })),
  ];

  return (
    <Page
      title="Track record"
      subtitle={group.name}
      actions={isCreator && <IconButton variant="card" icon="create-outline" label="Edit" onPress={edit} />}
    >
      <RowGroup>
        <SavedRuleRow rule={rule} />
      </RowGroup>
      {mateIds.length > 0 && (
        <ChipRow hideLabel label="Member" options={options} value={ownerId} onChange={setChosenId} />
      )}
      <TrackRecordView rule={rule} ownerId={ownerId} />
    </Page>
  );
}

function RuleEditor({ group, rule, isCreator }: Found) {
  const { save } = useChangeGroupRule(group.id, rule.id);
  const today = useWhatChangesToday(rule);
  if (!isCreator) return <ToSettings group={group} />;
  return (
    <RuleForm
      forGroup
      title={TITLE}
      terms={latestTerms(rule)}
      hint={`Changes hold from each member’s next day. ${today}`}
      save={save}
    />
  );
}

export const GroupRuleScreen = ruleScreen(RulePage);

export const EditGroupRuleScreen = ruleScreen(RuleEditor);
