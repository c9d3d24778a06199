import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { GOOGLE_TOKEN_URL } from '../../auth/google/settings.ts';
import { listVariableSchema, parseEnvironment } from '../../configuration.ts';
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

function readCredentialFile<Credential>(
  variableName: string,
  path: string,
  parseContent: (content: Buffer) => Credential,
): Credential {
  try {
    return parseContent(readFileSync(path));
  } catch (cause) {
    throw new Error(`Cannot read ${variableName} (${path})`, { cause });
  }
}

function parseGooglePlayAccess(content: Buffer, packageName: string): GooglePlayAccess {
  const account = serviceAccountSchema.parse(JSON.parse(content.toString()));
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
    const rootCertificate = readCredentialFile(
      'APP_STORE_ROOT_CERTIFICATE_PATH',
      certificatePath,
      (content) => new X509Certificate(content),
    );
    stores.push(createAppStore({ bundleId: applicationId, rootCertificate, testUserIds }));
  }
  if (serviceAccountPath) {
    const access = readCredentialFile(
      'GOOGLE_PLAY_SERVICE_ACCOUNT_PATH',
      serviceAccountPath,
      (content) => parseGooglePlayAccess(content, applicationId),
    );
    stores.push(createGooglePlayStore(access, testUserIds));
  }
  return stores;
}
