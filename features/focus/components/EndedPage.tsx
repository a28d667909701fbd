import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { FocusSession } from '@/domain/focus';
import { minutesFocused } from '@/domain/focusTimer';
import { Page } from '@/shared/components/ui/Page';
import { Text } from '@/shared/components/ui/Text';

import { Ring } from './Ring';
import { STATE_LOOKS } from './stateLooks';

type Props = { session: FocusSession; message: string; footer: ReactNode; children?: ReactNode };

/** How far a session got, and what that means. */
export function EndedPage({ session, message, footer, children }: Props) {
  const { state, plannedMinutes } = session;
  const minutes = minutesFocused(session);
  return (
    <Page title="Focus" centered footer={footer}>
      <Ring size={176} progress={minutes / plannedMinutes} tone={STATE_LOOKS[state].tone}>
        <Text variant="figure" allowFontScaling={false} className="text-[48px] leading-[54px]">
          {minutes}
        </Text>
        <Text variant="caption" tone="quiet" maxFontSizeMultiplier={1.3}>
          {state === 'finished' ? 'minutes' : `of ${plannedMinutes} minutes`}
        </Text>
      </Ring>
      <View role="alert" className="gap-2 px-4 py-2">
        <Text variant="title" className="text-center">{`Session ${state}`}</Text>
        <Text tone="quiet" className="text-center web:text-balance">
          {message}
        </Text>
      </View>
      {children}
    </Page>
  );
}
