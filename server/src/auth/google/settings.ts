import { z } from 'zod';
import { GOOGLE_RETURN_URL } from '../../../../core/google-sign-in.ts';
import { listVariableSchema, parseEnvironment } from '../../configuration.ts';

export interface GoogleSettings {
  clientId: string;
  clientSecret: string;
  /** The API's address, to which Google redirects the browser. */
  publicUrl: string;
  /** The only address to which the API redirects the browser afterwards. */
  appReturnUrl: string;
  /** The platforms on which the app shows the Google button. */
  platforms: string[];
  authorizationUrl: string;
  tokenUrl: string;
  keySetUrl: string;
}

export const GOOGLE_TOKEN_URL = 'https://oauth2.googleapis.com/token';

const variablesSchema = z.object({
  GOOGLE_CLIENT_ID: z.string(),
  GOOGLE_CLIENT_SECRET: z.string(),
  GOOGLE_SIGN_IN_PLATFORMS: listVariableSchema
    .pipe(z.array(z.enum(['android', 'ios'])))
    .default(['android', 'ios']),
});

/** Returns null if GOOGLE_CLIENT_ID is not set. */
export function readGoogleSettings(
  environment: NodeJS.ProcessEnv,
  publicUrl: string,
): GoogleSettings | null {
  if (!environment.GOOGLE_CLIENT_ID) return null;
  const variables = parseEnvironment(variablesSchema, environment);
  return {
    clientId: variables.GOOGLE_CLIENT_ID,
    clientSecret: variables.GOOGLE_CLIENT_SECRET,
    publicUrl,
    appReturnUrl: GOOGLE_RETURN_URL,
    platforms: variables.GOOGLE_SIGN_IN_PLATFORMS,
    authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenUrl: GOOGLE_TOKEN_URL,
    keySetUrl: 'https://www.googleapis.com/oauth2/v3/certs',
  };
}
