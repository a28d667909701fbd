import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { RuleTerms } from '@/domain/recurrence/rule';
import type { RuleStatus } from '@/domain/recurrence/ruleStatus';
import type { IconName } from '@/shared/components/ui/Icon';
import { Row } from '@/shared/components/ui/Row';
import { Tag } from '@/shared/components/ui/Tag';
import { useMember } from '@/shared/hooks/useMember';
import type { Tone } from '@/shared/theme/tones';
import { nameDay } from '@/shared/utils/format/dates';

import { describeSchedule } from '../services/describeSchedule';

const STATUS_TAGS = {
  paused: { label: 'Paused', tone: 'quiet' },
  pausing: { label: 'Paused from', tone: 'quiet' },
  starting: { label: 'From', tone: 'calm' },
  changing: { label: 'Changed from', tone: 'calm' },
  resuming: { label: 'Resumes', tone: 'calm' },
  away: { label: 'Away until', tone: 'calm' },
} as const;

function StatusTag({ status }: { status: RuleStatus }) {
  const { today } = useMember();
  if (status.kind === 'running') return null;
  const { label, tone } = STATUS_TAGS[status.kind];
  return <Tag tone={tone} label={'date' in status ? `${label} ${nameDay(status.date, today)}` : label} />;
}

function lookOf({ active, focusMinutes }: RuleTerms): { icon: IconName; tone: Tone } {
  if (!active) return { icon: 'pause', tone: 'quiet' };
  return focusMinutes === null ? { icon: 'repeat', tone: 'flame' } : { icon: 'timer-outline', tone: 'calm' };
}

type Props = { terms: RuleTerms; status?: RuleStatus; onPress?: () => void; trailing?: ReactNode };

/** A routine or a group's recurring commitment, inside a RowGroup. */
export function RuleRow({ terms, status = { kind: 'running' }, onPress, trailing }: Props) {
  const isPrivate = terms.visibility === 'private';

  return (
    <Row
      {...lookOf(terms)}
      title={terms.title}
      subtitle={describeSchedule(terms)}
      onPress={onPress}
      trailing={trailing && <View className="-mx-2">{trailing}</View>}
    >
      {(status.kind !== 'running' || isPrivate) && (
        <View className="mt-1.5 flex-row flex-wrap gap-1.5">
          <StatusTag status={status} />
          {isPrivate && <Tag icon="lock-closed-outline" label="Private" />}
        </View>
      )}
    </Row>
  );
}
