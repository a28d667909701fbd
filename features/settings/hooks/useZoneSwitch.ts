import { streakEndedBySwitch, switchEndsUncountedDay } from '@/domain/accounts/zoneSwitch';
import { askToConfirm } from '@/shared/components/feedback/confirm';
import { showToast } from '@/shared/components/feedback/toast';
import { useCommand } from '@/shared/hooks/useCommand';
import { useAccount } from '@/shared/hooks/useMember';
import { clock } from '@/shared/services/clock/clock';

import { cityOf } from '../services/zoneWords';

const askAboutLostDay = (zone: string, streak: number) =>
  askToConfirm({
    title: streak > 0 ? `Switching now ends your ${streak}-day streak` : 'Switching now ends today',
    message: `A new day has already begun in ${cityOf(zone)}, so a day without a completion would be over. Complete a commitment on that day first, or switch later.`,
    confirmLabel: 'Switch anyway',
    cancelLabel: 'Not yet',
    destructive: true,
  });

/** Changes the member's timezone, after a question if that would cost them a day. */
export function useZoneSwitch() {
  const account = useAccount();
  const { mutateAsync, isPending } = useCommand('setTimezone');

  async function switchTo(timezone: string) {
    const now = clock.now();
    const costsADay = switchEndsUncountedDay(account, timezone, now);
    if (costsADay && !(await askAboutLostDay(timezone, streakEndedBySwitch(account, timezone, now)))) return;
    await mutateAsync({ timezone }).then(
      () => showToast(`Your days now follow ${cityOf(timezone)} time.`, 'success'),
      // The command has told the member why.
      () => undefined,
    );
  }

  return { switchTo, switching: isPending };
}
