import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { RuleTerms } from '@/domain/recurrence/rule';
import type { RuleStatus } from '@/domain/recurrence/ruleStatus';
import type { IconName } from '@/shared/components/ui/Icon';
import { Row } from '@/shared/components/ui/Row';
import { Tag } from '@/shared/components/ui/Tag';
import type { Tone } from '@/shared/theme/tones';

import { describeSchedule } from '../services/describeSchedule';

const STATUS_TAGS = {
  paused: { label: 'Paused', tone: 'quiet' },
  pausing: { label: 'Paused from tomorrow', tone: 'quiet' },
  starting: { label: 'From tomorrow', tone: 'calm' },
  changing: { label: 'Changed from tomorrow', tone: 'calm' },
  resuming: { label: 'Resumes tomorrow', tone: 'calm' },
} as const;

function lookOf({ active, focusMinutes }: RuleTerms): { icon: IconName; tone: Tone } {
  if (!active) return { icon: 'pause', tone: 'quiet' };
  return focusMinutes === null ? { icon: 'repeat', tone: 'flame' } : { icon: 'timer-outline', tone: 'calm' };
}

type Props = { terms: RuleTerms; status?: RuleStatus; onPress?: () => void; trailing?: ReactNode };

/** A routine or a group's recurring commitment, inside a RowGroup. */
export function RuleRow({ terms, status = 'running', onPress, trailing }: Props) {
  const isPrivate = terms.visibility === 'private';

  return (
    <Row
      {...lookOf(terms)}
      title={terms.title}
      subtitle={describeSchedule(terms)}
      onPress={onPress}
      trailing={trailing && <View className="-mx-2">{trailing}</View>}
    >
      {(status !== 'running' || isPrivate) && (
        <View className="mt-1.5 flex-row flex-wrap gap-1.5">
          {status !== 'running' && <Tag {...STATUS_TAGS[status]} />}
          {isPrivate && <Tag icon="lock-closed-outline" label="Private" />}
        </View>
      )}
    </Row>
  );
}
