import { execFile, spawnSync } from 'node:child_process';
import { promisify } from 'node:util';
import {
  assertLanguagePair,
  type LanguagePairs,
  type Translator,
} from '../src/engines/translation/translator.ts';

const LANGUAGE_PAIRS: LanguagePairs = { en: ['es'], es: ['en'] };
const MODE_BY_SOURCE_LANGUAGE: Record<string, string> = { en: 'eng-spa', es: 'spa-eng' };

/** Apertium reorders words across a single line break, but not across a blank line. */
const SENTENCE_SEPARATOR = '\n\n';

export function isApertiumInstalled(): boolean {
  const { status, stdout } = spawnSync('apertium', ['-l'], { encoding: 'utf8' });
  return (
    status === 0 && Object.values(MODE_BY_SOURCE_LANGUAGE).every((mode) => stdout.includes(mode))
  );
}

async function runApertium(mode: string, input: string, signal?: AbortSignal): Promise<string> {
  // Apertium reopens /dev/stdin, which fails on the socket that Node supplies, so cat adds a pipe.
  const execution = promisify(execFile)('sh', ['-c', `cat | apertium -u ${mode}`], { signal });
  execution.child.stdin?.end(input);
  return (await execution).stdout;
}

/** A rule-based stand-in for English and Spanish, for a development machine without models. */
export function createApertiumTranslator(): Translator {
  return {
    async translate(request) {
      assertLanguagePair(LANGUAGE_PAIRS, request);
      const { sourceLanguage, sentences, signal } = request;
      const input = sentences.map((sentence) => sentence + SENTENCE_SEPARATOR).join('');
      const output = await runApertium(MODE_BY_SOURCE_LANGUAGE[sourceLanguage], input, signal);
      const translations = output.split(SENTENCE_SEPARATOR).slice(0, -1);
      if (translations.length !== sentences.length) {
        throw new Error(
          `Apertium returned ${translations.length} translations for ${sentences.length} sentences`,
        );
      }
      return translations.map((text) => ({ text, alignment: [] }));
    },
    listLanguagePairs: () => Promise.resolve(LANGUAGE_PAIRS),
    close: () => Promise.resolve(),
  };
}
