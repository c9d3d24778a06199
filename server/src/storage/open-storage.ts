import { mkdir } from 'node:fs/promises';
import { z } from 'zod';
import { parseEnvironment } from '../configuration.ts';
import { createDirectoryStorage } from './directory-storage.ts';
import type { Storage } from './storage.ts';

const s3VariablesSchema = z.object({
  S3_BUCKET: z.string(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

async function createStorage(environment: NodeJS.ProcessEnv): Promise<Storage> {
  const { STORAGE_DIRECTORY, S3_BUCKET } = environment;
  if (Boolean(STORAGE_DIRECTORY) === Boolean(S3_BUCKET)) {
    throw new Error('Invalid configuration: set exactly one of STORAGE_DIRECTORY and S3_BUCKET');
  }
  if (STORAGE_DIRECTORY) return createDirectoryStorage(STORAGE_DIRECTORY);

  const variables = parseEnvironment(s3VariablesSchema, environment);
  // The S3 SDK is large, so only servers that use it load it.
  const { S3Storage } = await import('./s3-storage.ts');
  return new S3Storage({
    bucket: variables.S3_BUCKET,
    endpoint: variables.S3_ENDPOINT,
    region: variables.S3_REGION,
    accessKeyId: variables.S3_ACCESS_KEY_ID,
    secretAccessKey: variables.S3_SECRET_ACCESS_KEY,
  });
}

/** Returns the configured storage, or throws if it is not accessible. */
export async function openStorage(environment: NodeJS.ProcessEnv): Promise<Storage> {
  const storage = await createStorage(environment);
  try {
    if (environment.STORAGE_DIRECTORY) {
      await mkdir(environment.STORAGE_DIRECTORY, { recursive: true });
    }
    await storage.checkAccess();
  } catch (cause) {
    const variableName = environment.S3_BUCKET ? 'S3_BUCKET' : 'STORAGE_DIRECTORY';
    throw new Error(`Cannot access ${variableName} (${environment[variableName]})`, { cause });
  }
  return storage;
}
