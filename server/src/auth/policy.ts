import { z } from 'zod';
import { listVariableSchema, parseEnvironment } from '../configuration.ts';
import { ApiError } from '../http/api-error.ts';

export interface AuthPolicy {
  /** Empty if any email may sign up. */
  signUpDomains: readonly string[];
  /** For each IP address and each route that needs no session. */
  maxRequestsPerHour: number;
}

const variablesSchema = z.object({
  SIGN_UP_DOMAINS: listVariableSchema.pipe(z.array(z.hostname())).default([]),
  AUTH_REQUESTS_PER_HOUR: z.coerce.number().int().positive().default(60),
});

export function readAuthPolicy(environment: NodeJS.ProcessEnv): AuthPolicy {
  const variables = parseEnvironment(variablesSchema, environment);
  return {
    signUpDomains: variables.SIGN_UP_DOMAINS,
    maxRequestsPerHour: variables.AUTH_REQUESTS_PER_HOUR,
  };
}

export function assertEmailDomainAllowed({ signUpDomains }: AuthPolicy, email: string): void {
  if (signUpDomains.length > 0 && !signUpDomains.some((domain) => email.endsWith(`@${domain}`))) {
    throw new ApiError(
      403,
      'email_domain_not_allowed',
      'The email domain is not in SIGN_UP_DOMAINS',
    );
  }
}
