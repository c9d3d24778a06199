import type { Engines } from '../src/dependencies.ts';
import { getModel } from '../src/engines/models/catalog.ts';
import { downloadModel } from '../src/engines/models/download.ts';
import { createProgressLogger } from '../src/engines/models/progress-log.ts';
import type { SpeechRecognizer } from '../src/engines/speech/recognizer.ts';
import { listSpeechModelNames, readSpeechSettings } from '../src/engines/speech/settings.ts';
import { createWhisperRecognizer } from '../src/engines/speech/whisper-recognizer.ts';
import {
  combineTranslators,
  createTranslator,
} from '../src/engines/translation/create-translator.ts';
import { readTranslationSettings } from '../src/engines/translation/settings.ts';
import { createApertiumTranslator, isApertiumInstalled } from './apertium-translator.ts';
import {
  createPocketSphinxRecognizer,
  isPocketSphinxInstalled,
} from './pocketsphinx-recognizer.ts';

/** Offers no language, so Import says that transcription is unavailable. */
const unavailableRecognizer: SpeechRecognizer = {
  languages: [],
  recognize: () => Promise.reject(new Error('No speech recogniser is installed')),
  close: () => Promise.resolve(),
};

function createSubstituteRecognizer(): SpeechRecognizer {
  if (isPocketSphinxInstalled()) {
    console.warn('Using PocketSphinx instead: English only, and much less accurate.');
    return createPocketSphinxRecognizer();
  }
  console.warn(
    'Transcription is unavailable. Without the models, it needs the packages pocketsphinx and pocketsphinx-en-us.',
  );
  return unavailableRecognizer;
}

async function createRecognizer(environment: NodeJS.ProcessEnv): Promise<SpeechRecognizer> {
  const settings = readSpeechSettings(environment, 'base');
  try {
    for (const name of listSpeechModelNames(settings)) {
      await downloadModel(
        settings.modelDirectory,
        getModel(name),
        createProgressLogger(console.log),
      );
    }
  } catch (error) {
    console.warn(
      `The speech models are not in ${settings.modelDirectory}. ${(error as Error).message}`,
    );
    return createSubstituteRecognizer();
  }
  return createWhisperRecognizer(settings);
}

/** Returns the real engines, or substitutes where their models are absent and cannot be downloaded. */
export async function createDevEngines(environment: NodeJS.ProcessEnv): Promise<Engines> {
  const translator = createTranslator(readTranslationSettings(environment));
  return {
    recognizer: await createRecognizer(environment),
    translator: isApertiumInstalled()
      ? combineTranslators(translator, createApertiumTranslator())
      : translator,
  };
}
