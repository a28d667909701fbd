import { useState } from 'react';

import type { ReminderChoices } from '@/domain/account';
import { useCommand } from '@/shared/data/useCommand';
import { useMember } from '@/shared/session/MemberProvider';
import { inTurn } from '@/shared/sync/inTurn';

type Name = keyof ReminderChoices;
type Change = { name: Name; value: ReminderChoices[Name] };

/** A choice shows at once, is saved in its turn, and goes back if that fails. */
export function useReminderChoices() {
  const { account } = useMember();
  const { mutateAsync } = useCommand('setReminders');
  const [inOrder] = useState(inTurn);
  /** Oldest first. Each stays until the account shows it, which can be after the reply. */
  const [unconfirmed, setUnconfirmed] = useState<Change[]>([]);
  const [saving, setSaving] = useState(0);

  const choices = unconfirmed.reduce<ReminderChoices>(
    (held, { name, value }) => ({ ...held, [name]: value }),
    account,
  );
  const confirmed = saving === 0 && unconfirmed.every(({ name }) => account[name] === choices[name]);
  if (confirmed && unconfirmed.length > 0) setUnconfirmed([]);

  function choose<Chosen extends Name>(name: Chosen, value: ReminderChoices[Chosen]) {
    const change = { name, value };
    setUnconfirmed((held) => [...held, change]);
    setSaving((count) => count + 1);
    inOrder(() => mutateAsync({ [name]: value }))
      .catch(() => setUnconfirmed((held) => held.filter((other) => other !== change)))
      .finally(() => setSaving((count) => count - 1));
  }

  return { choices, choose };
}
