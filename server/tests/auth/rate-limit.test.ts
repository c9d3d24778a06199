import { afterAll, expect, it } from 'vitest';
import { getSubscriberKey } from '../../src/auth/rate-limits.ts';
import { enforceRateLimit } from '../../src/http/rate-limit.ts';
import { startTestServer } from '../support/test-server.ts';
import { createEmail, sendSignUp, signUp } from './support/accounts.ts';

const server = await startTestServer({ environment: { AUTH_REQUESTS_PER_HOUR: '2' } });
afterAll(() => server.stop());
const { database } = server.dependencies;

it('refuses a third sign-up from one IP address', async () => {
  await Promise.all([signUp(server), signUp(server)]);
  expect((await sendSignUp(server, createEmail())).body.error).toMatchObject({
    code: 'rate_limited',
    details: { retryAfterMinutes: 60 },
  });
});

it.each([
  ['2001:db8:1:2aa::1', '2001:db8:1:200::'],
  ['2001:db8:1:2bb:1:2:3:4', '2001:db8:1:200::'],
  ['::ffff:192.0.2.7', '::ffff:192.0.2.7'],
  ['192.0.2.7', '192.0.2.7'],
  ['unknown', 'unknown'],
])('counts requests from %s under %s', (address, expectedKey) => {
  expect(getSubscriberKey(address)).toBe(expectedKey);
});

it('admits exactly maxAttemptCount of 20 concurrent attempts', async () => {
  const limit = { name: 'concurrent', maxAttemptCount: 3, windowSec: 3600 };
  const results = await Promise.allSettled(
    Array.from({ length: 20 }, () => enforceRateLimit(database, limit, 'key')),
  );
  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(3);
});

it('admits attempts again once the window stored in PostgreSQL has ended', async () => {
  const limit = { name: 'expiring', maxAttemptCount: 1, windowSec: 3600 };
  await enforceRateLimit(database, limit, 'key');
  await database.query("UPDATE rate_limits SET expire = 1 WHERE key LIKE 'expiring:%'");
  await expect(enforceRateLimit(database, limit, 'key')).resolves.toBeUndefined();
});
