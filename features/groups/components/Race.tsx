import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polyline } from 'react-native-svg';

import { type Challenge, lengthOf, type Runner } from '@/domain/groups/challenge';
import type { Group } from '@/domain/groups/group';
import { clamp } from '@/domain/time';
import { PersonAvatar } from '@/shared/components/photos/PersonAvatar';
import { Card } from '@/shared/components/ui/Card';
import { NotReadyView } from '@/shared/components/ui/NotReadyView';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { RowSummary } from '@/shared/components/ui/RowSummary';
import { Text } from '@/shared/components/ui/Text';
import { useMember } from '@/shared/hooks/useMember';
import { nameOf, usePerson } from '@/shared/hooks/usePeople';
import { usePalette } from '@/shared/theme/palette';
import { formatDayOfMonth } from '@/shared/utils/format/dates';

import { useRace } from '../hooks/useRace';
import { dayNumber, describeRecord } from '../services/challengeWords';
import { RankMark } from './Ranking';

type Pen = { stroke: string; strokeWidth: number; strokeDasharray?: string };

/** Each of the others has a dash as well as a colour. The member's own line is solid, and thicker. */
const OTHERS = [
  ['calm', '9 5'],
  ['done', '1 5'],
  ['ink', '4 5'],
  ['edge', '9 5 1 5'],
] as const;

function usePens({ memberIds }: Group) {
  const { id: ownId } = useMember();
  const palette = usePalette();
  const otherIds = memberIds.filter((id) => id !== ownId);
  return (id: string): Pen => {
    const look = OTHERS[otherIds.indexOf(id)];
    if (!look) return { stroke: palette.flame, strokeWidth: 3.5 };
    return { stroke: palette[look[0]], strokeWidth: 2.5, strokeDasharray: look[1] };
  };
}

const HEIGHT = 168;
const MARGIN = 10;
/** Keeps level runners' lines from hiding each other. */
const LANE = 3.5;

type ChartProps = { challenge: Challenge; runners: Runner[]; penOf(id: string): Pen };

function RaceChart({ challenge, runners, penOf }: ChartProps) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const length = lengthOf(challenge);
  const day = clamp(dayNumber(challenge, useMember().today), 1, length);
  const most = runners[0]?.done ?? 0;
  const top = 2 * Math.max(Math.ceil(most / 2), 1);
  const x = (days: number) => MARGIN + ((width - 2 * MARGIN) * days) / length;
  const y = (kept: number) => HEIGHT - MARGIN - ((HEIGHT - 2 * MARGIN) * kept) / top;
  const marks = [top, top / 2, 0];

  // A line ends on the whole count, which may hold a date that has not begun for the reader.
  const lines = runners.map(({ id, keptByDay, done }, index) => {
    const lane = LANE * (index - runners.findIndex((other) => other.done === done));
    const points = [0, ...keptByDay.slice(0, day - 1), done].map(
      (kept, days) => `${x(days)},${y(kept) + lane}`,
    );
    return (
      <G key={id}>
        <Polyline
          {...penOf(id)}
          points={points.join(' ')}
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={x(day)} cy={y(done) + lane} r={4} fill={penOf(id).stroke} />
      </G>
    );
  });

  return (
    <Card
      accessible
      role="img"
      aria-label={`Chart of the race: by day ${day}, the most kept is ${most}`}
      className="gap-1"
    >
      <Text variant="label" tone="quiet">
        Kept so far
      </Text>
      <View className="flex-row">
        <View className="w-7 justify-between py-0.5">
          {marks.map((kept) => (
            <Text key={kept} variant="fine" tone="quiet" allowFontScaling={false}>
              {kept}
            </Text>
          ))}
        </View>
        <View
          className="flex-1"
          style={{ height: HEIGHT }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && (
            <Svg width={width} height={HEIGHT + MARGIN}>
              {marks.map((kept) => (
                <Line key={kept} x1={x(0)} x2={x(length)} y1={y(kept)} y2={y(kept)} stroke={palette.line} />
              ))}
              {lines.reverse()}
            </Svg>
          )}
        </View>
      </View>
      <View className="flex-row justify-between pl-9 pr-2">
        {[challenge.firstDate, challenge.lastDate].map((date) => (
          <Text key={date} variant="fine" tone="quiet">
            {formatDayOfMonth(date)}
          </Text>
        ))}
      </View>
    </Card>
  );
}

function RunnerRow({ runner, pen }: { runner: Runner; pen: Pen }) {
  const person = usePerson(runner.id);
  const who = useMember().id === runner.id ? `${nameOf(person)} (you)` : nameOf(person);
  const record = describeRecord(runner);
  const ranked = runner.done + runner.failed > 0;

  return (
    <View
      accessible
      role="group"
      aria-label={`${ranked ? `Place ${runner.rank}: ` : ''}${who}, ${record}`}
      className="row-box"
    >
      {ranked ? <RankMark {...runner} /> : <View className="w-8" />}
      <RowSummary
        leading={<PersonAvatar person={person} size="sm" />}
        title={who}
        subtitle={record}
        lines={2}
      />
      <Svg width={32} height={6}>
        <Line {...pen} x1={2} x2={30} y1={3} y2={3} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

/** The chart, and beneath it the places, which are also its key. */
export function Race({ group, challenge }: { group: Group; challenge: Challenge }) {
  const { runners, status, retry } = useRace(group, challenge);
  const penOf = usePens(group);
  const begun = useMember().today >= challenge.firstDate;
  if (status !== 'ready') return <NotReadyView status={status} retry={retry} />;

  return (
    <>
      {begun && <RaceChart challenge={challenge} runners={runners} penOf={penOf} />}
      <RowGroup>
        {runners.map((runner) => (
          <RunnerRow key={runner.id} runner={runner} pen={penOf(runner.id)} />
        ))}
      </RowGroup>
    </>
  );
}
