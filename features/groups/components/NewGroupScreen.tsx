import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { GROUP_SEATS, MAX_GROUP_RULES } from '@/domain/input/limits';
import { Refusal, refusalMessage } from '@/domain/input/refusals';
import { RuleRow } from '@/features/recurring/lazy';
import { showToast } from '@/shared/components/feedback/toast';
import { Button } from '@/shared/components/ui/Button';
import { FormTextField } from '@/shared/components/ui/FormTextField';
import { IconButton } from '@/shared/components/ui/IconButton';
import { Page } from '@/shared/components/ui/Page';
import { useCommand } from '@/shared/hooks/useCommand';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { useGroups } from '@/shared/hooks/useGroups';
import { useMember } from '@/shared/hooks/useMember';
import { newId } from '@/shared/utils/newId';

import { clearDraftRules, dropDraftRule, useDraftRules } from '../hooks/useDraftRules';
import { useNameForm } from '../hooks/useNameForm';
import { RulesSection, SeatsSection } from './EditorSections';
import { InviteRow } from './InviteRow';
import { SeatRow } from './SeatRow';

export function NewGroupScreen() {
  const { id } = useMember();
  const [groupId] = useState(newId);
  const { field, handleSubmit, isDirty } = useNameForm();
  const [inviteeIds, setInviteeIds] = useState<string[]>([]);
  const { rules } = useDraftRules();
  const { mutate, isPending, isSuccess } = useCommand('createGroup');
  const leave = useDiscardGuard(isDirty || inviteeIds.length + rules.length > 0);
  const seatIds = [id, ...inviteeIds];

  useEffect(() => clearDraftRules, []);

  // It opens when the group arrives and not on the reply, which may come sooner, or never.
  const arrived = useGroups().docs.some((group) => group.id === groupId);
  const openGroup = useEffectEvent(() => leave(() => router.replace(`/groups/${groupId}`)));
  useEffect(() => {
    if (arrived) openGroup();
  }, [arrived]);

  async function invite(personId: string) {
    if (seatIds.length >= GROUP_SEATS) throw new Refusal('group-full');
    setInviteeIds((ids) => [...new Set([...ids, personId])]);
  }

  function addRule() {
    if (rules.length >= MAX_GROUP_RULES) showToast(refusalMessage('too-many-rules'), 'error');
    else router.navigate('/groups/new/rule');
  }

  const create = handleSubmit(({ name }) => mutate({ groupId, name, inviteeIds, rules }));

  return (
    <Page
      title="New group"
      header="close"
      footer={<Button label="Create" busy={isPending || isSuccess} onPress={create} />}
    >
      <FormTextField {...field} autoFocus placeholder="Early birds, Thesis club…" />
      <SeatsSection taken={seatIds.length}>
        <SeatRow personId={id} role="Creator" />
        {inviteeIds.map((personId) => (
          <SeatRow
            key={personId}
            personId={personId}
            role="Will be invited"
            onRemove={() => setInviteeIds(inviteeIds.filter((other) => other !== personId))}
          />
        ))}
        <InviteRow seatIds={seatIds} invite={invite} />
      </SeatsSection>
      <RulesSection onAdd={addRule}>
        {rules.map(({ ruleId, terms }) => (
          <RuleRow
            key={ruleId}
            terms={terms}
            onPress={() => router.navigate(`/groups/new/rule?ruleId=${ruleId}`)}
            trailing={
              <IconButton
                icon="close"
                tone="quiet"
                label={`Remove ${terms.title}`}
                onPress={() => dropDraftRule(ruleId)}
              />
            }
          />
        ))}
      </RulesSection>
    </Page>
  );
}
