import { useState } from 'react';
import { View } from 'react-native';

import type { Commitment } from '@/domain/commitments/commitment';
import { isKeptOn } from '@/domain/commitments/week';
import { dayStart } from '@/domain/time';
import { Button } from '@/shared/components/ui/Button';
import { Field } from '@/shared/components/ui/Field';
import { Icon } from '@/shared/components/ui/Icon';
import { Row } from '@/shared/components/ui/Row';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { RowSummary } from '@/shared/components/ui/RowSummary';
import { Sheet } from '@/shared/components/ui/Sheet';
import { Tappable } from '@/shared/components/ui/Tappable';
import { useMember } from '@/shared/hooks/useMember';
import { useOwnCommitments } from '@/shared/hooks/useOwnCommitments';
import { formatDeadline } from '@/shared/utils/format/dates';

const WHO_SEES = {
  peers: 'Your peers see that you’re focusing, and can join.',
  group: 'Your group sees that you’re focusing, and can join.',
  private: 'Only you see this session.',
};

type Props = { linked: Commitment | undefined; onChange(commitment: Commitment | undefined): void };

/** Chooses the open commitment, if any, that a session will prove. */
export function LinkField({ linked, onChange }: Props) {
  const { open: allOpen, hasMore, loadingMore, loadMore } = useOwnCommitments();
  const { today, zone } = useMember();
  const open = allOpen.filter((commitment) => !isKeptOn(commitment, today));
  const [choosing, setChoosing] = useState(false);
  if (!linked && open.length === 0) return null;

  function summaryOf(commitment: Commitment | undefined) {
    if (!commitment) return { title: 'None', subtitle: 'Link one, and the session is its proof' };
    const { title, deadline, focusMinutes } = commitment;
    const due = formatDeadline(deadline, dayStart(today, zone), zone);
    return { title, subtitle: focusMinutes === null ? due : `${due} · needs ${focusMinutes} min` };
  }

  function choose(commitment: Commitment | undefined) {
    setChoosing(false);
    onChange(commitment);
  }

  return (
    <Field label="Commitment" hint={linked && WHO_SEES[linked.visibility]}>
      <RowGroup>
        <Row
          {...summaryOf(linked)}
          icon="link-outline"
          tone={linked ? 'calm' : 'quiet'}
          lines={2}
          accessibilityLabel={`Commitment: ${summaryOf(linked).title}`}
          onPress={() => setChoosing(true)}
        />
      </RowGroup>
      <Sheet visible={choosing} title="Link a commitment" onClose={() => setChoosing(false)}>
        <View role="radiogroup" aria-label="Commitment" className="-mx-4">
          {[undefined, ...open].map((commitment) => {
            const chosen = commitment?.id === linked?.id;
            return (
              <Tappable
                key={commitment?.id ?? 'none'}
                role="radio"
                aria-checked={chosen}
                onPress={() => choose(commitment)}
                className="ring-inside row-box"
              >
                <RowSummary {...(commitment ? summaryOf(commitment) : { title: 'None' })} lines={2} />
                <Icon
                  name={chosen ? 'radio-button-on' : 'radio-button-off'}
                  tone={chosen ? 'calm' : 'edge'}
                />
              </Tappable>
            );
          })}
        </View>
        {hasMore && <Button variant="quiet" label="Show more" busy={loadingMore} onPress={loadMore} />}
      </Sheet>
    </Field>
  );
}
