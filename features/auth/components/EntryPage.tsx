import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/shared/components/ui/Card';
import { Page } from '@/shared/components/ui/Page';
import { Text } from '@/shared/components/ui/Text';
import { Wordmark } from '@/shared/components/ui/Wordmark';

export const TAGLINE = 'Keep your word. Friends hold you up.';

type Props = { title: string; tagline?: string; children: ReactNode; beneath: ReactNode };

/** The wordmark over one card. */
export function EntryPage({ title, tagline, children, beneath }: Props) {
  return (
    <Page title={title} header="none" centered>
      <View className="w-full max-w-[420px] gap-6 self-center pt-4">
        <View className="items-center gap-1">
          <Wordmark height={tagline ? 92 : 64} />
          {Boolean(tagline) && (
            <Text tone="quiet" className="text-center web:text-balance">
              {tagline}
            </Text>
          )}
        </View>
        <Card className="gap-4 p-5">{children}</Card>
        {beneath}
      </View>
    </Page>
  );
}

export function EntryHeading({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-1">
      <Text variant="title" level={1}>
        {title}
      </Text>
      <Text tone="quiet">{children}</Text>
    </View>
  );
}
