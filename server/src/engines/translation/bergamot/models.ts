import { access, constants, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { LANGUAGES } from '../../../../../core/language-table.ts';
import type { Model } from '../../models/catalog.ts';
import {
  assertLanguagePair,
  buildLanguagePairs,
  type LanguagePair,
  type LanguagePairs,
} from '../translator.ts';
import type { ModelPaths } from './worker.ts';

/** Every model translates from or to this language. */
const PIVOT_LANGUAGE = 'en';
const CATALOG_CODE_BY_LANGUAGE: Record<string, string> = { fil: 'tl' };
const REACHABILITY_TIMEOUT_MS = 3_000;

export type BergamotModel = Model & LanguagePair;

function getModelName({ sourceLanguage, targetLanguage }: LanguagePair): string {
  const codes = [sourceLanguage, targetLanguage].map(
    (code) => CATALOG_CODE_BY_LANGUAGE[code] ?? code,
  );
  return `bergamot-${codes.join('-')}`;
}

export function listBergamotModels(catalog: readonly Model[]): BergamotModel[] {
  const directPairs = LANGUAGES.flatMap(({ code }) => [
    { sourceLanguage: code, targetLanguage: PIVOT_LANGUAGE },
    { sourceLanguage: PIVOT_LANGUAGE, targetLanguage: code },
  ]);
  return directPairs.flatMap((pair) => {
    const name = getModelName(pair);
    const model = catalog.find((candidate) => candidate.name === name);
    return model ? [{ ...model, ...pair }] : [];
  });
}

/** Returns the pairs that `models` serve directly or through the pivot language. */
export function listModelPairs(models: readonly BergamotModel[]): LanguagePairs {
  const sourceLanguages = new Set(models.map((model) => model.sourceLanguage));
  const targetLanguages = new Set(models.map((model) => model.targetLanguage));
  return buildLanguagePairs([...sourceLanguages], [...targetLanguages]);
}

/** Returns the one or two models that translate `pair`, in the order in which they apply. */
export function selectModels(
  models: readonly BergamotModel[],
  pair: LanguagePair,
): BergamotModel[] {
  assertLanguagePair(listModelPairs(models), pair);
  const findModels = (sourceLanguage: string, targetLanguage: string): BergamotModel[] =>
    models.filter(
      (model) => model.sourceLanguage === sourceLanguage && model.targetLanguage === targetLanguage,
    );
  return [
    ...findModels(pair.sourceLanguage, PIVOT_LANGUAGE),
    ...findModels(PIVOT_LANGUAGE, pair.targetLanguage),
  ];
}

export function getModelPaths(modelDirectory: string, model: Model): ModelPaths {
  const findPaths = (prefix: string): string[] =>
    model.files
      .filter((file) => file.name.startsWith(prefix))
      .map((file) => join(modelDirectory, model.name, file.name));
  return {
    weightsPath: findPaths('model.')[0],
    vocabularyPaths: ['vocab.', 'srcvocab.', 'trgvocab.'].flatMap(findPaths),
  };
}

/** Checks that `modelDirectory` is writable and that the publisher serves the first file of `model`. */
export async function canDownloadModel(modelDirectory: string, model: Model): Promise<boolean> {
  const [{ url }] = model.files;
  if (!url) return false;
  try {
    await mkdir(modelDirectory, { recursive: true });
    await access(modelDirectory, constants.W_OK);
    const signal = AbortSignal.timeout(REACHABILITY_TIMEOUT_MS);
    return (await fetch(url, { method: 'HEAD', signal })).ok;
  } catch {
    return false;
  }
}
