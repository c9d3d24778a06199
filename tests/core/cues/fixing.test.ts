import { fixCues } from '../../../core/cues/fixing.ts';
import type { Cue, Segment } from '../../../core/model.ts';
import {
  buildContext,
  buildCue,
  buildSegment,
  createIdGenerator,
  listTimedTexts,
} from '../support/fixtures.ts';

const listFixes = (cues: Cue[], segments: Segment[] = []) =>
  listTimedTexts(fixCues(cues, segments, buildContext(), createIdGenerator()).savedRows);

it('leaves valid cues and their line breaks unchanged', () => {
  expect(listFixes([buildCue('We\nstart.', 0, 50), buildCue('Good.', 62, 100)])).toEqual([]);
});

it('breaks a line that is too long', () => {
  const cue = buildCue('When the light went, we packed every camera away.', 0, 100);

  expect(listFixes([cue])).toEqual([
    ['When the light went,\nwe packed every camera away.', 0, 100],
  ]);
});

it('splits text that cannot fit one cue on the frame of its word', () => {
  const text =
    'Everybody arrived at the harbour before sunrise, although the fishing boats had already departed.';

  expect(listFixes([buildCue(text, 0, 150)], [buildSegment(text)])).toEqual([
    ['Everybody arrived\nat the harbour before sunrise,', 0, 68],
    ['although the fishing boats\nhad already departed.', 70, 150],
  ]);
});

it.each([55, 50, 47, 39])(
  'moves an end at frame %i to 2 frames before the next cue',
  (endFrame) => {
    expect(listFixes([buildCue('One.', 0, endFrame), buildCue('Two.', 50, 100)])).toEqual([
      ['One.', 0, 48],
    ]);
  },
);

it.each([105, 100, 90])('extends an end at frame %i to the minimum duration', (endFrame) => {
  expect(listFixes([buildCue('One.', 100, endFrame)])).toEqual([['One.', 100, 120]]);
});

it('shows cues with the same start one after the other', () => {
  const cues = [buildCue('One.', 100, 200), buildCue('Two.', 100, 200, { id: 'second' })];

  expect(listFixes(cues)).toEqual([
    ['One.', 100, 120],
    ['Two.', 122, 200],
  ]);
});
