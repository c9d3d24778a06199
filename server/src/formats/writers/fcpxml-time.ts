/** FCPXML times are exact fractions of a second, such as "1001/30000s". */
import type { FrameRange } from '../../../../core/model.ts';
import { getDurationFrames } from '../../../../core/transcript/word-timing.ts';
import type { SourceMedia } from '../content/source-media.ts';

const FRACTION_PATTERN = /^(\d+)(?:\/([1-9]\d*))?s$/;

function findGreatestCommonDivisor(first: bigint, second: bigint): bigint {
  return second === 0n ? first : findGreatestCommonDivisor(second, first % second);
}

function formatFraction(numerator: bigint, denominator: bigint): string {
  const divisor = findGreatestCommonDivisor(numerator, denominator);
  return denominator === divisor
    ? `${numerator / divisor}s`
    : `${numerator / divisor}/${denominator / divisor}s`;
}

export function formatFrameCount(frameCount: number, { timebase }: SourceMedia): string {
  const { numerator, denominator } = timebase.frameRate;
  return formatFraction(BigInt(frameCount * denominator), BigInt(numerator));
}

/** Returns the time of `frame` in the asset, counted from the imported asset's exact start. */
function formatSourceTime(frame: number, source: SourceMedia): string {
  const match = FRACTION_PATTERN.exec(source.assetStart ?? '');
  if (!match) return formatFrameCount(source.timebase.startTimecodeFrame + frame, source);

  const startNumerator = BigInt(match[1]);
  const startDenominator = BigInt(match[2] ?? 1);
  const { frameRate } = source.timebase;
  const frameNumerator = BigInt(frame * frameRate.denominator);
  const frameDenominator = BigInt(frameRate.numerator);
  return formatFraction(
    startNumerator * frameDenominator + frameNumerator * startDenominator,
    startDenominator * frameDenominator,
  );
}

export function formatSourceRange(
  range: FrameRange,
  source: SourceMedia,
): { start: string; duration: string } {
  return {
    start: formatSourceTime(range.startFrame, source),
    duration: formatFrameCount(getDurationFrames(range), source),
  };
}
