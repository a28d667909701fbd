import { isIPv6 } from 'node:net';

/**
 * Google's front end appends the caller's IP address to X-Forwarded-For. All before it, and so Express's
 * `request.ip`, is the caller's own claim. With IPv6 the caller also picks the address's second half.
 */
export function callerNetwork(forwardedFor = ''): string {
  const address = forwardedFor.slice(forwardedFor.lastIndexOf(',') + 1).trim();
  if (!isIPv6(address) || address.includes('.')) return address;
  const [head = [], tail = []] = address.split('::').map((part) => part.match(/[^:]+/g) ?? []);
  const zeros = Array(8 - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
}
