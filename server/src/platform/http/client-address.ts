import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

const NETWORK_BYTES = 8;

/** An IPv4 address, or an IPv6 one's /64, since one subscriber holds all the addresses in that. */
export function clientAddress({ ip = '' }: Request): string {
  return ipaddr.isValid(ip) ? ipaddr.process(ip).toByteArray().slice(0, NETWORK_BYTES).join('.') : 'unknown';
}
