import { generateCues } from '../../../core/cues/generation.ts';
import {
  buildContext,
  buildSegment,
  buildSegmentFromWords,
  listTexts,
  listTimedTexts,
} from '../support/fixtures.ts';

it('starts with the speech and ends half a second after it', () => {
  const cues = generateCues([buildSegment('We start at noon.', 100)], buildContext());

  expect(listTimedTexts(cues)).toEqual([['We start at noon.', 100, 152]]);
});

it('does not span a 15-second pause', () => {
  const words = [...buildSegment('We wait.').words, ...buildSegment('We go.', 380).words];

  const cues = generateCues([buildSegmentFromWords(words)], buildContext());

  expect(listTimedTexts(cues)).toEqual([
    ['We wait.', 0, 32],
    ['We go.', 380, 412],
  ]);
});

it('gives each speaker a cue', () => {
  const segments = [buildSegment('Are you ready?'), buildSegment('I am.', 30, { speaker: 'Ben' })];

  expect(listTexts(generateCues(segments, buildContext()))).toEqual(['Are you ready?', 'I am.']);
});

it('divides a long sentence at its clause', () => {
  const segment = buildSegment(
    'When we arrived at the harbour on the first morning, the boats had already left for the fishing grounds.',
  );

  expect(listTexts(generateCues([segment], buildContext()))).toEqual([
    'When we arrived at the harbour\non the first morning,',
    'the boats had already left\nfor the fishing grounds.',
  ]);
});

it('does not separate the last word of a clause from it', () => {
  const segment = buildSegment(
    'The first shooting day was a very good day for us, despite rain and unreliable generators.',
  );

  expect(listTexts(generateCues([segment], buildContext()))).toEqual([
    'The first shooting day\nwas a very good day for us,',
    'despite rain and unreliable generators.',
  ]);
});

it('leaves a fast cue two thirds of its reading time when the next cue needs time too', () => {
  const segments = [
    buildSegment('Extraordinarily uncharacteristic cinematography.'),
    buildSegment('Wonderfully atmospheric soundtrack.', 34),
    buildSegment('Thank you very much.', 64),
  ];

  const [cue] = generateCues(segments, buildContext());

  expect(cue.endFrame).toBe(39);
});

it.each([
  [3, 2],
  [11, 2],
  [12, 12],
])('turns a gap of %i frames into %i', (gapFrames, expectedGapFrames) => {
  const segments = [
    buildSegment('We start at noon.'),
    buildSegment('That is late.', 40 + gapFrames),
  ];

  const [first, second] = generateCues(segments, buildContext());

  expect(second.startFrame - first.endFrame).toBe(expectedGapFrames);
});

it('extends a cue to its reading time', () => {
  const [cue] = generateCues(
    [buildSegment('Extraordinarily uncharacteristic cinematography.')],
    buildContext(),
  );

  expect(cue.endFrame).toBe(58);
});

it('delays the next cue to give a brief one its minimum duration', () => {
  const segments = [buildSegment('Not yet.'), buildSegment('We start at noon.', 20)];

  expect(listTimedTexts(generateCues(segments, buildContext()))).toEqual([
    ['Not yet.', 0, 20],
    ['We start at noon.', 22, 72],
  ]);
});

it('starts on a cut just before the speech', () => {
  const context = buildContext({ shotChangeFrames: [240] });

  expect(generateCues([buildSegment('We start at noon.', 245)], context)[0].startFrame).toBe(240);
});

it('ends 2 frames before a cut just after the speech', () => {
  const context = buildContext({ shotChangeFrames: [46] });

  expect(generateCues([buildSegment('We start at noon.')], context)[0].endFrame).toBe(44);
});

it('ends with the media', () => {
  const context = buildContext({ frameCount: 41 });

  expect(generateCues([buildSegment('We start at noon.')], context)[0].endFrame).toBe(41);
});

it('does not overlap cues when speakers overlap', () => {
  const segments = [buildSegment('We start at noon.'), buildSegment('No, at one.', 25)];

  expect(listTimedTexts(generateCues(segments, buildContext()))).toEqual([
    ['We start at noon.', 0, 23],
    ['No, at one.', 25, 67],
  ]);
});

it('breaks Japanese between phrases, without adding spaces', () => {
  const segment = buildSegment(
    '昨日 は 東京 駅 で 友達 に 会 って、 𠮷野 さん の 新しい 映画 について 話し ま した。',
  );

  expect(listTexts(generateCues([segment], buildContext({ language: 'ja' })))).toEqual([
    '昨日は東京駅で\n友達に会って、',
    '𠮷野さんの新しい\n映画について話しました。',
  ]);
});

it('keeps Hebrew in logical order', () => {
  const cues = generateCues(
    [buildSegment('NASA שיגרה 3 לוויינים!')],
    buildContext({ language: 'he' }),
  );

  expect(listTexts(cues)).toEqual(['NASA שיגרה 3 לוויינים!']);
});

it('returns no cue for a paragraph of fillers', () => {
  expect(generateCues([buildSegment('Um, uh.')], buildContext())).toEqual([]);
});
