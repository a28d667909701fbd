import { streakOn } from '@/domain/streak';
import { switchEndsUncountedDay } from '@/domain/zoneSwitch';
import { clock } from '@/shared/clock/clock';
import { useCommand } from '@/shared/data/useCommand';
import { askToConfirm } from '@/shared/feedback/confirm';
import { showToast } from '@/shared/feedback/toast';
import { useMember } from '@/shared/session/MemberProvider';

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
  const { account, today } = useMember();
  const { mutateAsync, isPending } = useCommand('setTimezone');

  async function switchTo(timezone: string) {
    const costsADay = switchEndsUncountedDay(account, timezone, clock.now());
    if (costsADay && !(await askAboutLostDay(timezone, streakOn(account.streak, today).current))) return;
    await mutateAsync({ timezone }).then(
      () => showToast(`Your days now follow ${cityOf(timezone)} time.`, 'success'),
      // The command has told the member why.
      () => undefined,
    );
  }

  return { switchTo, switching: isPending };
}
