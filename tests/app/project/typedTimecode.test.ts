import { findFrameOfTypedTimecode } from '../../../app/screens/Project/typedTimecode.ts';
import { DEFAULT_FRAME_RATE } from '../../../core/frames.ts';

const FRAMES_PER_HOUR = 90_000;

function createTimebase(startTimecodeFrame: number) {
  return { frameRate: DEFAULT_FRAME_RATE, isDropFrame: false, startTimecodeFrame };
}

it('takes the digits that were left out from the start timecode', () => {
  expect(findFrameOfTypedTimecode('1305', createTimebase(FRAMES_PER_HOUR))).toBe(330);
});

it('finds a timecode after midnight in a recording that starts before it', () => {
  expect(findFrameOfTypedTimecode('00:00:00:05', createTimebase(23 * FRAMES_PER_HOUR))).toBe(
    90_005,
  );
});
