import { clockedServer } from '@/dev/seed/clockedServer';
import { productionServices } from '@/dev/server/services';
import { paths } from '@/domain/store/paths';
import { addDays, localDate, zonedInstant } from '@/domain/time';

import { addresses } from '../support/addresses';
import { audit } from '../support/audit';
import { expect, test } from '../support/browser';
import { button, daytimeZone } from '../support/commitments';
import { heading } from '../support/entry';
import { addChallenge, addGroup, addRule } from '../support/groups';
import { choose, pressInDialog } from '../support/groupScreens';

test('journey challenge: each member gets the podium once, and a rematch runs from its first day', async ({
  live,
  openApp,
}) => {
  test.slow();
  const timezone = daytimeZone();
  const day = (offset: number) => addDays(localDate(Date.now(), timezone), offset);
  const past = clockedServer({ db: live.db, auth: live.auth, services: productionServices(live, addresses) });
  past.setTime(zonedInstant(day(-5), '09:00', timezone));
  const [ann, ben] = await Promise.all([
    past.addMember({ displayName: 'Ann Lee', timezone }),
    past.addMember({ displayName: 'Ben Oka', timezone }),
  ]);
  const groupId = await addGroup(past, ann, [ben]);
  const rule = await addRule(past, ann, groupId, { title: 'Read', dueTime: '23:30' });
  const kept = [
    [-5, ann],
    [-5, ben],
    [-3, ben],
  ] as const;
  for (const [offset, member] of kept) {
    past.setTime(zonedInstant(day(offset), '12:00', timezone));
    await past.complete(rule.on(day(offset), member));
  }
  // Last, so that another test's run of the job can't settle it half-way.
  past.setTime(zonedInstant(day(-5), '09:00', timezone));
  const firstId = await addChallenge(past, ann, groupId, [day(-5), day(-3)], 'Loser buys brunch');
  await live.runJob();

  const his = await openApp({ as: ben, path: '/groups' });
  await button(his, /The result is in/).click();
  await expect(heading(his, 'You won')).toBeVisible();
  await expect(his.getByRole('listitem')).toHaveText(['1st · You2 of 3 kept', '2nd · Ann Lee1 of 3 kept']);
  await audit(his, 'the podium');
  await pressInDialog(his, 'Rematch');
  await expect(his.getByText('You asked Ann Lee for a rematch.')).toBeVisible();
  await expect.poll(() => live.get(paths.settings.doc(ben.id))).toMatchObject({ podiumsSeen: [firstId] });
  await his.reload();

  const hers = await openApp({ as: ann, path: '/activity' });
  await hers.getByText(/wants a rematch/).click();
  await expect(heading(hers, 'Ben Oka won')).toBeVisible();
  await pressInDialog(hers, 'Rematch');
  await expect(hers.getByLabel('Stake (optional)')).toHaveValue('Loser buys brunch');
  await hers.getByLabel('First day').fill(day(0));
  await expect(hers.getByLabel('Last day')).toHaveValue(day(2));
  await hers.getByLabel('Last day').fill(day(1));
  await expect(hers.getByText('A challenge lasts 3 to 100 days.')).toBeVisible();
  await choose(hers, '30 days');
  await button(hers, 'Set the challenge').dblclick();
  await expect(heading(hers, 'Day 1 of 30')).toBeVisible();
  await expect(button(hers, /^Ben Oka won/)).toBeVisible();

  await expect(button(his, /^Challenge · Day 1 of 30/)).toBeVisible();
  await expect(his.getByRole('dialog')).toHaveCount(0);
  await live.complete(rule.on(day(0), ann));
  await expect(his.getByText('You’re 2nd, with 0 kept')).toBeVisible();
  await expect(hers.getByRole('group', { name: 'Place 1: Ann Lee (you), 1 of 1 kept' })).toBeVisible();
  await expect(
    hers.getByRole('img', { name: 'Chart of the race: by day 1, the most kept is 1' }),
  ).toBeVisible();

  await button(hers, 'Call it off').click();
  await pressInDialog(hers, 'Call off');
  await expect(button(his, /^Challenges/)).toBeVisible();
});
