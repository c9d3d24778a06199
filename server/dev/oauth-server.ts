import express, { Router } from 'express';
import { exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import { z } from 'zod';
import { deriveCodeChallenge } from '../src/auth/google/client.ts';
import type { GoogleSettings } from '../src/auth/google/settings.ts';
import { generateToken } from '../src/auth/tokens.ts';
import { CONSENT_PAGE, RETURN_PAGE } from './oauth-pages.ts';

const BASE_PATH = '/dev/oauth';
const CLIENT_ID = 'dev-client';
const CLIENT_SECRET = 'dev-secret';
const ID_TOKEN_LIFETIME_SEC = 3600;

const authorizationSchema = z.object({
  client_id: z.literal(CLIENT_ID),
  response_type: z.literal('code'),
  redirect_uri: z.url(),
  state: z.string(),
  nonce: z.string(),
  code_challenge: z.string(),
  code_challenge_method: z.literal('S256'),
});

/** Every field but `decision` becomes a claim of the ID token, and replaces its default. */
const consentSchema = z.looseObject({ decision: z.enum(['allow', 'deny']), email: z.string() });

const tokenRequestSchema = z.object({
  grant_type: z.literal('authorization_code'),
  client_id: z.literal(CLIENT_ID),
  client_secret: z.literal(CLIENT_SECRET),
  redirect_uri: z.url(),
  code: z.string(),
  code_verifier: z.string(),
});

type Grant = z.infer<typeof authorizationSchema> & { claims: JWTPayload };

function buildDefaultClaims(email: string, nonce: string): JWTPayload {
  return {
    iss: 'https://accounts.google.com',
    aud: CLIENT_ID,
    exp: Math.floor(Date.now() / 1000) + ID_TOKEN_LIFETIME_SEC,
    sub: `subject-${email}`,
    nonce,
    email_verified: true,
    hd: email.endsWith('@workspace.test') ? 'workspace.test' : undefined,
  };
}

/** Serves a stand-in for Google's OAuth endpoints, and returns the settings that select it. */
export async function mountOAuthServer(
  parentRouter: Router,
  publicUrl: string,
): Promise<GoogleSettings> {
  const { privateKey, publicKey } = await generateKeyPair('RS256');
  const keySet = { keys: [await exportJWK(publicKey)] };
  const grantByCode = new Map<string, Grant>();

  const router = Router().use(express.urlencoded(), express.json());
  router.get('/keys', (_request, response) => response.json(keySet));
  router.get('/return', (_request, response) => response.send(RETURN_PAGE));
  router.get('/authorize', (_request, response) => response.send(CONSENT_PAGE));

  router.post('/authorize', (request, response) => {
    const authorization = authorizationSchema.parse(request.query);
    const { decision, ...claims } = consentSchema.parse(request.body);
    const callbackUrl = `${authorization.redirect_uri}?state=${authorization.state}`;
    if (decision === 'deny') return response.redirect(`${callbackUrl}&error=access_denied`);

    const code = generateToken();
    const defaultClaims = buildDefaultClaims(claims.email, authorization.nonce);
    grantByCode.set(code, { ...authorization, claims: { ...defaultClaims, ...claims } });
    response.redirect(`${callbackUrl}&code=${code}`);
  });

  router.post('/token', async (request, response) => {
    const { code, code_verifier, redirect_uri } = tokenRequestSchema.parse(request.body);
    const grant = grantByCode.get(code);
    grantByCode.delete(code);
    const isValid =
      grant?.redirect_uri === redirect_uri &&
      grant.code_challenge === deriveCodeChallenge(code_verifier);
    if (!isValid) return response.status(400).json({ error: 'invalid_grant' });
    const idToken = new SignJWT(grant.claims).setProtectedHeader({ alg: 'RS256' });
    return response.json({ id_token: await idToken.sign(privateKey) });
  });

  parentRouter.use(BASE_PATH, router);
  const baseUrl = publicUrl + BASE_PATH;
  return {
    clientId: CLIENT_ID,
    clientSecret: CLIENT_SECRET,
    publicUrl,
    appReturnUrl: `${baseUrl}/return`,
    platforms: ['android', 'ios', 'web'],
    authorizationUrl: `${baseUrl}/authorize`,
    tokenUrl: `${baseUrl}/token`,
    keySetUrl: `${baseUrl}/keys`,
  };
}
