import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { Group } from '@/domain/groups/group';
import { groupLinkUrl } from '@/domain/groups/groupLink';
import { quoted } from '@/domain/input/text';
import { showToast } from '@/shared/components/feedback/toast';
import { Button } from '@/shared/components/ui/Button';
import { Callout } from '@/shared/components/ui/Callout';
import { NotReadyView } from '@/shared/components/ui/NotReadyView';
import { Row } from '@/shared/components/ui/Row';
import { ShareButtons } from '@/shared/components/ui/ShareButtons';
import { Sheet } from '@/shared/components/ui/Sheet';
import { Text } from '@/shared/components/ui/Text';
import { useMinute } from '@/shared/hooks/useClock';
import { useList } from '@/shared/hooks/useList';
import { useMember } from '@/shared/hooks/useMember';
import { failureMessage } from '@/shared/services/failures';
import { sendCommand } from '@/shared/services/firebase/callServer';
import { services } from '@/shared/services/registry';
import { groupLinksList } from '@/shared/sync/queries/groups';
import { formatDeadline } from '@/shared/utils/format/dates';

const TITLE = 'Invite by link';

type LiveLinkProps = { group: Group; token: string; expiry: string; onRevoked(): void };

function LiveLink({ group, token, expiry, onRevoked }: LiveLinkProps) {
  const url = groupLinkUrl(services().webUrl, token);
  const [note, setNote] = useState<{ message: string; tone: 'done' | 'failed' }>();
  const revoking = useMutation({
    mutationFn: () => sendCommand('revokeGroupLink', { groupId: group.id }),
    onSuccess: onRevoked,
    onError: (error) => setNote({ message: failureMessage(error), tone: 'failed' }),
  });

  return (
    <>
      <Text tone="quiet">
        Anyone who has it sees your name and the group’s commitments. Your peers join at once. Others ask, and
        your Accept makes them a member and your peer.
      </Text>
      <Text variant="label" selectable className="overflow-hidden rounded-2xl bg-quiet-tint p-3.5">
        {url}
      </Text>
      <ShareButtons
        link={url}
        words={`Join ${quoted(group.name)} on Upheld.`}
        report={(message, tone) => setNote({ message, tone: tone === 'success' ? 'done' : 'failed' })}
      />
      <Text aria-live="polite" variant="caption" tone={note?.tone ?? 'quiet'} className="text-center">
        {note?.message ?? expiry}
      </Text>
      <Button
        compact
        variant="danger"
        label="Turn this link off"
        busy={revoking.isPending}
        onPress={() => revoking.mutate()}
        className="self-center"
      />
    </>
  );
}

/** For the creator, inside a RowGroup. Opening it makes a link if none is live. */
export function GroupLinkRow({ group }: { group: Group }) {
  const member = useMember();
  const now = useMinute();
  const [open, setOpen] = useState(false);
  const { docs, status, retry } = useList(groupLinksList(member));
  const making = useMutation({ mutationFn: () => sendCommand('makeGroupLink', { groupId: group.id }) });
  const link = docs.find(({ id, expiresAt }) => id === group.id && now < expiresAt);
  const expiry = link ? `Works until ${formatDeadline(link.expiresAt, now, member.zone)}` : '';

  function show() {
    setOpen(true);
    if (!link) making.mutate();
  }

  function onRevoked() {
    setOpen(false);
    showToast('That link no longer works.', 'success');
  }

  function content() {
    if (link) return <LiveLink group={group} token={link.token} expiry={expiry} onRevoked={onRevoked} />;
    if (!making.error) return <NotReadyView status={status} retry={retry} />;
    return (
      <Callout
        tone="failed"
        message={failureMessage(making.error)}
        action={{ label: 'Try again', onPress: show }}
      />
    );
  }

  return (
    <>
      <Row
        icon="link-outline"
        title={TITLE}
        subtitle={expiry || 'One link to paste into a chat'}
        onPress={show}
      />
      <Sheet visible={open} title={TITLE} onClose={() => setOpen(false)}>
        {content()}
      </Sheet>
    </>
  );
}
