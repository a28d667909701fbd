import { readdirSync } from 'node:fs';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

import { fromRoot } from '@/dev/stack/paths';

/** Each route as its file names it, such as '/groups/[id]/edit'. */
export const allRoutes = () =>
  readdirSync(fromRoot('app'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file.replace(/\(\w+\)\//g, '').replace(/\/?(index)?\.tsx$/, '')}`)
    .filter((route, index, routes) => routes.indexOf(route) === index)
    .sort();

/** Goes to an address as the browser's Forward does, without starting the app again. */
export const followAddress = (page: Page, path: string) =>
  page.evaluate((address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);

async function graveFindings(axe: AxeBuilder) {
  // Legacy mode spares a second tab, which only frames from other origins need.
  const { violations } = await axe.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

const layoutFaults = (page: Page) =>
  page.evaluate(() => {
    const CONTROLS = '[role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';
    return [...document.querySelectorAll<HTMLElement>(`[dir=auto], input, textarea, ${CONTROLS}`)]
      .filter((element) => element.checkVisibility({ visibilityProperty: true }))
      .flatMap((element) => {
        const { left, right, width, height } = element.getBoundingClientRect();
        const name = element.ariaLabel ?? element.textContent;
        const spills = getComputedStyle(element).overflowX === 'visible' && element.scrollWidth > width + 1;
        if (left < -1 || right > innerWidth + 1 || (element.dir && spills)) return [`overflows: ${name}`];
        return element.matches(CONTROLS) && Math.min(width, height) < 43.5 ? [`under 44 px: ${name}`] : [];
      });
  });

/** Holds what is on screen to axe in both themes, to the window's width, and to a thumb's size. */
export async function audit(page: Page, name: string) {
  await expect(page.getByRole('progressbar', { name: /^Loading/ })).toHaveCount(0);
  const findings = await graveFindings(new AxeBuilder({ page }));
  findings.push(...(await layoutFaults(page)));

  // Each audit ends in the other theme, and the next one starts from there.
  const ground = page.locator('main').last();
  const colour = await ground.evaluate((main) => getComputedStyle(main).backgroundColor);
  const dark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  await page.emulateMedia({ colorScheme: dark ? 'light' : 'dark' });
  await expect(ground).not.toHaveCSS('background-color', colour);
  findings.push(...(await graveFindings(new AxeBuilder({ page }).withRules('color-contrast'))));

  expect.soft(findings, name).toEqual([]);
}

/** Presses Tab until the control has the focus. */
export async function tabTo(control: Locator) {
  await expect(control).toBeEnabled();
  for (let presses = 0; presses < 60; presses++) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}
