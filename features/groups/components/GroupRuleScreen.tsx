import { Redirect } from 'expo-router';
import { useState } from 'react';

import { latestTerms } from '@/domain/recurrence/rule';
import { RuleForm } from '@/features/commitments/lazy';
import { MissingPage, useCurrentRules, useWhatChangesToday } from '@/features/recurring/lazy';
import { useMember } from '@/shared/hooks/useMember';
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

function SavedRule({ groupId, ruleId }: { groupId: string; ruleId: string }) {
  const list = useCurrentRules(groupId);
  const { save } = useChangeGroupRule(groupId, ruleId);
  const rule = list.rules.find(({ id }) => id === ruleId);
  const today = useWhatChangesToday(rule);

  return rule ? (
    <RuleForm
      forGroup
      title={TITLE}
      terms={latestTerms(rule)}
      hint={`Changes hold from each member’s next day. ${today}`}
      save={save}
    />
  ) : (
    <MissingPage
      title={TITLE}
      list={list}
      message="It has ended. Its outcomes stay in the group’s feed."
      exit={{ label: 'Open the group', href: `/groups/${groupId}` }}
    />
  );
}

export function GroupRuleScreen({ id, ruleId }: { id: unknown; ruleId: string }) {
  const member = useMember();
  return (
    <GroupGate id={id}>
      {({ id: groupId, creatorId }) => {
        if (creatorId !== member.id) return <Redirect href={`/groups/${groupId}/edit`} />;
        if (ruleId === 'new') return <NewRule groupId={groupId} />;
        return <SavedRule key={ruleId} groupId={groupId} ruleId={ruleId} />;
      }}
    </GroupGate>
  );
}
