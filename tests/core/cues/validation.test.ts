import { validateCue } from '../../../core/cues/validation.ts';
import { buildContext, buildCue } from '../support/fixtures.ts';
import { validateCues } from '../support/validation.ts';

const context = buildContext({ shotChangeFrames: [500] });

it('accepts cues that end before a cut and start on it', () => {
  expect(validateCues([buildCue('One.', 450, 498), buildCue('Two.', 500, 550)], context)).toEqual([
    { errors: [], warnings: [] },
    { errors: [], warnings: [] },
  ]);
});

it.each([
  [{ kind: 'invalidRange', durationFrames: 0 }, buildCue('One.', 10, 10)],
  [
    { kind: 'lineTooLong', lineIndex: 1, width: 50, maxWidth: 42 },
    buildCue(`One\n${'x'.repeat(50)}`, 0, 100),
  ],
  [{ kind: 'tooManyLines', lineCount: 3, maxLines: 2 }, buildCue('a\nb\nc', 0, 100)],
])('reports the error %j', (expectedError, cue) => {
  expect(validateCue([cue], 0, context).errors).toEqual([expectedError]);
});

it('reports an overlap on both cues', () => {
  const problems = validateCues([buildCue('One.', 0, 50), buildCue('Two.', 47, 90)], context);

  expect(problems.map(({ errors }) => errors)).toEqual([
    [{ kind: 'overlap', neighbor: 'next', overlapFrames: 3 }],
    [{ kind: 'overlap', neighbor: 'previous', overlapFrames: 3 }],
  ]);
});

it.each([
  [{ kind: 'emptyText' }, [buildCue('', 0, 50)]],
  [{ kind: 'tooShort', durationFrames: 19, minDurationFrames: 20 }, [buildCue('One.', 0, 19)]],
  [{ kind: 'tooLong', durationFrames: 169, maxDurationFrames: 168 }, [buildCue('One.', 0, 169)]],
  [
    { kind: 'tooFast', charsPerSecond: 21, maxCharsPerSecond: 20 },
    [buildCue('x'.repeat(21), 0, 24)],
  ],
  [
    { kind: 'gapTooShort', gapFrames: 0, expectedGapFrames: 2 },
    [buildCue('One.', 0, 50), buildCue('Two.', 50, 90)],
  ],
  [
    { kind: 'gapNotClosed', gapFrames: 11, expectedGapFrames: 2 },
    [buildCue('One.', 0, 50), buildCue('Two.', 61, 90)],
  ],
  [{ kind: 'startNearShotChange', expectedFrame: 500 }, [buildCue('One.', 505, 550)]],
  [{ kind: 'endNearShotChange', expectedFrame: 498 }, [buildCue('One.', 450, 503)]],
])('reports the warning %j', (expectedWarning, cues) => {
  expect(validateCue(cues, 0, context)).toEqual({ errors: [], warnings: [expectedWarning] });
});
