/**
 * A refused request. `message` is for developers; clients choose the text that users see by
 * `code` and fill it in from `details`.
 */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}
