import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { RuleTerms } from '@/domain/recurring';
import type { RuleStatus } from '@/domain/ruleStatus';
import { IconTile } from '@/shared/components/ui/IconTile';
import { Tag } from '@/shared/components/ui/Tag';
import { Tappable } from '@/shared/components/ui/Tappable';
import { Text } from '@/shared/components/ui/Text';

import { describeSchedule } from '../describeSchedule';

const STATUS_TAGS = {
  paused: { label: 'Paused', tone: 'quiet' },
  pausing: { label: 'Paused from tomorrow', tone: 'quiet' },
  starting: { label: 'From tomorrow', tone: 'calm' },
  changing: { label: 'Changed from tomorrow', tone: 'calm' },
  resuming: { label: 'Resumes tomorrow', tone: 'calm' },
} as const;

function RuleTile({ active, focusMinutes }: RuleTerms) {
  if (!active) return <IconTile icon="pause" tone="quiet" />;
  return focusMinutes === null ? <IconTile icon="repeat" /> : <IconTile icon="timer-outline" tone="calm" />;
}

type Props = { terms: RuleTerms; status?: RuleStatus; onPress?: () => void; trailing?: ReactNode };

/** A routine or a group's recurring commitment, inside a RowGroup. */
export function RuleRow({ terms, status = 'running', onPress, trailing }: Props) {
  const layout = `row-box flex-1 ${trailing ? 'pr-0' : ''}`;
  const isPrivate = terms.visibility === 'private';
  const summary = (
    <>
      <RuleTile {...terms} />
      <View className="flex-1">
        <Text variant="strong">{terms.title}</Text>
        <Text variant="caption" tone="quiet">
          {describeSchedule(terms)}
        </Text>
        {(status !== 'running' || isPrivate) && (
          <View className="mt-1.5 flex-row flex-wrap gap-1.5">
            {status !== 'running' && <Tag {...STATUS_TAGS[status]} />}
            {isPrivate && <Tag icon="lock-closed-outline" label="Private" />}
          </View>
        )}
      </View>
    </>
  );

  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Tappable onPress={onPress} className={`ring-inside ${layout}`}>
          {summary}
        </Tappable>
      ) : (
        <View className={layout}>{summary}</View>
      )}
      {Boolean(trailing) && <View className="pr-2">{trailing}</View>}
    </View>
  );
}
