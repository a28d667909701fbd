import { createRequire } from 'node:module';

import { emulatorEnvironment } from '@/dev/stack/admin';
import { fromRoot } from '@/dev/stack/paths';
import manifest from '@/functions/package.json';
import lock from '@/functions/package-lock.json';
import { readParameters } from '@/functions/src/parameters';
import testedLock from '@/package-lock.json';

import { addresses } from '../support/addresses';
import { expect, test } from '../support/server';

const versionsIn = ({ packages }: { packages: Record<string, { version?: string }> }) =>
  Object.entries(packages).flatMap(([path, { version }]) =>
    path ? `${path.split('node_modules/').at(-1)}@${version}` : [],
  );

test('the functions are locked to the versions that the tests run, from no particular registry', () => {
  const remedy = 'Run `npm run lock:functions`.';
  const tested = new Set(versionsIn(testedLock));
  expect(lock.packages[''].dependencies, remedy).toEqual(manifest.dependencies);
  expect(
    versionsIn(lock).filter((version) => !tested.has(version)),
    remedy,
  ).toEqual([]);
  expect(JSON.stringify(lock)).not.toContain('"resolved"');
});

type Endpoint = { maxInstances: unknown; omit?: false | { value(): boolean } };

function declaredFunctions(): Record<string, { __endpoint: Endpoint }> {
  Object.assign(process.env, emulatorEnvironment(addresses));
  return createRequire(__filename)(fromRoot('functions/src/index.ts'));
}

test('the parameters choose how many job functions are deployed, and whether the triggers are', () => {
  function deployedWith(parameters: object) {
    Object.assign(process.env, parameters);
    return Object.entries(declaredFunctions())
      .flatMap(
        ([
          name,
          {
            __endpoint: { omit },
          },
        ]) => (/Job|shard/.test(name) && !(omit && omit.value()) ? name : []),
      )
      .sort()
      .join(' ');
  }
  expect(deployedWith({ JOB_FUNCTIONS: '2', SERVES_RELEASE_1: 'false' })).toBe(
    'hourlyJob hourlyJob2 mailJob minuteJob minuteJob2',
  );
  expect(deployedWith({ JOB_FUNCTIONS: '1', SERVES_RELEASE_1: 'true' })).toBe(
    'hourlyJob mailJob minuteJob shardAccount shardCommitment shardNotice shardStreak',
  );
});

test('every deployed function has a limit on its instances', () => {
  const deployed = declaredFunctions();
  expect(Object.keys(deployed)).toContain('api');
  for (const [name, { __endpoint }] of Object.entries(deployed))
    expect(__endpoint.maxInstances, name).toBe(10);
});

test('every bad parameter is refused by name', () => {
  Object.assign(process.env, {
    HASH_KEY: 'k'.repeat(32),
    SMTP_PASSWORD: 'password',
    PROVIDER_KEYS: '{}',
    JOB_FUNCTIONS: '1',
    SMTP_HOST: 'smtp.upheld.test',
    SMTP_PORT: '465',
    SMTP_USER: 'upheld',
    MAIL_FROM: 'Upheld <hello@upheld.test>',
    OPERATOR_EMAIL: 'operator@upheld.test',
    WEB_URL: 'https://app.upheld.test/',
  });
  expect(readParameters()).toMatchObject({ SMTP_PORT: 465, WEB_URL: 'https://app.upheld.test' });

  Object.assign(process.env, { MAIL_FROM: 'Upheld', OPERATOR_EMAIL: 'me', WEB_URL: 'app.upheld.test' });
  expect(readParameters).toThrow(/MAIL_FROM must.*OPERATOR_EMAIL must.*WEB_URL must/);
});
