import { createAccountServices } from './account-services.ts';
import { closeDependencies, openDependencies } from './dependencies.ts';
import { readSpeechSettings } from './engines/speech/settings.ts';
import { createWhisperRecognizer } from './engines/speech/whisper-recognizer.ts';
import { createTranslator } from './engines/translation/create-translator.ts';
import { readTranslationSettings } from './engines/translation/settings.ts';
import { runUntilSignal } from './process-lifecycle.ts';
import { startWorker } from './start-worker.ts';

await runUntilSignal(async () => {
  const recognizer = createWhisperRecognizer(readSpeechSettings(process.env));
  const translator = createTranslator(readTranslationSettings(process.env));
  const dependencies = await openDependencies(process.env, createAccountServices(process.env));
  await startWorker({ ...dependencies, recognizer, translator });
  dependencies.logger.info('Worker started');

  return async () => {
    await closeDependencies(dependencies);
    await Promise.all([recognizer.close(), translator.close()]);
  };
});
