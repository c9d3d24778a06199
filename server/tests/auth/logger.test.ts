import { expect, it } from 'vitest';
import { createLogger } from '../../src/logger.ts';

function logError({ includesErrorMessages = false } = {}) {
  const cause = new Error('Unexpected token in "maya@example.test"');
  const error = Object.assign(
    new Error('Recipient refused:\n    at maya@example.test', { cause }),
    {
      code: 'EENVELOPE',
      rejected: ['maya@example.test'],
    },
  );
  let output = '';
  const destination = { write: (line: string) => (output += line) };
  createLogger('info', { includesErrorMessages, destination }).error({ err: error }, 'Job failed');
  return output;
}

it("omits users' data in an error's message, properties and cause", () => {
  expect(logError()).not.toContain('maya@example.test');
});

it("keeps an error's code and call site", () => {
  expect(JSON.parse(logError()).err).toMatchObject({
    code: 'EENVELOPE',
    frames: expect.arrayContaining([expect.stringMatching(/^at logError/)]),
  });
});

it("includes an error's message on request", () => {
  expect(JSON.parse(logError({ includesErrorMessages: true })).err.message).toMatch(
    /^Recipient refused/,
  );
});
