import type { KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';

export interface GooglePlayAccess {
  serviceAccountEmail: string;
  privateKey: KeyObject;
  tokenUrl: string;
  /** The Android Publisher API's purchases resource for this app. */
  purchasesUrl: string;
}

/** Resolves to null if Google does not accept the purchase token in `path`. */
type GooglePlayRequest = (method: 'GET' | 'POST', path: string) => Promise<object | null>;

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const REQUEST_TIMEOUT_MS = 10_000;
const TOKEN_EXPIRY_MARGIN_SEC = 60;
const INVALID_TOKEN_STATUSES = [400, 404, 410];

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** The OAuth JWT bearer grant (RFC 7523). */
async function fetchAccessToken(
  access: GooglePlayAccess,
): Promise<{ value: string; expiresAtMs: number }> {
  const assertion = await new SignJWT({ scope: SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(access.serviceAccountEmail)
    .setAudience(access.tokenUrl)
    .setIssuedAt()
    .setExpirationTime('10 minutes')
    .sign(access.privateKey);
  const response = await fetch(access.tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok)
    throw new Error(`The service account's token request returned status ${response.status}`);
  const token = tokenResponseSchema.parse(await response.json());
  const lifetimeMs = (token.expires_in - TOKEN_EXPIRY_MARGIN_SEC) * 1000;
  return { value: token.access_token, expiresAtMs: Date.now() + lifetimeMs };
}

export function createGooglePlayClient(access: GooglePlayAccess): GooglePlayRequest {
  let accessToken = { value: '', expiresAtMs: 0 };
  return async (method, path) => {
    if (accessToken.expiresAtMs <= Date.now()) accessToken = await fetchAccessToken(access);
    const response = await fetch(access.purchasesUrl + path, {
      method,
      headers: { Authorization: `Bearer ${accessToken.value}` },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = await response.text();
    if (INVALID_TOKEN_STATUSES.includes(response.status)) return null;
    if (!response.ok) throw new Error(`Google Play returned status ${response.status}`);
    return body ? (JSON.parse(body) as object) : {};
  };
}
