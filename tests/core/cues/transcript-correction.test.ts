import { applyTranscriptCorrection } from '../../../core/cues/transcript-correction.ts';
import type { Cue, Segment } from '../../../core/model.ts';
import { correctSegmentText, splitSegment } from '../../../core/transcript/paragraphs.ts';
import {
  applyChanges,
  buildContext,
  buildCue,
  buildSegment,
  buildTranscript,
  createIdGenerator,
  listTexts,
  listTimedTexts,
} from '../support/fixtures.ts';

const segment = buildSegment('We met Jon today. Then he left town.');
const cues = [buildCue('We met Jon today.', 0, 38), buildCue('Then he left town.', 40, 92)];

function correctText(text: string, original = segment) {
  return correctSegmentText(buildTranscript(original), 0, text).savedRows;
}

function correctCues(
  currentCues: Cue[],
  previousSegments: Segment[],
  nextSegments: Segment[],
  language = 'en',
) {
  const context = buildContext({ language });
  const changes = applyTranscriptCorrection({
    cues: currentCues,
    previousSegments,
    nextSegments,
    context,
    createId: createIdGenerator(),
  });
  return applyChanges(currentCues, changes);
}

describe.each([
  ['a respelling', ['We met John today.', 'Then he left town.']],
  ['an insertion at the end of a cue', ['We met Jon today, twice.', 'Then he left town.']],
  ['an insertion at the start of a cue', ['We met Jon today.', 'And then he left town.']],
  ['a deletion at the end of a cue', ['We met Jon.', 'Then he left town.']],
  ['a deletion at the start of a cue', ['We met Jon today.', 'He left town.']],
  ['a replacement across two cues', ['We met Jon twice.', 'Soon he left town.']],
  ['the deletion of all words of a cue', ['We met Jon today.']],
])('%s', (_, expectedTexts) => {
  const correctedSegments = correctText(expectedTexts.join(' '));

  it('reaches the cues', () => {
    expect(listTexts(correctCues(cues, [segment], correctedSegments))).toEqual(expectedTexts);
  });

  it('reaches cues that were shifted by 30 frames', () => {
    const shiftedCues = cues.map((cue) =>
      buildCue(cue.text, cue.startFrame + 30, cue.endFrame + 30, { isTimingEdited: true }),
    );

    expect(listTexts(correctCues(shiftedCues, [segment], correctedSegments))).toEqual(
      expectedTexts,
    );
  });

  it('is reverted by its undo', () => {
    const correctedCues = correctCues(cues, [segment], correctedSegments);

    expect(listTimedTexts(correctCues(correctedCues, correctedSegments, [segment]))).toEqual(
      listTimedTexts(cues),
    );
  });
});

it('marks only the affected hand-edited cue as outdated', () => {
  const editedCues = [
    buildCue('A meeting.', 0, 38, { isTextEdited: true }),
    buildCue('He left.', 40, 92, { isTextEdited: true }),
  ];

  const correctedCues = correctCues(
    editedCues,
    [segment],
    correctText('We met John today. Then he left town.'),
  );

  expect(correctedCues).toEqual([{ ...editedCues[0], isOutdated: true }, editedCues[1]]);
});

it('does not recreate a cue that the user deleted', () => {
  expect(
    correctCues([cues[1]], [segment], correctText('We met John today. Then he left town.')),
  ).toEqual([cues[1]]);
});

it('changes nothing when a paragraph is split and reassigned', () => {
  const halves = splitSegment({ ...segment, speaker: 'Ben' }, 2, createIdGenerator()).savedRows;

  expect(correctCues(cues, [segment], halves)).toEqual(cues);
});

it('creates a cue for an added paragraph, clear of the previous cue', () => {
  const correctedCues = correctCues(cues, [], [buildSegment('Did he really?', 85)]);

  expect(correctedCues).toEqual([...cues, buildCue('Did he really?', 94, 127, { id: 'new-1' })]);
});

it('inserts a whole sentence in the middle of a retimed cue', () => {
  const original = buildSegment('Ready? Not yet. Fine.');
  const retimedCue = buildCue('Ready? Fine.', 5, 60, { isTimingEdited: true });

  const correctedCues = correctCues([retimedCue], correctText('Ready? Fine.', original), [
    original,
  ]);

  expect(listTexts(correctedCues)).toEqual(['Ready? Not yet. Fine.']);
});

it('corrects Japanese without adding spaces', () => {
  const original = buildSegment('吉野 さん の 映画。', 0, { language: 'ja' });

  const correctedCues = correctCues(
    [buildCue('吉野さんの映画。', 0, 52)],
    [original],
    correctText('𠮷野さんの新作映画。', original),
    'ja',
  );

  expect(listTexts(correctedCues)).toEqual(['𠮷野さんの新作映画。']);
});

it('carries a space that is typed in Thai into the cue', () => {
  const original = buildSegment('สวัสดี วันนี้', 0, { language: 'th' });

  const correctedCues = correctCues(
    [buildCue('สวัสดีวันนี้', 0, 32)],
    [original],
    correctText('สวัสดี วันนี้', original),
    'th',
  );

  expect(listTexts(correctedCues)).toEqual(['สวัสดี วันนี้']);
});

describe('a cue merged across paragraphs', () => {
  const answer = buildSegment('Ready.', 30);
  const mergedCue = buildCue('Are you ready? Ready.', 0, 52, { isTimingEdited: true });

  it('changes only in the corrected paragraph', () => {
    expect(listTexts(correctCues([mergedCue], [answer], correctText('Nearly.', answer)))).toEqual([
      'Are you ready? Nearly.',
    ]);
  });

  it('regains a deleted paragraph on undo', () => {
    const shortenedCues = correctCues([mergedCue], [answer], []);

    expect(correctCues(shortenedCues, [], [answer])).toEqual([mergedCue]);
  });
});
