import { createRemoteJWKSet, jwtVerify } from 'jose';
import { z } from 'zod';
import { MAX_DISPLAY_NAME_LENGTH } from '../../../../core/limits.ts';
import { emailSchema } from '../../http/common-schemas.ts';
import { hashToken } from '../tokens.ts';
import type { GoogleSettings } from './settings.ts';

export interface GoogleIdentity {
  subject: string;
  email: string;
  displayName: string;
  /** Google vouches for the current owner only of Gmail and Google Workspace addresses. */
  isEmailHostedByGoogle: boolean;
}

export interface AuthorizationSecrets {
  nonce: string;
  codeVerifier: string;
}

export interface GoogleClient extends Pick<GoogleSettings, 'appReturnUrl' | 'platforms'> {
  buildAuthorizationUrl(state: string, secrets: AuthorizationSecrets): string;
  /** Rejects unless Google returns a valid ID token for a verified email. */
  exchangeCode(code: string, secrets: AuthorizationSecrets): Promise<GoogleIdentity>;
}

export const CALLBACK_PATH = '/auth/google/callback';
const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
const REQUEST_TIMEOUT_MS = 15_000;

const tokenResponseSchema = z.object({ id_token: z.string() });
const claimsSchema = z.object({
  sub: z.string(),
  nonce: z.string(),
  email: emailSchema,
  email_verified: z.literal(true),
  name: z.string().trim().optional(),
  hd: z.string().optional(),
});

/** PKCE's S256 method (RFC 7636). */
export function deriveCodeChallenge(codeVerifier: string): string {
  return hashToken(codeVerifier).toString('base64url');
}

function convertToIdentity({ sub, email, name, hd }: z.infer<typeof claimsSchema>): GoogleIdentity {
  const fullName = name || email.split('@')[0];
  return {
    subject: sub,
    email,
    displayName: [...fullName].slice(0, MAX_DISPLAY_NAME_LENGTH).join(''),
    isEmailHostedByGoogle: email.endsWith('@gmail.com') || hd !== undefined,
  };
}

export function createGoogleClient(settings: GoogleSettings): GoogleClient {
  const keySet = createRemoteJWKSet(new URL(settings.keySetUrl));
  const clientParameters = {
    client_id: settings.clientId,
    redirect_uri: settings.publicUrl + CALLBACK_PATH,
  };

  async function fetchIdToken(code: string, codeVerifier: string): Promise<string> {
    const response = await fetch(settings.tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({
        ...clientParameters,
        client_secret: settings.clientSecret,
        grant_type: 'authorization_code',
        code,
        code_verifier: codeVerifier,
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`Google's token endpoint returned status ${response.status}`);
    return tokenResponseSchema.parse(await response.json()).id_token;
  }

  return {
    appReturnUrl: settings.appReturnUrl,
    platforms: settings.platforms,

    buildAuthorizationUrl(state, { nonce, codeVerifier }) {
      const query = new URLSearchParams({
        ...clientParameters,
        response_type: 'code',
        scope: 'openid email profile',
        prompt: 'select_account',
        state,
        nonce,
        code_challenge: deriveCodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
      });
      return `${settings.authorizationUrl}?${query.toString()}`;
    },

    async exchangeCode(code, { nonce, codeVerifier }) {
      const { payload } = await jwtVerify(await fetchIdToken(code, codeVerifier), keySet, {
        issuer: ISSUERS,
        audience: settings.clientId,
        algorithms: ['RS256'],
        requiredClaims: ['exp'],
      });
      const claims = claimsSchema.parse(payload);
      if (claims.nonce !== nonce) throw new Error('The ID token has the nonce of another request');
      return convertToIdentity(claims);
    },
  };
}
