/** A failed request. `status` is null if no response arrived. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly status: number | null,
    /** The server's error code, or `network_error`, `timeout` or `unexpected_response`. */
    readonly code: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(`Request failed with code "${code}" and status ${status}`);
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** These come from a proxy, a misconfigured address or the session, not from the request itself. */
const RETRYABLE_CODES = [
  'unexpected_response',
  'route_not_found',
  'unauthenticated',
  'rate_limited',
];

/** Returns true if the server refused the request, and would refuse it again. */
export function isPermanentRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status !== null &&
    error.status < 500 &&
    !RETRYABLE_CODES.includes(error.code)
  );
}
