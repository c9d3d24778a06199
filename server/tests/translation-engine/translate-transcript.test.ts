import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { joinWords } from '../../../core/word-joining.ts';
import { translateTranscript } from '../../src/engines/translation/translate-transcript.ts';
import { createSegment } from '../formats/support/documents.ts';
import { createFakeTranslator } from '../support/fake-translator.ts';
import {
  createCues,
  createFixedTranslator,
  createRequest,
  listTexts,
} from './support/transcripts.ts';

describe('translated segments', () => {
  it('returns one segment for each source sentence', async () => {
    const request = createRequest({
      segments: [createSegment('Ana', 50, 'Ask Mr. Lee. He knows.')],
    });

    const { segments } = await translateTranscript(request);

    expect(segments).toMatchObject([
      { speaker: 'Ana', startFrame: 50, endFrame: 80, sourceText: 'Ask Mr. Lee.' },
      { speaker: 'Ana', startFrame: 80, endFrame: 100, sourceText: 'He knows.' },
    ]);
  });

  it('keeps fillers in sourceText but not in the translation', async () => {
    const { segments } = await translateTranscript(
      createRequest({ segments: [createSegment('Ana', 0, 'Um, we won.')] }),
    );

    expect(segments).toMatchObject([
      { sourceText: 'Um, we won.', words: [{ text: 'We-es' }, { text: 'won-es.' }] },
    ]);
  });

  it('translates a sentence once when its cue differs only by a filler', async () => {
    const translator = createFakeTranslator();

    await translateTranscript(
      createRequest({
        translator,
        segments: [createSegment('Ana', 0, 'Um, we won.')],
        cues: createCues('We won.'),
      }),
    );

    expect(translator.requests[0].sentences).toEqual(['We won.']);
  });

  it('times each word inside the cue that shows it', async () => {
    const request = createRequest({
      translator: createFixedTranslator('Salimos, llovía.'),
      segments: [createSegment('Ana', 0, 'We left, as it was wet.')],
      cues: [
        { id: 'first', startFrame: 0, endFrame: 18, text: 'We left,' },
        { id: 'second', startFrame: 20, endFrame: 72, text: 'as it was wet.' },
      ],
    });

    const { segments } = await translateTranscript(request);

    expect(segments[0].words).toEqual([
      { text: 'Salimos,', startFrame: 0, endFrame: 18, confidence: 1 },
      { text: 'llovía.', startFrame: 20, endFrame: 60, confidence: 1 },
    ]);
  });

  it('times words within the sentence when its cue was moved elsewhere', async () => {
    const request = createRequest({
      translator: createFixedTranslator('Ganamos.'),
      segments: [createSegment('Ana', 0, 'We won.')],
      cues: [{ id: 'moved', startFrame: 500, endFrame: 550, text: 'We won.' }],
    });

    const { segments } = await translateTranscript(request);

    expect(segments[0].words).toMatchObject([{ startFrame: 0, endFrame: 20 }]);
  });

  it('gives every word a frame when the translation has more words than frames', async () => {
    const word = { text: 'Go.', startFrame: 7, endFrame: 9, confidence: 1 };
    const request = createRequest({
      translator: createFixedTranslator('Vete ya de aquí.'),
      segments: [{ speaker: 'Ana', startFrame: 7, endFrame: 9, words: [word] }],
    });

    const { segments } = await translateTranscript(request);

    expect(
      segments[0].words.map(({ startFrame, endFrame }) => `${startFrame}-${endFrame}`),
    ).toEqual(['7-8', '7-8', '8-9', '8-9']);
  });

  it('splits a Chinese translation into dictionary words', async () => {
    const request = createRequest({
      translator: createFixedTranslator('我们喜欢电影。'),
      targetLanguage: 'zh-Hans',
      segments: [createSegment('Ana', 0, 'We enjoy films.')],
    });

    const { segments } = await translateTranscript(request);

    expect(listTexts(segments[0].words)).toEqual(['我们', '喜欢', '电影。']);
  });

  it('keeps the space between two Thai sentences in the translation', async () => {
    const request = createRequest({
      translator: createFakeTranslator({
        languages: ['en', 'th'],
        translateSentence: () => 'ฝนตก เราหยุด',
      }),
      targetLanguage: 'th',
      segments: [createSegment('Ana', 0, 'It rained, so we stopped.')],
    });

    const { segments } = await translateTranscript(request);

    expect(joinWords(segments[0].words, 'th')).toBe('ฝนตก เราหยุด');
  });

  it('returns nothing for an empty transcript', async () => {
    expect(await translateTranscript(createRequest({}))).toEqual({ segments: [], cues: [] });
  });
});

describe('selection', () => {
  const source = {
    segments: [createSegment('Ana', 0, 'It rained. We left early today. Nobody minded.')],
    cues: [
      { id: 'rained', startFrame: 0, endFrame: 18, text: 'It rained.' },
      { id: 'left', startFrame: 20, endFrame: 38, text: 'We left' },
      { id: 'early', startFrame: 40, endFrame: 58, text: 'early today.' },
      { id: 'minded', startFrame: 60, endFrame: 80, text: 'Nobody minded.' },
    ],
    selection: { sentenceStartFrames: new Set([20]), cueIds: new Set(['left']) },
  };

  it('translates only the selected sentence', async () => {
    const translator = createFakeTranslator();

    await translateTranscript(createRequest({ ...source, translator }));

    expect(translator.requests[0].sentences).toEqual(['We left early today.']);
  });

  it('returns that sentence and all of its cues', async () => {
    const result = await translateTranscript(createRequest(source));

    expect(result).toMatchObject({
      segments: [{ sourceText: 'We left early today.' }],
      cues: [{ sourceCueId: 'left' }, { sourceCueId: 'early' }],
    });
  });

  it('returns the whole text of a cue that also shows another sentence', async () => {
    const request = createRequest({
      segments: [createSegment('Ana', 0, 'Stop. Go.')],
      cues: createCues('Stop. Go.'),
      selection: { sentenceStartFrames: new Set([0]), cueIds: new Set(['cue-0']) },
    });

    const { cues } = await translateTranscript(request);

    expect(listTexts(cues)).toEqual(['Stop-es. Go-es.']);
  });
});

describe('long transcripts', () => {
  const cues = createCues(...Array.from({ length: 256 }, (_, index) => `Take ${index}.`));

  it('reports progress after each batch', async () => {
    const fractions: number[] = [];

    await translateTranscript(
      createRequest({ cues, onProgress: (fraction) => fractions.push(fraction) }),
    );

    expect(fractions).toEqual([0.5, 1]);
  });

  it('rejects at the next batch once signal is aborted', async () => {
    const controller = new AbortController();
    const request = createRequest({
      cues,
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(translateTranscript(request)).rejects.toThrow('aborted');
  });

  it('splits 3,000 words without punctuation into chunks that a model can translate', async () => {
    const translator = createFakeTranslator();
    const texts = Array.from({ length: 500 }, (_, index) => `and then we shot scene ${index}`);

    await translateTranscript(createRequest({ translator, cues: createCues(...texts) }));

    expect(
      Math.max(...translator.requests[0].sentences.map(({ length }) => length)),
    ).toBeLessThanOrEqual(340);
  });
});

describe('arbitrary cue text', () => {
  const fragment = fc.constantFrom(
    'word',
    'Name',
    'LOUD',
    'end.',
    '42',
    '♪',
    '😀',
    '👨‍👩‍👧',
    '<i>',
    '</i>',
    '<',
    '&',
    '-->',
    '-',
    '[noise]',
    '[',
    ']',
    'ZX1',
    '東京',
    '\n',
    '\t',
    '\u000B',
  );
  const cueText = fc.array(fragment, { maxLength: 8 }).map((fragments) => fragments.join(' '));
  const cueTexts = fc.array(cueText, { maxLength: 6 });
  const removeWhitespace = (texts: string[]) => texts.join('').replace(/\s/g, '');

  it('loses no character when the translator returns its input', async () => {
    const translator = createFakeTranslator({ translateSentence: (sentence) => sentence });

    await fc.assert(
      fc.asyncProperty(cueTexts, async (texts) => {
        const { cues } = await translateTranscript(
          createRequest({ translator, targetLanguage: 'de', cues: createCues(...texts) }),
        );

        expect(removeWhitespace(listTexts(cues))).toBe(removeWhitespace(texts));
      }),
      { seed: 2027, numRuns: 1000 },
    );
  });
});
