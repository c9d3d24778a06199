import type { WorkerDependencies } from './dependencies.ts';
import { assertFfmpegInstalled } from './operations/prerequisites.ts';
import { saveCapability } from './server-info/queries.ts';

/** Publishes the engines' languages, which the API offers for sale, and starts taking jobs. */
export async function startWorker(dependencies: WorkerDependencies): Promise<void> {
  const { database, queue, recognizer, translator } = dependencies;
  await assertFfmpegInstalled();
  await saveCapability(database, 'transcriptionLanguages', [...recognizer.languages]);
  await saveCapability(database, 'translationPairs', await translator.listLanguagePairs());
  await queue.startWorkers(dependencies);
}
