import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { getModel, MODEL_CATALOG } from '../../../src/engines/models/catalog.ts';
import {
  getModelDirectory,
  isModelInstalled,
} from '../../../src/engines/models/model-directory.ts';
import type { TranslationSettings } from '../../../src/engines/translation/settings.ts';
import { checkResource } from '../../support/optional-resources.ts';

const TESTED_MODEL_NAMES = ['bergamot-en-es', 'bergamot-es-en', 'bergamot-en-zh-Hans'];

export const OFFLINE_SETTINGS: TranslationSettings = {
  modelDirectory: getModelDirectory(process.env),
  isDownloadAllowed: false,
  processCount: 2,
  chatServer: null,
};

export function hasTranslationModels() {
  return checkResource(
    'models',
    TESTED_MODEL_NAMES.every((name) => isModelInstalled(OFFLINE_SETTINGS.modelDirectory, name)),
  );
}

/** Returns a temporary model directory in which each of `modelNames` has empty files. */
export function createModelDirectory(...modelNames: string[]) {
  const modelDirectory = mkdtempSync(join(tmpdir(), 'cuefinch-translation-'));
  onTestFinished(() => rmSync(modelDirectory, { recursive: true }));
  for (const { name, files } of modelNames.map(getModel)) {
    mkdirSync(join(modelDirectory, name));
    for (const file of files) writeFileSync(join(modelDirectory, name, file.name), '');
  }
  return modelDirectory;
}

/** Returns the catalogue with every file at `baseUrl`/MODEL/FILE. */
export function createLocalCatalog(baseUrl: string) {
  return MODEL_CATALOG.map(({ name, files }) => ({
    name,
    files: files.map((file) => ({ ...file, url: `${baseUrl}/${name}/${file.name}` })),
  }));
}
