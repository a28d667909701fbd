import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { FocusSession } from '@/domain/focus';
import { minutesFocused } from '@/domain/focusTimer';
import { Page } from '@/shared/components/ui/Page';
import { Text } from '@/shared/components/ui/Text';

import { Dial } from './Dial';
import { STATE_LOOKS } from './stateLooks';

type Props = { session: FocusSession; message: string; footer: ReactNode; children?: ReactNode };

/** How far a session got, and what that means. */
export function EndedPage({ session, message, footer, children }: Props) {
  const { state, plannedMinutes } = session;
  const minutes = minutesFocused(session);
  return (
    <Page title="Focus" centered footer={footer}>
      <Dial
        figure={String(minutes)}
        caption={state === 'finished' ? 'minutes' : `of ${plannedMinutes} minutes`}
        progress={minutes / plannedMinutes}
        tone={STATE_LOOKS[state].tone}
      />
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
