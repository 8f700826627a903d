import ipaddr from 'ipaddr.js';

/** What a provider gives one home. Counting each address in it apart would limit nobody. */
const IPV6_PREFIX_BITS = 56;

/** Whom a rate limit counts when nobody is signed in. */
export function networkOf(ip: string): string {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${ip}/${IPV6_PREFIX_BITS}`).toString();
}
