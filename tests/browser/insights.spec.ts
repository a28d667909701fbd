import AxeBuilder from '@axe-core/playwright';

import { datesThrough } from '@/domain/accounts/insights';
import { addDays, weekdayOf } from '@/domain/time';
import { datesOf, monthOf, shiftMonth } from '@/domain/time/calendar';

import { addresses } from '../support/addresses';
import { expect, test } from '../support/browser';
import { button, completeFromHome, daytimeZone, shown } from '../support/commitments';
import { storedOn } from '../support/feed';
import { completeWithPhoto, giveLedger, scrollUntil, todayOf } from '../support/history';

/** Monday to Sunday. With one done each day, a whole week keeps 7 of 15. */
const MISSES = [1, 0, 1, 1, 3, 1, 1];
const missesOn = (date: string) => MISSES[weekdayOf(date) - 1]!;

test('journey insights: from no history to three years of it, on a small phone and offline', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember({ timezone: daytimeZone() });
  await live.addCommitment(ann, { title: 'Stretch' });
  const page = await openApp({ as: ann, path: '/profile', viewport: { width: 320, height: 640 } });
  const main = page.getByRole('main');
  const figure = (name: string | RegExp) => page.getByRole('img', { name });
  await button(page, 'Insights').click();
  await expect(shown(page, 'Nothing to chart yet')).toBeVisible();

  const past = datesThrough(addDays(todayOf(ann), -1), 3 * 365);
  await giveLedger(
    live,
    ann,
    Object.fromEntries(past.map((date) => [date, { done: 1, failed: missesOn(date), focusMinutes: 10 }])),
  );
  await completeWithPhoto(live, ann, 'Bake');
  await completeWithPhoto(live, ann, 'Draw');

  const failed = past.slice(-29).reduce((sum, date) => sum + missesOn(date), 0);
  const last30Days = (done: number) =>
    `${Math.round((100 * done) / (done + failed))}%kept${done}done${failed}failed`;
  await expect(main).toContainText(last30Days(31));
  await expect(figure(/^Week of .*: 47% kept, 7 of 15$/)).toHaveCount(7);
  await expect(main).toContainText(/Strongest on Tuesdays100% kept, 5\d of 5\d/);
  await expect(main).toContainText(/Weakest on Fridays2[56]% kept/);
  await expect(main).toContainText(/Last 30 days4 h 50 min.*All time182 h 30 min/);
  const lastMonth = datesOf(shiftMonth(monthOf(todayOf(ann)), -1)).length;
  await expect(figure(/ done on /)).toHaveCount(12);
  await expect(figure(/ done on /).nth(10)).toHaveAccessibleName(
    new RegExp(`${lastMonth} done on ${lastMonth} days`),
  );
  const lastCell = (await figure(/ done on /)
    .first()
    .locator('div')
    .last()
    .boundingBox())!;
  expect(lastCell.x + lastCell.width).toBeLessThan(320);
  expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);

  await button(page, 'Previous year').click();
  await expect(shown(page, /^(36[56]) done on \1 days$/)).toBeVisible();
  await scrollUntil(button(page, /^Proof from /).first());
  await expect(button(page, /^Proof from /).locator('img')).toHaveCount(2);

  await expect.poll(() => storedOn(page)).toMatch(/done\\":2/);
  await page.route(
    ({ origin }) => origin !== addresses.webUrl,
    (route) => route.abort(),
  );
  await page.goto('/');
  await completeFromHome(page, 'Stretch');
  await page.goto('/insights');
  await expect(main).toContainText(last30Days(32));
});
