import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { GOOGLE_TOKEN_URL } from '../../auth/google/settings.ts';
import { parseEnvironment } from '../../configuration.ts';
import { listVariableSchema } from '../../list-variable.ts';
import { createAppStore } from './app-store.ts';
import type { GooglePlayAccess } from './google-play-client.ts';
import { createGooglePlayStore } from './google-play.ts';
import type { Store } from './store.ts';

const PUBLISHER_API_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3';

const variablesSchema = z.object({
  STORE_APPLICATION_ID: z.string().default('app.cuefinch'),
  STORE_TEST_USER_IDS: listVariableSchema.pipe(z.array(z.uuid())).default([]),
  APP_STORE_ROOT_CERTIFICATE_PATH: z.string().optional(),
  GOOGLE_PLAY_SERVICE_ACCOUNT_PATH: z.string().optional(),
});

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

function readGooglePlayAccess(serviceAccountPath: string, packageName: string): GooglePlayAccess {
  const account = serviceAccountSchema.parse(JSON.parse(readFileSync(serviceAccountPath, 'utf8')));
  return {
    serviceAccountEmail: account.client_email,
    privateKey: createPrivateKey(account.private_key),
    tokenUrl: GOOGLE_TOKEN_URL,
    purchasesUrl: `${PUBLISHER_API_URL}/applications/${packageName}/purchases`,
  };
}

/** Returns the stores for which `environment` has credentials. */
export function createStores(environment: NodeJS.ProcessEnv): Store[] {
  const {
    STORE_APPLICATION_ID: applicationId,
    STORE_TEST_USER_IDS: testUserIds,
    APP_STORE_ROOT_CERTIFICATE_PATH: certificatePath,
    GOOGLE_PLAY_SERVICE_ACCOUNT_PATH: serviceAccountPath,
  } = parseEnvironment(variablesSchema, environment);

  const stores: Store[] = [];
  if (certificatePath) {
    const rootCertificate = new X509Certificate(readFileSync(certificatePath));
    stores.push(createAppStore({ bundleId: applicationId, rootCertificate, testUserIds }));
  }
  if (serviceAccountPath) {
    const access = readGooglePlayAccess(serviceAccountPath, applicationId);
    stores.push(createGooglePlayStore(access, testUserIds));
  }
  return stores;
}
