import {
  deleteCue,
  insertCue,
  mergeCues,
  setCueText,
  splitCue,
} from '../../../core/cues/editing.ts';
import {
  buildContext,
  buildCue,
  buildSegment,
  createIdGenerator,
  listTimedTexts,
} from '../support/fixtures.ts';

const context = buildContext();
const segments = [buildSegment('Cinematographers go on and on.')];
const cue = buildCue('Cinematographers go on and on.', 0, 62);

describe('setCueText', () => {
  it('saves the typed lines and sets only isTextEdited', () => {
    expect(setCueText(cue, ' One \r\n\ntwo.\n').savedRows).toEqual([
      { ...cue, text: 'One\ntwo.', isTextEdited: true },
    ]);
  });

  it('changes nothing when the text is the same', () => {
    expect(setCueText(cue, 'Cinematographers go on and on. ').savedRows).toEqual([]);
  });
});

describe('splitCue', () => {
  it.each([22, 23, 24])('splits on the frame of the word nearest to offset %i', (cursorOffset) => {
    const { savedRows } = splitCue(cue, cursorOffset, segments, context, createIdGenerator());

    expect(listTimedTexts(savedRows)).toEqual([
      ['Cinematographers go on', 0, 28],
      ['and on.', 30, 62],
    ]);
  });

  it('sets only isTimingEdited, so that corrections still reach both halves', () => {
    expect(splitCue(cue, 23, segments, context, createIdGenerator()).savedRows).toMatchObject([
      { id: 'cue-0', isTextEdited: false, isTimingEdited: true },
      { id: 'new-1', isTextEdited: false, isTimingEdited: true },
    ]);
  });

  it('interpolates the frame when the transcript lacks the text', () => {
    const { savedRows } = splitCue(
      buildCue('Uno dos', 0, 60),
      4,
      segments,
      context,
      createIdGenerator(),
    );

    expect(listTimedTexts(savedRows)).toEqual([
      ['Uno', 0, 28],
      ['dos', 30, 60],
    ]);
  });

  it.each([0, 30])('changes nothing at the outer offset %i', (cursorOffset) => {
    expect(splitCue(cue, cursorOffset, segments, context, createIdGenerator()).savedRows).toEqual(
      [],
    );
  });
});

describe('mergeCues', () => {
  it('spans both cues and deletes the second', () => {
    expect(mergeCues(buildCue('We start', 0, 18), buildCue('at noon.', 20, 52), context)).toEqual({
      savedRows: [buildCue('We start at noon.', 0, 52, { isTimingEdited: true })],
      deletedIds: ['cue-20'],
    });
  });

  it('keeps hand-typed dialogue lines', () => {
    const second = buildCue('- Yes.', 20, 52, { isTextEdited: true });

    expect(mergeCues(buildCue('- Ready?', 0, 18), second, context).savedRows).toMatchObject([
      { text: '- Ready?\n- Yes.', isTextEdited: true },
    ]);
  });
});

describe('insertCue', () => {
  it('fits a hand-edited cue between its neighbours', () => {
    const cues = [cue, buildCue('Next.', 100, 140)];

    const { savedRows } = insertCue(
      cues,
      { frame: 50, text: '[music]' },
      context,
      createIdGenerator(),
    );

    expect(savedRows).toEqual([
      buildCue('[music]', 64, 98, { id: 'new-1', isTextEdited: true, isTimingEdited: true }),
    ]);
  });

  it('changes nothing when the neighbours leave no frames', () => {
    const cues = [cue, buildCue('Next.', 64, 140)];

    expect(
      insertCue(cues, { frame: 50, text: '[music]' }, context, createIdGenerator()).savedRows,
    ).toEqual([]);
  });
});

it('deletes a cue', () => {
  expect(deleteCue(cue)).toEqual({ savedRows: [], deletedIds: ['cue-0'] });
});
