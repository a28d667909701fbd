import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect } from '@playwright/test';
import which from 'which';

import { LOOPBACK } from '@/dev/addresses';

/** Caddy then asks for no certificate, and opens one port, on loopback. */
const LOCAL_OPTIONS = `{
  admin off
  auto_https off
  default_bind ${LOOPBACK}
}`;

export function requireCaddy() {
  if (!which.sync('caddy', { nothrow: true })) {
    throw new Error(
      'Caddy is missing, and it serves the release. Install it: https://caddyserver.com/docs/install',
    );
  }
}

async function freePort() {
  const probe = createServer().listen(0, LOOPBACK);
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Serves a web build with the Caddyfile that was built beside it. */
export async function startWebHost(build: string) {
  const [home, port] = [await mkdtemp(join(tmpdir(), 'upheld-caddy-')), await freePort()];
  await writeFile(join(home, 'Caddyfile'), `${LOCAL_OPTIONS}\nimport "${build}.Caddyfile"\n`);
  const caddy = spawn('caddy', ['run', '--config', 'Caddyfile'], {
    cwd: home,
    env: {
      PATH: process.env.PATH,
      HOME: home,
      UPHELD_SITE_ADDRESS: `http://:${port}`,
      UPHELD_SITE_ROOT: build,
    },
  });
  let log = '';
  caddy.stderr.on('data', (text) => (log += text));

  const url = `http://${LOOPBACK}:${port}`;
  async function stop() {
    caddy.kill();
    await rm(home, { recursive: true });
  }
  await expect(() => fetch(url))
    .toPass({ timeout: 30_000 })
    .catch(() => stop().then(() => Promise.reject(new Error(`Caddy did not start.\n${log}`))));
  return { url, stop };
}
