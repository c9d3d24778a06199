import { describe, expect, it } from 'vitest';
import { translateTranscript } from '../../src/engines/translation/translate-transcript.ts';
import { createSegment } from '../formats/support/documents.ts';
import { createFakeTranslator } from '../support/fake-translator.ts';
import {
  createCues,
  createFixedTranslator,
  createRequest,
  listTexts,
} from './support/transcripts.ts';

const ONE_SHORT_LINE = { maxCharsPerLine: 20, maxLines: 1, minDurationFrames: 20 };

describe('sentences in cues', () => {
  it('translates a sentence that spans two cues as a whole', async () => {
    const translator = createFakeTranslator();

    await translateTranscript(
      createRequest({ translator, cues: createCues('We left\nearly', 'because it rained.') }),
    );

    expect(translator.requests[0].sentences).toEqual(['We left early because it rained.']);
  });

  it('returns two non-empty cues with the source times for a sentence in two cues', async () => {
    const translator = createFixedTranslator('Salimos temprano porque llovía.');
    const cues = createCues('We left early', 'because it rained.');

    const result = await translateTranscript(createRequest({ translator, cues }));

    expect(result.cues).toEqual([
      { sourceCueId: 'cue-0', startFrame: 0, endFrame: 100, text: 'Salimos temprano' },
      { sourceCueId: 'cue-1', startFrame: 100, endFrame: 200, text: 'porque llovía.' },
    ]);
  });

  it('translates the text of an edited cue rather than the transcript', async () => {
    const request = createRequest({
      segments: [createSegment('Ana', 0, 'We are going to leave.')],
      cues: createCues('Time to go.'),
    });

    const { cues } = await translateTranscript(request);

    expect(listTexts(cues)).toEqual(['Time-es to-es go-es.']);
  });

  it('keeps parts of two sentences in a cue that was merged across them', async () => {
    const request = createRequest({
      cues: createCues('We waited', 'beside the harbour. Then heavy rain', 'flooded every street.'),
    });

    const { cues } = await translateTranscript(request);

    expect(listTexts(cues)).toEqual([
      'We-es waited-es',
      'beside-es the-es harbour-es.\nThen-es heavy-es rain-es',
      'flooded-es every-es street-es.',
    ]);
  });

  it('orders cues by time before it joins their text', async () => {
    const translator = createFakeTranslator();

    await translateTranscript(
      createRequest({ translator, cues: createCues('Good', 'morning.').reverse() }),
    );

    expect(translator.requests[0].sentences).toEqual(['Good morning.']);
  });

  it('ends an unpunctuated sentence at a change of speaker', async () => {
    const translator = createFakeTranslator();
    const segments = [
      createSegment('Ana', 0, 'are you ready'),
      createSegment('Ben', 100, 'not yet'),
    ];

    await translateTranscript(
      createRequest({ translator, segments, cues: createCues('are you ready', 'not yet') }),
    );

    expect(translator.requests[0].sentences).toEqual(['are you ready', 'not yet']);
  });

  it('ends an unpunctuated sentence at a pause of 15 s', async () => {
    const translator = createFakeTranslator();
    const cues = [
      { id: 'first', startFrame: 0, endFrame: 25, text: 'good night' },
      { id: 'second', startFrame: 400, endFrame: 425, text: 'good morning' },
    ];

    await translateTranscript(createRequest({ translator, cues }));

    expect(translator.requests[0].sentences).toEqual(['good night', 'good morning']);
  });

  it('translates lyrics and sound descriptions apart from the speech around them', async () => {
    const translator = createFakeTranslator();
    const cues = createCues('♪ Hold me close ♪', 'Listen', '(door slams)', 'He left.');

    await translateTranscript(createRequest({ translator, cues }));

    expect(translator.requests[0].sentences).toEqual([
      'Hold me close',
      'Listen',
      '(door slams)',
      'He left.',
    ]);
  });

  it('keeps the space between two Thai sentences in the source', async () => {
    const translator = createFakeTranslator({ languages: ['th', 'es'] });

    await translateTranscript(
      createRequest({ translator, sourceLanguage: 'th', cues: createCues('ฝนตก เราหยุด') }),
    );

    expect(translator.requests[0].sentences).toEqual(['ฝนตก เราหยุด']);
  });

  it('leaves an empty cue in the middle of a sentence empty', async () => {
    const { cues } = await translateTranscript(
      createRequest({ cues: createCues('Good', ' \n', 'night.') }),
    );

    expect(listTexts(cues)).toEqual(['Good-es', '', 'night-es.']);
  });
});

describe('distribution over cues', () => {
  it('splits where the alignment says, rather than in proportion', async () => {
    const alignment = [
      { sourcePosition: 0.2, targetPosition: 0 },
      { sourcePosition: 0.8, targetPosition: 0.66 },
    ];
    const translator = {
      ...createFakeTranslator(),
      translate: async () => [
        { text: 'rojo azul gris rosa lila ocre añil cian jade miel vino café', alignment },
      ],
    };

    const { cues } = await translateTranscript(
      createRequest({ translator, cues: createCues('first', 'later') }),
    );

    expect(listTexts(cues)).toEqual([
      'rojo azul gris rosa lila ocre añil cian',
      'jade miel vino café',
    ]);
  });

  it('moves words to the next cue when that keeps both within the limits', async () => {
    const translator = createFixedTranslator('rojo azul gris rosa lila ocre añil cian');
    const request = createRequest({
      translator,
      style: ONE_SHORT_LINE,
      cues: createCues('red blue grey pink', 'tan'),
    });

    const { cues } = await translateTranscript(request);

    expect(listTexts(cues)).toEqual(['rojo azul gris rosa', 'lila ocre añil cian']);
  });

  it('divides a sentence so that no line within a cue ends with an article', async () => {
    const translator = createFixedTranslator(
      'Compramos todas las cámaras digitales de segunda mano ayer.',
    );
    const style = { ...ONE_SHORT_LINE, maxLines: 2 };
    const cues = createCues('We bought all of the digital cameras', 'second-hand yesterday.');

    const result = await translateTranscript(createRequest({ translator, style, cues }));

    expect(listTexts(result.cues)).toEqual([
      'Compramos\ntodas las cámaras',
      'digitales de segunda\nmano ayer.',
    ]);
  });

  it('does not end a cue with an article', async () => {
    const translator = createFixedTranslator('Compramos la casa grande.');

    const { cues } = await translateTranscript(
      createRequest({ translator, cues: createCues('We bought the', 'large house.') }),
    );

    expect(listTexts(cues)).toEqual(['Compramos', 'la casa grande.']);
  });

  it('keeps every word on extra lines when the translation cannot fit', async () => {
    const translator = createFixedTranslator('rojo azul gris rosa lila ocre');

    const { cues } = await translateTranscript(
      createRequest({ translator, style: ONE_SHORT_LINE, cues: createCues('many colours') }),
    );

    expect(listTexts(cues)).toEqual(['rojo azul gris\nrosa lila ocre']);
  });

  it('repeats a one-word translation in both cues of its sentence', async () => {
    const translator = createFixedTranslator('Gracias.');

    const { cues } = await translateTranscript(
      createRequest({ translator, cues: createCues('Thank', 'you.') }),
    );

    expect(listTexts(cues)).toEqual(['Gracias.', 'Gracias.']);
  });
});

describe('line breaks', () => {
  it('keeps each speaker of a dialogue cue on a separate line', async () => {
    const { cues } = await translateTranscript(
      createRequest({ cues: createCues('- Ready.\n- Go.') }),
    );

    expect(listTexts(cues)).toEqual(['- Ready-es.\n- Go-es.']);
  });

  it('breaks Japanese at 13 characters without a space, a split character or leading punctuation', async () => {
    const request = createRequest({
      translator: createFixedTranslator(
        '昨日は東京駅で友達に会って、𠮷野さんの新しい映画について話しました。',
      ),
      targetLanguage: 'ja',
      cues: createCues(
        'Yesterday I met a friend at Tokyo Station,',
        "and we talked for a while about Yoshino's new film.",
      ),
    });

    const { cues } = await translateTranscript(request);

    expect(listTexts(cues)).toEqual([
      '昨日は東京駅で\n友達に会って、',
      '𠮷野さんの新しい\n映画について話しました。',
    ]);
  });

  it('does not split a Chinese word between two cues', async () => {
    const request = createRequest({
      translator: createFixedTranslator('我们喜欢电影'),
      targetLanguage: 'zh-Hans',
      cues: createCues('We enjoy', 'movies'),
    });

    const { cues } = await translateTranscript(request);

    expect(listTexts(cues)).toEqual(['我们喜欢', '电影']);
  });

  it('keeps Hebrew with Latin letters and digits in logical order', async () => {
    const request = createRequest({
      translator: createFixedTranslator('NASA שיגרה 3 לוויינים!'),
      targetLanguage: 'he',
      cues: createCues('NASA launched 3 satellites!'),
    });

    const { cues } = await translateTranscript(request);

    expect(listTexts(cues)).toEqual(['NASA שיגרה 3 לוויינים!']);
  });
});
