import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { givenSettings, readAppSettings } from './appSettings';

const example = parseEnv(readFileSync('.env.example', 'utf8'));
const read = (changes = {}) => readAppSettings(givenSettings({ ...example, ...changes }));

test('the example file is a whole configuration, with no provider and no crash reports', () => {
  expect(read()).toMatchObject({
    UPHELD_WEB_URL: 'https://upheld.example.com',
    UPHELD_SIGN_IN_PROVIDERS: [],
  });
  expect(read().UPHELD_SENTRY_DSN).toBeUndefined();
});

test('nothing else in the environment reaches the app', () => {
  expect(givenSettings({ SMTP_PASSWORD: 'secret', UPHELD_WEB_URL: 'x' })).toEqual({ UPHELD_WEB_URL: 'x' });
});

test('settings are taken as people type them', () => {
  expect(
    read({ UPHELD_WEB_URL: ' https://a.example/ ', UPHELD_SIGN_IN_PROVIDERS: 'Apple, google' }),
  ).toMatchObject({
    UPHELD_WEB_URL: 'https://a.example',
    UPHELD_SIGN_IN_PROVIDERS: ['apple', 'google'],
  });
});

test.each(['UPHELD_FUNCTIONS_URL', 'UPHELD_WEB_URL', 'UPHELD_SENTRY_DSN'])(
  '%s without TLS is refused',
  (name) => {
    expect(() => read({ [name]: 'http://a.example' })).toThrow(`${name} must be an https:// address`);
  },
);

test('one error names every setting at fault', () => {
  expect(() => read({ UPHELD_FIREBASE_API_KEY: '', UPHELD_SIGN_IN_PROVIDERS: 'aple' })).toThrow(
    'UPHELD_FIREBASE_API_KEY is not set; UPHELD_SIGN_IN_PROVIDERS may list only apple and google',
  );
});
