import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** Providers commonly delegate a /56 to one subscriber, who can send from any address in it. */
const IPV6_PREFIX_LENGTH = 56;

/** Returns the key for per-IP limits: the client's IPv4 address, or its IPv6 prefix. */
export function getClientNetwork({ ip }: Request): string | undefined {
  if (!ip || !ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return address.toString();
  return Buffer.from(address.toByteArray()).toString('hex', 0, IPV6_PREFIX_LENGTH / 8);
}
