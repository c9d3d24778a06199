import { describe, expect, it } from 'vitest';
import { createApertiumTranslator, isApertiumInstalled } from '../../dev/apertium-translator.ts';
import { translateLines } from '../../src/engines/translation/translate-lines.ts';
import { checkResource } from '../support/optional-resources.ts';
import { createRequest } from './support/transcripts.ts';

describe.runIf(checkResource('dev-engines', isApertiumInstalled()))('Apertium', () => {
  const translator = createApertiumTranslator();

  it('keeps sentences without punctuation apart', async () => {
    expect(await translateLines(['The red', 'house'], createRequest({ translator }))).toEqual([
      'El rojo',
      'Casa',
    ]);
  });

  it('translates Spanish to English', async () => {
    expect(
      await translateLines(['El perro come.'], {
        translator,
        sourceLanguage: 'es',
        targetLanguage: 'en',
      }),
    ).toEqual(['The dog eats.']);
  });

  it('applies the glossary', async () => {
    const glossary = [{ term: 'Red Giant', translation: null }];

    expect(
      await translateLines(['The house of Red Giant.'], createRequest({ translator, glossary })),
    ).toEqual(['La casa de Red Giant.']);
  });
});
