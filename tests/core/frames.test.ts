import {
  convertFrameToMilliseconds,
  convertFrameToSeconds,
  convertSecondsToFrame,
  countFrames,
  findLastStartedIndex,
  findNearestStandardFrameRate,
  mergeRanges,
} from '../../core/frames.ts';
import { FPS_23_976 } from './support/frame-rates.ts';

it('converts a frame to clock time rather than to its label', () => {
  expect(convertFrameToMilliseconds(17280, FPS_23_976)).toBe(720_720);
});

it('rounds milliseconds up', () => {
  expect(convertFrameToMilliseconds(2, FPS_23_976)).toBe(84);
});

it('maps the start time of every frame back to that frame', () => {
  const frames = Array.from({ length: 50_000 }, (_, index) => index * 11);
  const roundTripFrames = frames.map((frame) =>
    convertSecondsToFrame(convertFrameToSeconds(frame, FPS_23_976), FPS_23_976),
  );
  expect(roundTripFrames).toEqual(frames);
});

it('counts a partial last frame', () => {
  expect(countFrames(1.01, { numerator: 25, denominator: 1 })).toBe(26);
});

it('snaps a measured rate to the nearest standard rate', () => {
  expect(findNearestStandardFrameRate(29.96)).toEqual({ numerator: 30000, denominator: 1001 });
});

it.each([
  [4, -1],
  [5, 0],
  [19, 0],
  [20, 1],
])('finds the last range that has started by frame %i', (frame, expectedIndex) => {
  const ranges = [
    { startFrame: 5, endFrame: 10 },
    { startFrame: 20, endFrame: 30 },
  ];
  expect(findLastStartedIndex(ranges, frame)).toBe(expectedIndex);
});

it('merges ranges that overlap or touch', () => {
  const ranges = [
    { startFrame: 50, endFrame: 60 },
    { startFrame: 10, endFrame: 20 },
    { startFrame: 0, endFrame: 10 },
    { startFrame: 12, endFrame: 15 },
  ];
  expect(mergeRanges(ranges)).toEqual([
    { startFrame: 0, endFrame: 20 },
    { startFrame: 50, endFrame: 60 },
  ]);
});
