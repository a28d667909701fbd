import { type Href, router } from 'expo-router';

import { EmptyView } from '@/shared/components/ui/EmptyView';
import { type LoadStatus, NotReadyView } from '@/shared/components/ui/NotReadyView';
import { Page } from '@/shared/components/ui/Page';

type Props = {
  title: string;
  /** The list that it was looked for in. */
  list: { status: LoadStatus; retry(): void };
  message: string;
  exit: { label: string; href: Href };
};

/** Stands in for the screen of a group or rule while that is loading, or once it is gone. */
export function MissingPage({ title, list: { status, retry }, message, exit }: Props) {
  return (
    <Page title={title} centered={status === 'ready'}>
      {status === 'ready' ? (
        <EmptyView
          icon="eye-off-outline"
          tone="quiet"
          title={`This ${title.toLowerCase()} is no longer available`}
          message={message}
          action={{ label: exit.label, variant: 'secondary', onPress: () => router.dismissTo(exit.href) }}
        />
      ) : (
        <NotReadyView status={status} retry={retry} />
      )}
    </Page>
  );
}
