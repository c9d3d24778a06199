/**
 * Rejects a user's file or text. Unlike other error messages, `message` is shown to that user,
 * so it names the cause in their words.
 */
export class InvalidInputError extends Error {
  override readonly name = 'InvalidInputError';
}
