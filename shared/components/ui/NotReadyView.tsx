import { EmptyView } from './EmptyView';
import { ErrorView } from './ErrorView';
import { SkeletonRows } from './SkeletonRows';

/** 'ready' as soon as there is something to show, from the cache or the server. */
export type LoadStatus = 'ready' | 'loading' | 'offline' | 'failed';

type Props = {
  status: LoadStatus;
  retry(): void;
  /** How many rows are to come, if that is known. */
  rows?: number;
};

/** Stands in the place of data that has not arrived. */
export function NotReadyView({ status, retry, rows }: Props) {
  if (status === 'failed') return <ErrorView onRetry={retry} />;
  if (status !== 'offline') return <SkeletonRows count={rows} />;
  return (
    <EmptyView
      icon="cloud-offline-outline"
      tone="quiet"
      title="You’re offline"
      message="This isn’t saved on this device. It will load when you reconnect."
    />
  );
}
