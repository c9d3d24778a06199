import { readFile } from 'node:fs/promises';
import pLimit from 'p-limit';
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

interface WorkerPool {
  /** Applies the installed `models` in order. */
  translate(models: readonly Model[], request: TranslationRequest): Promise<TranslatedText[]>;
  close(): Promise<void>;
}

async function runTask(
  pool: ProcessPool<typeof BergamotWorker>,
  task: WorkerTask,
): Promise<string[]> {
  try {
    return await pool.runTask('default', task);
  } catch (error) {
    const weightsPaths = task.models.map((model) => model.weightsPath).join(' and ');
    throw new Error(`The Bergamot process failed with ${weightsPaths}`, { cause: error });
  }
}

export function createWorkerPool({ modelDirectory, processCount }: BergamotSettings): WorkerPool {
  const pool = createProcessPool<typeof BergamotWorker>(
    new URL('worker', import.meta.url),
    processCount,
  );
  let loadedPaths: string[] = [];
  // Tasks run one at a time, because all processes hold the models of the same pair.
  const runExclusively = pLimit(1);

  async function runOnAllProcesses({ models, htmlSentences }: WorkerTask): Promise<string[]> {
    // The WebAssembly heap never shrinks, and grows with every model until it aborts at 2 GB.
    const requiredPaths = models.map((model) => model.weightsPath);
    if (loadedPaths.some((path) => !requiredPaths.includes(path))) await pool.recycleProcesses();
    loadedPaths = requiredPaths;

    const batches = splitIntoBatches(htmlSentences, Math.ceil(htmlSentences.length / processCount));
    const results = await Promise.all(
      batches.map((batch) => runTask(pool, { models, htmlSentences: batch })),
    );
    return results.flat();
  }

  return {
    async translate(catalogModels, { sourceLanguage, targetLanguage, sentences }) {
      const models = catalogModels.map((model) => getModelPaths(modelDirectory, model));
      const vocabularyFile = await readFile(models[0].vocabularyPaths[0]);
      const sources = sentences.map((sentence) => normalizeSource(sentence, vocabularyFile));
      const htmlSentences = sources.map((source) => encodeSentence(source, sourceLanguage));
      const htmlTranslations = await runExclusively(runOnAllProcesses, { models, htmlSentences });
      return htmlTranslations.map((html, index) =>
        decodeTranslation(html, sources[index], targetLanguage),
      );
    },
    close: () => pool.close(),
  };
}
