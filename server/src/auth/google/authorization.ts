/** The browser's part of Google sign-in, which ends with a single-use code for the app. */
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { generateToken, hashToken } from '../tokens.ts';
import type { GoogleClient } from './client.ts';
import { consumeAuthorization, insertAuthorization, insertGrant } from './queries.ts';

function requireGoogleClient({ googleClient }: Dependencies): GoogleClient {
  if (googleClient) return googleClient;
  throw new ApiError(404, 'google_sign_in_unavailable', 'Google sign-in is not configured');
}

/** Returns the URL of Google's sign-in page. */
export async function startAuthorization(
  dependencies: Dependencies,
  appCodeChallenge: string,
): Promise<string> {
  const googleClient = requireGoogleClient(dependencies);
  const state = generateToken();
  const authorization = { nonce: generateToken(), codeVerifier: generateToken(), appCodeChallenge };
  await insertAuthorization(dependencies.database, hashToken(state), authorization);
  return googleClient.buildAuthorizationUrl(state, authorization);
}

/** Returns the URL that leads back to the app, with `code` or `error` in its query. */
export async function completeAuthorization(
  dependencies: Dependencies,
  callback: { state: string; code?: string; error?: string },
): Promise<string> {
  const { database, logger } = dependencies;
  const googleClient = requireGoogleClient(dependencies);
  const { appReturnUrl } = googleClient;
  const authorization = await consumeAuthorization(database, hashToken(callback.state));
  if (callback.error === 'access_denied') return `${appReturnUrl}?error=canceled`;
  if (!authorization || !callback.code) return `${appReturnUrl}?error=failed`;

  try {
    const identity = await googleClient.exchangeCode(callback.code, authorization);
    const appCode = generateToken();
    const { appCodeChallenge } = authorization;
    await insertGrant(database, { codeHash: hashToken(appCode), appCodeChallenge }, identity);
    return `${appReturnUrl}?code=${appCode}`;
  } catch (error) {
    // An error response would leave the user in the browser, with no way back to the app.
    logger.warn({ err: error }, 'Google code exchange failed');
    return `${appReturnUrl}?error=failed`;
  }
}
