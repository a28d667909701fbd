import { View } from 'react-native';

import type { Account } from '@/domain/accounts/account';
import { isolate, quoted } from '@/domain/input/text';
import type { RuleTerms } from '@/domain/recurrence/rule';
import { firstDue } from '@/features/commitments/lazy';
import { RuleRow } from '@/features/recurring/lazy';
import { Callout } from '@/shared/components/ui/Callout';
import { Row } from '@/shared/components/ui/Row';
import { Text } from '@/shared/components/ui/Text';
import { useMinute } from '@/shared/hooks/useClock';
import { formatDeadline } from '@/shared/utils/format/dates';

// What someone reads before they take a seat, whether a peer invited them or they hold the group's link.

export const OfferHeading = ({ inviter, name, level }: { inviter: string; name: string; level?: number }) => (
  <View>
    <Text variant="label" tone="flame">{`${isolate(inviter)} invites you to`}</Text>
    <Text variant="title" level={level}>
      {name}
    </Text>
  </View>
);

/** What decides when something is first due for the reader, who may have no account yet. */
export type Invitee = Pick<Account, 'timezone' | 'absences'>;

/** Inside a card: the commitments, and the first deadline that joining now would bring. */
export function OfferedRules({ rules, invitee }: { rules: RuleTerms[]; invitee: Invitee }) {
  const now = useMinute();
  const newcomer = { ...invitee, id: 'newcomer', formerZones: [], joinedAt: {} };
  const [first] = rules
    .flatMap((terms) => {
      const deadline = firstDue(terms, newcomer, now);
      return deadline === null ? [] : [{ title: terms.title, deadline }];
    })
    .sort((a, b) => a.deadline - b.deadline);

  return (
    <>
      <View className="-mx-4 -my-1">
        {rules.map((terms, index) => (
          <RuleRow key={index} terms={terms} />
        ))}
        {rules.length === 0 && (
          <Row
            icon="repeat"
            tone="quiet"
            title="No commitments yet"
            subtitle="Members are told when one is added"
          />
        )}
      </View>
      {first && (
        <Callout
          icon="time-outline"
          title={`First due: ${formatDeadline(first.deadline, now, invitee.timezone)}`}
          message={`That is ${quoted(first.title)}, on your own clock, if you join now.`}
        />
      )}
    </>
  );
}
