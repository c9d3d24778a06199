import ipaddr from 'ipaddr.js';
import { enforceRateLimit, type RateLimit } from '../http/rate-limit.ts';
import type { Route } from '../http/route.ts';

const HOUR_SEC = 3600;
/** Providers commonly give one subscriber a network of this size. */
const IPV6_PREFIX_LENGTH = 56;

// These limits are counted for each email, whether or not it has an account.
export const PASSWORD_ATTEMPT_LIMIT: RateLimit = {
  name: 'password-attempt',
  maxAttemptCount: 10,
  windowSec: HOUR_SEC / 4,
};
export const CODE_ATTEMPT_LIMIT: RateLimit = {
  name: 'code-attempt',
  maxAttemptCount: 10,
  windowSec: HOUR_SEC / 4,
};
export const CODE_REQUEST_LIMIT: RateLimit = {
  name: 'code-request',
  maxAttemptCount: 5,
  windowSec: HOUR_SEC,
};

/** Returns the IPv4 address or the IPv6 network. A proxy may forward text that is neither. */
export function getSubscriberKey(address: string): string {
  if (!ipaddr.IPv6.isValid(address) || ipaddr.IPv6.parse(address).isIPv4MappedAddress())
    return address;
  return ipaddr.IPv6.networkAddressFromCIDR(`${address}/${IPV6_PREFIX_LENGTH}`).toString();
}

/** Returns `route` with a limit on the requests from each IPv4 address and IPv6 network. */
export function addAddressRateLimit(route: Route): Route {
  return {
    ...route,
    async handle(input, dependencies) {
      const { database, authPolicy } = dependencies;
      const limit = {
        name: route.path,
        maxAttemptCount: authPolicy.maxRequestsPerHour,
        windowSec: HOUR_SEC,
      };
      await enforceRateLimit(database, limit, getSubscriberKey(input.request.ip ?? ''));
      return route.handle(input, dependencies);
    },
  };
}
