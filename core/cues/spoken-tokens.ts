import { containsFrame } from '../frames.ts';
import type { CueContent, SegmentContent } from '../model.ts';
import { distributeFrames } from '../transcript/word-timing.ts';
import { alignCues, selectNearby } from './alignment.ts';
import type { CueContext } from './style.ts';
import { tokenizeSegments, type TimedToken } from './tokens.ts';

/**
 * Returns the tokens of `cue.text` with the frames at which they are spoken. Tokens that `segments`
 * lack within the cue's range are interpolated between the others.
 */
export function getSpokenTokens(
  cue: CueContent,
  segments: readonly SegmentContent[],
  context: CueContext,
): TimedToken[] {
  const transcriptTokens = tokenizeSegments(
    selectNearby(segments, [cue], context.frameRate),
    context,
  );
  const [cueTokens] = alignCues([cue], transcriptTokens, context);
  const anchors = [{ index: 0, frame: cue.startFrame }];
  cueTokens.forEach(({ transcriptIndex }, index) => {
    if (index === 0 || transcriptIndex === null) return;
    const frame = transcriptTokens[transcriptIndex].startFrame;
    if (containsFrame(cue, frame) && frame > anchors[anchors.length - 1].frame)
      anchors.push({ index, frame });
  });
  return anchors
    .flatMap((anchor, anchorIndex) => {
      const nextAnchor = anchors.at(anchorIndex + 1);
      const range = { startFrame: anchor.frame, endFrame: nextAnchor?.frame ?? cue.endFrame };
      return distributeFrames(cueTokens.slice(anchor.index, nextAnchor?.index), range);
    })
    .map((token, index) => ({ ...token, isParagraphStart: index === 0 }));
}
