import { weekdayOf } from '@/domain/time';
import { StreakAtStakeNotice } from '@/features/streak/components/StreakAtStakeNotice';
import { ZoneSwitchOffer } from '@/features/timezone/components/ZoneSwitchOffer';
import { Page } from '@/shared/components/ui/Page';
import { formatDayOfMonth } from '@/shared/format/dates';
import { shortWeekdayName } from '@/shared/format/weekdays';
import { useMember } from '@/shared/session/MemberProvider';

import { Agenda } from './Agenda';
import { FooterButtons, HeaderButtons } from './HomeButtons';

export function HomeScreen() {
  const { today } = useMember();
  return (
    <Page
      title="Today"
      subtitle={`${shortWeekdayName(weekdayOf(today))} ${formatDayOfMonth(today)}`}
      header="tab"
      actions={<HeaderButtons />}
      footer={<FooterButtons />}
    >
      <ZoneSwitchOffer />
      <StreakAtStakeNotice />
      <Agenda />
    </Page>
  );
}
