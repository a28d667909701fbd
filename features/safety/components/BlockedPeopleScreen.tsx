import { PersonAvatar } from '@/shared/components/photos/PersonAvatar';
import { Button } from '@/shared/components/ui/Button';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { Page } from '@/shared/components/ui/Page';
import { PageList } from '@/shared/components/ui/PageList';
import { Row } from '@/shared/components/ui/Row';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { Text } from '@/shared/components/ui/Text';
import { useMember } from '@/shared/hooks/useMember';
import { nameOf, usePerson } from '@/shared/hooks/usePeople';

import { useBlocking } from '../hooks/useBlocking';

function BlockedPerson({ personId }: { personId: string }) {
  const person = usePerson(personId);
  const name = nameOf(person);
  const { toggle, busy } = useBlocking(personId, name);

  return (
    <RowGroup>
      <Row
        title={name}
        subtitle={person ? `@${person.handle}` : undefined}
        lines={1}
        leading={<PersonAvatar person={person} />}
        trailing={
          <Button
            compact
            variant="neutral"
            label="Unblock"
            accessibilityLabel={`Unblock ${name}`}
            busy={busy}
            onPress={toggle}
          />
        }
      />
    </RowGroup>
  );
}

export function BlockedPeopleScreen() {
  const { blockedIds } = useMember().access;
  const nobody = blockedIds.length === 0;

  return (
    <Page title="Blocked people" scroll={nobody} centered={nobody}>
      {nobody ? (
        <EmptyView
          icon="shield-checkmark-outline"
          tone="calm"
          title="You haven’t blocked anyone"
          message="To block someone, open the ⋯ menu on their post, comment or profile."
        />
      ) : (
        <PageList
          data={blockedIds}
          keyExtractor={(id) => id}
          renderItem={({ item }) => <BlockedPerson key={item} personId={item} />}
          ListHeaderComponent={
            <Text tone="quiet">
              They can’t find, nudge or invite you, and you don’t see their posts, comments or reactions.
            </Text>
          }
        />
      )}
    </Page>
  );
}
