import { useState } from 'react';

import type { CommandInput } from '@/domain/api/commands';
import { ActionMenu, type MenuAction } from '@/shared/components/ui/ActionMenu';
import { IconButton } from '@/shared/components/ui/IconButton';
import { useSteadyHandler } from '@/shared/components/ui/useSteadyHandler';
import { useMember } from '@/shared/hooks/useMember';
import { nameOf, usePerson } from '@/shared/hooks/usePeople';

import { useBlocking } from '../hooks/useBlocking';
import { ReportSheet } from './ReportSheet';

type Subject = {
  personId: string;
  target: CommandInput<'report'>['target'];
  /** These come first in the menu. */
  actions?: MenuAction[];
};

type Step = 'menu' | 'report' | 'closed';

function SafetySheets({
  personId,
  target,
  actions = [],
  step,
  goTo,
}: Subject & { step: Step; goTo(step: Step): void }) {
  const name = nameOf(usePerson(personId));
  const { blocked, verb, toggle } = useBlocking(personId, name);
  const close = () => goTo('closed');

  return (
    <>
      <ActionMenu
        visible={step === 'menu'}
        title={name}
        onClose={close}
        actions={[
          ...actions,
          { label: `Report this ${target.kind}`, icon: 'flag-outline', onPress: () => goTo('report') },
          { label: verb, icon: 'ban-outline', destructive: !blocked, onPress: toggle },
        ]}
      />
      {step === 'report' && <ReportSheet target={target} name={name} onClose={close} />}
    </>
  );
}

/** Report and Block, for someone else's post, comment or profile. In a page's header, use the 'card' variant. */
export function SafetyMenu({ variant = 'plain', ...subject }: Subject & { variant?: 'plain' | 'card' }) {
  // The subject is held from the tap on, since a list may recycle this row for another while a sheet is open.
  const [opened, setOpened] = useState<Subject & { step: Step }>();
  const own = useMember().id === subject.personId;
  const open = useSteadyHandler(() => setOpened({ ...subject, step: 'menu' }));

  return (
    <>
      {!own && (
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for this ${subject.target.kind}`}
          variant={variant}
          tone={variant === 'plain' ? 'quiet' : 'ink'}
          onPress={open}
        />
      )}
      {opened && <SafetySheets {...opened} goTo={(step) => setOpened({ ...opened, step })} />}
    </>
  );
}
