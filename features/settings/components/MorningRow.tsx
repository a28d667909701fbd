import { useState } from 'react';

import type { LocalTime } from '@/domain/time';
import { Button } from '@/shared/components/ui/Button';
import { Row } from '@/shared/components/ui/Row';
import { Sheet } from '@/shared/components/ui/Sheet';
import { TimeField } from '@/shared/components/ui/TimeField';
import { formatClock } from '@/shared/format/dates';

export function MorningRow({ value, onChange }: { value: LocalTime; onChange(time: LocalTime): void }) {
  const [draft, setDraft] = useState<LocalTime | null>(null);

  function save(time: LocalTime) {
    setDraft(null);
    if (time !== value) onChange(time);
  }

  return (
    <>
      <Row
        icon="sunny-outline"
        title="Morning reminder"
        subtitle="On days with something due"
        value={formatClock(value)}
        onPress={() => setDraft(value)}
      />
      {draft !== null && (
        <Sheet visible title="Morning reminder" onClose={() => setDraft(null)}>
          <TimeField
            label="Reminder time"
            hint="It lists what is still due that day."
            value={draft}
            onChange={setDraft}
          />
          <Button label="Save" onPress={() => save(draft)} />
        </Sheet>
      )}
    </>
  );
}
