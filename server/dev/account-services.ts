import type { Router } from 'express';
import { z } from 'zod';
import type { AccountServices } from '../src/account-services.ts';
import { createGoogleClient } from '../src/auth/google/client.ts';
import { readAuthPolicy } from '../src/auth/policy.ts';
import { parseEnvironment } from '../src/configuration.ts';
import { createSmtpMailer, type MailMessage } from '../src/mail/mailer.ts';
import { fakeStore } from './fake-store.ts';
import { startMailServer } from './mail-server.ts';
import { mountOAuthServer } from './oauth-server.ts';

/** Every test and every dev client has the same IP address. */
const AUTH_REQUESTS_PER_HOUR = '1000000';

const variablesSchema = z.object({ PUBLIC_URL: z.url() });

interface DevAccountServices extends AccountServices {
  close(): Promise<void>;
}

export interface DevAccountOptions {
  environment: NodeJS.ProcessEnv;
  /** Serves stand-ins on the API's own address, which a phone can reach. */
  router: Router;
  onMail: (message: MailMessage) => void;
}

/** Starts local stand-ins for the outside services. */
export async function startDevAccountServices({
  environment,
  router,
  onMail,
}: DevAccountOptions): Promise<DevAccountServices> {
  const { PUBLIC_URL: publicUrl } = parseEnvironment(variablesSchema, environment);
  const mailServer = await startMailServer(onMail);
  const commonServices = {
    publicUrl,
    authPolicy: readAuthPolicy({ AUTH_REQUESTS_PER_HOUR, ...environment }),
    mailer: createSmtpMailer(mailServer.smtpUrl, 'Cuefinch <hello@cuefinch.test>'),
    close: () => mailServer.close(),
  };
  if (environment.EDITION === 'on-premise') {
    return { ...commonServices, googleClient: null, stores: [] };
  }
  const googleClient = createGoogleClient(await mountOAuthServer(router, publicUrl));
  return { ...commonServices, googleClient, stores: [fakeStore] };
}
