import type { Page, Route } from '@playwright/test';

import type { Member } from '@/dev/seed/actions';
import { paths } from '@/domain/store/paths';
import { DAY } from '@/domain/time';

import type { AppOptions, OpenApp } from './browser';
import { daytimeZone } from './commitments';
import type { Live } from './live';

/** Someone who joined a week ago. The server dates nothing before its member's account. */
export async function addOldMember(live: Live, fields: Partial<Omit<Member, 'id'>> = {}) {
  const member = await live.addMember({ timezone: daytimeZone(), ...fields });
  await live.update(paths.accounts.doc(member.id), { createdAt: Date.now() - 7 * DAY });
  return member;
}

/** The sign-in that opens a test's device tells it the real time, which a device of the past must not know. */
export const forgetTimeOfSignIn = (page: Page) =>
  page.addInitScript(() => {
    sessionStorage.loads = Number(sessionStorage.loads ?? 0) + 1;
    if (sessionStorage.loads !== '2') return;
    for (const key of Object.keys(localStorage))
      if (key.endsWith('clock/state')) localStorage.removeItem(key);
  });

export type PastPage = Page & { letPass(duration: number): Promise<void> };

/**
 * The server's clock can't be wound on, so this device starts `ago` before the present, and the server's
 * replies agree with it. What it does is backdated, and reaches the server as a late sync.
 */
export async function openInThePast(openApp: OpenApp, ago: number, options: AppOptions): Promise<PastPage> {
  let lag = ago;
  let winding = Promise.resolve();

  async function translate(route: Route) {
    const postData = route.request().postDataJSON();
    if (postData.data.name === 'sendActions') postData.data.input.deviceTime = Date.now();
    const response = await route.fetch({ postData });
    const json = await response.json();
    await winding;
    if (json.result) json.result.serverTime -= lag;
    await route.fulfill({ response, json });
  }

  const page = await openApp({
    ...options,
    async prepare(device) {
      await device.clock.install({ time: Date.now() - ago });
      await forgetTimeOfSignIn(device);
      // A call may still be under way when the device closes.
      await device.context().route('**/api', (route) => translate(route).catch(() => undefined));
    },
  });

  return Object.assign(page, {
    letPass(duration: number) {
      lag -= duration;
      return (winding = page.clock.fastForward(duration));
    },
  });
}
