/** Returns a 20-second project at `numerator / denominator` fps. */
export function buildProject(numerator = 25, denominator = 1) {
  const frameRate = { numerator, denominator };
  return {
    fileName: 'Interview.mp4',
    durationSec: 20,
    timebase: { frameRate, isDropFrame: false, startTimecodeFrame: 0 },
  };
}
