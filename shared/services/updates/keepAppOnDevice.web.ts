import { afterLaunch } from '@/shared/utils/afterLaunch';

import { useUpdate } from './useUpdate';

async function registerWorker() {
  const { Workbox } = await import('workbox-window');
  const worker = new Workbox('/service-worker.js');
  worker.addEventListener('waiting', () => useUpdate.setState({ apply: () => worker.messageSkipWaiting() }));
  // In every tab, since the files of the older release are gone.
  worker.addEventListener('controlling', () => useUpdate.getState().apply && location.reload());
  await worker.register();
  // An installed app can stay open for weeks.
  document.addEventListener(
    'visibilitychange',
    () => !document.hidden && worker.update().catch(() => undefined),
  );
}

/** Lets the web app start offline. Where the browser refuses a service worker, it needs the network to start. */
export function keepAppOnDevice() {
  afterLaunch()
    .then(registerWorker)
    .catch(() => undefined);
}

export const HOW_TO_UPDATE = 'Reload this page, and choose Update when it is offered.';
