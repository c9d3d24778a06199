import { enforceRateLimit, type RateLimit } from '../http/rate-limit.ts';
import type { Route } from '../http/route.ts';

const HOUR_SEC = 3600;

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

/** Returns `route` with a limit on the requests from each IP address. */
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
      await enforceRateLimit(database, limit, input.request.ip ?? '');
      return route.handle(input, dependencies);
    },
  };
}
