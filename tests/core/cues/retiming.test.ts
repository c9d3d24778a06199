import {
  moveCueEdge,
  retimeCuesToShotChanges,
  shiftCues,
  snapCueEdge,
} from '../../../core/cues/retiming.ts';
import { buildContext, buildCue, listTimedTexts } from '../support/fixtures.ts';

const context = buildContext({ shotChangeFrames: [240], frameCount: 1000 });
const cue = buildCue('One.', 100, 150);

it.each([
  ['startFrame', 243, 240],
  ['endFrame', 241, 238],
  ['startFrame', 245, 245],
] as const)('snaps %s %i to %i within 4 frames', (edge, frame, expectedFrame) => {
  expect(snapCueEdge(edge, frame, 4, context)).toBe(expectedFrame);
});

it.each([
  ['startFrame', 101, 101],
  ['startFrame', -5, 0],
  ['startFrame', 150, 149],
  ['endFrame', 90, 101],
  ['endFrame', 2000, 1000],
] as const)('moves %s towards %i as far as %i', (edge, frame, expectedFrame) => {
  expect(moveCueEdge(cue, edge, frame, context).savedRows).toEqual([
    { ...cue, [edge]: expectedFrame, isTimingEdited: true },
  ]);
});

it.each([
  [10, 110, 160],
  [-110, 0, 40],
  [-500, 0, 1],
  [5000, 999, 1000],
])('shifts by %i frames to %i–%i', (offsetFrames, startFrame, endFrame) => {
  expect(shiftCues([cue], offsetFrames, context).savedRows).toEqual([
    { ...cue, startFrame, endFrame, isTimingEdited: true },
  ]);
});

describe('retimeCuesToShotChanges', () => {
  it('changes only the cues near a cut', () => {
    const cues = [cue, buildCue('Two.', 200, 243), buildCue('Three.', 245, 300)];

    expect(listTimedTexts(retimeCuesToShotChanges(cues, context).savedRows)).toEqual([
      ['Two.', 200, 238],
      ['Three.', 240, 300],
    ]);
  });

  it('neither moves nor overlaps a hand-timed cue', () => {
    const cues = [
      buildCue('Two.', 200, 243, { isTimingEdited: true }),
      buildCue('Three.', 245, 300),
    ];

    expect(retimeCuesToShotChanges(cues, context).savedRows).toEqual([]);
  });
});
