import { PermissionCard } from '@/features/reminders/components/PermissionCard';
import { PunctualityRow, remindersMayBeLate } from '@/features/reminders/components/PunctualityRow';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { SwitchRow } from '@/shared/components/ui/SwitchRow';
import { useOnline } from '@/shared/device/connection';

import { useReminderChoices } from '../hooks/useReminderChoices';
import { ChoiceRow } from './ChoiceRow';
import { MorningRow } from './MorningRow';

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
        <MorningRow value={choices.reminderTime} onChange={(time) => choose('reminderTime', time)} />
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
      </RowGroup>
    </>
  );
}
