import type { Model } from '../../models/catalog.ts';
import { downloadModel } from '../../models/download.ts';
import { assertModelsInstalled, hasModelFiles } from '../../models/model-directory.ts';
import type { BergamotSettings } from '../settings.ts';
import type { Translator } from '../translator.ts';
import {
  canDownloadModel,
  listBergamotModels,
  listModelPairs,
  selectModels,
  type BergamotModel,
} from './models.ts';
import { assertSelfTestPassed, buildSelfTestSentences } from './self-test.ts';
import { createWorkerPool } from './worker-pool.ts';

const DOWNLOAD_CHECK_TTL_MS = 5 * 60_000;

export function createBergamotTranslator(
  settings: BergamotSettings,
  catalog: readonly Model[],
): Translator {
  const { modelDirectory, isDownloadAllowed } = settings;
  const allModels = listBergamotModels(catalog);
  const pool = createWorkerPool(settings);
  const testedModelNames = new Set<string>();
  let downloadCheck: { result: Promise<boolean>; expiresAtMs: number } | undefined;

  async function prepareModel(model: BergamotModel): Promise<void> {
    if (isDownloadAllowed) await downloadModel(modelDirectory, model);
    else assertModelsInstalled(modelDirectory, [model.name]);
    if (testedModelNames.has(model.name)) return;

    const { sourceLanguage, targetLanguage } = model;
    const sentences = buildSelfTestSentences(sourceLanguage);
    const translations = await pool.translate([model], {
      sourceLanguage,
      targetLanguage,
      sentences,
    });
    assertSelfTestPassed(
      model.name,
      translations.map(({ text }) => text),
    );
    testedModelNames.add(model.name);
  }

  async function listAvailableModels(): Promise<BergamotModel[]> {
    const installedModels = allModels.filter((model) => hasModelFiles(modelDirectory, model));
    const missingModel = allModels.find((model) => !installedModels.includes(model));
    if (!isDownloadAllowed || !missingModel) return installedModels;

    if (!downloadCheck || downloadCheck.expiresAtMs <= Date.now()) {
      downloadCheck = {
        result: canDownloadModel(modelDirectory, missingModel),
        expiresAtMs: Date.now() + DOWNLOAD_CHECK_TTL_MS,
      };
    }
    return (await downloadCheck.result) ? allModels : installedModels;
  }

  return {
    async translate(request) {
      const models = selectModels(allModels, request);
      for (const model of models) await prepareModel(model);
      return pool.translate(models, request);
    },
    listLanguagePairs: async () => listModelPairs(await listAvailableModels()),
    close: () => pool.close(),
  };
}
