import type { RequestListener } from 'node:http';

import sirv from 'sirv';

import { exportDevWeb } from '@/dev/stack/expo';
import { type Lifetime, runWithLifetime, untilInterrupted } from '@/dev/stack/lifetime';
import { listen } from '@/dev/stack/network';
import { fromRoot } from '@/dev/stack/paths';
import { requireEmulatorTools, requireFreePorts } from '@/dev/stack/prerequisites';
import { startStack } from '@/dev/stack/startStack';

import { addresses } from './addresses';

/** Exports the app at the first request, so that a run without browser tests does not wait for it. */
function serveApp(lifetime: Lifetime): RequestListener {
  const folder = fromRoot(`dev/dist/web-${addresses.ports.web}`);
  let exported: Promise<RequestListener> | undefined;
  return (request, response) => {
    exported ??= exportDevWeb(lifetime, folder).then(() => sirv(folder, { single: true, etag: true }));
    exported.then(
      (serve) => serve(request, response),
      (error: Error) => response.writeHead(500).end(error.message),
    );
  };
}

runWithLifetime(async (lifetime) => {
  requireEmulatorTools();
  await requireFreePorts(addresses, `set UPHELD_TEST_PORT=${addresses.ports.web + 20}.`);
  await startStack(lifetime, addresses);
  // Playwright starts the tests when this port opens, so it opens last.
  await listen(lifetime, serveApp(lifetime), addresses, 'web');
  await untilInterrupted();
});
