import { useState } from 'react';

import { type ReminderChoices, reminderChoicesOf } from '@/domain/accounts/account';
import type { LocalTime } from '@/domain/time';
import { PermissionCard, PunctualityRow, remindersMayBeLate } from '@/features/reminders/lazy';
import { Button } from '@/shared/components/ui/Button';
import type { IconName } from '@/shared/components/ui/Icon';
import { Row } from '@/shared/components/ui/Row';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { Sheet } from '@/shared/components/ui/Sheet';
import { SwitchRow } from '@/shared/components/ui/SwitchRow';
import { TimeField } from '@/shared/components/ui/TimeField';
import { useCommand } from '@/shared/hooks/useCommand';
import { useMember } from '@/shared/hooks/useMember';
import { useOnline } from '@/shared/services/device/online';
import { formatClock } from '@/shared/utils/format/dates';
import { createMutex } from '@/shared/utils/mutex';

import { ChoiceRow } from './ChoiceRow';

type Name = keyof ReminderChoices;
type Change = { name: Name; value: ReminderChoices[Name] };

/** A choice shows at once, is saved in its turn, and goes back if that fails. */
function useReminderChoices() {
  const account = reminderChoicesOf(useMember().account);
  const { mutateAsync } = useCommand('setReminders');
  const [inOrder] = useState(createMutex);
  /** Oldest first. Each stays until the account shows it, which can be after the reply. */
  const [unconfirmed, setUnconfirmed] = useState<Change[]>([]);
  const [saving, setSaving] = useState(0);

  const choices = unconfirmed.reduce<ReminderChoices>(
    (earlier, { name, value }) => ({ ...earlier, [name]: value }),
    account,
  );
  const confirmed = saving === 0 && unconfirmed.every(({ name }) => account[name] === choices[name]);
  if (confirmed && unconfirmed.length > 0) setUnconfirmed([]);

  function choose<Chosen extends Name>(name: Chosen, value: ReminderChoices[Chosen]) {
    const change = { name, value };
    setUnconfirmed((earlier) => [...earlier, change]);
    setSaving((count) => count + 1);
    inOrder(() => mutateAsync({ [name]: value }))
      .catch(() => setUnconfirmed((earlier) => earlier.filter((other) => other !== change)))
      .finally(() => setSaving((count) => count - 1));
  }

  return { choices, choose };
}

type TimeRowProps = {
  icon: IconName;
  title: string;
  subtitle?: string;
  hint: string;
  value: LocalTime;
  onChange(time: LocalTime): void;
};

function TimeRow({ hint, value, onChange, ...row }: TimeRowProps) {
  const [draft, setDraft] = useState<LocalTime | null>(null);

  function save(time: LocalTime) {
    setDraft(null);
    if (time !== value) onChange(time);
  }

  return (
    <>
      <Row {...row} value={formatClock(value)} onPress={() => setDraft(value)} />
      {draft !== null && (
        <Sheet visible title={row.title} onClose={() => setDraft(null)}>
          <TimeField label="Reminder time" hint={hint} value={draft} onChange={setDraft} />
          <Button label="Save" onPress={() => save(draft)} />
        </Sheet>
      )}
    </>
  );
}

const LEADS = [
  { value: 60, label: '1 h before' },
  { value: 180, label: '3 h before' },
] as const;

export function ReminderSection() {
  const { choices, choose } = useReminderChoices();
  const online = useOnline();

  return (
    <>
      <SectionHeading title="Reminders" detail={online ? undefined : 'Reconnect to change'} />
      <PermissionCard mailed={choices.emailReminders} />
      <RowGroup>
        <TimeRow
          icon="sunny-outline"
          title="Morning reminder"
          subtitle="On days with something due"
          hint="It lists what is still due that day."
          value={choices.reminderTime}
          onChange={(time) => choose('reminderTime', time)}
        />
        <SwitchRow
          icon="moon-outline"
          title="Evening reminder"
          subtitle="When your streak is at risk"
          value={choices.eveningOn}
          onChange={(on) => choose('eveningOn', on)}
        />
        {choices.eveningOn && (
          <TimeRow
            icon="time-outline"
            title="Evening time"
            hint="It comes only if you have a streak and have completed nothing that day."
            value={choices.eveningTime}
            onChange={(time) => choose('eveningTime', time)}
          />
        )}
        <ChoiceRow
          icon="alarm-outline"
          label="Deadline warning"
          subtitle="Once for each open commitment"
          options={LEADS}
          value={choices.warnLeadMinutes}
          onChange={(lead) => choose('warnLeadMinutes', lead)}
        />
        {remindersMayBeLate && <PunctualityRow />}
        <SwitchRow
          icon="leaf-outline"
          title="Inactivity reminders"
          subtitle="After 3 days away"
          value={choices.inactivityOn}
          onChange={(on) => choose('inactivityOn', on)}
        />
        <SwitchRow
          icon="mail-outline"
          title="E-mail reminders"
          subtitle="To your sign-in address"
          value={choices.emailReminders}
          onChange={(on) => choose('emailReminders', on)}
        />
        <SwitchRow
          icon="people-outline"
          title="E-mail about friends"
          subtitle="Requests, nudges and replies that you haven’t seen"
          value={choices.emailActivity}
          onChange={(on) => choose('emailActivity', on)}
        />
      </RowGroup>
    </>
  );
}
