import Timecode from 'smpte-timecode';
import { formatTimecode, parseTimecode } from '../../core/timecode.ts';
import { FPS_23_976, FPS_25, FPS_29_97, FPS_59_94 } from './support/frame-rates.ts';

describe('formatTimecode', () => {
  it('counts 24 labels a second at 23.976 fps', () => {
    const timebase = { frameRate: FPS_23_976, isDropFrame: false, startTimecodeFrame: 0 };
    expect(formatTimecode(17280, timebase)).toBe('00:12:00:00');
  });

  it('skips two labels at the first drop-frame minute', () => {
    const timebase = { frameRate: FPS_29_97, isDropFrame: true, startTimecodeFrame: 0 };
    const labels = [1799, 1800].map((frame) => formatTimecode(frame, timebase));
    expect(labels).toEqual(['00:00:59;29', '00:01:00;02']);
  });

  it('adds the start timecode', () => {
    const timebase = { frameRate: FPS_25, isDropFrame: false, startTimecodeFrame: 90000 };
    expect(formatTimecode(250, timebase)).toBe('01:00:10:00');
  });
});

describe('parseTimecode', () => {
  it.each(['00:00:00:25', '00:60:00:00', '24:00:00:00', '1:00', ''])('rejects "%s"', (label) => {
    expect(parseTimecode(label, { frameRate: FPS_25, isDropFrame: false })).toBeNull();
  });

  it('rejects a label that drop-frame skips', () => {
    expect(parseTimecode('00:01:00;01', { frameRate: FPS_29_97, isDropFrame: true })).toBeNull();
  });

  it('accepts semicolons between all fields', () => {
    expect(parseTimecode('00;01;00;02', { frameRate: FPS_29_97, isDropFrame: true })).toBe(1800);
  });
});

describe.each([
  [23.976, FPS_23_976, false],
  [25, FPS_25, false],
  [29.97, FPS_29_97, false],
  [29.97, FPS_29_97, true],
  [59.94, FPS_59_94, true],
] as const)('at %s fps (%j, drop-frame %s)', (framesPerSecond, frameRate, isDropFrame) => {
  const timebase = { frameRate, isDropFrame, startTimecodeFrame: 0 };
  const frames = Array.from({ length: 40_000 }, (_, index) => index);
  const expectedLabels = frames.map((frame) =>
    Timecode(frame, framesPerSecond, isDropFrame).toString(),
  );

  it('formats the same labels as smpte-timecode', () => {
    expect(frames.map((frame) => formatTimecode(frame, timebase))).toEqual(expectedLabels);
  });

  it('parses the labels of smpte-timecode', () => {
    expect(expectedLabels.map((label) => parseTimecode(label, timebase))).toEqual(frames);
  });
});
