import { existsSync } from 'node:fs';
import { assertModelsInstalled } from '../models/model-directory.ts';
import { createProcessPool } from '../process-pool.ts';
import { MAX_CHUNK_SEC } from './audio/chunk-bounds.ts';
import type * as BuildWorker from './graphs/build-worker.ts';
import { getGraphDirectory } from './graphs/cache.ts';
import type * as InferenceWorker from './inference-worker.ts';
import type { ModelFiles } from './model-loading.ts';
import { recognizeSpeech } from './pipeline.ts';
import type { SpeechRecognizer } from './recognizer.ts';
import { getModelPaths, listSpeechModelNames, type SpeechSettings } from './settings.ts';
import { listWhisperLanguages } from './whisper/languages.ts';

/**
 * Results are taken in order, so without queued chunks one slow chunk would idle the other cores.
 */
const PENDING_TASKS_PER_THREAD = 3;
/** On Linux: read the weights through huge pages, and keep 256 MiB of freed memory for reuse. */
const ALLOCATOR_SETTINGS = ['hugetlb=1', 'mmap_max=0', `trim_threshold=${256 * 2 ** 20}`];

/** Uses a process of its own, because building needs much more memory than inference. */
async function ensureGraphs(files: ModelFiles): Promise<void> {
  if (existsSync(files.graphDirectory)) return;
  const pool = createProcessPool<typeof BuildWorker>(
    new URL('graphs/build-worker', import.meta.url),
    1,
  );
  try {
    await pool.runTask('buildGraphs', files);
  } finally {
    await pool.close();
  }
}

/** Throws if a model is missing. Processes start, and models load, at the first recognition. */
export function createWhisperRecognizer(settings: SpeechSettings): SpeechRecognizer {
  assertModelsInstalled(settings.modelDirectory, listSpeechModelNames(settings));
  const paths = getModelPaths(settings);
  const files = {
    ...paths,
    graphDirectory: getGraphDirectory(settings.graphCacheDirectory, paths),
  };
  const languages = listWhisperLanguages(settings.whisperSize);
  const pool = createProcessPool<typeof InferenceWorker>(
    new URL('inference-worker', import.meta.url),
    settings.threadCount,
    { GLIBC_TUNABLES: ALLOCATOR_SETTINGS.map((setting) => `glibc.malloc.${setting}`).join(':') },
  );
  let pendingGraphs: Promise<void> | null = null;

  return {
    languages,
    async recognize(request) {
      const { language, terms = [] } = request;
      if (!languages.includes(language)) {
        throw new Error(`language "${language}" is not one of: ${languages.join(', ')}`);
      }
      pendingGraphs ??= ensureGraphs(files).finally(() => (pendingGraphs = null));
      await pendingGraphs;

      // The pool would start each process only when the first chunk for it is ready.
      const chunkCount = Math.ceil(request.media.durationSec / MAX_CHUNK_SEC);
      for (let index = 0; index < Math.min(chunkCount, settings.threadCount); index++) {
        // The tasks that need the models report a failure to load them.
        pool.runTask('preloadModels', { files, language }).catch(() => {});
      }

      return recognizeSpeech(request, {
        maxPendingCount: PENDING_TASKS_PER_THREAD * settings.threadCount,
        detectSpeech: (samples) => pool.runTask('detectSpeech', { files, samples }),
        transcribeChunk: (chunk) =>
          pool.runTask('transcribeSpeech', { files, chunk, language, terms }),
        assembleSegments: (task) => pool.runTask('assembleSegments', task),
      });
    },
    close: () => pool.close(),
  };
}
