import { useState } from 'react';

import { MemberFrame, SendToSignIn, SessionLoadingScreen } from '@/features/shell';
import { useSession } from '@/shared/session/sessionStore';

// A link straight to any screen still has the tabs to go back to.
export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout() {
  const session = useSession();
  const [hadMember, setHadMember] = useState(false);

  if (session.stage === 'loading') return <SessionLoadingScreen />;
  // The screen that one member signed out from is not where the next one is headed.
  if (session.stage !== 'ready') return <SendToSignIn comeBack={!hadMember} />;
  if (!hadMember) setHadMember(true);
  return <MemberFrame key={session.sync.memberId} sync={session.sync} docs={session.docs} />;
}
