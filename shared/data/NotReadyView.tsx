import { EmptyView } from '@/shared/components/ui/EmptyView';
import { ErrorView } from '@/shared/components/ui/ErrorView';
import { SkeletonRows } from '@/shared/components/ui/SkeletonRows';

import type { LoadStatus } from './useLive';

/** Stands in the place of data that has not arrived. */
export function NotReadyView({ status, retry }: { status: LoadStatus; retry(): void }) {
  if (status === 'failed') return <ErrorView onRetry={retry} />;
  if (status !== 'offline') return <SkeletonRows />;
  return (
    <EmptyView
      icon="cloud-offline-outline"
      tone="quiet"
      title="You’re offline"
      message="This isn’t saved on this device. It will load when you reconnect."
    />
  );
}
