import { rebuildAllCues, rebuildUneditedCues, refreshCue } from '../../../core/cues/rebuilding.ts';
import {
  applyChanges,
  buildContext,
  buildCue,
  buildSegment,
  createIdGenerator,
  generateCueRows,
  listTexts,
} from '../support/fixtures.ts';

const context = buildContext();
const narrowContext = buildContext({ style: { ...context.style, maxCharsPerLine: 20 } });
const segments = [
  buildSegment('We start at noon.'),
  buildSegment('Bring the camera and the lights.', 100),
];
const editedCue = buildCue('Midday!', 0, 52, { isTextEdited: true, isOutdated: true });
const cues = [editedCue, buildCue('Bring the camera and the lights.', 100, 172)];

it('rebuilds around a hand-edited cue', () => {
  const changes = rebuildUneditedCues(cues, segments, narrowContext, createIdGenerator());

  expect(listTexts(applyChanges(cues, changes))).toEqual([
    'Midday!',
    'Bring the camera\nand the lights.',
  ]);
});

it('does not repeat the words of a cue that was moved off its speech', () => {
  const movedCues = [buildCue('We start at noon.', 45, 95, { isTimingEdited: true }), cues[1]];

  expect(rebuildUneditedCues(movedCues, segments, context, createIdGenerator())).toEqual({
    savedRows: [],
    deletedIds: [],
  });
});

it('replaces hand-edited cues when rebuilding all', () => {
  const changes = rebuildAllCues(cues, segments, narrowContext, createIdGenerator());

  expect(listTexts(applyChanges(cues, changes))).toEqual([
    'We start at noon.',
    'Bring the camera\nand the lights.',
  ]);
});

it('keeps the rows of cues that are rebuilt identically', () => {
  expect(
    rebuildAllCues(generateCueRows(segments, context), segments, context, createIdGenerator()),
  ).toEqual({ savedRows: [], deletedIds: [] });
});

it('refreshes an outdated cue from the transcript', () => {
  expect(refreshCue(editedCue, cues, segments, context).savedRows).toEqual([
    buildCue('We start at noon.', 0, 52),
  ]);
});

it('deletes a refreshed cue whose words were deleted', () => {
  expect(refreshCue(editedCue, cues, [segments[1]], context).deletedIds).toEqual(['cue-0']);
});
