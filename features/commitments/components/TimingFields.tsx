import { useWatch } from 'react-hook-form';

import { Callout } from '@/shared/components/ui/Callout';
import { Segmented } from '@/shared/components/ui/Segmented';
import { useMinute } from '@/shared/hooks/useClock';
import { useDayAndTime } from '@/shared/hooks/useDayAndTime';
import { useMember } from '@/shared/hooks/useMember';
import { plural } from '@/shared/utils/format/words';

import { useBoundField } from '../hooks/useBoundField';
import type { DraftControl } from '../hooks/useDraftForm';
import type { Draft } from '../services/draft';
import { firstOccurrence } from '../services/firstDue';
import { DeadlineField } from './DeadlineField';
import { RepeatFields } from './RepeatFields';

const KINDS = [
  { value: false, label: 'Once', icon: 'flag-outline' },
  { value: true, label: 'Repeat', icon: 'repeat' },
] as const;

export function FirstDueCallout({ control }: { control: DraftControl }) {
  const { account, access } = useMember();
  const dayAndTime = useDayAndTime();
  const first = firstOccurrence(useWatch({ control }) as Draft, { ...account, ...access }, useMinute());
  if (!first) return null;
  const times = first.week ? `${plural(first.week.target, 'time')} by ` : '';
  return (
    <Callout
      tone="quiet"
      icon="calendar-outline"
      message={`First due: ${times}${dayAndTime(first.deadline)}`}
    />
  );
}

/** One deadline, or the schedule of a routine. */
export function TimingFields({ control }: { control: DraftControl }) {
  const repeats = useBoundField(control, 'repeats');
  return (
    <>
      <Segmented<boolean> label="How often" options={KINDS} {...repeats} />
      {repeats.value ? (
        <>
          <RepeatFields control={control} />
          <FirstDueCallout control={control} />
        </>
      ) : (
        <DeadlineField control={control} />
      )}
    </>
  );
}
