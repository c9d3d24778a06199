import type { Cue, RowChanges, SegmentContent } from '../model.ts';
import { getSpan } from '../transcript/word-timing.ts';
import { diffCues } from './cue-changes.ts';
import { breakLines, layOutTokens } from './line-breaking.ts';
import { groupTokens } from './segmentation.ts';
import { getSpokenTokens } from './spoken-tokens.ts';
import { staggerOverlappingCues } from './start-adjustment.ts';
import type { CueContext } from './style.ts';
import { getReadableEndFrame, timeCues } from './timing.ts';
import { findTextErrors } from './validation.ts';

/** Returns `cue` with new line breaks or, if its text cannot fit one cue, split into several. */
function fitText(
  cue: Cue,
  segments: readonly SegmentContent[],
  context: CueContext,
  createId: () => string,
): Cue[] {
  const { language, style } = context;
  if (findTextErrors(cue.text, context).length === 0) return [cue];
  const text = breakLines(cue.text, language, style);
  if (findTextErrors(text, context).length === 0) return [{ ...cue, text }];

  const groups = groupTokens(getSpokenTokens(cue, segments, context), cue.endFrame, context);
  return groups.map((tokens, index) => ({
    ...cue,
    ...getSpan(tokens),
    id: index === 0 ? cue.id : createId(),
    text: layOutTokens(tokens, language, style),
  }));
}

/**
 * Fixes every problem that line breaks, splits and retiming can fix; no word changes. The fixes
 * are automatic, so they set neither `isTextEdited` nor `isTimingEdited`.
 */
export function fixCues(
  cues: readonly Cue[],
  segments: readonly SegmentContent[],
  context: CueContext,
  createId: () => string,
): RowChanges<Cue> {
  const fittedCues = staggerOverlappingCues(cues, context).flatMap((cue) =>
    fitText(cue, segments, context, createId),
  );
  // Imported cues may run past the media, and must not be compressed into its last frames.
  const frameCount = Math.max(context.frameCount, getSpan(fittedCues).endFrame);
  const bounds = { startFrame: 0, endFrame: frameCount };
  return diffCues(
    cues,
    timeCues(fittedCues, bounds, getReadableEndFrame, { ...context, frameCount }),
  );
}
