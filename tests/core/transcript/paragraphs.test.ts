import type { Segment } from '../../../core/model.ts';
import {
  addSegment,
  correctSegmentText,
  joinSegments,
  splitSegment,
} from '../../../core/transcript/paragraphs.ts';
import {
  buildSegment,
  buildSegmentFromWords,
  buildTranscript,
  createIdGenerator,
  listParagraphs,
  listTimedTexts,
} from '../support/fixtures.ts';

const pausedSegment = buildSegmentFromWords([
  ...buildSegment('We').words,
  ...buildSegment('left.', 100).words,
]);

describe('correctSegmentText', () => {
  const correctText = (segment: Segment, text: string) =>
    correctSegmentText(buildTranscript(segment), 0, text).savedRows[0];

  it('gives one replacement the range of the words that it replaces', () => {
    const { words } = correctText(buildSegment('on git hub now'), 'on GitHub now');

    expect(listTimedTexts(words)).toEqual([
      ['on', 0, 10],
      ['GitHub', 10, 30],
      ['now', 30, 40],
    ]);
  });

  it('divides the range of a word among its replacements', () => {
    const { words } = correctText(buildSegment('not gonna go'), 'not going to go');

    expect(listTimedTexts(words)).toEqual([
      ['not', 0, 10],
      ['going', 10, 17],
      ['to', 17, 20],
      ['go', 20, 30],
    ]);
  });

  it('sets confidence 1 on corrected words only', () => {
    const { words } = correctText(buildSegment('we met Jon'), 'We met John');

    expect(words.map((word) => word.confidence)).toEqual([1, 0.8, 1]);
  });

  it('puts an insertion in the adjacent gap', () => {
    expect(listTimedTexts(correctText(pausedSegment, 'We all left.').words)).toEqual([
      ['We', 0, 10],
      ['all', 10, 18],
      ['left.', 100, 110],
    ]);
  });

  it('shares the range of a neighbour when there is no gap', () => {
    const { words } = correctText(buildSegment('We left.'), 'We all left.');

    expect(listTimedTexts(words)).toEqual([
      ['We', 0, 4],
      ['all', 4, 10],
      ['left.', 10, 20],
    ]);
  });

  it('extends the paragraph no further than the next one', () => {
    const transcript = buildTranscript(buildSegment('We'), buildSegment('Yes.', 15));

    expect(correctSegmentText(transcript, 0, 'We left').savedRows[0].endFrame).toBe(15);
  });

  it('shrinks the paragraph to its remaining words', () => {
    expect(correctText(buildSegment('So we left then'), 'we left')).toMatchObject({
      startFrame: 10,
      endFrame: 30,
    });
  });

  it('keeps unchanged Japanese words whole', () => {
    const { words } = correctText(
      buildSegment('昨日 は 東京駅', 0, { language: 'ja' }),
      '昨日も東京駅',
    );

    expect(listTimedTexts(words)).toEqual([
      ['昨日', 0, 10],
      ['も', 10, 20],
      ['東京駅', 20, 30],
    ]);
  });

  it('keeps a space that is typed between Thai words', () => {
    const segment = buildSegment('สวัสดี วันนี้', 0, { language: 'th' });

    expect(correctText(segment, 'สวัสดี วันนี้').words).toEqual([
      segment.words[0],
      { ...segment.words[1], hasSpaceBefore: true },
    ]);
  });

  it('removes a space that is deleted between Thai words', () => {
    const segment = buildSegment('สวัสดี วันนี้', 0, { language: 'th' });
    const spacedSegment = correctText(segment, 'สวัสดี วันนี้');

    expect(correctText(spacedSegment, 'สวัสดีวันนี้')).toEqual(segment);
  });

  it('changes nothing when only whitespace differs', () => {
    expect(correctSegmentText(buildTranscript(pausedSegment), 0, ' We\nleft. ')).toEqual({
      savedRows: [],
      deletedIds: [],
    });
  });

  it('deletes a paragraph that has no text left', () => {
    expect(correctSegmentText(buildTranscript(pausedSegment), 0, ' ')).toEqual({
      savedRows: [],
      deletedIds: ['segment-0'],
    });
  });
});

describe('splitSegment', () => {
  it('gives each half the range of its words', () => {
    expect(splitSegment(pausedSegment, 1, createIdGenerator()).savedRows).toEqual([
      buildSegment('We'),
      buildSegment('left.', 100, { id: 'new-1' }),
    ]);
  });

  it.each([0, 2])('changes nothing at the outer index %i', (wordIndex) => {
    expect(splitSegment(pausedSegment, wordIndex, createIdGenerator()).savedRows).toEqual([]);
  });
});

it('joins two paragraphs under the first speaker', () => {
  expect(joinSegments(buildSegment('We'), buildSegment('left.', 100, { speaker: 'Ben' }))).toEqual({
    savedRows: [pausedSegment],
    deletedIds: ['segment-100'],
  });
});

describe('addSegment', () => {
  const addSpeech = (frame: number, text: string) =>
    addSegment(buildTranscript(pausedSegment), { frame, speaker: 'Ben', text }, createIdGenerator())
      .savedRows;

  it('starts at the playhead', () => {
    expect(addSpeech(200, 'Go on.')).toMatchObject([
      { speaker: 'Ben', startFrame: 200, endFrame: 215 },
    ]);
  });

  it('splits the paragraph that it interrupts', () => {
    expect(listParagraphs(addSpeech(50, 'Go on.'))).toEqual([
      ['segment-0', 'Ana', 'We'],
      ['new-2', 'Ben', 'Go on.'],
      ['new-1', 'Ana', 'left.'],
    ]);
  });

  it('stays within the media', () => {
    expect(addSpeech(10_000, 'Go on.')).toMatchObject([{ startFrame: 9999, endFrame: 10_000 }]);
  });

  it('changes nothing for blank text', () => {
    expect(addSpeech(50, ' ')).toEqual([]);
  });
});
