/** Returns the shot change nearest to `frame` within `maxDistanceFrames`, by binary search. */
export function findNearestShotChange(
  shotChangeFrames: readonly number[],
  frame: number,
  maxDistanceFrames: number,
): number | null {
  let low = 0;
  let high = shotChangeFrames.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (shotChangeFrames[middle] <= frame) low = middle + 1;
    else high = middle;
  }
  const previousFrame = low > 0 ? shotChangeFrames[low - 1] : -Infinity;
  const nextFrame = low < shotChangeFrames.length ? shotChangeFrames[low] : Infinity;
  const nearestFrame = frame - previousFrame <= nextFrame - frame ? previousFrame : nextFrame;
  return Math.abs(nearestFrame - frame) <= maxDistanceFrames ? nearestFrame : null;
}
