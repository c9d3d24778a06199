/** Returns the call sites in `error`'s stack without its message, which can quote users' data. */
export function listStackFrames({ stack = '', message }: Error): string[] {
  return stack
    .replace(message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
}

/** Returns an error with only the type, the code and the call sites of `thrownValue`. */
export function redactError(thrownValue: unknown): Error {
  if (!(thrownValue instanceof Error))
    return new Error(`A thrown value of type ${typeof thrownValue}`);
  const message =
    'code' in thrownValue ? `${thrownValue.name} ${String(thrownValue.code)}` : thrownValue.name;
  const error = new Error(message);
  error.stack = [message, ...listStackFrames(thrownValue)].join('\n');
  return error;
}
