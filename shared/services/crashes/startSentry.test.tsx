import { captureException, init } from '@sentry/react-native';

import { startSentry } from './startSentry';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

test('a crash report says where and what kind, and holds none of the words around it', () => {
  expect(startSentry('https://key@sentry.example/1')).toBe(captureException);
  const [{ beforeSend, ...options }] = jest.mocked(init).mock.calls[0];
  const stacktrace = { frames: [{ filename: 'app:///index.js', lineno: 7 }] };
  const sent = beforeSend(
    {
      type: undefined,
      message: 'Quit smoking',
      user: { email: 'smoking@example.com' },
      request: { url: 'https://upheld.example/invite/smoking' },
      breadcrumbs: [{ message: 'Tapped Quit smoking' }],
      extra: { title: 'Quit smoking' },
      exception: { values: [{ type: 'FirebaseError', value: 'Bad title "Quit smoking"', stacktrace }] },
    },
    { originalException: { code: 'invalid-argument' } },
  );

  expect(options).toMatchObject({ sendDefaultPii: false, maxBreadcrumbs: 0 });
  expect(JSON.stringify(sent)).not.toContain('smoking');
  expect(sent).toMatchObject({
    exception: { values: [{ type: 'FirebaseError', value: 'invalid-argument', stacktrace }] },
  });
});
