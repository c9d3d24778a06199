import {
  convertToClipFrame,
  convertToClipSeconds,
  getClipTiming,
} from '../../premiere/src/clips/clipTiming.ts';
import { buildProject } from './support.ts';

describe('getClipTiming', () => {
  it('keeps frame numbers over six hours when Premiere rounds the rate', () => {
    const project = { ...buildProject(30000, 1001), durationSec: 21_600 };

    const timing = getClipTiming(project, { durationSec: 21_600, framesPerSecond: 29.97 });

    expect(convertToClipFrame(647_000, timing)).toBe(647_000);
  });

  it('keeps frame numbers when 50 fps footage is interpreted as 25 fps', () => {
    const timing = getClipTiming(buildProject(50), { durationSec: 40, framesPerSecond: 25 });

    expect(convertToClipFrame(500, timing)).toBe(500);
    expect(convertToClipSeconds(500, timing)).toBe(20);
  });

  it('keeps times when the clip is a 50 fps copy of a 25 fps recording', () => {
    const timing = getClipTiming(buildProject(25), { durationSec: 20, framesPerSecond: 50 });

    expect(convertToClipFrame(250, timing)).toBe(500);
    expect(convertToClipSeconds(250, timing)).toBe(10);
  });

  it.each([0, 48_000])(
    "uses the project's rate for a sound file that reports %d fps",
    (framesPerSecond) => {
      const timing = getClipTiming(buildProject(25), { durationSec: 20, framesPerSecond });

      expect(timing).toEqual({ framesPerSecond: 25, frameRatio: 1 });
    },
  );
});
