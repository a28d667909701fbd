import { callerNetwork } from './callerNetwork';

test.each([
  ['203.0.113.7', '203.0.113.7'],
  ['198.51.100.1, anything,203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '::ffff:203.0.113.7'],
  ['198.51.100.1, 2001:db8:1:2:a:b:c:d', '2001:db8:1:2'],
  ['2001:db8:1:2::', '2001:db8:1:2'],
  ['2001:db8::a:b:c:d', '2001:db8:0:0'],
  ['2001:db8:0:0:a::', '2001:db8:0:0'],
  ['3fff::2:a:b:c:d', '3fff:0:0:2'],
])('a request forwarded for %j comes from %s', (forwardedFor, network) => {
  expect(callerNetwork(forwardedFor)).toBe(network);
});
