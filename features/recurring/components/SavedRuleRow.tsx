import { useState } from 'react';

import { inFirstHour } from '@/domain/actions/ruleChanges';
import { quoted } from '@/domain/input/text';
import { termsOn } from '@/domain/recurrence/occurrences';
import { isTarget, latestTerms, type RecurringRule, type RuleTerms } from '@/domain/recurrence/rule';
import { ruleStatus } from '@/domain/recurrence/ruleStatus';
import { askToConfirm } from '@/shared/components/feedback/confirm';
import { ActionMenu } from '@/shared/components/ui/ActionMenu';
import { IconButton } from '@/shared/components/ui/IconButton';
import { useMember } from '@/shared/hooks/useMember';
import { clock } from '@/shared/services/clock/clock';

import { RuleRow } from './RuleRow';

type Controls = { edit(): void; save(terms: RuleTerms, shown: RuleTerms): void; end(): void; busy?: boolean };

const WEEK_SHRINKS =
  'This week’s number shrinks to fit the days so far, and is still due on Sunday. If that leaves nothing to do, the open commitment goes, with its comments.';

function RuleMenu({ rule, edit, save, end, busy }: Controls & { rule: RecurringRule }) {
  const { account, today } = useMember();
  const terms = latestTerms(rule);
  const [open, setOpen] = useState(false);
  const { title, active } = terms;

  // The latest terms can't say, as a change to or from a weekly target waits for Monday.
  const isTargetThisWeek = () => isTarget(termsOn(today, rule, account, clock.now()));

  function whatEndingDoes() {
    if (inFirstHour(rule, clock.now())) return 'It is under an hour old, so what is open today goes with it.';
    return isTargetThisWeek()
      ? `${WEEK_SHRINKS} Past outcomes stay.`
      : 'It won’t come back after today. What is due today still counts, and past outcomes stay.';
  }

  async function askToEnd() {
    const confirmed = await askToConfirm({
      title: `End ${quoted(title)}?`,
      message: whatEndingDoes(),
      confirmLabel: 'End',
      destructive: true,
    });
    if (confirmed) end();
  }

  async function pause() {
    const question = { title: `Pause ${quoted(title)}?`, message: WEEK_SHRINKS, confirmLabel: 'Pause' };
    if (!isTargetThisWeek() || (await askToConfirm(question))) save({ ...terms, active: false }, terms);
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        tone="quiet"
        label={`Options for ${title}`}
        disabled={busy}
        onPress={() => setOpen(true)}
      />
      <ActionMenu
        visible={open}
        title={title}
        onClose={() => setOpen(false)}
        actions={[
          { label: 'Edit', icon: 'create-outline', onPress: edit },
          active
            ? { label: 'Pause', icon: 'pause-outline', onPress: pause }
            : {
                label: 'Resume',
                icon: 'play-outline',
                onPress: () => save({ ...terms, active: true }, terms),
              },
          { label: 'End for good', icon: 'stop-circle-outline', destructive: true, onPress: askToEnd },
        ]}
      />
    </>
  );
}

type Props = { rule: RecurringRule; controls?: Controls; onPress?(): void };

/** A rule as it stands today. `controls` is for the one who may change it. */
export function SavedRuleRow({ rule, controls, onPress }: Props) {
  const { account, access, today } = useMember();
  const terms = latestTerms(rule);
  return (
    <RuleRow
      terms={terms}
      status={ruleStatus(rule, { ...account, ...access }, today)}
      onPress={onPress}
      trailing={controls && <RuleMenu rule={rule} {...controls} />}
    />
  );
}
