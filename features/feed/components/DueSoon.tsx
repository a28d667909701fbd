import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/shared/components/ui/Button';
import { Card } from '@/shared/components/ui/Card';
import { Icon } from '@/shared/components/ui/Icon';
import { Text } from '@/shared/components/ui/Text';

import { useDueSoon } from '../hooks/useDueSoon';
import { DueSoonRow } from './DueSoonRow';

const AT_FIRST = 2;
const MORE = 6;

/** What friends have due in the next 24 hours, while a nudge can still help. */
export function DueSoon() {
  const [wanted, setWanted] = useState(AT_FIRST);
  const { due, hasMore } = useDueSoon(wanted);
  if (due.length === 0) return null;

  const expanded = due.length > AT_FIRST;
  const more = hasMore && (
    <Button compact variant="quiet" label="Show more" onPress={() => setWanted(due.length + MORE)} />
  );

  return (
    <Card role="region" aria-label="Due soon" className="mb-3 p-0 pb-1">
      <View className="min-h-11 flex-row items-center gap-1.5 pl-4">
        <Icon name="hourglass-outline" size={16} tone="calm" />
        <Text variant="label" tone="calm" level={2} maxFontSizeMultiplier={1.5} className="flex-1">
          Due soon
        </Text>
        {expanded ? (
          <Button compact variant="quiet" label="Show less" onPress={() => setWanted(AT_FIRST)} />
        ) : (
          more
        )}
      </View>
      {due.map((commitment) => (
        <DueSoonRow key={commitment.id} commitment={commitment} />
      ))}
      {expanded && more}
    </Card>
  );
}
