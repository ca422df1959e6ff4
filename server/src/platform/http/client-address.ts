import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

const NETWORK_BYTES = 8;
const PRIVATE_RANGES = ['loopback', 'private', 'uniqueLocal'];

/** No phone on the internet connects from such an address, so only a proxy in front can. */
export function isOnePrivateProxy(address: string, hop: number): boolean {
  return hop === 0 && ipaddr.isValid(address) && PRIVATE_RANGES.includes(ipaddr.process(address).range());
}

/** An IPv4 address, or an IPv6 one's /64, since one subscriber holds all the addresses in that. */
export function clientAddress({ ip = '' }: Request): string {
  return ipaddr.isValid(ip) ? ipaddr.process(ip).toByteArray().slice(0, NETWORK_BYTES).join('.') : 'unknown';
}
