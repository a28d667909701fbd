import { useWatch } from 'react-hook-form';

import { deadlineRefusal } from '@/domain/commitments/commitment';
import { refusalMessage } from '@/domain/input/refusals';
import { Callout } from '@/shared/components/ui/Callout';
import { Field } from '@/shared/components/ui/Field';
import { Icon } from '@/shared/components/ui/Icon';
import { Segmented } from '@/shared/components/ui/Segmented';
import { Tappable } from '@/shared/components/ui/Tappable';
import { Text } from '@/shared/components/ui/Text';
import { useMinute } from '@/shared/hooks/useClock';
import { useDayAndTime } from '@/shared/hooks/useDayAndTime';
import { useMember } from '@/shared/hooks/useMember';
import { plural } from '@/shared/utils/format/words';

import { useBoundField } from '../hooks/useBoundField';
import type { DraftControl } from '../hooks/useDraftForm';
import { type Draft, titleDeadlineOf } from '../services/draft';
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

/** The deadline that the title names, as a chip that undoes that reading, or else the usual choices. */
function OneDeadline({ control }: { control: DraftControl }) {
  const now = useMinute();
  const dayAndTime = useDayAndTime();
  const readsTitle = useBoundField(control, 'readsTitle');
  const found = titleDeadlineOf(useWatch({ control }) as Draft, now, useMember().zone);
  if (!found) return <DeadlineField control={control} />;

  const refusal = deadlineRefusal(found.deadline, now);
  const due = dayAndTime(found.deadline);
  return (
    <Field
      label="Deadline"
      hint="Taken from your title. Tap it to undo."
      error={refusal ? refusalMessage(refusal) : undefined}
    >
      <Tappable
        aria-label={`${due}. Keep the title as typed instead`}
        onPress={() => readsTitle.onChange(false)}
        className="min-h-11 max-w-full flex-row items-center gap-1.5 self-start rounded-full border-[1.5px] border-flame bg-flame-tint px-3.5 py-1"
      >
        <Icon name="calendar-outline" size={16} tone="flame" />
        <Text variant="label" tone="flame" className="shrink">
          {due}
        </Text>
        <Icon name="close" size={18} tone="flame" />
      </Tappable>
    </Field>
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
        <OneDeadline control={control} />
      )}
    </>
  );
}
