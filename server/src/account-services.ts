import { z } from 'zod';
import { createGoogleClient, type GoogleClient } from './auth/google/client.ts';
import { readGoogleSettings } from './auth/google/settings.ts';
import { readAuthPolicy, type AuthPolicy } from './auth/policy.ts';
import { createStores } from './billing/stores/create-stores.ts';
import type { Store } from './billing/stores/store.ts';
import { parseEnvironment } from './configuration.ts';
import { createSmtpMailer, type Mailer } from './mail/mailer.ts';

/** The settings and the outside services that accounts and billing use. */
export interface AccountServices {
  /** The address at which users reach the API, without a trailing slash. */
  publicUrl: string;
  authPolicy: AuthPolicy;
  mailer: Mailer;
  /** Null if Google sign-in is off. */
  googleClient: GoogleClient | null;
  stores: readonly Store[];
}

const variablesSchema = z.object({
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'Expected an http:// or https:// URL' }),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@'),
});

export function createAccountServices(environment: NodeJS.ProcessEnv): AccountServices {
  const { PUBLIC_URL, SMTP_URL, MAIL_FROM } = parseEnvironment(variablesSchema, environment);
  const publicUrl = PUBLIC_URL.replace(/\/$/, '');
  const mailer = createSmtpMailer(SMTP_URL, MAIL_FROM);
  const authPolicy = readAuthPolicy(environment);

  if (environment.EDITION === 'on-premise') {
    if (authPolicy.signUpDomains.length === 0) {
      throw new Error('Invalid configuration: EDITION=on-premise requires SIGN_UP_DOMAINS');
    }
    return { publicUrl, authPolicy, mailer, googleClient: null, stores: [] };
  }

  const googleSettings = readGoogleSettings(environment, publicUrl);
  return {
    publicUrl,
    authPolicy,
    mailer,
    googleClient: googleSettings && createGoogleClient(googleSettings),
    stores: createStores(environment),
  };
}
