import { expect, it, vi } from 'vitest';
import { dropDatabase, runMaintenanceStatement } from '../../dev/database.ts';
import { migrateDatabase } from '../../src/database/migrate.ts';
import { readTranslationSettings } from '../../src/engines/translation/settings.ts';
import { createLogger } from '../../src/logger.ts';
import { assertFfmpegInstalled } from '../../src/operations/prerequisites.ts';
import { openStorage } from '../../src/storage/open-storage.ts';
import { createTestDatabaseUrl } from '../support/test-server.ts';

it.each([
  ['no storage', {}],
  ['two storages', { STORAGE_DIRECTORY: 'media', S3_BUCKET: 'media' }],
])('rejects a configuration with %s', async (_name, environment) => {
  await expect(openStorage(environment)).rejects.toThrow(
    'set exactly one of STORAGE_DIRECTORY and S3_BUCKET',
  );
});

it('names every missing S3 variable', async () => {
  await expect(openStorage({ S3_BUCKET: 'media' })).rejects.toThrow(
    /S3_ENDPOINT.*S3_ACCESS_KEY_ID.*S3_SECRET_ACCESS_KEY/s,
  );
});

it('names STORAGE_DIRECTORY when it cannot be created', async () => {
  await expect(openStorage({ STORAGE_DIRECTORY: import.meta.filename })).rejects.toThrow(
    'Cannot access STORAGE_DIRECTORY',
  );
});

it('rejects a database that is not in UTF-8', async ({ onTestFinished }) => {
  const databaseUrl = createTestDatabaseUrl();
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  await runMaintenanceStatement(
    databaseUrl,
    `CREATE DATABASE ${databaseName} TEMPLATE template0 ENCODING 'SQL_ASCII' LOCALE 'C'`,
  );
  onTestFinished(() => dropDatabase(databaseUrl));
  await expect(migrateDatabase(databaseUrl, createLogger('silent'))).rejects.toMatchObject({
    cause: { message: 'The database encoding must be UTF8' },
  });
});

it('names FFmpeg when it is not on the PATH', async ({ onTestFinished }) => {
  vi.stubEnv('PATH', '/nonexistent');
  onTestFinished(() => void vi.unstubAllEnvs());
  await expect(assertFfmpegInstalled()).rejects.toThrow(
    'FFmpeg is required; ffmpeg and ffprobe must be on the PATH',
  );
});

it('ignores TRANSLATION_ALLOW_DOWNLOADS in the on-premise edition', () => {
  const environment = { EDITION: 'on-premise', TRANSLATION_ALLOW_DOWNLOADS: 'true' };
  expect(readTranslationSettings(environment).isDownloadAllowed).toBe(false);
});
