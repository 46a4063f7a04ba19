import ipaddr from 'ipaddr.js';

// One subscriber can hold a whole /48, which is three 16-bit parts.
const IPV6_PREFIX_PARTS = 3;

/** What counts as one caller: an IPv4 address or an IPv6 prefix. Anything else shares one name. */
export function networkOf(ip) {
  if (!ipaddr.isValid(ip ?? '')) return 'unknown';
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return address.toString();
  return address.parts.slice(0, IPV6_PREFIX_PARTS).join(':');
}
