import { useState } from 'react';

import { idField } from '@/domain/input/fields';
import { quoted } from '@/domain/input/text';
import { Callout } from '@/shared/components/ui/Callout';
import { Page } from '@/shared/components/ui/Page';
import { SkeletonRows } from '@/shared/components/ui/SkeletonRows';

import { useLinkedCommitment } from '../hooks/useLinkedCommitment';
import { ALREADY_RUNNING } from '../hooks/useStartSession';
import { useActiveTimer } from '../services/activeTimer';
import { BreakPage } from './BreakPage';
import { EndedSession } from './EndedSession';
import { RunningSession } from './RunningSession';
import { SessionSetup, type Suggestion } from './SessionSetup';

/** Says why the screen shows another session than the one that the member came to start. */
function OtherSessionNotice({ wantedId, running }: { wantedId: string; running: boolean }) {
  const { commitment } = useLinkedCommitment(wantedId);
  if (commitment?.state !== 'open') return null;
  const wanted = quoted(commitment.title);
  return running ? (
    <Callout title={ALREADY_RUNNING} message={`Finish or end it before you start on ${wanted}.`} />
  ) : (
    <Callout title="This was your last session" message={`Start another to focus on ${wanted}.`} />
  );
}

function Stages({ commitmentId }: { commitmentId: string | null }) {
  const active = useActiveTimer();
  const [suggestion, setSuggestion] = useState<Suggestion>({ commitmentId });
  const [hasSetUp, setHasSetUp] = useState(false);

  if (!active) {
    return (
      <Page title="Focus">
        <SkeletonRows />
      </Page>
    );
  }
  const { timer, session, rest, takenOver } = active;
  const cameForAnother = commitmentId !== null && !hasSetUp && commitmentId !== session?.commitmentId;
  if (!session || (rest && cameForAnother)) {
    return <SessionSetup timer={timer} suggestion={suggestion} onStart={() => setHasSetUp(true)} />;
  }
  if (rest) return <BreakPage timer={timer} after={session} rest={rest} />;

  const running = session.state === 'running';
  const notice = cameForAnother && <OtherSessionNotice wantedId={commitmentId} running={running} />;
  if (running) return <RunningSession timer={timer} session={session} notice={notice} />;

  const again = () => {
    setSuggestion(cameForAnother ? { commitmentId } : session);
    void timer.dismiss(session.id);
  };
  return (
    <EndedSession
      key={session.id}
      {...{ timer, session, notice, takenOver }}
      movingOn={cameForAnother}
      onAgain={again}
    />
  );
}

export function FocusScreen({ commitmentId }: { commitmentId: unknown }) {
  const id = idField.safeParse(commitmentId).data ?? null;
  return <Stages key={id} commitmentId={id} />;
}
