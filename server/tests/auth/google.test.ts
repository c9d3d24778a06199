import supertest from 'supertest';
import { afterAll, describe, expect, it } from 'vitest';
import { startTestServer } from '../support/test-server.ts';
import {
  createEmail,
  PASSWORD,
  requestResetCode,
  sendPost,
  sendSignIn,
  sendSignUp,
  signUp,
} from './support/accounts.ts';

const server = await startTestServer();
afterAll(() => server.stop());

// The example of RFC 7636, appendix B.
const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
const CODE_CHALLENGE = 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM';

/** Consents at the local OAuth server, and returns the API's callback URL. */
async function submitConsent(claims: object = {}) {
  const { body } = await sendPost(server, '/auth/google/start', { codeChallenge: CODE_CHALLENGE });
  const response = await fetch(body.authorizationUrl, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ decision: 'allow', name: 'Sam', email: createEmail(), ...claims }),
    redirect: 'manual',
  });
  return new URL(response.headers.get('location') ?? '');
}

/** Returns the query with which the API redirects to the app. */
async function openCallback({ pathname, search }: URL) {
  const response = await supertest(server.url)
    .get(pathname + search)
    .expect(302);
  return Object.fromEntries(new URL(response.headers.location).searchParams);
}

async function requestCode(claims?: object) {
  return (await openCallback(await submitConsent(claims))).code;
}

function sendCode(code: string, overrides = {}) {
  return sendPost(server, '/auth/google', { code, codeVerifier: CODE_VERIFIER, ...overrides });
}

async function signInWithGoogle(claims?: object) {
  return (await sendCode(await requestCode(claims)).expect(200)).body.user;
}

describe('Google sign-in', () => {
  it('creates an account with 15 free minutes and no password', async () => {
    expect(await signInWithGoogle()).toMatchObject({
      displayName: 'Sam',
      creditMinutes: 15,
      hasPassword: false,
    });
  });

  it('identifies the user by subject after their email has changed', async () => {
    const { id } = await signInWithGoogle({ sub: '1001' });
    expect((await signInWithGoogle({ sub: '1001' })).id).toBe(id);
  });

  it.each([
    { claims: { hd: 'example.test' }, isEmailVerified: true },
    { claims: {}, isEmailVerified: false },
  ])(
    'sets isEmailVerified to $isEmailVerified for $claims',
    async ({ claims, isEmailVerified }) => {
      expect((await signInWithGoogle(claims)).isEmailVerified).toBe(isEmailVerified);
    },
  );
});

describe('the callback', () => {
  it.each([
    { aud: 'another-client' },
    { iss: 'another-issuer' },
    { nonce: 'another-nonce' },
    { exp: 1 },
    { email_verified: false },
  ])('refuses an ID token with %j', async (claims) => {
    expect(await openCallback(await submitConsent(claims))).toEqual({ error: 'failed' });
  });

  it('refuses a state that has been used', async () => {
    const callbackUrl = await submitConsent();
    const urlWithoutCode = new URL(callbackUrl);
    urlWithoutCode.searchParams.delete('code');
    await openCallback(urlWithoutCode);
    expect(await openCallback(callbackUrl)).toEqual({ error: 'failed' });
  });

  it('refuses the authorization code of another sign-in', async () => {
    const [callbackUrl, otherUrl] = [await submitConsent(), await submitConsent()];
    callbackUrl.searchParams.set('code', otherUrl.searchParams.get('code') ?? '');
    expect(await openCallback(callbackUrl)).toEqual({ error: 'failed' });
  });

  it('reports a denied consent as a cancellation', async () => {
    const callbackUrl = await submitConsent({ decision: 'deny' });
    expect(await openCallback(callbackUrl)).toEqual({ error: 'canceled' });
  });
});

describe("the app's code", () => {
  it('requires the matching code verifier', async () => {
    const response = await sendCode(await requestCode(), { codeVerifier: 'another-verifier' });
    expect(response.body.error.code).toBe('google_sign_in_failed');
  });

  it('is single-use', async () => {
    const code = await requestCode();
    await sendCode(code).expect(200);
    expect((await sendCode(code)).status).toBe(422);
  });

  it('expires', async () => {
    const code = await requestCode();
    await server.dependencies.database.query('UPDATE google_grants SET expires_at = now()');
    expect((await sendCode(code)).status).toBe(422);
  });
});

describe('a password account with the same email', () => {
  it('is not opened without its password', async () => {
    const { email } = await signUp(server);
    const response = await sendCode(await requestCode({ email, hd: 'example.test' }));
    expect(response.body.error.code).toBe('password_required');
  });

  it('is not opened with an incorrect password', async () => {
    const { email } = await signUp(server);
    const response = await sendCode(await requestCode({ email }), { password: 'incorrect' });
    expect(response.body.error.code).toBe('incorrect_password');
  });

  it('stays linked after its password was entered once', async () => {
    const { id, email } = await signUp(server);
    await sendCode(await requestCode({ email }), { password: PASSWORD }).expect(200);
    expect((await signInWithGoogle({ email })).id).toBe(id);
  });
});

describe('a Google account', () => {
  it('cannot be claimed by signing up with its email', async () => {
    const { email } = await signInWithGoogle();
    expect((await sendSignUp(server, email)).body.error.code).toBe('email_taken');
  });

  it('cannot be opened with an empty password', async () => {
    const { email } = await signInWithGoogle();
    expect((await sendSignIn(server, email, { password: '' })).status).toBe(401);
  });

  it('cannot be opened by another subject with its email', async () => {
    const { email } = await signInWithGoogle();
    const response = await sendCode(await requestCode({ email, sub: '2002' }), { password: '' });
    expect(response.status).toBe(403);
  });

  it("with an unverified email is unlinked when the email's owner resets the password", async () => {
    const { email } = await signInWithGoogle();
    const code = await requestResetCode(server, email);
    await sendPost(server, '/auth/reset/confirm', { email, code, password: PASSWORD }).expect(200);
    const response = await sendCode(await requestCode({ email }));
    expect(response.body.error.code).toBe('password_required');
  });
});
