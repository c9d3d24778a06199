import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import envPaths from 'env-paths';
import { getModel, type Model } from './catalog.ts';

const DOWNLOAD_COMMAND = 'npm --prefix server run --silent cli -- download-models';

/** The user's cache directory for Cuefinch, by the operating system's convention. */
export const CACHE_DIRECTORY = envPaths('cuefinch', { suffix: '' }).cache;

export function getModelDirectory(environment: NodeJS.ProcessEnv): string {
  return resolve(environment.MODEL_DIRECTORY || join(CACHE_DIRECTORY, 'models'));
}

export function hasModelFiles(modelDirectory: string, model: Model): boolean {
  return model.files.every((file) => existsSync(join(modelDirectory, model.name, file.name)));
}

/** Checks only that the files exist, so that a model that was placed by hand is accepted. */
export function isModelInstalled(modelDirectory: string, name: string): boolean {
  return hasModelFiles(modelDirectory, getModel(name));
}

/** Throws an error that names the missing models and the command that downloads them. */
export function assertModelsInstalled(modelDirectory: string, names: readonly string[]): void {
  const missingNames = names.filter((name) => !isModelInstalled(modelDirectory, name));
  if (missingNames.length > 0) {
    throw new Error(
      `Models are missing from ${modelDirectory}. Run: ${DOWNLOAD_COMMAND} ${missingNames.join(' ')}`,
    );
  }
}
