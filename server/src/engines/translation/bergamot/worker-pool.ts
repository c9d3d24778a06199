import { readFile } from 'node:fs/promises';
import type { Model } from '../../models/catalog.ts';
import { createProcessPool, type ProcessPool } from '../../process-pool.ts';
import { splitIntoBatches } from '../partition.ts';
import type { BergamotSettings } from '../settings.ts';
import type { TranslatedText, TranslationRequest } from '../translator.ts';
import { decodeTranslation, encodeSentence } from './alignment-html.ts';
import { getModelPaths } from './models.ts';
import { normalizeSource } from './source-normalization.ts';
import type * as BergamotWorker from './worker.ts';
import type { WorkerTask } from './worker.ts';

const MAX_DEFAULT_PROCESS_COUNT = 2;
/**
 * Marian expands a model to float32 and copies it as it loads it, and the WebAssembly heap never
 * shrinks. Two processes with a larger model would need more than 1 GB.
 */
const MAX_REPLICATED_MODEL_BYTES = 25_000_000;

interface WorkerPool {
  /** Applies the installed `models` in order. */
  translate(models: readonly Model[], request: TranslationRequest): Promise<TranslatedText[]>;
  close(): Promise<void>;
}

export function getDefaultProcessCount({ files }: Model): number {
  const modelBytes = files.reduce((sum, { sizeBytes = 0 }) => sum + sizeBytes, 0);
  return modelBytes <= MAX_REPLICATED_MODEL_BYTES ? MAX_DEFAULT_PROCESS_COUNT : 1;
}

async function runTask(
  pool: ProcessPool<typeof BergamotWorker>,
  task: WorkerTask,
): Promise<string[]> {
  try {
    return await pool.runTask('default', task);
  } catch (error) {
    const { weightsPath } = task.modelPaths;
    throw new Error(`The Bergamot process failed with ${weightsPath}`, { cause: error });
  }
}

export function createWorkerPool({ modelDirectory, processCount }: BergamotSettings): WorkerPool {
  const pool = createProcessPool<typeof BergamotWorker>(
    new URL('worker', import.meta.url),
    processCount ?? MAX_DEFAULT_PROCESS_COUNT,
  );
  let loadedModelName: string | undefined;
  let previousRun: Promise<unknown> = Promise.resolve();

  async function applyModel(model: Model, htmlSentences: string[]): Promise<string[]> {
    // Only the end of a process frees the memory of its model.
    if (model.name !== loadedModelName) await pool.recycleProcesses();
    loadedModelName = model.name;

    const modelPaths = getModelPaths(modelDirectory, model);
    const batchCount = processCount ?? getDefaultProcessCount(model);
    const batches = splitIntoBatches(htmlSentences, Math.ceil(htmlSentences.length / batchCount));
    const results = await Promise.all(
      batches.map((batch) => runTask(pool, { modelPaths, htmlSentences: batch })),
    );
    return results.flat();
  }

  async function applyModels(
    models: readonly Model[],
    { sourceLanguage, targetLanguage, sentences }: TranslationRequest,
  ): Promise<TranslatedText[]> {
    const [vocabularyPath] = getModelPaths(modelDirectory, models[0]).vocabularyPaths;
    const vocabularyFile = await readFile(vocabularyPath);
    const sources = sentences.map((sentence) => normalizeSource(sentence, vocabularyFile));
    let htmlSentences = sources.map((source) => encodeSentence(source, sourceLanguage));
    for (const model of models) htmlSentences = await applyModel(model, htmlSentences);
    return htmlSentences.map((html, index) =>
      decodeTranslation(html, sources[index], targetLanguage),
    );
  }

  return {
    // Requests run one at a time, because every process holds the same model.
    translate(models, request) {
      const run = previousRun.then(() => applyModels(models, request));
      previousRun = run.catch(() => undefined);
      return run;
    },
    close: () => pool.close(),
  };
}
