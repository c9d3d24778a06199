import * as fc from 'fast-check';
import { mergeCues, splitCue } from '../../../core/cues/editing.ts';
import { fixCues } from '../../../core/cues/fixing.ts';
import { rebuildUneditedCues } from '../../../core/cues/rebuilding.ts';
import type { CueContext } from '../../../core/cues/style.ts';
import type { Cue } from '../../../core/model.ts';
import { assertProperty, concatenateTexts, projectArbitrary } from '../support/arbitraries.ts';
import { applyChanges, createIdGenerator, generateCueRows } from '../support/fixtures.ts';
import { validateCues } from '../support/validation.ts';

const caseArbitrary = fc
  .tuple(projectArbitrary, fc.nat(), fc.nat(40))
  .map(([{ segments, context }, cueNumber, cursorOffset]) => {
    const cues = generateCueRows(segments, context);
    const narrowContext = { ...context, style: { ...context.style, maxCharsPerLine: 20 } };
    const expectedText = concatenateTexts(segments.flatMap((segment) => segment.words));
    return {
      segments,
      context,
      narrowContext,
      cues,
      cueIndex: cueNumber % cues.length,
      cursorOffset,
      expectedText,
    };
  });

function listErrors(cues: Cue[], context: CueContext) {
  return validateCues(cues, context).flatMap((problems) => problems.errors);
}

it('generates cues without errors', () => {
  assertProperty(caseArbitrary, ({ cues, context }) => {
    expect(listErrors(cues, context)).toEqual([]);
  });
});

it('generates every word in order', () => {
  assertProperty(caseArbitrary, ({ cues, expectedText }) => {
    expect(concatenateTexts(cues)).toBe(expectedText);
  });
});

it('generates no overlong cue and no unclosed gap', () => {
  assertProperty(caseArbitrary, ({ cues, context }) => {
    const warnings = validateCues(cues, context).flatMap((problems) => problems.warnings);

    expect(warnings.filter(({ kind }) => kind === 'tooLong' || kind === 'gapNotClosed')).toEqual(
      [],
    );
  });
});

it('keeps every word in order when splitting', () => {
  assertProperty(
    caseArbitrary,
    ({ cues, cueIndex, cursorOffset, segments, context, expectedText }) => {
      const changes = splitCue(
        cues[cueIndex],
        cursorOffset,
        segments,
        context,
        createIdGenerator(),
      );

      expect(concatenateTexts(applyChanges(cues, changes))).toBe(expectedText);
    },
  );
});

it('keeps every word in order when merging', () => {
  assertProperty(caseArbitrary, ({ cues, cueIndex, context, expectedText }) => {
    fc.pre(cueIndex > 0);

    const changes = mergeCues(cues[cueIndex - 1], cues[cueIndex], context);

    expect(concatenateTexts(applyChanges(cues, changes))).toBe(expectedText);
  });
});

it('keeps every word in order when rebuilding around a hand-timed cue', () => {
  assertProperty(caseArbitrary, ({ cues, cueIndex, segments, narrowContext, expectedText }) => {
    const editedCues = cues.map((cue, index) => ({ ...cue, isTimingEdited: index === cueIndex }));

    const changes = rebuildUneditedCues(editedCues, segments, narrowContext, createIdGenerator());

    expect(concatenateTexts(applyChanges(editedCues, changes))).toBe(expectedText);
  });
});

it('keeps every word in order when fixing', () => {
  assertProperty(caseArbitrary, ({ cues, segments, narrowContext, expectedText }) => {
    const changes = fixCues(cues, segments, narrowContext, createIdGenerator());

    expect(concatenateTexts(applyChanges(cues, changes))).toBe(expectedText);
  });
});

it('fixes every error after the line limit is lowered', () => {
  assertProperty(caseArbitrary, ({ cues, segments, narrowContext }) => {
    const changes = fixCues(cues, segments, narrowContext, createIdGenerator());

    expect(listErrors(applyChanges(cues, changes), narrowContext)).toEqual([]);
  });
});
