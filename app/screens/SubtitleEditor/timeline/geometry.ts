import type { CueEdge } from '../../../../core/cues/retiming.ts';
import type { FrameRange } from '../../../../core/model.ts';
import { MAX_PEAK_VALUE, PEAKS_PER_SECOND } from '../../../../core/waveform.ts';
import { MIN_TOUCH_SIZE } from '../../../constants/layout.ts';

export const TIMELINE_HEIGHT = 68;
export const TILE_WIDTH = 480;
/** The margin above and below a cue's outline. */
export const CUE_INSET = 5;
export const CUE_RADIUS = 8;
export const BAR_WIDTH = 2;

const BAR_SPACING = 3;
const MAX_BAR_HEIGHT = TIMELINE_HEIGHT - 4 * CUE_INSET;

/** Returns an SVG path of one tile's bars. Each bar shows the highest peak that it covers. */
export function buildWaveformPath(
  peaks: Uint8Array,
  tileIndex: number,
  pixelsPerSecond: number,
): string {
  const getPeakIndex = (x: number): number =>
    ((tileIndex * TILE_WIDTH + x) * PEAKS_PER_SECOND) / pixelsPerSecond;
  let path = '';
  for (let x = 0; x < TILE_WIDTH && getPeakIndex(x) < peaks.length; x += BAR_SPACING) {
    const barPeaks = peaks.subarray(
      Math.floor(getPeakIndex(x)),
      Math.ceil(getPeakIndex(x + BAR_SPACING)),
    );
    const height = Math.max(
      1,
      Math.round((Math.max(...barPeaks) / MAX_PEAK_VALUE) * MAX_BAR_HEIGHT),
    );
    path += `M${x + BAR_WIDTH / 2} ${(TIMELINE_HEIGHT - height) / 2}v${height}`;
  }
  return path;
}

/** Returns the edge of `range` that a touch on `frame` grabs, or null if neither is within reach. */
export function findTouchedEdge(
  range: FrameRange,
  frame: number,
  pixelsPerFrame: number,
): CueEdge | null {
  'worklet';
  const edge = frame < (range.startFrame + range.endFrame) / 2 ? 'startFrame' : 'endFrame';
  return Math.abs(frame - range[edge]) * pixelsPerFrame <= MIN_TOUCH_SIZE / 2 ? edge : null;
}
