/** Reads the Time Remap filter. A clip's `in` and `out` count frames of its retimed source. */
import type { XmlElement } from '@rgrove/parse-xml';
import type { FrameRate } from '../../../../core/model.ts';
import { findChild, findChildren, findText } from '../xml/query-xml.ts';
import type { TimePoint } from './timeline.ts';
import { readBoolean, readNumber, readSeconds } from './xmeml-values.ts';

function findTimeRemapParameter(clip: XmlElement, parameterId: string): XmlElement | undefined {
  const effect = findChildren(clip, 'filter')
    .map((filter) => findChild(filter, 'effect'))
    .find((candidate) => findText(candidate, 'effectid') === 'timeremap');
  return findChildren(effect, 'parameter').find(
    (parameter) => findText(parameter, 'parameterid') === parameterId,
  );
}

/** Omits keyframes more than one frame outside the graph's bounds, which Premiere can write. */
function readSpeedGraph(graph: XmlElement | undefined, frameRate: FrameRate): TimePoint[] {
  const maxFrame = readNumber(graph, 'valuemax') || Infinity;
  return findChildren(graph, 'keyframe')
    .filter((keyframe) => {
      const frame = readNumber(keyframe, 'value') ?? 0;
      return frame >= -1 && frame <= maxFrame + 1;
    })
    .map((keyframe) => ({
      localSec: readSeconds(keyframe, 'when', frameRate) ?? 0,
      sourceSec: readSeconds(keyframe, 'value', frameRate) ?? 0,
    }));
}

/** A reversed clip counts back from `sourceDurationSec`, which defaults to the clip's own length. */
export function readTimeMap(
  clip: XmlElement,
  frameRate: FrameRate,
  sourceDurationSec: number | null,
): TimePoint[] {
  const speedPercent = readNumber(findTimeRemapParameter(clip, 'speed'), 'value');
  const isVariable = readBoolean(findTimeRemapParameter(clip, 'variablespeed'), 'value');
  if (isVariable || speedPercent === undefined) {
    return readSpeedGraph(findTimeRemapParameter(clip, 'graphdict'), frameRate);
  }

  const localSec = Math.max(
    readSeconds(clip, 'duration', frameRate) ?? 0,
    readSeconds(clip, 'out', frameRate) ?? 0,
  );
  const playedSec = (localSec * Math.abs(speedPercent)) / 100;
  const isReversed =
    speedPercent < 0 || readBoolean(findTimeRemapParameter(clip, 'reverse'), 'value');
  const firstSec = isReversed ? (sourceDurationSec ?? playedSec) : 0;
  return [
    { localSec: 0, sourceSec: firstSec },
    { localSec, sourceSec: isReversed ? firstSec - playedSec : playedSec },
  ];
}
