import { useState } from 'react';

import { idField } from '@/domain/input/fields';
import { Page } from '@/shared/components/ui/Page';
import { SkeletonRows } from '@/shared/components/ui/SkeletonRows';

import { useActiveTimer } from '../services/activeTimer';
import { EndedSession } from './EndedSession';
import { RunningSession } from './RunningSession';
import { SessionSetup, type Suggestion } from './SessionSetup';

function Stages({ commitmentId }: { commitmentId: string | null }) {
  const active = useActiveTimer();
  const [suggestion, setSuggestion] = useState<Suggestion>({ commitmentId });

  if (!active) {
    return (
      <Page title="Focus">
        <SkeletonRows />
      </Page>
    );
  }
  const { timer, session } = active;
  if (!session) return <SessionSetup timer={timer} suggestion={suggestion} />;
  if (session.state === 'running') return <RunningSession timer={timer} session={session} />;

  const again = () => {
    const cameForAnother = commitmentId !== null && commitmentId !== session.commitmentId;
    setSuggestion(cameForAnother ? { commitmentId } : session);
    void timer.dismiss(session.id);
  };
  return <EndedSession key={session.id} timer={timer} session={session} onAgain={again} />;
}

export function FocusScreen({ commitmentId }: { commitmentId: unknown }) {
  const id = idField.safeParse(commitmentId).data ?? null;
  return <Stages key={id} commitmentId={id} />;
}
