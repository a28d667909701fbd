import { router } from 'expo-router';
import { lazy, Suspense, useRef, useState } from 'react';

import { invitingHandle } from '@/domain/social/inviteLinks';
import { loadCamera } from '@/features/proof/lazy';
import { Callout } from '@/shared/components/ui/Callout';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { services } from '@/shared/services/registry';

import { prepareDecoder } from '../services/prepareDecoder';
import { ScanFrame } from './ScanFrame';
import { Viewfinder, type ViewfinderProps } from './Viewfinder';

const LazyViewfinder = lazy(async () => {
  const [library] = await Promise.all([loadCamera(), prepareDecoder()]);
  return { default: (props: ViewfinderProps) => <Viewfinder library={library} {...props} /> };
});

export function CodeScanner() {
  const haptics = useHaptics();
  const [sawForeignCode, setSawForeignCode] = useState(false);
  // The camera reports a code for as long as it is in view.
  const found = useRef(false);

  function onScan(text: string) {
    if (found.current) return;
    const handle = invitingHandle(services().webUrl, text);
    if (!handle) return setSawForeignCode(true);
    found.current = true;
    haptics.tap();
    router.replace(`/invite/${handle}`);
  }

  return (
    <>
      <Suspense fallback={<ScanFrame />}>
        <LazyViewfinder onScan={onScan} />
      </Suspense>
      {sawForeignCode && (
        <Callout
          tone="failed"
          title="That isn’t an Upheld code"
          message="Your friend finds theirs behind the QR button on the Peers tab."
        />
      )}
    </>
  );
}
