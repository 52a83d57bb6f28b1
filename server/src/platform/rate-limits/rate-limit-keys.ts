import * as ipaddr from 'ipaddr.js';
import type {EntityManager} from 'typeorm';
import {callerOf, type CallerRequest} from '../http/caller';

/** Says whose allowance a call is counted against. */
export type RateLimitKey = (
  request: CallerRequest,
  manager: EntityManager,
) => string | Promise<string>;

export const byMember: RateLimitKey = request => callerOf(request).memberId;

/**
 * Only for a route with no member yet, since thousands of phones share a carrier's address.
 * An IPv6 subscriber holds a whole /64. Some proxies write a port after an IPv4 address.
 */
export const byNetwork: RateLimitKey = ({ip}) => {
  const address = ip.replace(/^([\d.]+):\d+$/, '$1');
  return ipaddr.isValid(address)
    ? ipaddr.process(address).toByteArray().slice(0, 8).join('.')
    : 'unknown';
};
