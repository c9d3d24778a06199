import { describe, expect, it } from 'vitest';
import type { TranslationOptions } from '../../src/engines/translation/translate-chunks.ts';
import { translateLines } from '../../src/engines/translation/translate-lines.ts';
import { createFakeTranslator } from '../support/fake-translator.ts';
import { createFixedTranslator, createRequest } from './support/transcripts.ts';

async function translateLine(line: string, options: Partial<TranslationOptions> = {}) {
  const [translation] = await translateLines([line], createRequest(options));
  return translation;
}

describe('translateLines', () => {
  it('returns one line for each line, whatever its number of sentences', async () => {
    const lines = await translateLines(['Stop. Go.', '', 'Wait.'], createRequest({}));

    expect(lines).toEqual(['Stop-es. Go-es.', '', 'Wait-es.']);
  });

  it('keeps the source text when the translator returns nothing', async () => {
    expect(await translateLine('Hello.', { translator: createFixedTranslator(' ') })).toBe(
      'Hello.',
    );
  });

  it('leaves a word of 100,000 characters unchanged', async () => {
    const word = 'a'.repeat(100_000);

    expect(await translateLine(word)).toBe(word);
  });

  it('does not call the translator for text without words', async () => {
    const translator = createFakeTranslator();

    await translateLines(['♪♪', '42', '...', '😀'], createRequest({ translator }));

    expect(translator.requests).toEqual([]);
  });

  it.each([
    ['capitals', 'CLOSE THE DOOR.', 'Close the door.'],
    ['music notes', '♪ Hold me ♪', 'Hold me'],
    ['tags', '<i>Hold me.</i>', 'Hold me.'],
    ['an emoji', 'I ❤️ you.', 'I ZX1 you.'],
    ['an email address', 'Write to a.b@example.com.', 'Write to ZX1.'],
    ['a file name', 'Open take-2.mov now.', 'Open ZX1 now.'],
    ['a long number', 'Call 5550123456.', 'Call ZX1.'],
    ['a measurement', 'He is 6′2″.', 'He is ZX1.'],
    ['a keycap emoji', 'Press 1️⃣ now.', 'Press ZX1 now.'],
    ['a soft hyphen', 'The cam\u00ADera.', 'The camera.'],
    ['a decomposed accent', 'The cafe\u0301.', 'The café.'],
    ['control characters', 'Hold\u0000me.', 'Hold me.'],
  ])('hides %s from the translator', async (_name, line, expectedSentence) => {
    const translator = createFakeTranslator();

    await translateLine(line, { translator });

    expect(translator.requests[0].sentences).toEqual([expectedSentence]);
  });

  it.each([
    ['capitals', 'CLOSE IT.', 'CLOSE-ES IT-ES.'],
    ['music notes', '♪ Hold me ♪', '♪ Hold-es me-es ♪'],
    ['brackets with inner spaces', '[ door slams ]', '[ door-es slams-es ]'],
    ['an emoji sequence', 'My 👨‍👩‍👧 waits.', 'My-es 👨‍👩‍👧 waits-es.'],
    ['a URL', 'See https://example.com/a?b=1.', 'See-es https://example.com/a?b=1.'],
    ['a name with diacritics', 'Ask Dvořák.', 'Ask-es Dvořák.'],
    ['text that resembles a placeholder', 'My ZX81 works.', 'My-es ZX81 works-es.'],
  ])('restores %s in the translation', async (_name, line, expectedLine) => {
    expect(await translateLine(line)).toBe(expectedLine);
  });
});

describe('glossary', () => {
  const glossary = [
    { term: 'Apple', translation: null },
    { term: 'Apple Watch', translation: 'Reloj' },
    { term: 'rough cut', translation: 'premontaje' },
    { term: 'C++ (beta)', translation: '$& más' },
    { term: 'director’s cut', translation: 'montaje' },
    { term: '東京', translation: 'Tokio' },
  ];

  it.each([
    ['keeps a term without a translation', 'Call Apple.', 'Call-es Apple.'],
    ['uses the translation of a term', 'My rough cut.', 'My-es premontaje.'],
    ['prefers the longest term', 'My Apple Watch.', 'My-es Reloj.'],
    ['capitalises a term that opens a sentence', 'Rough cut done.', 'Premontaje done-es.'],
    ['matches a term in capitals', 'MY ROUGH CUT.', 'MY-ES PREMONTAJE.'],
    ['matches either apostrophe', "My director's cut.", 'My-es montaje.'],
    ['punctuates a term that is a whole sentence', 'Apple!', '¡Apple!'],
    ['does not match a name in lower case', 'My apple.', 'My-es apple-es.'],
    ['does not match part of a word', 'Visit Appleton.', 'Visit-es Appleton-es.'],
    ['treats pattern characters as text', 'Try C++ (beta) now.', 'Try-es $& más now-es.'],
  ])('%s', async (_name, line, expectedLine) => {
    expect(await translateLine(line, { glossary })).toBe(expectedLine);
  });

  it('matches a term inside text without word spaces', async () => {
    expect(await translateLine('明日東京へ', { glossary, sourceLanguage: 'ja' })).toBe(
      '明日-es Tokio へ-es',
    );
  });

  it('inserts a term that the translator dropped', async () => {
    const translator = createFixedTranslator('ganó ayer.');

    expect(await translateLine('Apple won yesterday.', { glossary, translator })).toBe(
      'Apple ganó ayer.',
    );
  });

  it('ignores a blank term', async () => {
    expect(await translateLine('Go, now.', { glossary: [{ term: ' ', translation: 'x' }] })).toBe(
      'Go-es, now-es.',
    );
  });
});

describe('corrections to the model output', () => {
  it.each([
    ['Are you coming?', 'Vienes?', '¿Vienes?'],
    ['Are you coming?', '¿Vienes?', '¿Vienes?'],
    ['Ana, where are you?', 'Ana, dónde estás?', 'Ana, ¿dónde estás?'],
    ['You came, right?', 'Viniste, verdad?', 'Viniste, ¿verdad?'],
    ['Listen, do you hear that?', 'Escucha, oyes eso?', 'Escucha, ¿oyes eso?'],
    ['Are you coming, Ana?', 'Vienes, Ana?', '¿Vienes, Ana?'],
    ['Get out!', 'Fuera.', '¡Fuera!'],
    ['He said, "Go!"', 'Dijo: "Vete".', 'Dijo: "¡Vete!"'],
    ['Chapter one', 'Capítulo uno.', 'Capítulo uno'],
    ['Yeah.', 'Sí, sí.', 'Sí.'],
    ['Thank you.', 'Gracias. Gracias.', 'Gracias.'],
    ['Yes, yes.', 'Sí, sí.', 'Sí, sí.'],
    ['Thanks.', '- Gracias.', 'Gracias.'],
  ])('for %j turns the Spanish %j into %j', async (line, modelOutput, expectedLine) => {
    expect(await translateLine(line, { translator: createFixedTranslator(modelOutput) })).toBe(
      expectedLine,
    );
  });

  it('restores the quotation mark that opens a Chinese sentence', async () => {
    const translator = createFixedTranslator('停下，”她说。');

    expect(
      await translateLine('"Stop," she said.', { translator, targetLanguage: 'zh-Hans' }),
    ).toBe('“停下，”她说。');
  });

  it.each([
    ['punctuation outside a number', '好的, 有1,000个?', '好的，有1,000个？'],
    ['an ellipsis', '也许我可以......', '也许我可以……'],
    ['parentheses', '按键 (Store 1) 就好。', '按键（Store 1）就好。'],
  ])('makes %s full-width in Chinese', async (_name, modelOutput, expectedLine) => {
    const translator = createFixedTranslator(modelOutput);

    expect(await translateLine('Fine.', { translator, targetLanguage: 'zh-Hans' })).toBe(
      expectedLine,
    );
  });
});
