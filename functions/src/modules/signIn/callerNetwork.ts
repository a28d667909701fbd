import ipaddr from 'ipaddr.js';

/**
 * Google's front end appends the caller's IP address to X-Forwarded-For. All before it, and so Express's
 * `request.ip`, is the caller's own claim. With IPv6 the caller also picks the address's second half.
 */
export function callerNetwork(forwardedFor = ''): string {
  const address = forwardedFor.slice(forwardedFor.lastIndexOf(',') + 1).trim();
  const ipv6 = ipaddr.IPv6.isValid(address) && ipaddr.IPv6.parse(address);
  if (!ipv6 || ipv6.isIPv4MappedAddress()) return address;
  return ipv6.toNormalizedString().split(':', 4).join(':');
}
