import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import { GOOGLE_RETURN_URL } from '../../../core/google-sign-in.ts';
import type { ApiClient } from '../api/apiClient.ts';
import { ApiError } from '../api/ApiError.ts';
import type { AuthBrowser } from '../device/authBrowser.ts';

/** Another app can intercept `code` in the deep link, but cannot use it without `codeVerifier`. */
export interface GoogleGrant {
  code: string;
  codeVerifier: string;
}

/** PKCE's S256 method (RFC 7636): the SHA-256 digest in unpadded base64url. */
async function deriveCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

/** Has the user sign in to Google in the system browser. Returns null if they cancel. */
export async function requestGoogleGrant(
  api: ApiClient,
  authBrowser: AuthBrowser,
): Promise<GoogleGrant | null> {
  const codeVerifier = randomUUID() + randomUUID();
  const body = { codeChallenge: await deriveCodeChallenge(codeVerifier) };
  const { authorizationUrl } = await api.post('/auth/google/start', { body });
  const resultUrl = await authBrowser.openAuthSession(authorizationUrl, GOOGLE_RETURN_URL);
  if (!resultUrl) return null;

  const { searchParams } = new URL(resultUrl);
  if (searchParams.get('error') === 'canceled') return null;
  const code = searchParams.get('code');
  if (!code) throw new ApiError(null, 'google_sign_in_failed');
  return { code, codeVerifier };
}
