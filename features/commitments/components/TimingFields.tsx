import { useWatch } from 'react-hook-form';

import { Notice } from '@/shared/components/ui/Notice';
import { Segmented } from '@/shared/components/ui/Segmented';
import { useMember } from '@/shared/session/MemberProvider';

import { useDayAndTime } from '../hooks/useDayAndTime';
import type { DraftControl } from '../hooks/useDraftForm';
import { useMinute } from '../hooks/useMinute';
import { useBoundField } from '../hooks/useBoundField';
import type { Draft } from '../services/draft';
import { firstDue } from '../services/firstDue';
import { DeadlineField } from './DeadlineField';
import { RepeatFields } from './RepeatFields';

const KINDS = [
  { value: false, label: 'Once', icon: 'flag-outline' },
  { value: true, label: 'Repeat', icon: 'repeat' },
] as const;

export function FirstDueNotice({ control }: { control: DraftControl }) {
  const { account, access } = useMember();
  const dayAndTime = useDayAndTime();
  const due = firstDue(useWatch({ control }) as Draft, { ...account, ...access }, useMinute());
  return (
    due !== null && <Notice tone="quiet" icon="calendar-outline" message={`First due: ${dayAndTime(due)}`} />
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
          <FirstDueNotice control={control} />
        </>
      ) : (
        <DeadlineField control={control} />
      )}
    </>
  );
}
