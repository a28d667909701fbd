import { useQuery } from '@tanstack/react-query';
import { Redirect, router } from 'expo-router';

import type { CommandResult } from '@/domain/api/commands';
import type { GroupPreview } from '@/domain/groups/groupLink';
import { Refusal, refusalMessage } from '@/domain/input/refusals';
import { isolate } from '@/domain/input/text';
import { relationshipTo } from '@/domain/social/relationships';
import { Button } from '@/shared/components/ui/Button';
import { Callout } from '@/shared/components/ui/Callout';
import { Card } from '@/shared/components/ui/Card';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { NotReadyView } from '@/shared/components/ui/NotReadyView';
import { Page } from '@/shared/components/ui/Page';
import { Text } from '@/shared/components/ui/Text';
import { useCommand } from '@/shared/hooks/useCommand';
import { useGroups } from '@/shared/hooks/useGroups';
import { useList } from '@/shared/hooks/useList';
import { useMember } from '@/shared/hooks/useMember';
import { useOnline } from '@/shared/services/device/online';
import { sendCommand } from '@/shared/services/firebase/callServer';
import { peerRequestsList } from '@/shared/sync/queries/social';
import { plural } from '@/shared/utils/format/words';
import { queryKeys } from '@/shared/utils/queryKeys';

import { type Invitee, OfferedRules, OfferHeading } from './GroupOffer';

const TITLE = 'Invitation';

type OfferProps = { preview: GroupPreview; invitee: Invitee; level?: number };

/** Inside a card: all that a link shows. */
export function LinkOffer({ preview, invitee, level }: OfferProps) {
  const { creatorName, groupName, rules, seatsLeft } = preview;
  return (
    <>
      <OfferHeading inviter={creatorName} name={groupName} level={level} />
      {seatsLeft > 0 ? (
        <>
          <Text tone="quiet" className="-mt-2">
            {`${plural(seatsLeft, 'seat')} left. Everyone takes on the same commitments, and sees who kept them.`}
          </Text>
          <OfferedRules rules={rules} invitee={invitee} />
        </>
      ) : (
        <Callout
          tone="quiet"
          icon="people-outline"
          title={refusalMessage('group-full')}
          message="Try this link again if a seat comes free."
        />
      )}
    </>
  );
}

/** In the place of a link's group: why it can't be shown, or that it is on its way. */
export function LinkTrouble({ error, retry }: { error: Error | null; retry(): unknown }) {
  const online = useOnline();
  if (error instanceof Refusal) {
    return (
      <EmptyView
        icon="link-outline"
        tone="quiet"
        title="You can’t join by this link"
        message={error.message}
      />
    );
  }
  const waiting = error ? 'failed' : 'loading';
  return <NotReadyView status={online ? waiting : 'offline'} retry={() => void retry()} />;
}

function JoinPage({ token, offer }: { token: string; offer: CommandResult<'openGroupLink'> }) {
  const member = useMember();
  const requests = useList(peerRequestsList(member)).docs;
  const joining = useCommand('joinByLink');
  const withdrawing = useCommand('withdrawRequest');
  const { groupId, creatorId } = offer;
  const creator = isolate(offer.creatorName);
  const relationship = relationshipTo(creatorId, member.access, requests);
  const joinsAtOnce = relationship === 'peer' || relationship === 'incoming';
  const asked = requests.some((request) => request.groupId === groupId);

  const waiting = (
    <>
      <Callout
        pinned
        tone="done"
        icon="checkmark-circle-outline"
        title="Request sent"
        message={`You’re in as soon as ${creator} accepts. We’ll tell you.`}
      />
      <Button label="Go to Home" onPress={() => router.dismissTo('/')} />
    </>
  );
  const join = (
    <Button
      label={joinsAtOnce ? 'Join' : 'Ask to join'}
      busy={joining.isPending}
      onPress={() => joining.mutate({ token })}
    />
  );

  return (
    <Page title={TITLE} header="close" footer={asked ? waiting : offer.seatsLeft > 0 && join}>
      <Card className="gap-4 p-5">
        <LinkOffer preview={offer} invitee={member.account} />
      </Card>
      {relationship !== 'peer' && (
        <Text variant="caption" tone="quiet" className="px-4 text-center web:text-balance">
          {`You and ${creator} also become peers, who see each other’s streak and shared commitments. Private ones stay private.`}
        </Text>
      )}
      {asked && (
        <Button
          compact
          variant="quiet"
          label="Remove request"
          busy={withdrawing.isPending}
          onPress={() => withdrawing.mutate({ personId: creatorId })}
          className="self-center"
        />
      )}
    </Page>
  );
}

/** Opening a link sends nothing. Someone who has a seat, or gets one while they wait here, goes on to the group. */
export function JoinScreen({ token }: { token: string }) {
  const {
    data: offer,
    error,
    refetch,
  } = useQuery({
    queryKey: queryKeys.groupLink(token),
    queryFn: () => sendCommand('openGroupLink', { token }),
    enabled: useOnline(),
    gcTime: 0,
  });
  const seated = useGroups().docs.find(({ id }) => id === offer?.groupId);

  if (seated) return <Redirect href={`/groups/${seated.id}`} />;
  if (offer && !(error instanceof Refusal)) return <JoinPage token={token} offer={offer} />;
  return (
    <Page title={TITLE} header="close" centered={error !== null}>
      <LinkTrouble error={error} retry={refetch} />
    </Page>
  );
}
