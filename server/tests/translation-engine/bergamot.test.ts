import { cpSync } from 'node:fs';
import { join } from 'node:path';
import express from 'express';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { assertSelfTestPassed } from '../../src/engines/translation/bergamot/self-test.ts';
import { createTranslator } from '../../src/engines/translation/create-translator.ts';
import { translateLines } from '../../src/engines/translation/translate-lines.ts';
import { translateTranscript } from '../../src/engines/translation/translate-transcript.ts';
import { startLocalServer } from './support/local-server.ts';
import {
  createLocalCatalog,
  createModelDirectory,
  hasTranslationModels,
  OFFLINE_SETTINGS,
} from './support/models.ts';
import { createCues, createRequest, listTexts } from './support/transcripts.ts';

describe.runIf(hasTranslationModels())('Bergamot with installed models', () => {
  const translator = createTranslator(OFFLINE_SETTINGS);
  afterAll(() => translator.close());

  it.each([
    ['a sentence in capitals', 'WHERE ARE YOU GOING, JOHN?', '¿ADÓNDE VAS, JOHN?'],
    ['words in capitals', 'I NEVER said that, STOP it.', 'Nunca dije eso, basta.'],
    ['an acronym', 'Our EBITDA grew.', 'Nuestro EBITDA creció.'],
    [
      'markup characters',
      'R&D <"x"> --> costs rose, and x < 5.',
      'Los costes de I&D <"x"> --> subieron y x < 5.',
    ],
    ['tags', '<i>We are late.</i>', '<i>Llegamos tarde.</i>'],
    ['emoji', 'I love it 😀 so much 👨‍👩‍👧!', '¡Me encanta 😀 tanto 👨‍👩‍👧!'],
    ['music notes', '♪ I will always love you ♪', '♪ Siempre te amaré ♪'],
    ['a sound description', '[DOOR SLAMS] Who is there?', '[GOLPES DE PUERTA] ¿Quién está ahí?'],
    ['typographic quotes', 'He said, “Don’t go!”', 'Dijo: "¡No te vayas!"'],
    ['a currency sign', 'It costs €4 million.', 'Cuesta 4 millones de euros.'],
  ])('translates %s', async (_name, line, expectedLine) => {
    expect(await translateLines([line], createRequest({ translator }))).toEqual([expectedLine]);
  });

  it('keeps every clause of 240 words without punctuation', async () => {
    const activities = [
      'we filmed the harbour',
      'my sister bought flowers',
      'they painted the kitchen',
      'the teacher moved abroad',
      'our company opened offices',
    ];
    const years = Array.from({ length: 30 }, (_, index) => String(1970 + index));
    const line = years
      .map((year, index) => `and then in ${year} ${activities[index % activities.length]}`)
      .join(' ');

    const [translation] = await translateLines([line], createRequest({ translator }));

    expect(translation.match(/\d+/g)).toEqual(years);
  });

  it('applies the glossary', async () => {
    const glossary = [
      { term: 'Red Giant', translation: null },
      { term: 'rough cut', translation: 'premontaje' },
    ];

    const lines = await translateLines(
      ['We sent the rough cut to Red Giant.'],
      createRequest({ translator, glossary }),
    );

    expect(lines).toEqual(['Enviamos el premontaje a Red Giant.']);
  });

  it('divides a sentence between its cues by the word alignment', async () => {
    const cues = createCues('We are going to have to leave', 'because the unemployment rate rose.');

    const result = await translateTranscript(createRequest({ translator, cues }));

    expect(listTexts(result.cues)).toEqual([
      'Vamos a tener que irnos',
      'porque la tasa de desempleo subió.',
    ]);
  });

  it('translates Spanish to Chinese through English', async () => {
    const cues = createCues('Mi hermano vive en Madrid', 'y trabaja en un hospital.');

    const result = await translateTranscript(
      createRequest({ translator, cues, sourceLanguage: 'es', targetLanguage: 'zh-Hans' }),
    );

    expect(listTexts(result.cues)).toEqual(['我哥哥住在马德里，', '在医院工作。']);
  });

  it('serves concurrent requests for different pairs', async () => {
    const results = await Promise.all([
      translateLines(['Good morning.'], createRequest({ translator })),
      translateLines(['Buenos días.'], { translator, sourceLanguage: 'es', targetLanguage: 'en' }),
    ]);

    expect(results).toEqual([['Buenos días.'], ['Good morning.']]);
  });
});

describe.runIf(hasTranslationModels())('Bergamot model loading', () => {
  it('downloads a pair on first use', async () => {
    const baseUrl = await startLocalServer(
      express().use(express.static(OFFLINE_SETTINGS.modelDirectory)),
    );
    const settings = {
      ...OFFLINE_SETTINGS,
      modelDirectory: createModelDirectory(),
      isDownloadAllowed: true,
    };
    const translator = createTranslator(settings, createLocalCatalog(baseUrl));
    onTestFinished(() => translator.close());

    expect(await translateLines(['Good morning.'], createRequest({ translator }))).toEqual([
      'Buenos días.',
    ]);
  });

  it('translates another pair after a corrupt model aborts the process', async () => {
    const modelDirectory = createModelDirectory('bergamot-en-de');
    cpSync(
      join(OFFLINE_SETTINGS.modelDirectory, 'bergamot-en-es'),
      join(modelDirectory, 'bergamot-en-es'),
      { recursive: true },
    );
    const translator = createTranslator({ ...OFFLINE_SETTINGS, modelDirectory });
    onTestFinished(() => translator.close());

    const results = await Promise.allSettled([
      translateLines(['Good morning.'], createRequest({ translator, targetLanguage: 'de' })),
      translateLines(['Good morning.'], createRequest({ translator })),
    ]);

    expect(results).toMatchObject([
      { reason: { message: expect.stringContaining('model.ende') } },
      { value: ['Buenos días.'] },
    ]);
  });
});

describe('assertSelfTestPassed', () => {
  it('accepts a date in Persian digits', () => {
    expect(() => assertSelfTestPassed('bergamot-en-fa', ['۱۴ مارس ۲۰۱۹'])).not.toThrow();
  });

  it('rejects output without a date', () => {
    expect(() => assertSelfTestPassed('bergamot-en-es', ['de de de'])).toThrow(
      'Model bergamot-en-es failed its self-test',
    );
  });
});
