/** Replaces `previous[previousStart, previousEnd)` with `next[nextStart, nextEnd)`. */
export interface Hunk {
  previousStart: number;
  previousEnd: number;
  nextStart: number;
  nextEnd: number;
}

/** A path through the edit graph: its last hunk, which may be empty, and those before it. */
interface EditPath {
  hunk: Hunk;
  earlier: EditPath | null;
}

export function isEmptyHunk(hunk: Hunk): boolean {
  return hunk.previousStart === hunk.previousEnd && hunk.nextStart === hunk.nextEnd;
}

function skipEqualItems(
  path: EditPath,
  previous: readonly string[],
  next: readonly string[],
): EditPath {
  let { previousEnd, nextEnd } = path.hunk;
  while (previousEnd < previous.length && previous[previousEnd] === next[nextEnd]) {
    previousEnd++;
    nextEnd++;
  }
  if (previousEnd === path.hunk.previousEnd) return path;
  return {
    hunk: { previousStart: previousEnd, previousEnd, nextStart: nextEnd, nextEnd },
    earlier: path,
  };
}

/** Extends whichever of the two paths adjacent to `diagonal` reaches further, by one edit. */
function addEdit(paths: readonly EditPath[], diagonal: number): EditPath {
  const isInsertion =
    diagonal === 0 ||
    (diagonal < paths.length &&
      paths[diagonal - 1].hunk.previousEnd < paths[diagonal].hunk.previousEnd);
  const { hunk, earlier } = paths[isInsertion ? diagonal : diagonal - 1];
  return isInsertion
    ? { hunk: { ...hunk, nextEnd: hunk.nextEnd + 1 }, earlier }
    : { hunk: { ...hunk, previousEnd: hunk.previousEnd + 1 }, earlier };
}

function listHunks(lastPath: EditPath): Hunk[] {
  const hunks: Hunk[] = [];
  for (let path: EditPath | null = lastPath; path; path = path.earlier) {
    if (!isEmptyHunk(path.hunk)) hunks.push(path.hunk);
  }
  return hunks.reverse();
}

/** Returns a shortest edit script from `previous` to `next`, by Myers' O(ND) algorithm. */
export function diffTexts(previous: readonly string[], next: readonly string[]): Hunk[] {
  const emptyHunk = { previousStart: 0, previousEnd: 0, nextStart: 0, nextEnd: 0 };
  let paths = [skipEqualItems({ hunk: emptyHunk, earlier: null }, previous, next)];
  for (;;) {
    const completePath = paths.find(
      ({ hunk }) => hunk.previousEnd === previous.length && hunk.nextEnd === next.length,
    );
    if (completePath) return listHunks(completePath);
    const shorterPaths = paths;
    paths = Array.from({ length: paths.length + 1 }, (_, diagonal) =>
      skipEqualItems(addEdit(shorterPaths, diagonal), previous, next),
    );
  }
}
