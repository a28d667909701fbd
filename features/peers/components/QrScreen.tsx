import { useState } from 'react';

import { EmptyView } from '@/shared/components/ui/EmptyView';
import { Page } from '@/shared/components/ui/Page';
import { Segmented } from '@/shared/components/ui/Segmented';
import { useOnline } from '@/shared/services/device/online';

import { CodeScanner } from './CodeScanner';
import { OwnCode, OwnLinkButtons } from './OwnCode';

const SIDES = [
  { value: false, label: 'My code', icon: 'qr-code-outline' },
  { value: true, label: 'Scan', icon: 'scan-outline' },
] as const;

const ScanNeedsConnection = () => (
  <EmptyView
    icon="cloud-offline-outline"
    tone="quiet"
    title="You’re offline"
    message="Adding a peer needs a connection. Your friend can still scan your code."
  />
);

export function QrScreen() {
  const [scanning, setScanning] = useState(false);
  const scanner = useOnline() ? <CodeScanner /> : <ScanNeedsConnection />;

  return (
    <Page title="Invite a friend" footer={!scanning && <OwnLinkButtons />}>
      <Segmented<boolean> label="QR code" options={SIDES} value={scanning} onChange={setScanning} />
      {scanning ? scanner : <OwnCode />}
    </Page>
  );
}
