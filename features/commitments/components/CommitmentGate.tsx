import type { ReactNode } from 'react';

import type { Commitment } from '@/domain/commitments/commitment';
import { idField } from '@/domain/input/fields';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { NotReadyView } from '@/shared/components/ui/NotReadyView';
import { Page } from '@/shared/components/ui/Page';
import { useCommitment } from '@/shared/hooks/useCommitments';
import { useMember } from '@/shared/hooks/useMember';
import { goBack } from '@/shared/utils/goBack';

type Props = {
  /** As it came in the address. */
  id: unknown;
  /** The page's title until there is a commitment to show. */
  title: string;
  ownOnly?: boolean;
  children(commitment: Commitment, onServer: boolean): ReactNode;
};

const Unavailable = ({ title }: { title: string }) => (
  <Page title={title} centered>
    <EmptyView
      icon="eye-off-outline"
      tone="quiet"
      title="This commitment is no longer available"
      message="It was deleted, or it isn’t shared with you."
      action={{ label: 'Go back', variant: 'secondary', onPress: goBack }}
    />
  </Page>
);

function Loader({ id, title, ownOnly, children }: Props & { id: string }) {
  const member = useMember();
  const { commitment, status, retry, onServer } = useCommitment(id);
  if (commitment && (!ownOnly || commitment.ownerId === member.id)) return children(commitment, onServer);
  if (status === 'ready') return <Unavailable title={title} />;
  return (
    <Page title={title}>
      <NotReadyView status={status} retry={retry} />
    </Page>
  );
}

/** Gives a screen its commitment, or stands in its place while that is loading or out of reach. */
export function CommitmentGate(props: Props) {
  const { data: id } = idField.safeParse(props.id);
  return id ? <Loader key={id} {...props} id={id} /> : <Unavailable title={props.title} />;
}
