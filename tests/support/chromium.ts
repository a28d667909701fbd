import type { BrowserContext } from '@playwright/test';

import { LOOPBACK } from '@/dev/addresses';
import { requireChromium } from '@/dev/stack/prerequisites';

const DISABLED_FEATURES = [
  // Even headless, each new context would spend over a second drawing its address bar's menus.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'PreloadTopChromeWebUI',
  // This list replaces Playwright's own, so it repeats those that Playwright depends on.
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'ThirdPartyStoragePartitioning',
];

/** The system's Chromium, with a fake camera, and with no name resolving beyond this computer. */
export const chromiumLaunchOptions = () => ({
  executablePath: requireChromium(),
  args: [
    '--use-fake-device-for-media-stream',
    '--disable-gpu',
    '--disable-quic',
    `--disable-features=${DISABLED_FEATURES.join(',')}`,
    `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK}, EXCLUDE localhost`,
  ],
});

/**
 * Playwright clicks faster than anyone can read, and the app would take two clicks on a spot for a double tap.
 * This dates each click at least a second after the one before, with no waiting. A `dblclick()` stays one,
 * however long a busy machine takes over it.
 */
export function pauseBetweenClicks(context: BrowserContext) {
  return context.addInitScript(() => {
    let clickedAt = 0;
    const dateClick = ({ detail, timeStamp }: MouseEvent) =>
      void (clickedAt = detail > 1 ? clickedAt + 150 : Math.max(timeStamp, clickedAt + 1000));
    addEventListener('mousedown', dateClick, true);
    for (const type of ['mouseup', 'click']) {
      addEventListener(
        type,
        (event) => void Object.defineProperty(event, 'timeStamp', { value: clickedAt }),
        true,
      );
    }
  });
}
